import type { AdObstacle, AdOutlook, AdShortfall } from '@marketplace/contract';
import { paceOf } from './pace';
import type { Plan } from './plan';
import type { Supply } from './supply';
import type { Traffic } from './traffic';
import { sumBetween, at, eachHour, sumOf } from './week';

/** A shortfall within this share of the views owed is within the forecast's error. */
const MARGIN = 0.1;
const MOST_EXTRA_DAYS = 365;

/** The first step from all of Market down to this booking after which too few views are left. */
export function shortfallOf(supply: Supply, owed: number, traffic: Traffic): AdShortfall {
  const { from, to, running, matching, withinMemberCap, reachable } = supply;
  const inHours = sumBetween(eachHour((hour) => at(traffic.views, hour) * at(running, hour)));
  const steps: [AdShortfall, number][] = [
    ['traffic', sumBetween(traffic.views)(from, to)],
    ['hours', inHours(from, to)],
    ['audience', matching],
    ['memberCap', withinMemberCap],
    ['dailyCap', reachable],
  ];
  return steps.find(([, views]) => views < owed)?.[0] ?? 'otherBookings';
}

function extraDaysFor({ booking, hourly, matching, withinMemberCap, owed, expected }: Plan): number | null {
  const memberShare = withinMemberCap / matching || 1;
  const aDay = Math.min((sumOf(hourly, Number) / 7) * memberShare, booking.dailyCap ?? Infinity);
  const days = Math.ceil((owed - expected) / aDay);
  return days <= MOST_EXTRA_DAYS ? days : null;
}

export const blockedOutlook = (totalViews: number, cause: AdObstacle): AdOutlook => ({
  verdict: 'cannotFinish',
  due: totalViews,
  expected: totalViews,
  cause,
  extraDays: null,
});

export function outlookOf(plan: Plan, traffic: Traffic, now: number): AdOutlook {
  const { totalViews, totalCap } = plan.booking;
  const due = Math.floor(paceOf(plan, traffic, now).due);
  const isLate = totalViews < due * (1 - MARGIN) - 1;
  const unexplained = { due, cause: null, extraDays: null };
  if (!traffic.known) return { ...unexplained, verdict: isLate ? 'behind' : 'tooEarly', expected: null };

  const expected = totalViews + Math.round(plan.expected);
  if (expected >= totalCap) return { ...unexplained, verdict: isLate ? 'behind' : 'onTrack', expected };
  const cause = shortfallOf(plan, plan.owed, traffic);
  return {
    verdict: plan.expected < plan.owed * (1 - MARGIN) ? 'cannotFinish' : 'behind',
    due,
    expected,
    cause,
    // Where others take part of its views, they may go on doing so.
    extraDays:
      Math.round(plan.expected) < Math.round(Math.min(plan.owed, plan.reachable)) ? null : extraDaysFor(plan),
  };
}
