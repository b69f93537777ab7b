export const adAdmin = {};
