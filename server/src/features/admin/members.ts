import { type ManagedMember, type MemberStanding, type PageQuery } from '@marketplace/contract';
import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import {
  accountChanged,
  orNotFound,
  singleRow,
  pastCursor,
  Refusal,
  toPage,
  type Context,
} from '../../platform';
import { endSessionsOf, lockMember, matchesMember, toSummary, users, type User } from '../accounts';
import { adminRefusals } from './refusals';

export const toManagedMember = (user: User): ManagedMember => ({
  ...user,
  ...toSummary(user),
  suspended: user.suspendedAt !== null,
  createdAt: user.createdAt.toISOString(),
  deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
});

const FILTERS = { creators: sql`${users.creatorEligible}`, suspended: isNotNull(users.suspendedAt) };

export async function listMembers(
  ctx: Context,
  query: PageQuery & { q?: string; only?: keyof typeof FILTERS },
) {
  const rows = await ctx.db
    .select()
    .from(users)
    .where(
      and(
        ne(users.displayName, ''),
        query.only && FILTERS[query.only],
        matchesMember({ q: query.q }),
        pastCursor(query.cursor, [users.createdAt, users.id], '<'),
      ),
    )
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (user) => [user.createdAt.getTime(), user.id], toManagedMember);
}

export async function lockUnpurged(ctx: Context, memberId: string): Promise<User> {
  const member = await lockMember(ctx, memberId);
  return orNotFound(member.purgedAt ? null : member);
}

/** Changes a locked member, and tells the other features if that hides or reveals them. */
export async function changeMember(
  ctx: Context,
  before: User,
  changes: Partial<typeof users.$inferInsert>,
): Promise<User> {
  const after = singleRow(await ctx.db.update(users).set(changes).where(eq(users.id, before.id)).returning());
  if (after.visible !== before.visible)
    await ctx.announce('visibilityChanged', { memberId: after.id, visible: after.visible });
  await accountChanged(ctx, after.id);
  return after;
}

export function setStanding(
  outer: Context,
  memberId: string,
  standing: MemberStanding,
): Promise<ManagedMember> {
  return outer.transaction(async (ctx) => {
    const member = await lockUnpurged(ctx, memberId);
    const { creatorEligible = member.creatorEligible, suspended = member.suspendedAt !== null } = standing;
    if (standing.suspended && member.role === 'admin') throw new Refusal(adminRefusals.adminNotSuspended);
    if (suspended) await endSessionsOf(ctx, memberId);
    const suspendedAt = suspended ? (member.suspendedAt ?? ctx.clock.now()) : null;
    return toManagedMember(await changeMember(ctx, member, { creatorEligible, suspendedAt }));
  });
}
