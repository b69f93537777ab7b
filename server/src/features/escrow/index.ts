import type { Feature } from '../../platform';

export const escrow: Feature = () => ({});
