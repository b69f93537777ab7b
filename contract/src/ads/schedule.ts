import { TZDate, tzOffset } from '@date-fns/tz';

export const AD_STATES = ['draft', 'live', 'paused', 'archived'] as const;
export type AdState = (typeof AD_STATES)[number];

/** Numbered as in ISO 8601: Monday is 1 and Sunday is 7. */
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
export const MINUTES_PER_DAY = 1440;
export const HOURS_PER_WEEK = 168;

const MINUTE_MS = 60_000;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
/** A paced filler may run this far ahead, so that a small daily cap is not served one view at a time. */
const PACING_LEAD_MINUTES = 60;

export interface AdSchedule {
  startsAt: Date | null;
  endsAt: Date | null;
  timeZone: string;
  weekdays: number[];
  /** Minutes after local midnight. With `toMinute` below `fromMinute`, the hours run into the next day. */
  fromMinute: number;
  toMinute: number;
}

export interface AdPlan extends AdSchedule {
  state: AdState;
  totalCap: number | null;
  dailyCap: number | null;
  /** Spreads a booking over its dates, and a filler's daily cap over the day's hours. */
  paced: boolean;
}

interface Promised {
  totalCap: number | null;
  endsAt: Date | string | null;
}

/** A booking is a promise of so many views by an end. Any other ad is a filler. */
export const isBooking = <Ad extends Promised>(
  ad: Ad,
): ad is Ad & { totalCap: number; endsAt: NonNullable<Ad['endsAt']> } =>
  ad.totalCap !== null && ad.endsAt !== null;

export const BOOKING_MEMBER_DAILY_CAP = 10;

/** The most views that one member can give an ad in a day. */
export const memberDailyLimit = (ad: Promised & { memberDailyCap: number | null }) =>
  ad.memberDailyCap ?? (isBooking(ad) ? BOOKING_MEMBER_DAILY_CAP : Infinity);

export interface AdDelivery {
  totalViews: number;
  viewsToday: number;
  /** The most views that the plan lets a booking have had by now. */
  allowed?: number;
}

export type AdScheduleGap = 'notStarted' | 'ended' | 'offDay' | 'offHours';
/** What keeps an ad from ever being shown, until someone changes something. */
export const AD_OBSTACLES = ['targetGone', 'noHours', 'noAudience', 'fewListings'] as const;
export type AdObstacle = (typeof AD_OBSTACLES)[number];

export const AD_STATUSES = [
  'running',
  'draft',
  'paused',
  'archived',
  'notStarted',
  'ended',
  'offDay',
  'offHours',
  'totalCapReached',
  'dailyCapReached',
  'aheadOfPace',
  ...AD_OBSTACLES,
] as const;
export type AdStatus = (typeof AD_STATUSES)[number];

/** What a clock in that zone shows: days since 1970, and minutes after midnight. */
function wallClock(moment: Date, timeZone: string) {
  const shown = moment.getTime() + tzOffset(timeZone, moment) * MINUTE_MS;
  return { day: Math.floor(shown / DAY_MS), minute: (shown % DAY_MS) / MINUTE_MS };
}

/** The campaign's own date, as `YYYY-MM-DD`. */
export const adDay = (moment: Date, timeZone: string) =>
  new Date(wallClock(moment, timeZone).day * DAY_MS).toISOString().slice(0, 10);

// 1 January 1970 was a Thursday.
const runsOn = ({ weekdays }: AdSchedule, day: number) => weekdays.includes(((day + 3) % 7) + 1);

type Span = [from: number, to: number];

/** Hours that run past midnight belong to the weekday on which they began. */
function hoursOn(schedule: AdSchedule, day: number): Span[] {
  const { fromMinute, toMinute } = schedule;
  if (fromMinute < toMinute) return runsOn(schedule, day) ? [[fromMinute, toMinute]] : [];
  const spans: Span[] = [];
  if (toMinute > 0 && runsOn(schedule, day - 1)) spans.push([0, toMinute]);
  if (runsOn(schedule, day)) spans.push([fromMinute, MINUTES_PER_DAY]);
  return spans;
}

const spanAt = (spans: Span[], minute: number) => spans.find(([from, to]) => from <= minute && minute < to);

/** Why the dates, days and hours rule this moment out, if they do. */
export function adScheduleGap(schedule: AdSchedule, moment: Date): AdScheduleGap | undefined {
  if (schedule.endsAt && moment >= schedule.endsAt) return 'ended';
  if (schedule.startsAt && moment < schedule.startsAt) return 'notStarted';
  const { day, minute } = wallClock(moment, schedule.timeZone);
  const spans = hoursOn(schedule, day);
  if (spanAt(spans, minute)) return undefined;
  return spans.length === 0 ? 'offDay' : 'offHours';
}

