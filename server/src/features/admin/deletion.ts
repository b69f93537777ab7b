import { PURGE_DELAY_MS, type PageQuery } from '@marketplace/contract';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import { oldestFirst, readPage, Refusal, type Context, type Sweep } from '../../platform';
import { changeMember, lockMembers, lockUnpurged, purgeMember, users } from '../accounts';
import { hasOtherAdmin, toManagedMember } from './members';
import { adminRefusals } from './refusals';

export const awaitingPurge = and(isNotNull(users.deletionRequestedAt), isNull(users.purgedAt));

/** Locks every admin, so that the last two cannot leave at the same moment. */
async function refuseLastAdmin(ctx: Context, memberId: string) {
  const admins = await ctx.db.select({ id: users.id }).from(users).where(eq(users.role, 'admin'));
  await lockMembers(
    ctx,
    admins.map(({ id }) => id),
  );
  if (!(await hasOtherAdmin(ctx, memberId))) throw new Refusal(adminRefusals.lastAdmin);
}

export function requestDeletion(outer: Context, memberId: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    const member = await lockUnpurged(ctx, memberId);
    if (member.deletionRequestedAt) return;
    if (member.role === 'admin') await refuseLastAdmin(ctx, memberId);
    await ctx.announce('deletionRequested', { memberId });
    await changeMember(ctx, member, { deletionRequestedAt: ctx.clock.now() });
  });
}

export function withdrawDeletion(outer: Context, memberId: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    await changeMember(ctx, await lockUnpurged(ctx, memberId), { deletionRequestedAt: null });
  });
}

/** False if the member was restored or purged meanwhile, or asked later than `askedBy`. */
function purge(outer: Context, memberId: string, askedBy: Date): Promise<boolean> {
  return outer.transaction(async (ctx) => {
    const [member] = await lockMembers(ctx, [memberId]);
    if (!member?.deletionRequestedAt || member.purgedAt || member.deletionRequestedAt > askedBy) return false;
    await purgeMember(ctx, memberId);
    return true;
  });
}

export async function purgeNow(ctx: Context, memberId: string): Promise<void> {
  if (!(await purge(ctx, memberId, ctx.clock.now()))) throw new Refusal(adminRefusals.noDeletionRequest);
}

export const purgeSweep: Sweep = {
  name: 'purge deleted members',
  async run(ctx) {
    const askedBy = ctx.clock.after(-PURGE_DELAY_MS);
    const due = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(and(awaitingPurge, lte(users.deletionRequestedAt, askedBy)));
    for (const { id } of due) {
      // One member's failure must not keep the others' data.
      await purge(ctx, id, askedBy).catch((err: unknown) => ctx.log.error({ err }, 'purge failed'));
    }
  },
};

export const listDeletionRequests = (ctx: Context, page: PageQuery) =>
  readPage(ctx.db.select().from(users), page, {
    where: awaitingPurge,
    order: oldestFirst(users.deletionRequestedAt, users.id),
    keyOf: (user) => [user.deletionRequestedAt, user.id],
    toItems: (rows) => rows.map(toManagedMember),
  });
