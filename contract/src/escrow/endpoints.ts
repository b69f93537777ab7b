export const escrowEndpoints = {};
