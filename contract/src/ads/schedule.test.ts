import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  adDay,
  adHasHoursLeft,
  adRunsUntil,
  adScheduleGap,
  adStatus,
  adWeek,
  EVERY_WEEKDAY,
} from './schedule';

const HOUR = 3_600_000;
const always = {
  startsAt: null,
  endsAt: null,
  timeZone: 'UTC',
  weekdays: EVERY_WEEKDAY,
  fromMinute: 0,
  toMinute: 1440,
};
const live = { ...always, state: 'live', totalCap: null, dailyCap: null, paced: false };
const at = (text) => new Date(`2030-${text}Z`);
const status = (plan, moment, facts) =>
  adStatus({ ...live, ...plan }, { totalViews: 0, viewsToday: 0, ...facts }, at(moment));

describe('adStatus', () => {
  it.each([
    ['running', {}],
    ['paused', { state: 'paused' }],
    ['notStarted', { startsAt: at('01-10T00:00') }],
    ['ended', { endsAt: at('01-09T12:00'), totalCap: 5 }],
    ['offDay', { weekdays: [6, 7] }],
    ['offHours', { toMinute: 720 }],
    ['totalCapReached', { totalCap: 5, weekdays: [6] }],
    ['dailyCapReached', { dailyCap: 3 }],
    ['aheadOfPace', { dailyCap: 4, paced: true }],
  ])('says %s at noon on a Wednesday', (expected, plan) => {
    expect(status(plan, '01-09T12:00', { totalViews: 5, viewsToday: 3 })).toBe(expected);
  });

  it("gives the small hours of Saturday to Friday's night", () => {
    const fridayNight = { weekdays: [5], fromMinute: 22 * 60, toMinute: 2 * 60 };
    const moments = ['01-11T01:00', '01-11T23:00', '01-12T01:59', '01-12T02:00', '01-13T01:00'];
    expect(moments.map((moment) => status(fridayNight, moment))).toEqual([
      'offHours',
      'running',
      'running',
      'offHours',
      'offDay',
    ]);
  });

  it('holds a booking to what its plan allows', () => {
    const booking = { paced: true, totalCap: 400, endsAt: at('01-21T00:00') };
    const withViews = (totalViews) => status(booking, '01-12T12:00', { totalViews, allowed: 100 });
    expect([withViews(99), withViews(100)]).toEqual(['running', 'aheadOfPace']);
  });
});

it("agrees with the schedule on a week's hours, and on whether any are left", () => {
  const QUARTER = HOUR / 4;
  const schedules = fc.record({
    timeZone: fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Sao_Paulo', 'Asia/Kathmandu'),
    weekdays: fc.subarray(EVERY_WEEKDAY, { minLength: 1, maxLength: 3 }),
    fromMinute: fc.nat(95).map((quarter) => quarter * 15),
    toMinute: fc.nat(95).map((quarter) => quarter * 15 + 15),
  });
  fc.assert(
    fc.property(schedules, fc.nat(168), fc.integer({ min: 1, max: 30 }), (drawn, later, hours) => {
      fc.pre(drawn.fromMinute !== drawn.toMinute);
      const now = new Date(at('06-01T00:00').getTime() + later * HOUR);
      const schedule = { ...always, ...drawn, endsAt: new Date(now.getTime() + hours * HOUR) };
      const quarters = Array.from({ length: hours * 4 }, (_, index) => now.getTime() + index * QUARTER);
      const running = quarters.filter((moment) => !adScheduleGap(schedule, new Date(moment)));
      const week = adWeek(schedule, now);
      const planned = quarters.reduce((sum, moment) => sum + week[Math.floor(moment / HOUR) % 168], 0);
      expect(planned).toBe(running.length);
      expect(adHasHoursLeft(schedule, now)).toBe(running.length > 0);
    }),
    { seed: 4, numRuns: 100 },
  );
});

it("names the campaign's own day", () => {
  expect(adDay(at('01-10T02:30'), 'America/Sao_Paulo')).toBe('2030-01-09');
  expect(adDay(at('01-09T18:15'), 'Asia/Kathmandu')).toBe('2030-01-10');
});

describe('adRunsUntil', () => {
  it.each([
    ['01-09T20:00', '01-09T23:00'],
    ['07-09T20:00', '07-09T22:00'],
  ])('ends a Vienna afternoon of %s at local midnight', (now, end) => {
    const afternoons = { ...always, timeZone: 'Europe/Vienna', fromMinute: 720 };
    expect(adRunsUntil(afternoons, at(now), at('12-31T00:00'))).toEqual(at(end));
  });

  it('gives the first moment that the schedule rules out', () => {
    const schedules = fc.record({
      timeZone: fc.constantFrom('UTC', 'Europe/Vienna', 'America/Sao_Paulo', 'Asia/Kathmandu'),
      weekdays: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
      fromMinute: fc.nat(23).map((hour) => hour * 60),
      toMinute: fc.nat(23).map((hour) => hour * 60 + 60),
    });
    fc.assert(
      fc.property(schedules, fc.nat(14 * 24 * 3600), (drawn, seconds) => {
        const schedule = { ...always, ...drawn };
        const now = at('06-01T00:00').getTime() + seconds * 1000;
        fc.pre(drawn.fromMinute !== drawn.toMinute && !adScheduleGap(schedule, new Date(now)));
        const end = adRunsUntil(schedule, new Date(now), new Date(now + 30 * HOUR)).getTime();
        expect(end).toBeGreaterThan(now);
        for (let moment = end - 1; moment > now; moment -= HOUR / 2) {
          expect(adScheduleGap(schedule, new Date(moment))).toBeUndefined();
        }
        if (end < now + 30 * HOUR) expect(adScheduleGap(schedule, new Date(end))).toBeDefined();
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});
