import { adScheduleGap, EVERY_WEEKDAY } from '@marketplace/contract';
import fc from 'fast-check';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const MEMBERS = 150;
const CATEGORIES = ['home', 'electronics'];
const INTERESTS = ['cooking', 'yoga', 'hiking'];
const TOWNS = [
  { lat: 48.21, lng: 16.37 },
  { lat: 47.07, lng: 15.44 },
];

export function seededRandom(seed) {
  const draws = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed, numRuns: 60_000 });
  let next = 0;
  return () => draws[next++ % draws.length] / 2 ** 30;
}

export function fits(ad, { at, category, member }) {
  return (
    !adScheduleGap(ad, new Date(at)) &&
    (ad.categories.length === 0 || ad.categories.includes(category)) &&
    (ad.interests.length === 0 || ad.interests.some((key) => member.interests.includes(key))) &&
    (ad.lat === null || ad.lat === member.geo.lat)
  );
}

export const viewsMatching = (ad, visits) =>
  visits.reduce((sum, visit) => sum + (fits(ad, visit) ? visit.seen : 0), 0);

/**
 * A community, its visits for a week from `start` (and the week before, unless it is new), and what was sold for
 * that week. The seed decides all of it, and the three conditions are its last three bits.
 */
export function drawMix(seed, start, visitsADay = 100) {
  const random = seededRandom(seed);
  const between = (least, most) => least + random() * (most - least);
  const oneOf = (all) => all[Math.floor(random() * all.length)];
  const [isNew, falls, oversold] = [1, 2, 4].map((bit) => (seed & bit) > 0);

  const members = Array.from({ length: MEMBERS }, (_, number) => ({
    number,
    interests: INTERESTS.filter(() => random() < 0.3),
    geo: TOWNS[Number(random() < 0.35)],
  }));
  const [wakes, awake, weekend] = [oneOf([0, 6, 8, 13]), oneOf([10, 14, 17]), between(0.6, 1.4)];
  const [fallsOn, fallsTo, sudden] = [between(0, 4), between(0.4, 0.7), random() < 0.5];
  function busyness(at) {
    const day = (at - start) / DAY;
    const fallen = !falls || day < fallsOn ? 0 : sudden ? 1 : (day - fallsOn) / (7 - fallsOn);
    const isAwake = (at / HOUR - wakes) % 24 < awake;
    const isWeekend = [0, 6].includes(new Date(at).getUTCDay());
    return (isAwake ? 1 : 0.02) * (isWeekend ? weekend : 1) * (1 - fallen * (1 - fallsTo));
  }

  const visits = [];
  const step = (awake * HOUR) / visitsADay / 1.4;
  for (let at = start - (isNew ? 0 : 7 * DAY); (at -= Math.log(1 - random()) * step) < start + 7 * DAY;) {
    if (random() * 1.4 > busyness(at)) continue;
    // The app asks ahead, so the last slot of a visit is often never reached.
    const slots = 1 + Math.floor(random() * 4);
    const category = random() < 0.35 ? oneOf(CATEGORIES) : undefined;
    const member = members[Math.floor(random() ** 1.5 * MEMBERS)];
    visits.push({ at: Math.floor(at), member, category, slots, seen: slots - Number(random() < 0.5) });
  }

  function drawTerms() {
    const hours = oneOf([6, 24, 48, 96, 168, 168]);
    const startsAt = start + Math.floor(between(0, 168 - hours)) * HOUR;
    const fromMinute = random() < 0.3 ? Math.floor(between(0, 48)) * 30 : undefined;
    const town = random() < 0.25 ? oneOf(TOWNS) : { lat: null, lng: null };
    return {
      startsAt: new Date(startsAt),
      endsAt: new Date(startsAt + hours * HOUR),
      timeZone: oneOf(['UTC', 'Europe/Vienna', 'Asia/Kolkata']),
      weekdays: random() < 0.2 ? [1, 2, 3, 4, 5] : EVERY_WEEKDAY,
      fromMinute: fromMinute ?? 0,
      toMinute: fromMinute === undefined ? 1440 : (fromMinute + oneOf([4, 8]) * 60) % 1440 || 1440,
      categories: random() < 0.3 ? [oneOf(CATEGORIES)] : [],
      listingTypes: [],
      interests: random() < 0.3 ? [oneOf(INTERESTS)] : [],
      ...town,
      radiusKm: town.lat && 25,
    };
  }

  const week = visits.filter(({ at }) => at >= start);
  const wanted = Array.from({ length: Math.floor(between(3, 10)) }, drawTerms).map((terms) => ({
    terms,
    views: viewsMatching(terms, week) * between(0.15, 0.9),
  }));
  const all = week.reduce((sum, { seen }) => sum + seen, 0);
  const sold = all * (oversold ? between(1, 1.6) : between(0.3, 0.95));
  const scale = Math.min(oversold ? 2 : 1.1, sold / wanted.reduce((sum, { views }) => sum + views, 0));
  const bookings = wanted.map(({ terms, views }) => {
    const totalCap = Math.max(10, Math.round(views * scale));
    const days = Math.ceil((terms.endsAt - terms.startsAt) / DAY);
    return {
      ...terms,
      totalCap,
      paced: random() < 0.6,
      dailyCap: random() < 0.15 ? Math.ceil((totalCap / days) * between(1, 1.6)) : null,
      memberDailyCap: random() < 0.15 ? oneOf([2, 4]) : null,
    };
  });
  const name = [
    isNew ? 'no history' : 'a week of history',
    falls && 'falling traffic',
    oversold && 'oversold',
  ];
  return { name: name.filter(Boolean).join(', '), isNew, falls, members, visits, week, bookings };
}
