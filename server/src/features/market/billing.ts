import { createHash } from 'node:crypto';
import { Refusal, type Config } from '../../platform';
import { marketRefusals } from './refusals';

/** What an adapter for the app stores' billing implements. */
export interface ReceiptVerifier {
  /** Gives the store's own id of the purchase, the same for every copy of its receipt, or throws a `Refusal`. */
  verify(receipt: string): Promise<string>;
}

const simulated: ReceiptVerifier = {
  verify: (receipt) => Promise.resolve(createHash('sha256').update(receipt).digest('hex')),
};

const notSetUp: ReceiptVerifier = {
  verify: () => Promise.reject(new Refusal(marketRefusals.billingOff)),
};

export const receiptVerifier = ({ mode }: Config) => (mode === 'local' ? simulated : notSetUp);
