import {
  adDay,
  adminAd,
  adStatus,
  fold,
  type AdCreative,
  type AdminAd,
  type AdState,
  type PageQuery,
} from '@marketplace/contract';
import { and, desc, eq, gte, isNull, like, ne, sql, type SQL } from 'drizzle-orm';
import {
  columnsAsJson,
  DAY,
  escapeLike,
  orNotFound,
  pastCursor,
  toPage,
  type Context,
} from '../../../platform';
import { users } from '../../accounts';
import { programmes } from '../../creators';
import { listings } from '../../market';
import { targetGone } from '../serving/targets';
import { adCampaigns, adDays, adReports, adVersions } from '../tables';
import { isCurrent, lookOf } from './versions';

/** Ads with everything that their status and progress are worked out from. */
export function selectAds(ctx: Context, where: SQL | undefined) {
  const { text, altText, photoId, placeholder, colour, button } = adVersions;
  const ofThisAd = eq(adDays.adId, adCampaigns.id);
  // No time zone's date is further behind UTC's than this.
  const recent = gte(adDays.day, adDay(ctx.clock.after(-DAY), 'UTC'));
  return ctx.db
    .select({
      ad: adCampaigns,
      gone: sql<boolean>`${targetGone(ctx.clock.now())}`,
      versions: sql<(AdCreative & { placeholder: string })[]>`(
        select json_agg(${columnsAsJson({ text, altText, photoId, placeholder, colour, button })} order by ${adVersions.position})
        from ${adVersions} where ${eq(adVersions.adId, adCampaigns.id)} and ${isCurrent})`,
      targetTitle: sql<string>`coalesce(${listings.title}, ${users.displayName}, ${programmes.title}, '')`,
      recentViews: sql<Record<
        string,
        number
      > | null>`(select json_object_agg(${adDays.day}, ${adDays.views}) from ${adDays} where ${ofThisAd} and ${recent})`,
      totalClicks: sql`(select coalesce(sum(${adDays.clicks}), 0) from ${adDays} where ${ofThisAd})`.mapWith(
        Number,
      ),
      openReports: ctx.db.$count(
        adReports,
        and(eq(adReports.adId, adCampaigns.id), isNull(adReports.handledAt)),
      ),
    })
    .from(adCampaigns)
    .leftJoin(listings, eq(listings.id, adCampaigns.targetId))
    .leftJoin(users, eq(users.id, adCampaigns.targetId))
    .leftJoin(programmes, eq(programmes.id, adCampaigns.targetId))
    .where(where);
}

const targeting = adminAd.pick({ categories: true, listingTypes: true, interests: true });

type Selected = Awaited<ReturnType<typeof selectAds>>[number];

export function toAdminAd(
  ctx: Context,
  { ad, gone, versions, targetTitle, recentViews, ...counts }: Selected,
): AdminAd {
  const now = ctx.clock.now();
  const viewsToday = recentViews?.[adDay(now, ad.timeZone)] ?? 0;
  const [first, ...otherVersions] = versions.map((version) => ({
    ...lookOf(version),
    photoId: version.photoId,
  }));
  return {
    ...ad,
    ...orNotFound(first),
    otherVersions,
    ...counts,
    ...targeting.parse(ad),
    viewsToday,
    status: adStatus(ad, { totalViews: ad.totalViews, viewsToday, targetGone: gone }, now),
    target:
      ad.targetKind && ad.targetId ? { kind: ad.targetKind, id: ad.targetId, title: targetTitle } : null,
    startsAt: ad.startsAt?.toISOString() ?? null,
    endsAt: ad.endsAt?.toISOString() ?? null,
  };
}

export async function readAd(ctx: Context, adId: string): Promise<AdminAd> {
  const [row] = await selectAds(ctx, eq(adCampaigns.id, adId));
  return toAdminAd(ctx, orNotFound(row));
}

export const containing = (q: string) => `%${escapeLike(fold(q))}%`;

export async function listAds(
  ctx: Context,
  { state, q, cursor, limit }: PageQuery & { state?: AdState; q?: string },
) {
  const rows = await selectAds(
    ctx,
    and(
      state ? eq(adCampaigns.state, state) : ne(adCampaigns.state, 'archived'),
      q ? like(adCampaigns.searchText, containing(q)) : undefined,
      pastCursor(cursor, [adCampaigns.createdAt, adCampaigns.id], '<'),
    ),
  )
    .orderBy(desc(adCampaigns.createdAt), desc(adCampaigns.id))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ ad }) => [ad.createdAt.getTime(), ad.id],
    (row) => toAdminAd(ctx, row),
  );
}
