import type { creators as english } from '../en/creators';

export const creators: typeof english = {};
