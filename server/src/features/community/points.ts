import {
  DEFAULT_POINT_VALUES,
  REWARDED_LISTINGS_PER_DAY,
  type Deed,
  type PointReason,
  type PointValues,
} from '@marketplace/contract';
import { and, eq, gte, sql } from 'drizzle-orm';
import { DAY, type Context } from '../../platform';
import { users } from '../accounts';
import { pointEvents, pointValues } from './tables';

const REASON_OF: Record<Deed, PointReason> = {
  profileComplete: 'profile_complete',
  listingCreated: 'listing_created',
  saleSeller: 'sale_completed',
  saleBuyer: 'sale_completed',
  programmeJoined: 'programme_joined',
};

export async function readPointValues(ctx: Context): Promise<PointValues> {
  const changed = await ctx.db.select().from(pointValues);
  return {
    ...DEFAULT_POINT_VALUES,
    ...Object.fromEntries(changed.map(({ deed, points }) => [deed, points])),
  };
}

async function listingsRewardedToday(ctx: Context, memberId: string): Promise<number> {
  const midnightUtc = new Date(Math.floor(ctx.clock.now().getTime() / DAY) * DAY);
  // The lock makes listings created at the same instant count one after the other.
  await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, memberId)).for('no key update');
  return ctx.db.$count(
    pointEvents,
    and(
      eq(pointEvents.memberId, memberId),
      eq(pointEvents.reason, 'listing_created'),
      gte(pointEvents.at, midnightUtc),
    ),
  );
}

/** Rewards a deed once for each `subjectId` (the listing, escrow or programme), in the caller's transaction. */
export function awardPoints(outer: Context, memberId: string, deed: Deed, subjectId: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    if (
      deed === 'listingCreated' &&
      (await listingsRewardedToday(ctx, memberId)) >= REWARDED_LISTINGS_PER_DAY
    )
      return;
    const points = (await readPointValues(ctx))[deed];
    const [event] = await ctx.db
      .insert(pointEvents)
      .values({ memberId, reason: REASON_OF[deed], subjectId, points, at: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (event)
      await ctx.db
        .update(users)
        .set({ points: sql`${users.points} + ${points}` })
        .where(eq(users.id, memberId));
  });
}
