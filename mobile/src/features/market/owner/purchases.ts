import { call, toApiError, toastError } from '@/services/api';
import { billing } from '@/services/billing';
import { formatDate } from '@/shared/format';
import { i18n } from '@/shared/translations';
import { showToast } from '@/shared/ui';
import { useSession } from '@/store/session';
import { changeReceipts, type Receipt } from './receipts';

const t = i18n.getFixedT(null, 'market');
/** Answers that say nothing about the receipt or the listing. */
const TRY_AGAIN = [401, 408, 429];
/** Receipts being sent, and listings being bought for. */
const underWay = new Set<string>();

async function unlessUnderWay(name: string, work: () => Promise<void>) {
  if (underWay.has(name)) return;
  underWay.add(name);
  await work().finally(() => underWay.delete(name));
}

const isSignedIn = (accountId: string) => useSession.getState().me?.id === accountId;

async function spend(id: string, receipt?: string) {
  const quiet = receipt !== undefined;
  const { promotedUntil } = await call('promoteListing', { params: { id }, body: { receipt } }, { quiet });
  if (promotedUntil) showToast(t('promotion.until', { date: formatDate(promotedUntil) }));
}

/** The device lets go of a receipt only once the server holds it. */
async function send(accountId: string, { receipt, listingId }: Receipt) {
  let handedOver = false;
  try {
    await call('addPromotionCredit', { body: { receipt } }, { quiet: true });
    handedOver = true;
    if (listingId) await spend(listingId, receipt);
  } catch (cause) {
    const error = toApiError(cause);
    if (!error.refused || TRY_AGAIN.includes(error.status)) return;
    if (listingId && !handedOver) toastError(error);
    // A spent receipt means that an earlier attempt got through, and only its answer was lost.
    if (handedOver && error.code !== 'receipt_spent') showToast(t('promotion.kept'), { tone: 'warning' });
  }
  await changeReceipts(accountId, (receipts) => [
    ...receipts.filter((each) => each.receipt !== receipt),
    ...(handedOver ? [] : [{ receipt, listingId: null }]),
  ]);
}

export async function sendReceipts(accountId: string): Promise<void> {
  for (const each of await changeReceipts(accountId))
    if (isSignedIn(accountId)) await unlessUnderWay(each.receipt, () => send(accountId, each));
}

async function buy(accountId: string, listingId: string) {
  const outcome = await billing.purchasePromotion(listingId);
  if (outcome.result === 'failed') showToast(t('promotion.failed'), { tone: 'danger' });
  if (outcome.result !== 'purchased') return;
  await changeReceipts(accountId, (receipts) => [...receipts, { receipt: outcome.receipt, listingId }]);
  await sendReceipts(accountId);
}

/** Uses a purchase that the member has already made, and otherwise buys one. It never rejects. */
export const promoteListing = (listingId: string): Promise<void> =>
  unlessUnderWay(listingId, async () => {
    const accountId = useSession.getState().me?.id;
    if (!accountId) return;
    const paidFor = (await changeReceipts(accountId)).some((each) => each.listingId === listingId);
    await sendReceipts(accountId);
    if (paidFor) return;
    const { credits } = await call('getPromotionCredits');
    await (credits > 0 ? spend(listingId) : buy(accountId, listingId));
  }).catch((error: unknown) => toastError(toApiError(error)));
