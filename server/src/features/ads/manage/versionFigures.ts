import { adClickRate, type AdReport } from '@marketplace/contract';
import { between, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { adCampaigns, adVersionDays, adVersions } from '../tables';
import { isCurrent, lookOf } from './versions';

/** The versions that run now or were ever seen, numbered within each ad, with their figures in the range. */
export async function readVersionFigures(
  ctx: Context,
  which: SQL,
  { from, to }: { from: string; to: string },
): Promise<AdReport['versions']> {
  const inRange = (column: AnyColumn) =>
    sql`coalesce(sum(${column}) filter (where ${between(adVersionDays.day, from, to)}), 0)`.mapWith(Number);
  const oldestFirst = sql`${adVersions.createdAt}, ${adVersions.position}, ${adVersions.id}`;
  const rows = await ctx.db
    .select({
      version: adVersions,
      number: sql`row_number() over (partition by ${adVersions.adId} order by ${oldestFirst})`.mapWith(
        Number,
      ),
      views: inRange(adVersionDays.views),
      clicks: inRange(adVersionDays.clicks),
    })
    .from(adVersions)
    .innerJoin(adCampaigns, eq(adCampaigns.id, adVersions.adId))
    .leftJoin(adVersionDays, eq(adVersionDays.versionId, adVersions.id))
    .where(which)
    .groupBy(adVersions.id, adCampaigns.id)
    .having(sql`${isCurrent} or count(${adVersionDays.day}) > 0`)
    .orderBy(adCampaigns.createdAt, adCampaigns.id, oldestFirst);
  return rows
    .map(({ version, ...figures }) => ({
      ...figures,
      ...lookOf(version),
      id: version.id,
      adId: version.adId,
      link: version.link,
      current: version.retiredAt === null,
      clickRate: adClickRate(figures.clicks, figures.views),
    }))
    .filter(({ current, views }) => current || views > 0);
}
