import { starterInterestKeys } from '@marketplace/contract';
import { sql } from 'drizzle-orm';
import { DAY, HOUR, type Context, type Viewer } from '../../../platform';
import type { View } from '../serving/targeting';
import { adDepths, adTraffic } from '../tables';

export type TrafficChange = typeof adTraffic.$inferInsert;
export type DepthChange = Omit<typeof adDepths.$inferInsert, 'slots'>;

export const TRAFFIC_KEPT_MS = 21 * DAY;

/** Squares of 0.05°, or about 5 km. */
const SQUARES_PER_DEGREE = 20;
const toSquare = (degrees: number) => Math.round(degrees * SQUARES_PER_DEGREE) / SQUARES_PER_DEGREE;

export const hourOf = (moment: Date) => Math.floor(moment.getTime() / HOUR);

export const interestsForAds = (viewer: Viewer) =>
  viewer.personalisedAds ? starterInterestKeys(viewer.interests) : [];

/** The row that a member's slots fall in. The device's position is never stored, so the saved place stands for it. */
export function trafficRow(
  viewer: Viewer,
  view: View,
  at: Date,
  interests: string[] = interestsForAds(viewer),
): TrafficChange {
  const { personalisedAds, publicGeo: geo } = viewer;
  return {
    hour: hourOf(at),
    category: view.category ?? '',
    listingType: view.listingType ?? '',
    interests: [...interests].sort().join(),
    place: personalisedAds && geo ? `${toSquare(geo.lat)},${toSquare(geo.lng)}` : '',
  };
}

/** Rows are locked in key order, so writers cannot deadlock. */
export async function addTraffic(ctx: Context, changes: TrafficChange[]): Promise<void> {
  await ctx.db.execute(sql`
    insert into ${adTraffic} (hour, category, listing_type, interests, place, slots, filled, views)
    select hour, category, "listingType", interests, place,
      coalesce(sum(slots), 0), coalesce(sum(filled), 0), coalesce(sum(views), 0)
    from json_to_recordset(${JSON.stringify(changes)}::text::json) as change (
      hour integer, category text, "listingType" text, interests text, place text,
      slots integer, filled integer, views integer)
    group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
    on conflict (hour, category, listing_type, interests, place) do update set
      slots = ad_traffic.slots + excluded.slots,
      filled = ad_traffic.filled + excluded.filled,
      views = ad_traffic.views + excluded.views`);
}

/** Each change is one slot. */
export async function addDepths(ctx: Context, changes: DepthChange[]): Promise<void> {
  await ctx.db.execute(sql`
    insert into ${adDepths} (hour, depth, slots)
    select hour, depth, count(*)
    from json_to_recordset(${JSON.stringify(changes)}::text::json) as change (hour integer, depth integer)
    group by 1, 2 order by 1, 2
    on conflict (hour, depth) do update set slots = ad_depths.slots + excluded.slots`);
}
