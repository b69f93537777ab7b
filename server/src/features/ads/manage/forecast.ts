import {
  BOOKING_MEMBER_DAILY_CAP,
  EVERY_WEEKDAY,
  MINUTES_PER_DAY,
  OPEN_FORECAST_DAYS,
  type AdForecast,
  type AdForecastTerms,
} from '@marketplace/contract';
import { DAY, type Context } from '../../../platform';
import { readBookings } from '../planning/bookings';
import { shortfallOf } from '../planning/outlook';
import { mostDeliverable } from '../planning/plan';
import { supplyOf, type Booking } from '../planning/supply';
import type { Traffic } from '../planning/traffic';
import { sumBetween } from '../planning/week';
import { checkTerms, placeColumns } from './editing';
import { readObstacles } from './obstacles';
import { readAd } from './views';

/** A booking on these terms that wants every view that it can get. */
function greedyBooking(terms: AdForecastTerms, now: Date): Booking {
  const startsAt = terms.startsAt && terms.startsAt > now ? terms.startsAt : now;
  return {
    ...{ timeZone: 'UTC', weekdays: EVERY_WEEKDAY, fromMinute: 0, toMinute: MINUTES_PER_DAY },
    ...{ categories: [], listingTypes: [], interests: [], radiusKm: null },
    ...terms,
    ...placeColumns(terms.cityId),
    ...{ id: '', publishedAt: now, paced: false, totalViews: 0, viewsToday: 0 },
    ...{ totalCap: Infinity, dailyCap: null, memberDailyCap: Infinity },
    startsAt,
    endsAt: terms.endsAt ?? new Date(startsAt.getTime() + OPEN_FORECAST_DAYS * DAY),
  };
}

export async function forecastAd(
  ctx: Context,
  traffic: Traffic,
  terms: AdForecastTerms,
): Promise<AdForecast> {
  checkTerms(terms);
  const now = ctx.clock.now();
  const { totalViews = 0, viewsToday = 0 } = terms.adId ? await readAd(ctx, terms.adId) : {};
  const greedy = greedyBooking(terms, now);
  const supply = supplyOf(
    {
      ...greedy,
      viewsToday,
      dailyCap: terms.dailyCap ?? null,
      memberDailyCap: terms.memberDailyCap ?? (terms.totalCap ? BOOKING_MEMBER_DAILY_CAP : Infinity),
    },
    traffic,
    now.getTime(),
  );
  const obstacle = (await readObstacles(ctx, [greedy]))(greedy) ?? null;
  const period = { from: new Date(supply.from).toISOString(), to: greedy.endsAt.toISOString() };
  if (!traffic.known) {
    return {
      ...period,
      market: null,
      matching: null,
      sold: null,
      available: null,
      fits: null,
      cause: obstacle,
    };
  }

  const others = (await readBookings(ctx)).filter(({ id }) => id !== terms.adId);
  const gain =
    (await mostDeliverable([...others, greedy], traffic, now.getTime())) -
    (await mostDeliverable(others, traffic, now.getTime()));
  const matching = Math.round(supply.matching);
  const unsold = Math.min(Math.max(Math.round(gain), 0), matching);
  const available = Math.min(unsold, Math.round(supply.reachable));
  const owed = terms.totalCap ? terms.totalCap - totalViews : 0;
  return {
    ...period,
    market: Math.round(sumBetween(traffic.views)(supply.from, supply.to)),
    matching,
    sold: matching - unsold,
    available,
    fits: terms.totalCap ? owed <= available : null,
    // Slots that were asked for prove that the ad can be shown.
    cause: (matching === 0 && obstacle) || (owed > available ? shortfallOf(supply, owed, traffic) : null),
  };
}
