import { adWeek, nextAdDay, type AdSchedule } from '@marketplace/contract';
import { DAY } from '../../../platform';
import { fitsMember, fitsView, type Audience, type Targeting } from '../serving/targeting';
import type { Traffic } from './traffic';
import { adder, at, eachHour, sumOf, type Week } from './week';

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
  audiences: Set<Traffic['audiences'][number]>;
  /** The views in each hour that fit its days, hours and audience. */
  hourly: Week;
  matching: number;
  /** What the cap on each member leaves of those. */
  withinMemberCap: number;
  /** And what the daily cap leaves of that. */
  reachable: number;
}

/** A stored place is the centre of a square, up to this far from the member. */
const SQUARE_KM = 4;

function audiencesOf(
  { categories, listingTypes, interests, lat, lng, radiusKm }: Targeting,
  traffic: Traffic,
) {
  const wide = {
    categories,
    listingTypes,
    interests,
    lat,
    lng,
    radiusKm: radiusKm && Math.max(radiusKm, SQUARE_KM),
  };
  const fits = (audience: Audience) => fitsView(wide, audience) && fitsMember(wide, audience);
  const fitting = traffic.audiences.filter(({ audience }) => fits(audience));
  return { audiences: new Set(fitting), share: sharedBy(fitting) };
}

export const sharedBy = (audiences: Traffic['audiences']) =>
  Array.from({ length: 24 }, (_, hour) => sumOf(audiences, ({ share }) => at(share, hour)));

/**
 * A booking that fits a part of Market meets fewer of each member's views, so its cap bites later: no later if
 * members keep to one part, and in proportion if they roam. This takes the middle.
 */
function shareWithinMemberCap(booking: Booking, running: Week, traffic: Traffic): number {
  const { share } = audiencesOf({ ...booking, interests: [], radiusKm: null }, traffic);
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
  const { audiences, share } = audiencesOf(booking, traffic);
  const hourly = eachHour((hour) => at(traffic.views, hour) * at(running, hour) * at(share, hour));
  const between = adder(hourly);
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
