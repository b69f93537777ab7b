import type { Feature } from '../../platform';

export const market: Feature = () => ({});
