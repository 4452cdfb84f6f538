export const membershipHandlers = {};

export const membershipJobs = {};
