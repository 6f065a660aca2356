export const prayer = {};
