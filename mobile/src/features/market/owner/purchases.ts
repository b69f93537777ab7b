import { call, toApiError, toastError, type ApiError } from '@/services/api';
import { billing } from '@/services/billing';
import { formatDate } from '@/shared/format';
import { i18n } from '@/shared/translations';
import { showToast } from '@/shared/ui';
import { leaveForAccount, PURCHASES } from '@/store/accountStorage';
import { createAccountStore } from '@/store/accountStore';
import { useSession } from '@/store/session';

interface Purchase {
  receipt: string;
  /** Null once its listing can no longer be promoted: the next promotion uses it instead of buying. */
  listingId: string | null;
}

/** Paid for, and not yet accepted by the server. */
export const usePurchases = createAccountStore<{ unspent: Purchase[] }>(PURCHASES, () => ({
  unspent: [],
}));

const t = i18n.getFixedT(null, 'market');
const LISTING_REFUSALS = ['listing_gone', 'listing_not_active'];
const RECEIPT_STATUSES = [400, 409];
const sending = new Set<string>();

const without = (receipt: string) =>
  usePurchases.getState().unspent.filter((kept) => kept.receipt !== receipt);
const keep = (purchase: Purchase) =>
  usePurchases.setState({ unspent: [...without(purchase.receipt), purchase] });

/** Even an empty record would outlive Sign out, and show who had used the device. */
export function leaveNoEmptyRecord(): void {
  if (usePurchases.getState().unspent.length === 0) usePurchases.persist.clearStorage();
}

function forget(receipt: string) {
  usePurchases.setState({ unspent: without(receipt) });
  leaveNoEmptyRecord();
}

function settleFailure(receipt: string, error: ApiError) {
  if (LISTING_REFUSALS.includes(error.code)) {
    keep({ receipt, listingId: null });
    showToast(t('promotion.kept'), { tone: 'warning' });
  } else if (RECEIPT_STATUSES.includes(error.status)) {
    forget(receipt);
    // A spent receipt means that an earlier attempt got through, and only its answer was lost.
    if (error.code !== 'receipt_spent') toastError(error);
  }
}

async function send({ receipt, listingId: id }: Purchase) {
  if (id === null || sending.has(receipt)) return;
  sending.add(receipt);
  try {
    const listing = await call('promoteListing', { params: { id }, body: { receipt } }, { quiet: true });
    forget(receipt);
    if (listing.promotedUntil) showToast(t('promotion.until', { date: formatDate(listing.promotedUntil) }));
  } catch (error) {
    settleFailure(receipt, toApiError(error));
  } finally {
    sending.delete(receipt);
  }
}

export const sendPurchases = () => Promise.all(usePurchases.getState().unspent.map(send));

async function receiptFor(listingId: string): Promise<string | undefined> {
  const spare = usePurchases.getState().unspent.find((purchase) => purchase.listingId === null);
  if (spare) return spare.receipt;
  const outcome = await billing.purchasePromotion(listingId);
  if (outcome.result === 'failed') showToast(t('promotion.failed'), { tone: 'danger' });
  return outcome.result === 'purchased' ? outcome.receipt : undefined;
}

/** The receipt is saved on the device before it is sent, so that no failure can lose it. */
export async function promoteListing(listingId: string): Promise<void> {
  const buyer = useSession.getState().me;
  const earlier = usePurchases.getState().unspent;
  const receipt = await receiptFor(listingId);
  if (!receipt) return;
  // The session can end while the store's own sheet is open.
  if (buyer && buyer.id !== useSession.getState().me?.id) {
    const state = { unspent: [...earlier, { receipt, listingId }] };
    return leaveForAccount(buyer.id, PURCHASES, JSON.stringify({ state }));
  }
  keep({ receipt, listingId });
  await send({ receipt, listingId });
}
