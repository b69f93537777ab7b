import { adDay, isBooking, memberDailyLimit } from '@marketplace/contract';
import { and, eq, gt, gte, lt, not, sql } from 'drizzle-orm';
import { DAY, type Context } from '../../../platform';
import { targetGone } from '../serving/targets';
import { adCampaigns, adDays } from '../tables';
import type { Booking } from './supply';

/** An ad's views by day, for the days that can be today in some time zone. */
export const recentViews = (ctx: Context) => sql<Record<string, number> | null>`(
  select json_object_agg(${adDays.day}, ${adDays.views}) from ${adDays}
  where ${and(eq(adDays.adId, adCampaigns.id), gte(adDays.day, adDay(ctx.clock.after(-DAY), 'UTC')))})`;

/** The published bookings that are still owed views and can be shown, those yet to start included. */
export async function readBookings(ctx: Context): Promise<Booking[]> {
  const now = ctx.clock.now();
  const { state, endsAt, totalViews, totalCap, createdAt, id } = adCampaigns;
  const rows = await ctx.db
    .select({ ad: adCampaigns, recent: recentViews(ctx) })
    .from(adCampaigns)
    .where(and(eq(state, 'live'), gt(endsAt, now), lt(totalViews, totalCap), not(targetGone(now))))
    .orderBy(createdAt, id);
  return rows.flatMap(({ ad, recent }) =>
    isBooking(ad)
      ? { ...ad, memberDailyCap: memberDailyLimit(ad), viewsToday: recent?.[adDay(now, ad.timeZone)] ?? 0 }
      : [],
  );
}
