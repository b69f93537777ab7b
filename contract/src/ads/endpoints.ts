export const adEndpoints = {};
