import { z } from 'zod';
import { memberSummary } from '../accounts';
import { ifUnchanged, currencyCode, id, instant, instantInput, problem, problems, typedText } from '../core';

export const PROGRAMME_STATUSES = ['draft', 'open', 'closed'] as const;

export const PROGRAMME_LIMITS = {
  title: { min: 2, max: 80 },
  description: { max: 1000, multiline: true },
  rules: { max: 2000, multiline: true },
} as const;

export const programmeInput = z
  .strictObject({
    title: typedText(PROGRAMME_LIMITS.title),
    description: typedText(PROGRAMME_LIMITS.description),
    rules: typedText(PROGRAMME_LIMITS.rules),
    startsAt: instantInput,
    endsAt: instantInput,
    status: z.enum(PROGRAMME_STATUSES),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, problem(problems.endsTooEarly, ['endsAt']));
export type ProgrammeInput = z.output<typeof programmeInput>;

const programmePhases = z.enum(['draft', 'upcoming', 'open', 'closed']);
export type ProgrammePhase = z.output<typeof programmePhases>;

/** What the status and the dates mean together. Members can join only while it is `open`. */
export function programmePhase(
  { status, startsAt, endsAt }: Pick<ProgrammeInput, 'status' | 'startsAt' | 'endsAt'>,
  now: Date,
): ProgrammePhase {
  if (status !== 'open') return status;
  if (now < startsAt) return 'upcoming';
  return now < endsAt ? 'open' : 'closed';
}

export const CREATOR_METRICS = ['views', 'sales', 'referrals'] as const;
const figure = z.int().min(0).max(2_000_000_000);

export const creatorRecordInput = z.strictObject({
  metrics: z.strictObject({ views: figure, sales: figure, referrals: figure }),
  /** In the currency's minor unit. */
  earnings: figure,
  currency: currencyCode,
});

const creatorRecord = z.object({
  metrics: z.object({ views: z.number(), sales: z.number(), referrals: z.number() }),
  earnings: z.number(),
  currency: z.string(),
});
export type CreatorRecord = z.output<typeof creatorRecord>;

export const programme = z.object({
  id,
  title: z.string(),
  description: z.string(),
  rules: z.string(),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(PROGRAMME_STATUSES),
  phase: programmePhases,
});
export type Programme = z.output<typeof programme>;

export const programmeUpdate = z
  .strictObject({ ...programmeInput.shape, ifUnchanged: ifUnchanged(programme) })
  .partial();
export type ProgrammeUpdate = z.output<typeof programmeUpdate>;

export const memberProgramme = programme.extend({
  joinedAt: instant.nullable(),
  /** Null until an admin enters one, and always for a member who is not eligible. */
  record: creatorRecord.nullable(),
});
export type MemberProgramme = z.output<typeof memberProgramme>;

export const programmeParticipant = z.object({
  member: memberSummary,
  creatorEligible: z.boolean(),
  joinedAt: instant,
  record: creatorRecord.nullable(),
});
export type ProgrammeParticipant = z.output<typeof programmeParticipant>;

export const creatorRecordEdit = creatorRecordInput.extend({
  ifUnchanged: ifUnchanged(programmeParticipant.pick({ record: true })),
});
export type CreatorRecordEdit = z.output<typeof creatorRecordEdit>;
