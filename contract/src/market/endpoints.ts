export const marketEndpoints = {};
