import type { Feature } from '../../platform';

export const admin: Feature = () => ({});
