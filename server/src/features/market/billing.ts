import { createHash } from 'node:crypto';

/** What an adapter for the app stores' billing implements. */
export interface ReceiptVerifier {
  /** Gives the store's own id of the purchase, the same for every copy of its receipt, or throws a `Refusal`. */
  verify(receipt: string): Promise<string>;
}

/** Takes any receipt. */
export const localVerifier: ReceiptVerifier = {
  verify: (receipt) => Promise.resolve(createHash('sha256').update(receipt).digest('hex')),
};
