import { HOURS_PER_WEEK } from '@marketplace/contract';
import { HOUR } from '../../../platform';
import { fitsMember, fitsView, type Audience, type Targeting } from '../serving/targeting';
import { at, eachHour, sumOf, type Week } from './week';

/** The views that Market's slots brought, or would have brought had all been filled. */
export interface History {
  /** Oldest first, leaving out hours with none. */
  hours: { hour: number; views: number }[];
  /** `views` has a figure for each hour of the day, in UTC. */
  audiences: { audience: Audience; views: number[] }[];
  depths: { depth: number; slots: number }[];
}

export interface AudienceShare {
  audience: Audience;
  /** Of each hour of the day's views. */
  share: number[];
}

/** What Market is expected to bring. */
export interface Traffic {
  hoursSeen: number;
  /** Whether there is enough history to quote figures from. */
  known: boolean;
  views: Week;
  audiences: AudienceShare[];
  /** The audiences that an ad fits, and their share together. */
  fitting(ad: Targeting): { audiences: Set<AudienceShare>; share: number[] };
  /** The share of views that are among a member's first so many of the day. */
  shareWithin(depth: number): number;
}

const HOURS_PER_DAY = 24;
const FEWEST_VIEWS_KNOWN = 20;
/** Ratios of few views are mostly chance, so each is drawn towards its default as if by this many more. */
const DOUBT = 30;
/** A weekday's level is judged from this many hours on either side. */
const NEARBY_HOURS = 5;
/** A stored place is the centre of a square, up to this far from the member. */
const SQUARE_KM = 4;

const hoursOfDay = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);

interface Seen {
  hour: number;
  views: number;
  /** Below 1 for the hour in progress. */
  length: number;
}

function everyHour({ hours }: History, now: number): Seen[] {
  const current = Math.floor(now / HOUR);
  const first = Math.min(current + 1, hours[0]?.hour ?? Infinity);
  const views = new Map(hours.map((row) => [row.hour, row.views]));
  return Array.from({ length: current + 1 - first }, (_, index) => first + index).map((hour) => ({
    hour,
    views: views.get(hour) ?? 0,
    length: hour < current ? 1 : Math.max(now / HOUR - current, 0.25),
  }));
}

/** The hours seen at each place in a period, without the recent ones wherever earlier ones can stand for them. */
function byPlace(seen: Seen[], period: number, recentFrom: number): Seen[][] {
  const places = Array.from({ length: period }, (): Seen[] => []);
  for (const hour of seen) {
    const place = places[hour.hour % period];
    if (hour.hour < recentFrom || place?.length === 0) place?.push(hour);
  }
  return places;
}

const viewsOf = (seen: Seen[]) => sumOf(seen, ({ views }) => views);
const rateOf = (seen: Seen[]) => viewsOf(seen) / (sumOf(seen, ({ length }) => length) || 1);

/** How the views of these hours compare with what was usual for them. */
const levelOf = (seen: Seen[], usual: number[]) =>
  (viewsOf(seen) + DOUBT) / (sumOf(seen, ({ hour, length }) => at(usual, hour) * length) + DOUBT);

/** A usual day, times each weekday's level once a week is seen, times how the last day or two compared. */
function expectedViews(seen: Seen[], now: number): Week {
  const hasWeek = seen.length > HOURS_PER_WEEK - HOURS_PER_DAY;
  const recentFrom = Math.floor(now / HOUR) - (hasWeek ? 2 : 1) * HOURS_PER_DAY;
  // Hours of the day that have not come round yet may well be the night.
  const day = byPlace(seen, HOURS_PER_DAY, hasWeek ? recentFrom : Infinity).map((hours) =>
    hours.length > 0 ? rateOf(hours) : rateOf(seen) / 2,
  );
  const week = byPlace(seen, HOURS_PER_WEEK, recentFrom);
  const around = [...week.slice(-NEARBY_HOURS), ...week, ...week];
  const usual = eachHour(
    (hour) =>
      at(day, hour) * (hasWeek ? levelOf(around.slice(hour, hour + 2 * NEARBY_HOURS + 1).flat(), day) : 1),
  );
  const trend = levelOf(
    seen.filter(({ hour }) => hour >= recentFrom),
    usual,
  );
  return usual.map((views) => views * trend);
}

function sharesOf({ audiences }: History): AudienceShare[] {
  const everyone = hoursOfDay.map((hour) => sumOf(audiences, ({ views }) => at(views, hour)));
  const total = sumOf(everyone, Number) || 1;
  return audiences.map(({ audience, views }) => {
    // The doubt is small, so that an audience that comes only in the evening is planned for the evening.
    const [overall, doubt] = [sumOf(views, Number) / total, DOUBT / 10];
    return {
      audience,
      share: hoursOfDay.map((hour) => (at(views, hour) + doubt * overall) / (at(everyone, hour) + doubt)),
    };
  });
}

export function sharedBy(audiences: AudienceShare[]): number[] {
  const sum = hoursOfDay.map(() => 0);
  for (const { share } of audiences)
    for (const hour of hoursOfDay) sum[hour] = (sum[hour] ?? 0) + (share[hour] ?? 0);
  return sum;
}

/** Every plan asks this again of the same ads, so the answers are kept. */
function fittingAmong(audiences: AudienceShare[]): Traffic['fitting'] {
  const answers = new Map<string, ReturnType<Traffic['fitting']>>();
  return ({ categories, listingTypes, interests, lat, lng, radiusKm }) => {
    const ad = {
      categories,
      listingTypes,
      interests,
      lat,
      lng,
      radiusKm: radiusKm && Math.max(radiusKm, SQUARE_KM),
    };
    const key = JSON.stringify(ad);
    let answer = answers.get(key);
    if (!answer) {
      const fitting = audiences.filter(({ audience }) => fitsView(ad, audience) && fitsMember(ad, audience));
      answers.set(key, (answer = { audiences: new Set(fitting), share: sharedBy(fitting) }));
    }
    return answer;
  };
}

export function learnTraffic(history: History, now: number): Traffic {
  const seen = everyHour(history, now);
  const audiences = sharesOf(history);
  const slots = sumOf(history.depths, (row) => row.slots);
  return {
    hoursSeen: seen.length,
    known: seen.length >= HOURS_PER_DAY && viewsOf(seen) >= FEWEST_VIEWS_KNOWN,
    views: expectedViews(seen, now),
    audiences,
    fitting: fittingAmong(audiences),
    shareWithin: (depth) =>
      1 - sumOf(history.depths, (row) => (row.depth < depth ? 0 : row.slots)) / (slots || 1),
  };
}
