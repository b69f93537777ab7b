import { LEADERBOARD_SIZE, type Leaderboard, type LeaderboardPeriod } from '@marketplace/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { preparedQuery, singlePage, type Context } from '../../platform';
import { notBlocked, summaryColumns, toSummary, users } from '../accounts';
import { ALL_TIME, weekOf } from './boards';
import { standings } from './tables';
import { rankOfStanding } from './tallies';

const onBoard = eq(standings.board, sql.placeholder('board'));
const viewerId = sql.placeholder('viewerId');

const leadersQuery = preparedQuery('leaders', (db) =>
  db
    .select({
      ...summaryColumns(users),
      points: standings.points,
      shown: sql<boolean>`${users.id} = ${viewerId} or (${users.discoverable} and ${notBlocked(viewerId, users.id)})`,
    })
    .from(standings)
    .innerJoin(users, eq(users.id, standings.memberId))
    .where(and(onBoard, sql`${standings.ranked}`))
    .orderBy(desc(standings.points), standings.reachedBy)
    .limit(LEADERBOARD_SIZE),
);

const ownQuery = preparedQuery('own_rank', (db) =>
  db
    .select({
      points: standings.points,
      rank: sql<number | null>`case when standings.ranked then ${rankOfStanding} end`,
    })
    .from(standings)
    .where(and(onBoard, eq(standings.memberId, viewerId))),
);

/** Ranks are the same for everyone, so a member who is blocked or hidden from Discover leaves a gap. */
export async function readLeaderboard(
  ctx: Context,
  memberId: string,
  period: LeaderboardPeriod,
): Promise<Leaderboard> {
  const values = { viewerId: memberId, board: period === 'all' ? ALL_TIME : weekOf(ctx.clock.now()) };
  const leaders = await leadersQuery(ctx.db, {}).execute(values);
  const [own = { points: 0, rank: null }] = await ownQuery(ctx.db, {}).execute(values);
  const entries = leaders.flatMap((leader, index) =>
    leader.shown ? { rank: index + 1, points: leader.points, member: toSummary(leader) } : [],
  );
  return { ...singlePage(entries), own };
}
