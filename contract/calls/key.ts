export const keyCalls = {};
