import { z } from 'zod';
import { id, instant, photo, typedText } from '../core';

export const STATEMENT_LIMITS = { text: { min: 1, max: 2000, multiline: true }, photos: 6, perParty: 20 };

export const newStatement = z.object({
  text: typedText(STATEMENT_LIMITS.text),
  photoIds: z.array(id).max(STATEMENT_LIMITS.photos).default([]),
});
export type NewStatement = z.output<typeof newStatement>;

export const disputeStatement = z.object({
  id,
  authorId: id,
  text: z.string(),
  /** Their addresses need the session of a party or an admin. */
  photos: z.array(photo),
  at: instant,
});
export type DisputeStatement = z.output<typeof disputeStatement>;

/** Sent to both parties when either adds a statement. */
export interface StatementFrame {
  type: 'statement';
  escrowId: string;
}

export const wasDisputed = ({ events }: { events: { state: string }[] }) =>
  events.some(({ state }) => state === 'disputed');

const REFERENCE_LENGTH = 8;

/** What both parties and the admins call an escrow. */
export const escrowReference = (escrowId: string) => escrowId.slice(0, REFERENCE_LENGTH).toUpperCase();
