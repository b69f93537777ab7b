import { z } from 'zod';
import { instant } from '../core';
import { AD_OBSTACLES } from './schedule';

/** Why a booking would fall short of its views. */
export const AD_SHORTFALLS = [
  'traffic',
  'audience',
  'hours',
  'memberCap',
  'dailyCap',
  'otherBookings',
] as const;
export type AdShortfall = (typeof AD_SHORTFALLS)[number];

const cause = z.enum([...AD_OBSTACLES, ...AD_SHORTFALLS]).nullable();

/** How a published booking is doing. */
export const adOutlook = z.object({
  /** `tooEarly` while there is too little history to tell. */
  verdict: z.enum(['onTrack', 'behind', 'cannotFinish', 'tooEarly']),
  /** The views that an even delivery would have reached by now. */
  due: z.number(),
  /** Its total views by the end. */
  expected: z.number().nullable(),
  cause,
  /** How many more days would let it finish, where that is all it takes. */
  extraDays: z.number().nullable(),
});
export type AdOutlook = z.output<typeof adOutlook>;

/** An ad with no end is forecast for this long. */
export const OPEN_FORECAST_DAYS = 30;

/** In views, from now or the start. The figures are null while there is too little history. */
export const adForecast = z.object({
  from: instant,
  to: instant,
  /** In all of Market, whatever the days, hours and audience. */
  market: z.number().nullable(),
  matching: z.number().nullable(),
  /** Those of the matching views that other bookings cannot do without. */
  sold: z.number().nullable(),
  /** What is left to sell, under the caps if any are given. */
  available: z.number().nullable(),
  /** Whether `totalCap` can be delivered without taking from other bookings. */
  fits: z.boolean().nullable(),
  cause,
});
export type AdForecast = z.output<typeof adForecast>;
