import type { ads as english } from '../en/ads';

export const ads: typeof english = {};
