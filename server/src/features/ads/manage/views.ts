import {
  adDay,
  adminAd,
  adStatus,
  fold,
  isBooking,
  type AdCreative,
  type AdminAd,
  type AdState,
  type PageQuery,
} from '@marketplace/contract';
import { and, eq, inArray, isNull, like, ne, sql } from 'drizzle-orm';
import {
  columnsAsJson,
  escapeLike,
  orNotFound,
  newestFirst,
  readPage,
  type Context,
} from '../../../platform';
import { users } from '../../accounts';
import { programmes } from '../../creators';
import { listings } from '../../market';
import { readBookings, recentViews } from '../planning/bookings';
import { mapGivingWay } from '../planning/giveWay';
import { blockedOutlook, outlookOf } from '../planning/outlook';
import { paceOf } from '../planning/pace';
import { planBookings } from '../planning/plan';
import type { TrafficReader } from '../planning/TrafficReader';
import { targetGone } from '../serving/targets';
import { adCampaigns, adDays, adReports, adVersions } from '../tables';
import { needsFilter, readObstacles } from './obstacles';
import { isCurrent, lookOf } from './versions';

/** Ads with everything that their status and progress are worked out from. */
function selectAds(ctx: Context) {
  const { text, altText, photoId, placeholder, colour, button } = adVersions;
  return ctx.db
    .select({
      ad: adCampaigns,
      gone: sql<boolean>`${targetGone(ctx.clock.now())}`,
      versions: sql<(AdCreative & { placeholder: string })[]>`(
        select json_agg(${columnsAsJson({ text, altText, photoId, placeholder, colour, button })} order by ${adVersions.position})
        from ${adVersions} where ${eq(adVersions.adId, adCampaigns.id)} and ${isCurrent})`,
      targetTitle: sql<string>`coalesce(${listings.title}, ${users.displayName}, ${programmes.title}, '')`,
      recent: recentViews(ctx),
      totalClicks: sql`(select coalesce(sum(${adDays.clicks}), 0) from ${adDays}
        where ${eq(adDays.adId, adCampaigns.id)})`.mapWith(Number),
      openReports: ctx.db.$count(
        adReports,
        and(eq(adReports.adId, adCampaigns.id), isNull(adReports.handledAt)),
      ),
    })
    .from(adCampaigns)
    .leftJoin(listings, eq(listings.id, adCampaigns.targetId))
    .leftJoin(users, eq(users.id, adCampaigns.targetId))
    .leftJoin(programmes, eq(programmes.id, adCampaigns.targetId));
}

const targeting = adminAd.pick({ categories: true, listingTypes: true, interests: true });

type Selected = Awaited<ReturnType<typeof selectAds>>[number];

async function readPlans(ctx: Context, reader: TrafficReader) {
  const traffic = await reader.read(ctx);
  const bookings = await readBookings(ctx);
  const now = ctx.clock.now().getTime();
  return new Map(
    await mapGivingWay(
      await planBookings(bookings, traffic, now),
      (plan) =>
        [
          plan.booking.id,
          {
            outlook: outlookOf(plan, traffic, now),
            ...paceOf(plan, traffic, now),
            isSeen: traffic.known && plan.matching > 0,
          },
        ] as const,
    ),
  );
}

/** Gives the function that describes these rows. With `traffic`, bookings are planned and get their outlook. */
async function describeAds(ctx: Context, rows: Selected[], traffic?: TrafficReader) {
  const now = ctx.clock.now();
  const ads = rows.map(({ ad }) => ad);
  const owing = ads.filter(
    (ad) => isBooking(ad) && ad.state === 'live' && ad.endsAt > now && ad.totalViews < ad.totalCap,
  );
  const plans = traffic && owing.length > 0 ? await readPlans(ctx, traffic) : undefined;
  const obstacleOf = await readObstacles(ctx, ads);

  return ({ ad, gone, versions, targetTitle, recent, ...counts }: Selected): AdminAd => {
    const viewsToday = recent?.[adDay(now, ad.timeZone)] ?? 0;
    const plan = plans?.get(ad.id);
    const cause = gone ? 'targetGone' : plan?.isSeen ? undefined : obstacleOf(ad);
    // A Market that is too short holds up every ad alike, and says nothing about this one.
    const marketTooShort = cause === 'fewListings' && !needsFilter(ad);
    const obstacle = marketTooShort ? undefined : cause;
    const [first, ...otherVersions] = versions.map((version) => ({
      ...lookOf(version),
      photoId: version.photoId,
    }));
    return {
      ...ad,
      ...counts,
      ...targeting.parse(ad),
      ...orNotFound(first),
      otherVersions,
      viewsToday,
      marketTooShort,
      status: adStatus(ad, { totalViews: ad.totalViews, viewsToday, obstacle, allowed: plan?.allowed }, now),
      outlook:
        obstacle && owing.includes(ad) ? blockedOutlook(ad.totalViews, obstacle) : (plan?.outlook ?? null),
      target:
        ad.targetKind && ad.targetId ? { kind: ad.targetKind, id: ad.targetId, title: targetTitle } : null,
      startsAt: ad.startsAt?.toISOString() ?? null,
      endsAt: ad.endsAt?.toISOString() ?? null,
    };
  };
}

export async function readAd(ctx: Context, adId: string, traffic?: TrafficReader): Promise<AdminAd> {
  const row = orNotFound((await selectAds(ctx).where(eq(adCampaigns.id, adId)))[0]);
  return (await describeAds(ctx, [row], traffic))(row);
}

/** Reads the ads of these rows at once, and gives the function that finds each row's. */
export async function readAdsOf(ctx: Context, rows: { adId: string }[]) {
  const ids = rows.map(({ adId }) => adId);
  const ads = await selectAds(ctx).where(inArray(adCampaigns.id, ids));
  const describe = await describeAds(ctx, ads);
  return ({ adId }: { adId: string }) => {
    const row = orNotFound(ads.find(({ ad }) => ad.id === adId));
    return { ...describe(row), publishedAt: row.ad.publishedAt };
  };
}

export const containing = (q: string) => `%${escapeLike(fold(q))}%`;

export const listAds = (
  ctx: Context,
  { state, q, ...page }: PageQuery & { state?: AdState; q?: string },
  traffic: TrafficReader,
) =>
  readPage(selectAds(ctx), page, {
    where: and(
      state ? eq(adCampaigns.state, state) : ne(adCampaigns.state, 'archived'),
      q ? like(adCampaigns.searchText, containing(q)) : undefined,
    ),
    order: newestFirst(adCampaigns.createdAt, adCampaigns.id),
    keyOf: ({ ad }) => [ad.createdAt, ad.id],
    toItems: async (rows) => rows.map(await describeAds(ctx, rows, traffic)),
  });
