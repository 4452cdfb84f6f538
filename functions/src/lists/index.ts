export const listHandlers = {};

export const listJobs = {};
