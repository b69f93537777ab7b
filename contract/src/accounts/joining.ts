import { z } from 'zod';
import { normalise, id, instant, instantInput, typedText, type Wording } from '../core';

export const JOINING_MODES = ['open', 'approval'] as const;
export type JoiningMode = (typeof JOINING_MODES)[number];

/** Anyone who is not `admitted` is an applicant. */
export const ADMISSIONS = ['admitted', 'waiting', 'refused'] as const;
export type Admission = (typeof ADMISSIONS)[number];

export const isApplicant = ({ admission }: { admission: Admission }) =>
  admission === 'waiting' || admission === 'refused';

export const JOINING_LIMITS = {
  note: { max: 500, multiline: true },
  reason: { min: 1, max: 500, multiline: true },
  label: { max: 60 },
  uses: 100_000,
} as const;

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

export const invitePath = (code: string) => `/invite/${code}`;

/** Reads a code however it was typed, or takes it from a pasted link or message. */
export const readInviteCode = (typed: string) =>
  normalise(/\/invite\/([a-z\d-]+)/i.exec(typed)?.[1] ?? typed, 'NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** In groups of four, for reading aloud. */
export const spacedInviteCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');

export const inviteCode = z.string().trim().min(1).max(2000).transform(readInviteCode);

const INVITE_STATES = ['valid', 'used_up', 'expired', 'revoked'] as const;
export type InviteState = (typeof INVITE_STATES)[number];
export const inviteState = z.enum(INVITE_STATES);

export const inviteProblems: Record<Exclude<InviteState, 'valid'> | 'unknown', Wording> = {
  used_up: {
    en: 'This invite has been used up. Ask for a new one',
    es: 'Esta invitación ya se ha agotado. Pide una nueva',
  },
  expired: {
    en: 'This invite has expired. Ask for a new one',
    es: 'Esta invitación ha caducado. Pide una nueva',
  },
  revoked: {
    en: 'This invite was revoked. Ask for a new one',
    es: 'Esta invitación se ha revocado. Pide una nueva',
  },
  unknown: {
    en: "We don't know this invite. Check the link or code",
    es: 'No conocemos esta invitación. Revisa el enlace o el código',
  },
};

export const newInvite = z.strictObject({
  label: typedText(JOINING_LIMITS.label).default(''),
  maxUses: z.int().min(1).max(JOINING_LIMITS.uses).nullish(),
  expiresAt: instantInput.nullish(),
});
export type NewInvite = z.output<typeof newInvite>;

export const invite = z.object({
  id,
  code: z.string(),
  label: z.string(),
  state: inviteState,
  uses: z.number(),
  maxUses: z.number().nullable(),
  expiresAt: instant.nullable(),
  createdAt: instant,
});
export type Invite = z.output<typeof invite>;
