export const escrow = {};
