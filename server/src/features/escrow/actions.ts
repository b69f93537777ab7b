import {
  amountProblem,
  ESCROW_PROCESS,
  escrowFee,
  findEscrowStep,
  isForSale,
  partyOf,
  type DisputeResolution,
  type PartyAction,
  type PaymentRequest,
} from '@marketplace/contract';
import { eq } from 'drizzle-orm';
import { orNotFound, invalidField, singleRow, Refusal, type Context } from '../../platform';
import { lockMembers } from '../accounts';
import { appendMessage, chatPartner } from '../chat';
import { listings } from '../market';
import { keepEvidence } from './evidence';
import { pushNews } from './news';
import {
  currencyChanged,
  listingSold,
  notYourListing,
  notYourStep,
  ownDispute,
  wrongState,
} from './refusals';
import { escrows, type EscrowRow } from './tables';
import {
  columnsOnEntering,
  findEscrow,
  lockEscrow,
  takeStep,
  tellParties,
  type Details,
} from './transitions';

async function listingForSale(ctx: Context, listingId: string, sellerId: string) {
  const [row] = await ctx.db.select().from(listings).where(eq(listings.id, listingId));
  const listing = orNotFound(row?.status === 'deleted' ? null : row);
  if (listing.ownerId !== sellerId) throw new Refusal(notYourListing, 'listingId');
  if (!isForSale(listing.status)) throw new Refusal(listingSold, 'listingId');
  return listing;
}

export function requestPayment(
  outer: Context,
  sellerId: string,
  request: PaymentRequest,
): Promise<EscrowRow> {
  const { conversationId, listingId, amount, description } = request;
  return outer.transaction(async (ctx) => {
    const buyerId = await chatPartner(ctx, conversationId, sellerId);
    const { title, currency } = await listingForSale(ctx, listingId, sellerId);
    if (request.currency && request.currency !== currency) throw new Refusal(currencyChanged);
    const fault = amountProblem(amount, currency);
    if (fault) throw invalidField('amount', fault);

    // A block or deletion that commits before this lock makes `appendMessage` refuse; a later one cancels.
    await lockMembers(ctx, [buyerId, sellerId]);
    const start = columnsOnEntering(ctx.clock.now(), 'requested', 'seller');
    const terms = { ...request, buyerId, sellerId, title, currency, fee: escrowFee(amount) };
    const escrow = singleRow(
      await ctx.db
        .insert(escrows)
        .values({ ...terms, ...start, createdAt: start.changedAt })
        .returning(),
    );
    await keepEvidence(ctx, escrow);
    await appendMessage(ctx, {
      conversationId,
      senderId: sellerId,
      kind: 'paymentRequest',
      body: description,
      listingId,
      escrowId: escrow.id,
    });
    await pushNews(ctx, escrow, 'requested', buyerId);
    await tellParties(ctx, escrow);
    return escrow;
  });
}

/** The escrow and the member's part in it. An outsider gets a 404. */
export async function findOwnEscrow(ctx: Context, escrowId: string, memberId: string, action: PartyAction) {
  const escrow = await findEscrow(ctx, escrowId);
  const party = orNotFound(partyOf(escrow, memberId));
  if (!ESCROW_PROCESS.some((step) => step.action === action && step.actor === party))
    throw new Refusal(notYourStep);
  return { escrow, party };
}

export async function actOnEscrow(
  outer: Context,
  escrowId: string,
  memberId: string,
  action: Exclude<PartyAction, 'pay'>,
  details?: Pick<Details, 'disputeReason'>,
): Promise<void> {
  const { escrow, party } = await findOwnEscrow(outer, escrowId, memberId, action);
  // Refused only after the commit, so that a deadline which has just taken effect stays in effect.
  const taken = await outer.transaction(async (ctx) => {
    const current = await lockEscrow(ctx, escrow);
    return findEscrowStep(current.state, action, party) && takeStep(ctx, current, action, party, details);
  });
  if (!taken) throw new Refusal(wrongState);
}

export async function resolveDispute(
  ctx: Context,
  escrowId: string,
  adminId: string,
  { outcome, note }: DisputeResolution,
): Promise<void> {
  const escrow = await findEscrow(ctx, escrowId);
  if (partyOf(escrow, adminId)) throw new Refusal(ownDispute);
  const action = outcome === 'released' ? 'release' : 'refund';
  await takeStep(ctx, await lockEscrow(ctx, escrow), action, 'admin', {
    resolutionNote: note,
    resolvedBy: adminId,
  });
}
