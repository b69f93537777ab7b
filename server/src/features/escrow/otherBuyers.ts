import { HOLDING_STATES } from '@marketplace/contract';
import { and, countDistinct, eq, inArray, ne } from 'drizzle-orm';
import { orNotFound, singleRow, type Context } from '../../platform';
import { listings } from '../market';
import { escrows } from './tables';

interface Sale {
  sellerId: string;
  listingId: string;
  /** Whose own payments are left out. */
  conversationId?: string;
}

/** A service can be sold any number of times, so only a product has other buyers. */
export async function otherBuyers(ctx: Context, { sellerId, listingId, conversationId }: Sale) {
  const [listing] = await ctx.db
    .select({ type: listings.type, status: listings.status })
    .from(listings)
    .where(and(eq(listings.id, listingId), eq(listings.ownerId, sellerId)));
  const { type, status } = orNotFound(listing);
  if (type !== 'product') return { count: 0, status };
  const paid = await ctx.db
    .select({ count: countDistinct(escrows.buyerId) })
    .from(escrows)
    .where(
      and(
        eq(escrows.sellerId, sellerId),
        eq(escrows.listingId, listingId),
        inArray(escrows.state, [...HOLDING_STATES, 'released']),
        conversationId ? ne(escrows.conversationId, conversationId) : undefined,
      ),
    );
  return { ...singleRow(paid), status };
}

/** Being marked sold is not enough, since a seller may do that for the very buyer who is about to pay. */
export async function isSoldToAnother(ctx: Context, sale: Sale): Promise<boolean> {
  const { count, status } = await otherBuyers(ctx, sale);
  return status === 'sold' && count > 0;
}
