import { randomId } from '@/shared/randomId';

type PurchaseOutcome = { result: 'purchased'; receipt: string } | { result: 'cancelled' | 'failed' };

/** What an adapter for the app stores' billing implements. Only the server judges a receipt. */
interface Billing {
  purchasePromotion(listingId: string): Promise<PurchaseOutcome>;
}

/** The local version: it charges nothing and always succeeds. A production server refuses its receipts. */
export const billing: Billing = {
  purchasePromotion: (listingId) =>
    Promise.resolve({ result: 'purchased', receipt: `simulated:${listingId}:${randomId()}` }),
};
