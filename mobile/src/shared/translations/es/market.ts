import type { market as english } from '../en/market';

export const market: typeof english = {};
