import { z } from 'zod';
import { memberSummary } from '../accounts';
import { id, instant, typedText } from '../core';

export const REPORT_REASON_LIMITS = { min: 1, max: 500, multiline: true };

const reportTargetType = z.enum(['member', 'listing']);
export type ReportTargetType = z.output<typeof reportTargetType>;

export const newReport = z.object({
  targetType: reportTargetType,
  targetId: id,
  reason: typedText(REPORT_REASON_LIMITS),
});
export type NewReport = z.output<typeof newReport>;

export const reportOutcome = z.enum(['dismiss', 'removeListing', 'suspendMember']);
export type ReportOutcome = z.output<typeof reportOutcome>;

export const openReport = z.object({
  id,
  targetType: reportTargetType,
  targetId: id,
  reason: z.string(),
  at: instant,
  reporter: memberSummary,
  /** The member reported, or the owner of the listing. */
  subject: memberSummary,
  listingTitle: z.string().nullable(),
});
export type OpenReport = z.output<typeof openReport>;
