import { adWeek, nextAdDay, type AdSchedule } from '@marketplace/contract';
import { DAY } from '../../../platform';
import type { Targeting } from '../serving/targeting';
import type { AudienceShare, Traffic } from './traffic';
import { sumBetween, at, eachHour, sumOf, type Week } from './week';

export interface Booking extends AdSchedule, Targeting {
  id: string;
  endsAt: Date;
  publishedAt: Date | null;
  totalCap: number;
  dailyCap: number | null;
  /** `Infinity` for none. */
  memberDailyCap: number;
  paced: boolean;
  totalViews: number;
  viewsToday: number;
}

/** What a booking could have from now to its end, were it the only one. */
export interface Supply {
  booking: Booking;
  from: number;
  to: number;
  /** The part of each hour in which it runs. */
  running: Week;
  audiences: Set<AudienceShare>;
  /** The views in each hour that fit its days, hours and audience. */
  hourly: Week;
  matching: number;
  /** What the cap on each member leaves of those. */
  withinMemberCap: number;
  /** And what the daily cap leaves of that. */
  reachable: number;
}

/**
 * A booking that fits a part of Market meets fewer of each member's views, so its cap bites later: no later if
 * members keep to one part, and in proportion if they roam. This takes the middle.
 */
function shareWithinMemberCap(booking: Booking, running: Week, traffic: Traffic): number {
  const { share } = traffic.fitting({ ...booking, interests: [], lat: null, lng: null, radiusKm: null });
  const met = eachHour((hour) => at(traffic.views, hour) * at(running, hour) * at(share, hour));
  const part = sumOf(met, Number) / sumOf(traffic.views, Number) || 1;
  return traffic.shareWithin(Math.round(booking.memberDailyCap / Math.sqrt(part)));
}

function withinDailyCap(booking: Booking, now: number, viewsUntil: (from: number, to: number) => number) {
  const { dailyCap, endsAt, viewsToday, timeZone } = booking;
  if (dailyCap === null) return viewsUntil(now, endsAt.getTime());
  let midnight = nextAdDay(new Date(now), timeZone).getTime();
  let views = Math.min(Math.max(dailyCap - viewsToday, 0), viewsUntil(now, midnight));
  for (; midnight < endsAt.getTime(); midnight += DAY)
    views += Math.min(dailyCap, viewsUntil(midnight, midnight + DAY));
  return views;
}

export function supplyOf(booking: Booking, traffic: Traffic, now: number): Supply {
  const [from, to] = [Math.max(now, booking.startsAt?.getTime() ?? now), booking.endsAt.getTime()];
  const running = adWeek(booking, new Date(now));
  const { audiences, share } = traffic.fitting(booking);
  const hourly = eachHour((hour) => at(traffic.views, hour) * at(running, hour) * at(share, hour));
  const between = sumBetween(hourly);
  const memberShare = shareWithinMemberCap(booking, running, traffic);
  const matching = between(from, to);
  return {
    ...{ booking, from, to, running, audiences, hourly, matching },
    withinMemberCap: matching * memberShare,
    reachable: withinDailyCap(
      booking,
      now,
      (start, end) => between(Math.max(start, from), Math.min(end, to)) * memberShare,
    ),
  };
}
