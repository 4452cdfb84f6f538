export const alertHandlers = {};

export const alertJobs = {};
