import { HOUR, type Feature } from '../../platform';
import { exportPoints } from './export';
import { lockMember } from '../accounts';
import { readLeaderboard } from './leaderboard';
import {
  adjustPoints,
  awardPoints,
  listPointHistory,
  readPointValues,
  readProfileReward,
  savePointValues,
} from './points';
import { forgetPastWeeks, showInStandings } from './standings';
import { foldTallyChanges } from './tallies';

export { adjustPoints, awardPoints };
export { startOfPointsDay } from './boards';
export { rebuildStandings } from './standings';

export const community: Feature = () => ({
  routes(route) {
    route('getLeaderboard', ({ ctx, viewer, query }) => readLeaderboard(ctx, viewer.id, query.period));
    route('listPointHistory', ({ ctx, viewer, query }) => listPointHistory(ctx, viewer.id, query));
    route('getPointValues', ({ ctx }) => readPointValues(ctx));
    route('getProfileReward', ({ ctx, viewer }) => readProfileReward(ctx, viewer.id));
    route('updatePointValues', ({ ctx, body }) => savePointValues(ctx, body));
    route(
      'adjustPoints',
      async ({ ctx, params, body }) => ({
        points: await adjustPoints(ctx, params.id, body.points),
      }),
      { again: ({ ctx, params }) => lockMember(ctx, params.id) },
    );
  },
  sweeps: [
    { name: 'rank tallies', run: foldTallyChanges },
    { name: 'past weeks', everyMs: 6 * HOUR, run: forgetPastWeeks },
  ],
  on: {
    memberExported: exportPoints,
    async profileSaved(ctx, { memberId, complete }) {
      // The first saved name makes a member visible, and an admin may have given points before it.
      const { points, visible } = await lockMember(ctx, memberId);
      if (points > 0) await showInStandings(ctx, memberId, visible);
      if (complete) await awardPoints(ctx, memberId, 'profileComplete', memberId);
    },
    visibilityChanged: (ctx, { memberId, visible }) => showInStandings(ctx, memberId, visible),
  },
});
