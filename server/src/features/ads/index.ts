import type { Feature } from '../../platform';

export const ads: Feature = () => ({});
