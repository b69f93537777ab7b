import { HOLDING_STATES } from '@marketplace/contract';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { Refusal, type Context } from '../../platform';
import { lockMembers } from '../accounts';
import { forgetListingsOf } from './evidence';
import { moneyHeld } from './refusals';
import { forgetStatementsOf } from './statements';
import { escrows } from './tables';
import { takeStep } from './transitions';

interface OfMember {
  memberId: string;
}

const involves = (memberId: string) => or(eq(escrows.buyerId, memberId), eq(escrows.sellerId, memberId));

/** At least one party of each must be locked, which keeps payments out. */
async function cancelUnpaid(ctx: Context, which: SQL | undefined): Promise<void> {
  const unpaid = await ctx.db
    .select()
    .from(escrows)
    .where(and(which, eq(escrows.state, 'requested')))
    .orderBy(escrows.id)
    .for('no key update');
  for (const escrow of unpaid) await takeStep(ctx, escrow, 'cancel', 'system');
}

export async function memberBlocked(
  ctx: Context,
  { blockerId, blockedId }: { blockerId: string; blockedId: string },
) {
  await lockMembers(ctx, [blockerId, blockedId]);
  await cancelUnpaid(ctx, and(involves(blockerId), involves(blockedId)));
}

export async function visibilityChanged(
  ctx: Context,
  { memberId, visible }: OfMember & { visible: boolean },
) {
  if (!visible) await cancelUnpaid(ctx, involves(memberId));
}

export async function deletionRequested(ctx: Context, { memberId }: OfMember) {
  const held = await ctx.db.$count(escrows, and(involves(memberId), inArray(escrows.state, HOLDING_STATES)));
  if (held > 0) throw new Refusal(moneyHeld);
  await cancelUnpaid(ctx, involves(memberId));
}

/** Amounts and timelines stay. An admin's note goes with either party too, since it may name them. */
export async function memberPurged(ctx: Context, { memberId }: OfMember) {
  const { db } = ctx;
  await forgetListingsOf(ctx, memberId);
  await forgetStatementsOf(ctx, memberId);
  await db
    .update(escrows)
    .set({ title: '', description: '', resolutionNote: '' })
    .where(eq(escrows.sellerId, memberId));
  await db
    .update(escrows)
    .set({ disputeReason: '', resolutionNote: '' })
    .where(eq(escrows.buyerId, memberId));
  await db.update(escrows).set({ resolutionNote: '' }).where(eq(escrows.resolvedBy, memberId));
}
