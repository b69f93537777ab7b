import { adDay, type AdReportReason } from '@marketplace/contract';
import { and, eq, ne } from 'drizzle-orm';
import { orNotFound, type Context } from '../../../platform';
import { addFigures } from '../counting/figures';
import { adCampaigns, adHides, adReports } from '../tables';

async function todayOf(ctx: Context, adId: string): Promise<string> {
  const [ad] = await ctx.db
    .select({ timeZone: adCampaigns.timeZone })
    .from(adCampaigns)
    .where(and(eq(adCampaigns.id, adId), ne(adCampaigns.state, 'draft')));
  return adDay(ctx.clock.now(), orNotFound(ad).timeZone);
}

export const hideAd = (outer: Context, memberId: string, adId: string) =>
  outer.transaction(async (ctx) => {
    const day = await todayOf(ctx, adId);
    const added = await ctx.db
      .insert(adHides)
      .values({ memberId, adId, day })
      .onConflictDoNothing()
      .returning();
    if (added.length > 0) await addFigures(ctx, [{ adId, day, hides: 1 }]);
  });

export const unhideAd = (outer: Context, memberId: string, adId: string) =>
  outer.transaction(async (ctx) => {
    const [hide] = await ctx.db
      .delete(adHides)
      .where(and(eq(adHides.memberId, memberId), eq(adHides.adId, adId)))
      .returning();
    if (hide) await addFigures(ctx, [{ adId, day: hide.day, hides: -1 }]);
  });

export const reportAd = (outer: Context, memberId: string, adId: string, reason: AdReportReason) =>
  outer.transaction(async (ctx) => {
    const day = await todayOf(ctx, adId);
    const added = await ctx.db
      .insert(adReports)
      .values({ memberId, adId, reason, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (added.length > 0) await addFigures(ctx, [{ adId, day, reports: 1 }]);
  });
