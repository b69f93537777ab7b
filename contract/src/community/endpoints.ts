import { z } from 'zod';
import { memberSummary } from '../accounts';
import { ifUnchanged, endpoint, idParams, instant, pageOf, pageQuery, problem } from '../core';
import { LEADERBOARD_PERIODS, MAX_POINT_ADJUSTMENT, MAX_POINT_VALUE, POINT_REASONS } from './points';

const leaderboardEntry = z.object({ rank: z.number(), points: z.number(), member: memberSummary });
export type LeaderboardEntry = z.output<typeof leaderboardEntry>;

export const leaderboard = pageOf(leaderboardEntry).extend({
  /** The caller's own place, however far down. There is no rank without points. */
  own: z.object({ points: z.number(), rank: z.number().nullable() }),
});
export type Leaderboard = z.output<typeof leaderboard>;

const pointEvent = z.object({
  id: z.number(),
  reason: z.enum(POINT_REASONS),
  points: z.number(),
  at: instant,
});
export type PointEvent = z.output<typeof pointEvent>;

export const pointValue = z.int().min(0).max(MAX_POINT_VALUE);

const pointValues = z.strictObject({
  profileComplete: pointValue,
  listingCreated: pointValue,
  saleSeller: pointValue,
  saleBuyer: pointValue,
  programmeJoined: pointValue,
});

export const pointAdjustment = z.object({
  points: z
    .int()
    .min(-MAX_POINT_ADJUSTMENT)
    .max(MAX_POINT_ADJUSTMENT)
    .refine(
      (points) => points !== 0,
      problem({ en: 'Use a number other than 0', es: 'Usa un número distinto de 0' }),
    ),
});

export const communityEndpoints = {
  getLeaderboard: endpoint({
    method: 'GET',
    path: '/leaderboard',
    summary: "The top 100 of this week or of all time, and the caller's own rank",
    reads: ['points', 'members'],
    query: z.object({ period: z.enum(LEADERBOARD_PERIODS).default('week') }),
    response: leaderboard,
  }),
  listPointHistory: endpoint({
    method: 'GET',
    path: '/me/points',
    summary: 'What the caller earned points for, newest first',
    reads: ['points'],
    query: pageQuery,
    response: pageOf(pointEvent),
  }),
  getPointValues: endpoint({
    method: 'GET',
    path: '/point-values',
    summary: 'What each deed earns',
    reads: ['points'],
    response: pointValues,
  }),
  getProfileReward: endpoint({
    method: 'GET',
    path: '/me/profile-reward',
    access: 'account',
    summary: 'What a complete profile would still earn the caller: nothing once it has',
    reads: ['points'],
    response: z.object({ points: z.number() }),
  }),
  updatePointValues: endpoint({
    method: 'PATCH',
    path: '/admin/point-values',
    summary: 'Change what deeds earn from now on',
    changes: ['points'],
    body: pointValues.partial().extend({ ifUnchanged: ifUnchanged(pointValues) }),
    response: pointValues,
  }),
  adjustPoints: endpoint({
    method: 'POST',
    path: '/admin/members/:id/points',
    summary: "Add to or take from a member's points; answers the new total",
    changes: ['points'],
    creates: true,
    params: idParams,
    body: pointAdjustment,
    response: z.object({ points: z.number() }),
  }),
};
