import type { Feature } from '../../platform';

export const discover: Feature = () => ({});
