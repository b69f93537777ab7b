import type { ProfileUpdate } from '@marketplace/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { accountChanged, orNotFound, singleRow, type Context } from '../../platform';
import { users, type User } from './tables';

/**
 * Makes changes to these members, their points, listings and escrows happen one after the other.
 * They are locked in id order, so that two callers cannot deadlock.
 */
export const lockMembers = (ctx: Context, memberIds: string[]): Promise<User[]> =>
  ctx.db.select().from(users).where(inArray(users.id, memberIds)).orderBy(users.id).for('no key update');

export const lockMember = async (ctx: Context, memberId: string) =>
  orNotFound((await lockMembers(ctx, [memberId]))[0]);

export async function lockUnpurged(ctx: Context, memberId: string): Promise<User> {
  const member = await lockMember(ctx, memberId);
  return orNotFound(member.purgedAt ? null : member);
}

/** What `saveProfile` indexes and counts is changed only there. */
type Changes = Partial<Omit<typeof users.$inferInsert, keyof ProfileUpdate>>;

/** Changes a locked member, and tells the other features if that hides or reveals them. */
export async function changeMember(ctx: Context, before: User, changes: Changes): Promise<User> {
  const after = singleRow(await ctx.db.update(users).set(changes).where(eq(users.id, before.id)).returning());
  if (after.visible !== before.visible)
    await ctx.announce('visibilityChanged', { memberId: after.id, visible: after.visible });
  await accountChanged(ctx, after.id);
  return after;
}

/** For a locked member. */
export async function savePointTotal(ctx: Context, memberId: string, points: number): Promise<void> {
  await ctx.db.update(users).set({ points }).where(eq(users.id, memberId));
}

export async function countCompletedSale(ctx: Context, sellerId: string): Promise<void> {
  const completedSales = sql`${users.completedSales} + 1`;
  await ctx.db.update(users).set({ completedSales }).where(eq(users.id, sellerId));
}

/** Has every feature erase a locked member. */
export async function purgeMember(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.update(users).set({ purgedAt: ctx.clock.now() }).where(eq(users.id, memberId));
  await ctx.announce('memberPurged', { memberId });
  await accountChanged(ctx, memberId);
}

/** Adds the member unless their Google subject is known already, and gives their locked row either way. */
export async function enrolMember(
  ctx: Context,
  member: Omit<typeof users.$inferInsert, 'createdAt'> & { googleSub: string },
) {
  const lock = () =>
    ctx.db.select().from(users).where(eq(users.googleSub, member.googleSub)).for('no key update');
  const [known] = await lock();
  if (known) return known;
  await ctx.db
    .insert(users)
    .values({ ...member, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  return singleRow(await lock());
}
