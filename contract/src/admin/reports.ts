import { z } from 'zod';
import { memberSummary } from '../accounts';
import { chatCopy, id, instant, listingCopy, profileCopy, typedText } from '../core';
import { sanctionReason } from './notices';

export const REPORT_REASON_LIMITS = { min: 1, max: 500, multiline: true };
/** How many messages before a reported one, and after it, an admin sees. */
export const MESSAGES_AROUND = 5;

const reportTargetType = z.enum(['member', 'listing', 'message']);
export type ReportTargetType = z.output<typeof reportTargetType>;

export const newReport = z.object({
  targetType: reportTargetType,
  targetId: id,
  reason: typedText(REPORT_REASON_LIMITS),
});
export type NewReport = z.output<typeof newReport>;

export const profileRemoval = z.enum(['removePhoto', 'removeBio']);
export type ProfileRemoval = z.output<typeof profileRemoval>;

const reportOutcome = z.enum(['dismiss', 'removeListing', ...profileRemoval.options, 'suspendMember']);
export type ReportOutcome = z.output<typeof reportOutcome>;

export const REPORT_OUTCOMES: Record<ReportTargetType, ReportOutcome[]> = {
  member: ['dismiss', 'removePhoto', 'removeBio', 'suspendMember'],
  listing: ['dismiss', 'removeListing', 'suspendMember'],
  message: ['dismiss', 'suspendMember'],
};

export const reportDecision = z.object({ outcome: reportOutcome, reason: sanctionReason.default('') });
export type ReportDecision = z.output<typeof reportDecision>;

export const reportSummary = z.object({
  id,
  targetType: reportTargetType,
  targetId: id,
  /** The reporter's words, or those that the word filter found. */
  reason: z.string(),
  at: instant,
  /** Null where the word filter holds the listing or profile back. Dismissing then publishes it. */
  reporter: memberSummary.nullable(),
  /** The member reported, the owner of the listing or the sender of the message. */
  subject: memberSummary,
  listingTitle: z.string().nullable(),
  decision: z
    .object({ outcome: reportOutcome, reason: z.string(), at: instant, by: memberSummary })
    .nullable(),
});
export type ReportSummary = z.output<typeof reportSummary>;

const reportCopy = z.object({ listing: listingCopy, profile: profileCopy, chat: chatCopy }).partial();
export type ReportCopy = z.output<typeof reportCopy>;

export const reportDetail = reportSummary.extend({
  /** As it was reported. Empty for a report from before copies were kept. */
  copy: reportCopy,
  /** The listing or profile as it is now. Empty once it is deleted. */
  current: reportCopy,
  subjectSuspended: z.boolean(),
});
export type ReportDetail = z.output<typeof reportDetail>;
