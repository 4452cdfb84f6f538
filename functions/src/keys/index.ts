export const keyHandlers = {};
