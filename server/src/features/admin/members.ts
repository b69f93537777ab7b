import {
  type ManagedMember,
  type MemberStanding,
  type PageQuery,
  type ProfileRemoval,
} from '@marketplace/contract';
import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { newestFirst, readPage, Refusal, type AdminReason, type Context } from '../../platform';
import {
  changeMember,
  endSessionsOf,
  lockUnpurged,
  saveProfile,
  searchMembers,
  toSummary,
  users,
  type User,
} from '../accounts';
import { notify } from './notices';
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
  const { matches } = await searchMembers(ctx, { q: query.q });
  const isMember = and(ne(users.displayName, ''), eq(users.admission, 'admitted'));
  return readPage(ctx.db.select().from(users), query, {
    where: and(isMember, query.only && FILTERS[query.only], matches),
    order: newestFirst(users.createdAt, users.id),
    keyOf: (user) => [user.createdAt, user.id],
    toItems: (rows) => rows.map(toManagedMember),
  });
}

/** Whether anyone else can do an admin's work. */
export const hasOtherAdmin = async (ctx: Context, adminId: string) =>
  (await ctx.db.$count(
    users,
    and(
      eq(users.role, 'admin'),
      ne(users.id, adminId),
      isNull(users.deletionRequestedAt),
      isNull(users.suspendedAt),
    ),
  )) > 0;

export async function setStanding(
  ctx: Context,
  memberId: string,
  standing: MemberStanding,
  adminId: string | null = null,
): Promise<ManagedMember> {
  const member = await lockUnpurged(ctx, memberId);
  const { creatorEligible = member.creatorEligible, suspended = member.suspendedAt !== null } = standing;
  if (standing.suspended && member.role === 'admin') throw new Refusal(adminRefusals.adminNotSuspended);
  const { verified = member.verified, verifiedName = member.displayName } = standing;
  if (standing.verified && verifiedName !== member.displayName) throw new Refusal(adminRefusals.renamed);
  if (suspended) await endSessionsOf(ctx, memberId);
  const suspendedAt = suspended ? (member.suspendedAt ?? ctx.clock.now()) : null;
  const why =
    standing.reason === undefined
      ? { reason: member.suspensionReason, adminId: member.suspendedBy }
      : { reason: standing.reason, adminId };
  if (suspended !== (member.suspendedAt !== null))
    await notify(ctx, memberId, suspended ? { kind: 'suspended', ...why } : { kind: 'reinstated' });
  return toManagedMember(
    await changeMember(ctx, member, {
      creatorEligible,
      suspendedAt,
      suspensionReason: suspended ? why.reason : '',
      suspendedBy: why.adminId,
      verified: verified && member.displayName !== '',
    }),
  );
}

/** Call inside a transaction. */
export async function removeFromProfile(
  ctx: Context,
  memberId: string,
  removal: ProfileRemoval,
  why: AdminReason,
) {
  const { photoId, bio } = await lockUnpurged(ctx, memberId);
  const isPhoto = removal === 'removePhoto';
  if (!(isPhoto ? photoId : bio)) throw new Refusal(adminRefusals.nothingToRemove);
  await saveProfile(ctx, memberId, isPhoto ? { photoId: null } : { bio: '' });
  await notify(ctx, memberId, { kind: isPhoto ? 'photoRemoved' : 'bioRemoved', ...why });
}
