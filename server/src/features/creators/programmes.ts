import {
  problems,
  programmePhase,
  type MemberProgramme,
  type PageQuery,
  type Programme,
  type ProgrammeInput,
  type ProgrammeUpdate,
} from '@marketplace/contract';
import { and, eq, ne } from 'drizzle-orm';
import {
  invalidField,
  refuseClash,
  orNotFound,
  singleRow,
  newestFirst,
  readPage,
  Refusal,
  type Context,
  type Viewer,
} from '../../platform';
import { isEligible, recordOf } from './participations';
import { hasParticipants } from './refusals';
import { participations, programmes, type ParticipationRow, type ProgrammeRow } from './tables';

const latestEndFirst = newestFirst(programmes.endsAt, programmes.id);
const published = ne(programmes.status, 'draft');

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

export async function listPublished(ctx: Context, viewer: Viewer, page: PageQuery) {
  const eligible = await isEligible(ctx, viewer.id);
  return readPage(withParticipation(ctx, viewer), page, {
    where: published,
    order: latestEndFirst,
    keyOf: ({ programme }) => [programme.endsAt, programme.id],
    toItems: (rows) => rows.map((row) => toMemberProgramme(ctx, row, eligible)),
  });
}

export async function readPublished(ctx: Context, viewer: Viewer, programmeId: string) {
  const [row] = await withParticipation(ctx, viewer).where(and(published, eq(programmes.id, programmeId)));
  return toMemberProgramme(ctx, orNotFound(row), await isEligible(ctx, viewer.id));
}

export const listProgrammes = (ctx: Context, page: PageQuery) =>
  readPage(ctx.db.select().from(programmes), page, {
    order: latestEndFirst,
    keyOf: (row) => [row.endsAt, row.id],
    toItems: (rows) => rows.map((row) => toProgramme(ctx, row)),
  });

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
