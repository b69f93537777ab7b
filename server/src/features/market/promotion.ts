import { randomUUID } from 'node:crypto';
import { PROMOTION_DAYS, type ListingDetail } from '@marketplace/contract';
import { and, eq, isNull, lt, ne, sql } from 'drizzle-orm';
import { DAY, HOUR, orNotFound, Refusal, type Context, type Sweep } from '../../platform';
import { lockOwnListing } from './editing';
import { marketRefusals } from './refusals';
import { listings, promotionPurchases } from './tables';
import { readListing } from './views';

/** Adds a period of promotion, from now or from the end of the one that is running. */
async function extendPromotion(ctx: Context, listingId: string, at: Date): Promise<void> {
  const now = sql`${at.toISOString()}::timestamptz`;
  const { promotedUntil, promotionGaps } = listings;
  await ctx.db
    .update(listings)
    .set({
      promotedAt: at,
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
    const at = ctx.clock.now();
    await ctx.db
      .update(promotionPurchases)
      .set({ listingId, at })
      .where(eq(promotionPurchases.id, credit.id));
    await extendPromotion(ctx, listingId, at);
    return readListing(ctx, ownerId, listingId);
  });
}

/** An admin's gift, or a sale made outside the app stores. It counts as a purchase by the seller. */
export async function grantPromotion(ctx: Context, listingId: string): Promise<void> {
  const [listing] = await ctx.db
    .select({ ownerId: listings.ownerId, status: listings.status })
    .from(listings)
    .where(and(eq(listings.id, listingId), ne(listings.status, 'deleted')))
    .for('no key update');
  const { ownerId, status } = orNotFound(listing, marketRefusals.gone);
  if (status !== 'active') throw new Refusal(marketRefusals.notInMarket);
  const at = ctx.clock.now();
  await ctx.db.insert(promotionPurchases).values({ id: `granted:${randomUUID()}`, ownerId, listingId, at });
  await extendPromotion(ctx, listingId, at);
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
          lt(listings.promotedUntil, ctx.clock.after(-PROMOTION_DAYS * DAY)),
        ),
      ),
};
