import {
  AD_REACH_DAYS,
  adClickRate,
  adDay,
  currentZoneName,
  fold,
  MAX_AD_REPORT_DAYS,
  type AdFigures,
  type AdRange,
  type AdReport,
} from '@marketplace/contract';
import { and, between, eq, sql, sum, type AnyColumn, type SQL } from 'drizzle-orm';
import { DAY, orNotFound, invalidField, type Context } from '../../../platform';
import { adScope, advertiserScope, readDailyReach, readReach } from '../counting/reach';
import type { Tally } from '../counting/Tally';
import { publishedBy } from '../shops/links';
import { adCampaigns, adDays } from '../tables';
import { fieldFaults } from './refusals';
import { readVersionFigures } from './versionFigures';

const NO_COUNTS = { served: 0, views: 0, clicks: 0, hides: 0, reports: 0, daysViewed: 0 };

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
const earlier = (one: string, other: string) => (one < other ? one : other);
const later = (one: string, other: string) => (one > other ? one : other);

/** Today's date in whichever of the ads' time zones is furthest ahead. */
export const latestToday = (ads: { timeZone: string }[], now: Date) =>
  ads.map(({ timeZone }) => adDay(now, timeZone)).reduce(later);

/** Open ends reach from the first ad's creation to today. */
function resolveRange(asked: AdRange, ads: { createdAt: Date; timeZone: string }[], now: Date) {
  const today = latestToday(ads, now);
  const firstDay = ads.map(({ createdAt, timeZone }) => adDay(createdAt, timeZone)).reduce(earlier);
  const to = asked.to ?? later(today, asked.from ?? today);
  const furthestBack = addDays(to, 1 - MAX_AD_REPORT_DAYS);
  const from =
    asked.from ??
    (asked.lastDays ? addDays(to, 1 - asked.lastDays) : later(furthestBack, earlier(firstDay, to)));
  if (from < furthestBack) throw invalidField('from', fieldFaults.rangeTooLong);
  return { from, to };
}

/** Sums by day, by ad and in all, in one statement, so that the three always agree. */
function readCounts(ctx: Context, which: SQL, { from, to }: { from: string; to: string }) {
  const total = (column: AnyColumn) => sql`coalesce(${sum(column)}, 0)`.mapWith(Number);
  const withViews = sql`filter (where ${adDays.views} > 0)`;
  return ctx.db
    .select({
      key: sql<string>`coalesce(${adDays.day}::text, ${adDays.adId}::text, 'all')`,
      served: total(adDays.served),
      views: total(adDays.views),
      clicks: total(adDays.clicks),
      hides: total(adDays.hides),
      reports: total(adDays.reports),
      daysViewed: sql<number>`coalesce(max(${adDays.day}) ${withViews} - min(${adDays.day}) ${withViews} + 1, 0)`,
    })
    .from(adDays)
    .innerJoin(adCampaigns, eq(adCampaigns.id, adDays.adId))
    .where(and(which, between(adDays.day, from, to)))
    .groupBy(sql`grouping sets (${adDays.day}, ${adDays.adId}, ())`);
}

async function buildReport(
  ctx: Context,
  tally: Tally,
  which: SQL,
  scope: string,
  asked: AdRange,
): Promise<AdReport> {
  const ads = await ctx.db
    .select()
    .from(adCampaigns)
    .where(which)
    .orderBy(adCampaigns.createdAt, adCampaigns.id);
  const first = orNotFound(ads[0]);
  const range = resolveRange(asked, ads, ctx.clock.now());

  await tally.flush();
  const [rows, versions, reach, dailyReach] = await Promise.all([
    readCounts(ctx, which, range),
    readVersionFigures(ctx, which, range),
    readReach(ctx, [scope, ...ads.map((ad) => adScope(ad.id))], range),
    readDailyReach(ctx, scope, range),
  ]);
  const counts = new Map(rows.map(({ key, ...row }) => [key, row]));
  function figures(key: string, members = 0): AdFigures {
    const { daysViewed, ...row } = counts.get(key) ?? NO_COUNTS;
    return {
      ...row,
      clickRate: adClickRate(row.clicks, row.views),
      reach: daysViewed > AD_REACH_DAYS ? null : members,
    };
  }
  const mostSeen = [...versions].sort((one, other) => other.views - one.views);
  const textOf = (adId: string) => mostSeen.find((version) => version.adId === adId)?.text ?? '';

  const length = (Date.parse(range.to) - Date.parse(range.from)) / DAY + 1;
  const days = Array.from({ length }, (_, index) => addDays(range.from, index));
  return {
    ...range,
    advertiser: first.advertiser,
    timeZones: [...new Set(ads.map((ad) => currentZoneName(ad.timeZone)))],
    totals: figures('all', reach.get(scope)),
    days: days.map((day) => ({ day, ...figures(day), reach: dailyReach.get(day) ?? 0 })),
    ads: ads.map((ad) => ({
      id: ad.id,
      text: textOf(ad.id),
      ...figures(ad.id, reach.get(adScope(ad.id))),
    })),
    versions,
  };
}

export const readAdReport = (ctx: Context, tally: Tally, adId: string, range: AdRange) =>
  buildReport(ctx, tally, eq(adCampaigns.id, adId), adScope(adId), range);

/** It is handed to the advertiser, so it leaves out what was never published. */
export function readAdvertiserReport(
  ctx: Context,
  tally: Tally,
  { name, ...range }: AdRange & { name: string },
) {
  return buildReport(ctx, tally, publishedBy(fold(name)), advertiserScope(fold(name)), range);
}
