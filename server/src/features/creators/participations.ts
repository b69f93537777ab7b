import {
  programmePhase,
  type CreatorRecord,
  type CreatorRecordEdit,
  type PageQuery,
} from '@marketplace/contract';
import { and, eq, isNotNull, ne, sql, sum } from 'drizzle-orm';
import { orNotFound, oldestFirst, readPage, Refusal, refuseClash, type Context } from '../../platform';
import { toSummary, users } from '../accounts';
import { awardPoints } from '../community';
import { notEligible, notOpen } from './refusals';
import { participations, programmes, type ParticipationRow } from './tables';

export const recordOf = ({ metrics, earnings, currency }: ParticipationRow): CreatorRecord | null =>
  metrics && earnings !== null && currency ? { metrics, earnings, currency } : null;

export const isEligible = async (ctx: Context, memberId: string) =>
  (await ctx.db.$count(users, and(eq(users.id, memberId), users.creatorEligible))) > 0;

export function joinProgramme(outer: Context, memberId: string, programmeId: string): Promise<void> {
  return outer.transaction(async (ctx) => {
    const [programme] = await ctx.db
      .select()
      .from(programmes)
      .where(and(eq(programmes.id, programmeId), ne(programmes.status, 'draft')))
      .for('share');
    const joinedAt = ctx.clock.now();
    const phase = programmePhase(orNotFound(programme), joinedAt);
    const [joined] = await ctx.db
      .insert(participations)
      .values({ memberId, programmeId, joinedAt })
      .onConflictDoNothing()
      .returning();
    if (!joined) return;
    if (phase !== 'open') throw new Refusal(notOpen);
    await awardPoints(ctx, memberId, 'programmeJoined', programmeId);
  });
}

export async function setCreatorRecord(
  ctx: Context,
  memberId: string,
  programmeId: string,
  { ifUnchanged, ...record }: CreatorRecordEdit,
): Promise<void> {
  const theirs = and(eq(participations.memberId, memberId), eq(participations.programmeId, programmeId));
  const [row] = await ctx.db.select().from(participations).where(theirs).for('update');
  const before = { record: recordOf(orNotFound(row)) };
  await refuseClash(ifUnchanged, () => Promise.resolve(before));
  await ctx.db.update(participations).set(record).where(theirs);
}

export async function readEarnings(ctx: Context, memberId: string) {
  if (!(await isEligible(ctx, memberId))) throw new Refusal(notEligible);
  const totals = await ctx.db
    .select({
      currency: sql<string>`${participations.currency}`,
      amount: sum(participations.earnings).mapWith(Number),
    })
    .from(participations)
    .where(and(eq(participations.memberId, memberId), isNotNull(participations.currency)))
    .groupBy(participations.currency)
    .orderBy(participations.currency);
  return { totals };
}

export const listParticipants = (ctx: Context, programmeId: string, page: PageQuery) =>
  readPage(
    ctx.db.select().from(participations).innerJoin(users, eq(users.id, participations.memberId)),
    page,
    {
      where: eq(participations.programmeId, programmeId),
      order: oldestFirst(participations.joinedAt, participations.memberId),
      keyOf: ({ participations: row }) => [row.joinedAt, row.memberId],
      toItems: (rows) =>
        rows.map(({ participations: row, users: member }) => ({
          member: toSummary(member),
          creatorEligible: member.creatorEligible,
          joinedAt: row.joinedAt.toISOString(),
          record: recordOf(row),
        })),
    },
  );

export async function forgetParticipant(ctx: Context, { memberId }: { memberId: string }) {
  await ctx.db.delete(participations).where(eq(participations.memberId, memberId));
}
