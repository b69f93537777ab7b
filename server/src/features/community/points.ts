import {
  DEFAULT_POINT_VALUES,
  problems,
  REWARDED_LISTINGS_PER_DAY,
  type Deed,
  type PageQuery,
  type PointReason,
  type PointValues,
} from '@marketplace/contract';
import { and, eq, gte, ne, sql } from 'drizzle-orm';
import { invalidField, highestFirst, readPage, refuseClash, type Context } from '../../platform';
import { lockMember, lockUnpurged, savePointTotal } from '../accounts';
import { startOfPointsDay } from './boards';
import { addToStandings } from './standings';
import { pointEvents, pointValues } from './tables';

const REASON_OF: Record<Deed, PointReason> = {
  profileComplete: 'profile_complete',
  listingCreated: 'listing_created',
  saleSeller: 'sale_completed',
  saleBuyer: 'sale_completed',
  programmeJoined: 'programme_joined',
};

/** Leaves room under the column's limit for what is earned afterwards. */
const MAX_ADJUSTED_TOTAL = 1_000_000_000;

const belowZero = (points: number) => ({
  en: `You can take away at most ${points}`,
  es: `Puedes quitar como máximo ${points}`,
});

export async function readPointValues(ctx: Context): Promise<PointValues> {
  const changed = await ctx.db.select().from(pointValues);
  return {
    ...DEFAULT_POINT_VALUES,
    ...Object.fromEntries(changed.map(({ deed, points }) => [deed, points])),
  };
}

/** Call inside a transaction. */
export async function savePointValues(
  ctx: Context,
  { ifUnchanged, ...values }: Partial<PointValues> & { ifUnchanged?: object },
): Promise<PointValues> {
  // A deed at its default has no row to lock. This mode lets readers through.
  await ctx.db.execute(sql`lock table ${pointValues} in exclusive mode`);
  await refuseClash(ifUnchanged, () => readPointValues(ctx));
  const rows = Object.entries(values).map(([deed, points]) => ({ deed, points }));
  if (rows.length > 0) {
    await ctx.db
      .insert(pointValues)
      .values(rows)
      .onConflictDoUpdate({ target: pointValues.deed, set: { points: sql`excluded.points` } });
  }
  return readPointValues(ctx);
}

async function addPointEvent(
  ctx: Context,
  earner: { id: string; points: number; visible: boolean },
  earned: { reason: PointReason; points: number; subjectId?: string },
): Promise<void> {
  const [event] = await ctx.db
    .insert(pointEvents)
    .values({ ...earned, memberId: earner.id, at: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!event || event.points === 0) return;
  await savePointTotal(ctx, earner.id, earner.points + event.points);
  await addToStandings(ctx, event, earner.visible);
}

async function reachedDailyLimit(ctx: Context, memberId: string): Promise<boolean> {
  const today = and(
    eq(pointEvents.memberId, memberId),
    eq(pointEvents.reason, 'listing_created'),
    gte(pointEvents.at, startOfPointsDay(ctx.clock.now())),
  );
  return (await ctx.db.$count(pointEvents, today)) >= REWARDED_LISTINGS_PER_DAY;
}

/** Rewards a deed once for each `subjectId` (the listing, escrow or programme), in the caller's transaction. */
export function awardPoints(outer: Context, memberId: string, deed: Deed, subjectId: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    const earner = await lockMember(ctx, memberId);
    if (deed === 'listingCreated' && (await reachedDailyLimit(ctx, memberId))) return;
    const points = (await readPointValues(ctx))[deed];
    await addPointEvent(ctx, earner, { reason: REASON_OF[deed], points, subjectId });
  });
}

/** Gives the new total. */
export function adjustPoints(outer: Context, memberId: string, points: number): Promise<number> {
  return outer.transaction(async (ctx) => {
    const earner = await lockUnpurged(ctx, memberId);
    const total = earner.points + points;
    if (total < 0) throw invalidField('points', belowZero(earner.points));
    if (points > 0 && total > MAX_ADJUSTED_TOTAL)
      throw invalidField('points', problems.tooBig(MAX_ADJUSTED_TOTAL - earner.points));
    await addPointEvent(ctx, earner, { reason: 'admin_adjust', points });
    return total;
  });
}

export const listPointHistory = (ctx: Context, memberId: string, page: PageQuery) =>
  readPage(ctx.db.select().from(pointEvents), page, {
    where: and(eq(pointEvents.memberId, memberId), ne(pointEvents.points, 0)),
    order: highestFirst(pointEvents.id),
    keyOf: ({ id }) => id,
    toItems: (rows) => rows.map((row) => ({ ...row, at: row.at.toISOString() })),
  });

export async function readProfileReward(ctx: Context, memberId: string) {
  const earned = await ctx.db.$count(
    pointEvents,
    and(eq(pointEvents.memberId, memberId), eq(pointEvents.reason, 'profile_complete')),
  );
  return { points: earned ? 0 : (await readPointValues(ctx)).profileComplete };
}
