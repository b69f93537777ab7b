import { HOUR } from '../../../platform';
import type { Plan } from './plan';
import type { Traffic } from './traffic';
import { sumBetween, at, eachHour, sumOf } from './week';

export interface Pace {
  /** The views that an even delivery would have reached by now. */
  due: number;
  /** The most that it may have had by now. */
  allowed: number;
  /** It would fall short in a slump, so it takes every slot that it can. */
  pressed: boolean;
}

/** A booking holds back only while it would still finish on this share of the expected traffic. */
const SLUMP = 0.4;
/** Few views come unevenly, so a booking also allows for this many times their square root not to come. */
const CHANCE = 4;
/** An even delivery aims to finish with this share of its traffic to spare, and runs this long ahead. */
const SPARE = 0.05;
const LEAD_MS = HOUR;
/** Until a whole day has been seen, the last hours before the end may be the night. */
const NIGHT_MS = 12 * HOUR;

/** The share of its views that is due by a moment: by its traffic where that is known, and else by its hours. */
function progressOf({ booking, hourly, running, to }: Plan, traffic: Traffic, now: number) {
  const start = Math.max(Number(booking.startsAt), booking.publishedAt?.getTime() ?? now);
  const floor = sumOf(hourly, Number) / 10_000 || 1;
  const between = sumBetween(
    traffic.known ? eachHour((hour) => at(hourly, hour) + floor * at(running, hour)) : running,
  );
  const whole = between(start, to);
  const aim = traffic.known ? whole : Math.max(between(start, to - NIGHT_MS), whole / 2);
  return (moment: number) => Math.min(1, between(start, moment) / aim || 0);
}

export function paceOf(plan: Plan, traffic: Traffic, now: number): Pace {
  const { totalCap, paced } = plan.booking;
  const progress = progressOf(plan, traffic, now);
  const load = plan.load * (1 + CHANCE / Math.sqrt(plan.matching));
  const pressed = traffic.hoursSeen > 0 && load > SLUMP;
  const even = (totalCap * progress(now + LEAD_MS)) / (1 - SPARE);
  const safe = pressed ? totalCap - (Math.min(plan.owed, plan.reachable) * SLUMP) / load : 0;
  return {
    due: totalCap * progress(now),
    allowed: paced ? Math.min(totalCap, Math.ceil(Math.max(even, safe, 1))) : totalCap,
    pressed,
  };
}
