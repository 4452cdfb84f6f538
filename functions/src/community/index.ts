export const communityHandlers = {};

export const communityJobs = {};
