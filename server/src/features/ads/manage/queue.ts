import { type PageQuery, type ReportedAd } from '@marketplace/contract';
import { and, count, desc, eq, inArray, isNull, min } from 'drizzle-orm';
import { orNotFound, pastCursor, toPage, type Context } from '../../../platform';
import { adCampaigns, adReports } from '../tables';
import { pauseIfLive } from './editing';
import { describeAds, readAd, selectAds } from './views';

const isOpen = isNull(adReports.handledAt);

export const countReportedAds = (ctx: Context) =>
  ctx.db.$count(ctx.db.selectDistinct({ adId: adReports.adId }).from(adReports).where(isOpen).as('reported'));

export async function listReportedAds(ctx: Context, { cursor, limit }: PageQuery) {
  const since = min(adReports.createdAt);
  const waiting = await ctx.db
    .select({ adId: adReports.adId, since })
    .from(adReports)
    .where(isOpen)
    .groupBy(adReports.adId)
    .having(pastCursor(cursor, [since, adReports.adId], '>'))
    .orderBy(since, adReports.adId)
    .limit(limit + 1);

  const ids = waiting.map(({ adId }) => adId);
  const ads = await selectAds(ctx, inArray(adCampaigns.id, ids));
  const describe = await describeAds(ctx, ads);
  const reasons = await ctx.db
    .select({ adId: adReports.adId, reason: adReports.reason, count: count() })
    .from(adReports)
    .where(and(isOpen, inArray(adReports.adId, ids)))
    .groupBy(adReports.adId, adReports.reason)
    .orderBy(({ count, reason }) => [desc(count), reason]);

  return toPage(
    waiting,
    limit,
    (row) => [row.since?.getTime(), row.adId],
    (row): ReportedAd => ({
      ad: describe(orNotFound(ads.find(({ ad }) => ad.id === row.adId))),
      firstReportedAt: orNotFound(row.since).toISOString(),
      reasons: reasons.filter(({ adId }) => adId === row.adId),
    }),
  );
}

/** Call inside a transaction. */
export async function settleReportedAd(ctx: Context, adId: string, pause: boolean): Promise<void> {
  if (pause) await pauseIfLive(ctx, adId);
  else await readAd(ctx, adId);
  await ctx.db
    .update(adReports)
    .set({ handledAt: ctx.clock.now() })
    .where(and(eq(adReports.adId, adId), isOpen));
}
