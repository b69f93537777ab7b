import { MAX_REPORTS_SETTLED, type PageQuery, type ReportedAd } from '@marketplace/contract';
import { and, count, desc, eq, inArray, isNull, min, sql, type SQL } from 'drizzle-orm';
import { orNotFound, oldestFirst, toPage, type Context } from '../../../platform';
import { adReports } from '../tables';
import { pauseIfLive } from './editing';
import { readAd, readAdsOf } from './views';

const isOpen = isNull(adReports.handledAt);

export const countReportedAds = (ctx: Context) =>
  ctx.db.$count(ctx.db.selectDistinct({ adId: adReports.adId }).from(adReports).where(isOpen).as('reported'));

const countReasons = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({
      adId: adReports.adId,
      reason: adReports.reason,
      count: count(),
      ids: sql<string[]>`json_agg(${adReports.id})`,
    })
    .from(adReports)
    .where(which)
    .groupBy(adReports.adId, adReports.reason)
    .orderBy(({ count, reason }) => [desc(count), reason]);

export async function listReasons(ctx: Context, adId: string) {
  await readAd(ctx, adId);
  return countReasons(ctx, eq(adReports.adId, adId));
}

export async function listReportedAds(ctx: Context, { cursor, limit }: PageQuery) {
  const since = min(adReports.createdAt);
  const order = oldestFirst(since, adReports.adId);
  const waiting = await ctx.db
    .select({ adId: adReports.adId, since })
    .from(adReports)
    .where(isOpen)
    .groupBy(adReports.adId)
    .having(order.after(cursor))
    .orderBy(...order.terms())
    .limit(limit + 1);

  const ids = waiting.map(({ adId }) => adId);
  const adOf = await readAdsOf(ctx, waiting);
  const reasons = await countReasons(ctx, and(isOpen, inArray(adReports.adId, ids)));

  return toPage(
    waiting,
    limit,
    (row) => [row.since?.getTime(), row.adId],
    (row): ReportedAd => {
      const own = reasons.filter(({ adId }) => adId === row.adId);
      return {
        ad: adOf(row),
        firstReportedAt: orNotFound(row.since).toISOString(),
        reasons: own,
        reportIds: own.flatMap(({ ids }) => ids).slice(0, MAX_REPORTS_SETTLED),
      };
    },
  );
}

/** Call inside a transaction. */
export async function settleReportedAd(
  ctx: Context,
  adId: string,
  { pause, reportIds }: { pause: boolean; reportIds?: string[] },
): Promise<void> {
  if (pause) await pauseIfLive(ctx, adId);
  else await readAd(ctx, adId);
  await ctx.db
    .update(adReports)
    .set({ handledAt: ctx.clock.now() })
    .where(and(eq(adReports.adId, adId), isOpen, reportIds && inArray(adReports.id, reportIds)));
}
