import { HOLDING_STATES } from '@marketplace/contract';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { Refusal, type Context, type Listeners } from '../../platform';
import { forgetListingsOf } from './evidence';
import { exportEscrows } from './export';
import { moneyHeld } from './refusals';
import { forgetStatementsOf } from './statements';
import { escrows, type EscrowRow } from './tables';
import { takeStep } from './transitions';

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

export const listeners: Listeners = {
  memberExported: exportEscrows,

  async memberBlocked(ctx, { blockerId, blockedId }) {
    await cancelUnpaid(ctx, and(involves(blockerId), involves(blockedId)));
  },

  async visibilityChanged(ctx, { memberId, visible }) {
    if (!visible) await cancelUnpaid(ctx, involves(memberId));
  },

  async deletionRequested(ctx, { memberId }) {
    const holding = and(involves(memberId), inArray(escrows.state, HOLDING_STATES));
    if (await ctx.db.$count(escrows, holding)) throw new Refusal(moneyHeld);
    await cancelUnpaid(ctx, involves(memberId));
  },

  /** Amounts and timelines stay. An admin's note goes with either party too, since it may name them. */
  async memberPurged(ctx, { memberId }) {
    const erase = (texts: Partial<EscrowRow>, which?: SQL) => ctx.db.update(escrows).set(texts).where(which);
    await forgetListingsOf(ctx, memberId);
    await forgetStatementsOf(ctx, memberId);
    await erase({ title: '', description: '' }, eq(escrows.sellerId, memberId));
    await erase({ disputeReason: '' }, eq(escrows.buyerId, memberId));
    await erase({ resolutionNote: '' }, or(involves(memberId), eq(escrows.resolvedBy, memberId)));
  },
};
