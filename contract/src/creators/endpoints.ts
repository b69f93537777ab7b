export const creatorEndpoints = {};
