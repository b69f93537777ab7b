import { EVERY_WEEKDAY, MINUTES_PER_DAY } from '@marketplace/contract';
import { expect, it, vi } from 'vitest';
import { planBookings } from '../../src/features/ads/planning/plan';
import { learnTraffic } from '../../src/features/ads/planning/traffic';
import { DAY } from '../../src/platform';

it('lets other work run between the bookings of a slow plan', async () => {
  const bookings = Array.from({ length: 50 }, (_, index) => ({
    ...{ id: String(index), startsAt: null, endsAt: new Date(DAY), publishedAt: null, timeZone: 'UTC' },
    ...{ weekdays: EVERY_WEEKDAY, fromMinute: 0, toMinute: MINUTES_PER_DAY, paced: true },
    ...{ categories: [], listingTypes: [], interests: [], lat: null, lng: null, radiusKm: null },
    ...{ totalCap: 10, dailyCap: null, memberDailyCap: 10, totalViews: 0, viewsToday: 0 },
  }));
  let elapsed = 0;
  const slowClock = vi.spyOn(performance, 'now').mockImplementation(() => (elapsed += 1000));
  let turns = 0;
  let other = setImmediate(function work() {
    turns++;
    other = setImmediate(work);
  });
  const plans = await planBookings(bookings, learnTraffic({ hours: [], audiences: [], depths: [] }, 0), 0);
  clearImmediate(other);
  slowClock.mockRestore();

  expect(plans).toHaveLength(50);
  expect(turns).toBeGreaterThanOrEqual(50);
});
