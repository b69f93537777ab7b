import type { Feature } from '../../platform';

export const chat: Feature = () => ({});
