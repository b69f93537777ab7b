import {
  findEscrowStep,
  timedEscrowStep,
  type EscrowAction,
  type EscrowActor,
  type EscrowEvent,
  type EscrowState,
  type EscrowStateFrame,
} from '@marketplace/contract';
import { eq, lte } from 'drizzle-orm';
import { orNotFound, HOUR, singleRow, Refusal, sendFrames, type Context } from '../../platform';
import { countCompletedSale, lockMembers } from '../accounts';
import { recordBuyer } from '../market';
import { keepEvidence } from './evidence';
import { recordSettlement } from './ledger';
import { tellOfStep } from './news';
import { wrongState } from './refusals';
import { rewardSale } from './rewards';
import { escrows, type EscrowRow } from './tables';

export type Details = Partial<
  Pick<EscrowRow, 'providerRef' | 'disputeReason' | 'resolutionNote' | 'resolvedBy' | 'changedAt'>
>;

export function columnsOnEntering(
  changedAt: Date,
  state: EscrowState,
  by: EscrowActor,
  earlier: EscrowEvent[] = [],
) {
  const timed = timedEscrowStep(state);
  return {
    state,
    changedAt,
    deadline: timed ? new Date(changedAt.getTime() + timed.afterHours * HOUR) : null,
    events: [...earlier, { state, at: changedAt.toISOString(), by }],
  };
}

export const tellParties = (ctx: Context, { id, conversationId, state, buyerId, sellerId }: EscrowRow) =>
  sendFrames<EscrowStateFrame>(ctx, [
    { to: [buyerId, sellerId], frame: { type: 'escrowState', escrowId: id, conversationId, state } },
  ]);

/** Takes one step of the process on a locked escrow, with its ledger entries, points and news. */
export async function takeStep(
  ctx: Context,
  before: EscrowRow,
  action: EscrowAction,
  actor: EscrowActor,
  details: Details = {},
): Promise<EscrowRow> {
  const step = findEscrowStep(before.state, action, actor);
  if (!step) throw new Refusal(wrongState);
  const entered = columnsOnEntering(details.changedAt ?? ctx.clock.now(), step.next, actor, before.events);
  const escrow = singleRow(
    await ctx.db
      .update(escrows)
      .set({ ...details, ...entered })
      .where(eq(escrows.id, before.id))
      .returning(),
  );
  await recordSettlement(ctx, escrow);
  if (escrow.state === 'funded') await recordBuyer(ctx, escrow.listingId, escrow.buyerId);
  await keepEvidence(ctx, escrow);
  if (escrow.state === 'released') {
    await countCompletedSale(ctx, escrow.sellerId);
    await rewardSale(ctx, escrow);
  }
  await tellOfStep(ctx, escrow, actor);
  await tellParties(ctx, escrow);
  return escrow;
}

const selectEscrow = (ctx: Context, id: string) => ctx.db.select().from(escrows).where(eq(escrows.id, id));

export const findEscrow = async (ctx: Context, id: string) => orNotFound((await selectEscrow(ctx, id))[0]);

/** Locks an escrow and its parties, and first lets a deadline that has passed take effect. */
export async function lockEscrow(
  ctx: Context,
  { id, buyerId, sellerId }: Pick<EscrowRow, 'id' | 'buyerId' | 'sellerId'>,
) {
  // Members come before their escrows. A deletion request takes the same lock, so it never overlaps a step.
  const parties = await lockMembers(ctx, [buyerId, sellerId]);
  const escrow = singleRow(await selectEscrow(ctx, id).for('no key update'));
  const timed = timedEscrowStep(escrow.state);
  if (!timed || !escrow.deadline || escrow.deadline > ctx.clock.now()) return escrow;
  // It took effect at the deadline, however much later that was noticed.
  const atDeadline = { changedAt: escrow.deadline };
  const buyerIsSuspended = parties.some((party) => party.id === buyerId && party.suspendedAt);
  return timed.action === 'release' && buyerIsSuspended
    ? takeStep(ctx, escrow, 'dispute', 'system', atDeadline)
    : takeStep(ctx, escrow, timed.action, 'clock', atDeadline);
}

export async function enforceDeadlines(outer: Context): Promise<void> {
  const due = await outer.db
    .select({ id: escrows.id, buyerId: escrows.buyerId, sellerId: escrows.sellerId })
    .from(escrows)
    .where(lte(escrows.deadline, outer.clock.now()))
    .orderBy(escrows.deadline);
  for (const escrow of due) {
    await outer
      .transaction((ctx) => lockEscrow(ctx, escrow))
      .catch((err: unknown) => outer.log.error({ err, escrowId: escrow.id }, 'deadline not enforced'));
  }
}
