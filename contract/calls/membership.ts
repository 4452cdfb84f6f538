export const membershipCalls = {};
