import type { Feature } from '../../platform';

export const creators: Feature = () => ({});
