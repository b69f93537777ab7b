import { mapGivingWay } from '../planning/giveWay';
import { paceOf, type Pace } from '../planning/pace';
import { EQUAL_LOAD, planBookings, scarcestFirst } from '../planning/plan';
import type { Booking } from '../planning/supply';
import type { Traffic } from '../planning/traffic';

/** What serving needs of a booking's plan. */
export interface Turn extends Pace {
  load: number;
  /** Below this many views it may follow itself: where traffic is unknown, lost time may never be made up. */
  repeatsBelow: number;
  /** With this many views the plan is out of date, however young it is. */
  replanAt: number;
  /** 0 for the booking with the scarcest audience. */
  rank: number;
}

const REPLAN_AFTER = { views: 10, share: 0.05 };

export async function planTurns(
  bookings: Booking[],
  traffic: Traffic,
  now: number,
): Promise<Map<string, Turn>> {
  const plans = await planBookings(bookings, traffic, now);
  plans.sort((one, other) => scarcestFirst(one, other) || one.to - other.to);
  return new Map(
    await mapGivingWay(plans, (plan, rank) => {
      const { id, totalViews, totalCap } = plan.booking;
      const pace = paceOf(plan, traffic, now);
      const repeatsBelow = traffic.known ? 0 : pace.due - 1;
      const replanAt = totalViews + Math.max(REPLAN_AFTER.views, totalCap * REPLAN_AFTER.share);
      return [id, { ...pace, load: plan.load, rank, repeatsBelow, replanAt }] as const;
    }),
  );
}

interface Booked {
  id: string;
  totalViews: number;
  turn: Turn;
}

function least<Ad>(ads: Ad[], figure: (ad: Ad) => number): Ad | undefined {
  return ads.reduce<Ad | undefined>(
    (best, ad) => (best && figure(best) <= figure(ad) ? best : ad),
    undefined,
  );
}

/**
 * The booking that needs a slot most: the most pressed, and of those the scarcest; or else the one furthest
 * behind. One with time to spare lets another ad come between two of its slots.
 */
export function pickBooking<Ad extends Booked>(ads: Ad[], previousId: string | undefined): Ad | undefined {
  const highest = ads.reduce((most, { turn }) => (turn.pressed ? Math.max(most, turn.load) : most), 0);
  const pressed = ads.filter(({ turn }) => turn.pressed && turn.load >= highest * EQUAL_LOAD);
  return (
    least(pressed, ({ turn }) => turn.rank) ??
    least(
      ads.filter(({ id, totalViews, turn }) => id !== previousId || totalViews < turn.repeatsBelow),
      ({ totalViews, turn }) => (totalViews + 1) / (turn.due + 1),
    )
  );
}
