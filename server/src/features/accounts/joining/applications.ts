import type { Admission, Application, JoiningMode, PageQuery } from '@marketplace/contract';
import { and, eq, isNull, ne } from 'drizzle-orm';
import {
  oldestFirst,
  readPage,
  reason,
  Refusal,
  singleRow,
  type AdminReason,
  type Context,
} from '../../../platform';
import { changeMember, lockUnpurged } from '../changes';
import { businessOf, toSummary } from '../members';
import { communitySettings, users, type User } from '../tables';

const alreadyAdmitted = reason(409, 'already_admitted', {
  en: 'This person has already been admitted',
  es: 'Esta persona ya ha sido admitida',
});

export const ADMITTED = { admission: 'admitted', refusalReason: '' } as const;

/** Holds the mode until the transaction ends, so call it before locking any member. */
export async function admissionOfNewcomers(ctx: Context): Promise<Admission> {
  const { joining } = singleRow(await ctx.db.select().from(communitySettings).for('share'));
  return joining === 'open' ? 'admitted' : 'waiting';
}

/** Opening admits those who wait. Closing makes applicants of those who signed in and never joined. */
export async function followJoiningMode(ctx: Context, joining: JoiningMode): Promise<void> {
  const neverJoined = and(
    eq(users.admission, 'admitted'),
    eq(users.displayName, ''),
    eq(users.role, 'member'),
    isNull(users.inviteId),
  );
  const affected = await ctx.db
    .select()
    .from(users)
    .where(and(joining === 'open' ? eq(users.admission, 'waiting') : neverJoined, isNull(users.purgedAt)))
    .orderBy(users.id)
    .for('no key update');
  for (const member of affected)
    await changeMember(ctx, member, joining === 'open' ? ADMITTED : { admission: 'waiting' });
}

const hasApplied = (admission: Admission) =>
  and(eq(users.admission, admission), ne(users.displayName, ''), isNull(users.deletionRequestedAt));

export const countWaiting = (ctx: Context) => ctx.db.$count(users, hasApplied('waiting'));

const toApplication = (user: User): Application => ({
  ...user,
  ...toSummary(user),
  business: businessOf(user),
  note: user.applicationNote,
  createdAt: user.createdAt.toISOString(),
});

export const listApplications = (ctx: Context, query: PageQuery & { admission: Admission }) =>
  readPage(ctx.db.select().from(users), query, {
    where: hasApplied(query.admission),
    order: oldestFirst(users.createdAt, users.id),
    keyOf: (user) => [user.createdAt, user.id],
    toItems: (rows) => rows.map(toApplication),
  });

export async function approveApplication(ctx: Context, memberId: string): Promise<void> {
  await changeMember(ctx, await lockUnpurged(ctx, memberId), ADMITTED);
}

export async function refuseApplication(ctx: Context, memberId: string, { reason, adminId }: AdminReason) {
  const applicant = await lockUnpurged(ctx, memberId);
  if (applicant.admission === 'admitted') throw new Refusal(alreadyAdmitted);
  await changeMember(ctx, applicant, { admission: 'refused', refusalReason: reason, refusedBy: adminId });
}

export function applyAgain(outer: Context, memberId: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    const admission = await admissionOfNewcomers(ctx);
    const applicant = await lockUnpurged(ctx, memberId);
    if (applicant.admission === 'refused')
      await changeMember(ctx, applicant, { admission, refusalReason: '' });
  });
}