/** When the stretch that a running ad is in ends, or `latest` if that comes first. */
export function adRunsUntil(schedule: AdSchedule, now: Date, latest: Date): Date {
  const { endsAt, timeZone } = schedule;
  const limit = endsAt && endsAt < latest ? endsAt : latest;
  const lastDay = wallClock(limit, timeZone).day;
  for (let { day, minute } = wallClock(now, timeZone); day <= lastDay; day++, minute = 0) {
    const to = spanAt(hoursOn(schedule, day), minute)?.[1] ?? minute;
    if (to === MINUTES_PER_DAY) continue;
    const end = new TZDate(1970, 0, 1 + day, 0, Math.ceil(to), timeZone);
    return new Date(Math.min(end.getTime(), limit.getTime()));
  }
  return limit;
}

const minutesWithin = (spans: Span[], from = 0, to = MINUTES_PER_DAY) =>
  spans.reduce((sum, span) => sum + Math.max(0, Math.min(to, span[1]) - Math.max(from, span[0])), 0);

/** The part of each hour of a week in which an ad runs, at its zone's offset of `now`. Hour 0 began 1970 in UTC. */
export function adWeek(schedule: AdSchedule, now: Date): number[] {
  const offset = tzOffset(schedule.timeZone, now);
  return Array.from({ length: HOURS_PER_WEEK }, (_, hour) => {
    const start = (hour + HOURS_PER_WEEK) * 60 + offset;
    const [day, minute] = [Math.floor(start / MINUTES_PER_DAY), start % MINUTES_PER_DAY];
    const pastMidnight = minutesWithin(hoursOn(schedule, day + 1), 0, minute + 60 - MINUTES_PER_DAY);
    return (minutesWithin(hoursOn(schedule, day), minute, minute + 60) + pastMidnight) / 60;
  });
}

/** When the campaign's next day begins. */
export const nextAdDay = (now: Date, timeZone: string) =>
  new Date(new TZDate(1970, 0, 2 + wallClock(now, timeZone).day, timeZone).getTime());

/** Whether any of an ad's days and hours still lie within its dates. */
export function adHasHoursLeft(schedule: AdSchedule, now: Date): boolean {
  const { startsAt, endsAt, timeZone } = schedule;
  if (!endsAt) return true;
  const [start, end] = [
    wallClock(startsAt && startsAt > now ? startsAt : now, timeZone),
    wallClock(endsAt, timeZone),
  ];
  for (let { day, minute } = start; day <= end.day; day++, minute = 0) {
    if (minutesWithin(hoursOn(schedule, day), minute, day === end.day ? end.minute : undefined) > 0)
      return true;
  }
  return false;
}

/** The part of its daily cap that a paced filler may have used by now. */
function pacedViewsToday(plan: AdPlan, now: Date): number {
  const { day, minute } = wallClock(now, plan.timeZone);
  const start = plan.startsAt && wallClock(plan.startsAt, plan.timeZone);
  const end = plan.endsAt && wallClock(plan.endsAt, plan.timeZone);
  const from = start?.day === day ? start.minute : 0;
  const spans = hoursOn(plan, day);
  const today = minutesWithin(spans, from, end?.day === day ? end.minute : MINUTES_PER_DAY);
  const passed = Math.min(1, (minutesWithin(spans, from, minute) + PACING_LEAD_MINUTES) / today);
  return Math.ceil((plan.dailyCap ?? Infinity) * passed);
}

/** Whether an ad is running now, and if not, the reason that lasts longest. */
export function adStatus(plan: AdPlan, facts: AdDelivery & { obstacle?: AdObstacle }, now: Date): AdStatus {
  if (plan.state !== 'live') return plan.state;
  const gap = adScheduleGap(plan, now);
  if (gap === 'ended') return gap;
  if (facts.totalViews >= (plan.totalCap ?? Infinity)) return 'totalCapReached';
  if (facts.obstacle) return facts.obstacle;
  if (gap) return gap;
  if (facts.viewsToday >= (plan.dailyCap ?? Infinity)) return 'dailyCapReached';
  const isAhead = isBooking(plan)
    ? facts.totalViews >= (facts.allowed ?? Infinity)
    : plan.paced && facts.viewsToday >= pacedViewsToday(plan, now);
  return isAhead ? 'aheadOfPace' : 'running';
}
