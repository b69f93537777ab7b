import {
  problems,
  programmePhase,
  type MemberProgramme,
  type PageQuery,
  type Programme,
  type ProgrammeInput,
  type ProgrammeUpdate,
} from '@marketplace/contract';
import { and, desc, eq, ne } from 'drizzle-orm';
import {
  invalidField,
  refuseClash,
  orNotFound,
  singleRow,
  pastCursor,
  Refusal,
  toPage,
  type Context,
  type Viewer,
} from '../../platform';
import { isEligible, recordOf } from './participations';
import { hasParticipants } from './refusals';
import { participations, programmes, type ParticipationRow, type ProgrammeRow } from './tables';

const latestEndFirst = [desc(programmes.endsAt), desc(programmes.id)];
const keyOf = (row: ProgrammeRow) => [row.endsAt.getTime(), row.id];
const published = ne(programmes.status, 'draft');

const afterCursor = (cursor: string | undefined) =>
  pastCursor(cursor, [programmes.endsAt, programmes.id], '<');

const toProgramme = (ctx: Context, row: ProgrammeRow): Programme => ({
  ...row,
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
  phase: programmePhase(row, ctx.clock.now()),
});

const withParticipation = (ctx: Context, viewer: Viewer) =>
  ctx.db
    .select({ programme: programmes, participation: participations })
    .from(programmes)
    .leftJoin(
      participations,
      and(eq(participations.programmeId, programmes.id), eq(participations.memberId, viewer.id)),
    );

const toMemberProgramme = (
  ctx: Context,
  { programme, participation }: { programme: ProgrammeRow; participation: ParticipationRow | null },
  eligible: boolean,
): MemberProgramme => ({
  ...toProgramme(ctx, programme),
  joinedAt: participation?.joinedAt.toISOString() ?? null,
  record: eligible && participation ? recordOf(participation) : null,
});

export async function listPublished(ctx: Context, viewer: Viewer, { cursor, limit }: PageQuery) {
  const eligible = await isEligible(ctx, viewer.id);
  const rows = await withParticipation(ctx, viewer)
    .where(and(published, afterCursor(cursor)))
    .orderBy(...latestEndFirst)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => keyOf(row.programme),
    (row) => toMemberProgramme(ctx, row, eligible),
  );
}

export async function readPublished(ctx: Context, viewer: Viewer, programmeId: string) {
  const [row] = await withParticipation(ctx, viewer).where(and(published, eq(programmes.id, programmeId)));
  return toMemberProgramme(ctx, orNotFound(row), await isEligible(ctx, viewer.id));
}

export async function listProgrammes(ctx: Context, { cursor, limit }: PageQuery) {
  const rows = await ctx.db
    .select()
    .from(programmes)
    .where(afterCursor(cursor))
    .orderBy(...latestEndFirst)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, (row) => toProgramme(ctx, row));
}

export async function readProgramme(ctx: Context, programmeId: string) {
  const [row] = await ctx.db.select().from(programmes).where(eq(programmes.id, programmeId));
  return toProgramme(ctx, orNotFound(row));
}

export async function createProgramme(ctx: Context, input: ProgrammeInput) {
  return toProgramme(ctx, singleRow(await ctx.db.insert(programmes).values(input).returning()));
}

/** Call inside a transaction. The lock waits for joins in progress. */
export async function updateProgramme(
  ctx: Context,
  programmeId: string,
  { ifUnchanged, ...changes }: ProgrammeUpdate,
) {
  const withId = eq(programmes.id, programmeId);
  const [before] = await ctx.db.select().from(programmes).where(withId).for('no key update');
  const after = { ...orNotFound(before), ...changes };
  await refuseClash(ifUnchanged, () => readProgramme(ctx, programmeId));
  if (after.endsAt <= after.startsAt) throw invalidField('endsAt', problems.endsTooEarly);
  if (
    changes.status === 'draft' &&
    (await ctx.db.$count(participations, eq(participations.programmeId, programmeId)))
  )
    throw new Refusal(hasParticipants);
  await ctx.db.update(programmes).set(after).where(withId);
  return toProgramme(ctx, after);
}
