import { z } from 'zod';
import { id, instant, typedText } from '../core';

export const SANCTION_REASON_LIMITS = { max: 500, multiline: true };

/** Why an admin acted, which the member reads. */
export const sanctionReason = typedText(SANCTION_REASON_LIMITS);

export const memberNotice = z.object({
  id,
  kind: z.enum([
    'listingRemoved',
    'photoRemoved',
    'bioRemoved',
    'suspended',
    'reinstated',
    'listingHeld',
    'listingApproved',
    'profileHeld',
    'profileApproved',
    'adApproved',
    'adDeclined',
  ]),
  /** The listing's title or the banner's text, if it is about one. */
  title: z.string(),
  /** The admin's words, or those that the word filter found. */
  reason: z.string(),
  /** Whom to write to. Empty if the community names nobody. */
  contact: z.string(),
  at: instant,
  read: z.boolean(),
});
export type MemberNotice = z.output<typeof memberNotice>;

export interface NoticeFrame {
  type: 'notice';
}
