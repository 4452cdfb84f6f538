export const listCalls = {};
