import { PROMOTION_DAYS, type ListingDetail } from '@marketplace/contract';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { DAY, HOUR, Refusal, type Context, type Sweep } from '../../platform';
import { lockOwnListing } from './editing';
import { marketRefusals } from './refusals';
import { listings, promotionPurchases } from './tables';
import { readListing } from './views';

/** Adds a period of promotion, from now or from the end of the one that is running. */
export async function extendPromotion(ctx: Context, listingId: string): Promise<void> {
  const now = sql`${ctx.clock.now().toISOString()}::timestamptz`;
  const { promotedUntil, promotionGaps } = listings;
  await ctx.db
    .update(listings)
    .set({
      promotedUntil: sql`greatest(${promotedUntil}, ${now}) + make_interval(hours => ${PROMOTION_DAYS * 24})`,
      promotionGaps: sql`case when ${promotedUntil} > ${now} then ${promotionGaps}
        else ${promotionGaps} + tstzmultirange(tstzrange(${promotedUntil}, ${now})) end`,
    })
    .where(eq(listings.id, listingId));
}

const creditsOf = (ownerId: string) =>
  and(eq(promotionPurchases.ownerId, ownerId), isNull(promotionPurchases.listingId));

export const countCredits = async (ctx: Context, ownerId: string) => ({
  credits: await ctx.db.$count(promotionPurchases, creditsOf(ownerId)),
});

/** A purchase belongs to whoever brings it first, and bringing it again changes nothing. */
export async function addCredit(ctx: Context, ownerId: string, purchaseId: string): Promise<void> {
  await ctx.db
    .insert(promotionPurchases)
    .values({ id: purchaseId, ownerId, at: ctx.clock.now() })
    .onConflictDoNothing();
}

/** Spends that purchase, or else any of the member's. */
export function spendCredit(
  outer: Context,
  ownerId: string,
  listingId: string,
  purchaseId?: string,
): Promise<ListingDetail> {
  return outer.transaction(async (ctx) => {
    const { status } = await lockOwnListing(ctx, ownerId, listingId);
    const [credit] = await ctx.db
      .select({ id: promotionPurchases.id })
      .from(promotionPurchases)
      .where(and(creditsOf(ownerId), purchaseId ? eq(promotionPurchases.id, purchaseId) : undefined))
      .limit(1)
      .for('update');
    if (!credit) throw new Refusal(purchaseId ? marketRefusals.receiptSpent : marketRefusals.noCredit);
    if (status !== 'active') throw new Refusal(marketRefusals.notActive);
    await ctx.db
      .update(promotionPurchases)
      .set({ listingId, at: ctx.clock.now() })
      .where(eq(promotionPurchases.id, credit.id));
    await extendPromotion(ctx, listingId);
    return readListing(ctx, ownerId, listingId);
  });
}

/** A promotion ends by the clock alone. This keeps its index small, a week later, when nobody is still paging through it. */
export const forgetEndedPromotions: Sweep = {
  name: 'ended promotions',
  everyMs: HOUR,
  run: (ctx) =>
    ctx.db
      .update(listings)
      .set({ promotedUntil: null, promotionGaps: '{}' })
      .where(
        and(
          eq(listings.status, 'active'),
          lt(listings.promotedUntil, new Date(ctx.clock.now().getTime() - PROMOTION_DAYS * DAY)),
        ),
      ),
};
