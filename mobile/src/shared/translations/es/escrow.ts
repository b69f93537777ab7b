import type { escrow as english } from '../en/escrow';

export const escrow: typeof english = {};
