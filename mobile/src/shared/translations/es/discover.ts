import type { discover as english } from '../en/discover';

export const discover: typeof english = {};
