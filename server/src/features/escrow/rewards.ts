import { REWARDED_SALES_PER_PAIR_PER_DAY } from '@marketplace/contract';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { Context } from '../../platform';
import { awardPoints, startOfPointsDay } from '../community';
import { escrows, type EscrowRow } from './tables';

/** For an escrow that has just been released, with both parties locked. */
export async function rewardSale(
  ctx: Context,
  { id, buyerId, sellerId, changedAt }: EscrowRow,
): Promise<void> {
  const pair = [buyerId, sellerId];
  const salesToday = await ctx.db.$count(
    escrows,
    and(
      inArray(escrows.buyerId, pair),
      inArray(escrows.sellerId, pair),
      eq(escrows.state, 'released'),
      gte(escrows.changedAt, startOfPointsDay(changedAt)),
    ),
  );
  if (salesToday > REWARDED_SALES_PER_PAIR_PER_DAY) return;
  await awardPoints(ctx, sellerId, 'saleSeller', id);
  await awardPoints(ctx, buyerId, 'saleBuyer', id);
}
