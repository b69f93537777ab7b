import type { adAdmin as english } from '../en/adAdmin';

export const adAdmin: typeof english = {};
