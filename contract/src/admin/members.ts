import { z } from 'zod';
import { memberSummary, PROFILE_LIMITS } from '../accounts';
import { instant } from '../core';
import { sanctionReason } from './notices';

export const DELETION_DAYS = 30;
const HOUR_MS = 60 * 60 * 1000;

/** An hour short of the promise, so that the purge is over by day 30 and not merely due. */
export const PURGE_DELAY_MS = (DELETION_DAYS * 24 - 1) * HOUR_MS;

export const purgeDate = (requestedAt: string) => new Date(Date.parse(requestedAt) + PURGE_DELAY_MS);

/** A member as admins see them. */
export const managedMember = memberSummary.extend({
  city: z.string(),
  cityId: z.number().nullable(),
  role: z.enum(['member', 'admin']),
  points: z.number(),
  creatorEligible: z.boolean(),
  suspended: z.boolean(),
  held: z.boolean(),
  bio: z.string(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type ManagedMember = z.output<typeof managedMember>;

export const memberStanding = z
  .strictObject({
    creatorEligible: z.boolean(),
    suspended: z.boolean(),
    /** Why they are suspended, which they read. */
    reason: sanctionReason,
    verified: z.boolean(),
    /** The name that the admin saw. Verifying is refused if the member has another by now. */
    verifiedName: z.string().max(PROFILE_LIMITS.name.maxBytes),
  })
  .partial();
export type MemberStanding = z.output<typeof memberStanding>;

export const queueCounts = z.object({
  applications: z.number(),
  disputes: z.number(),
  reports: z.number(),
  reportedAds: z.number(),
  adRequests: z.number(),
  deletions: z.number(),
});
export type QueueCounts = z.output<typeof queueCounts>;

/** The parts of an admin's request that the log keeps. None is typed text, which the purge would have to find. */
export const loggedDetails = z
  .object({
    outcome: z.string(),
    state: z.string(),
    points: z.number(),
    days: z.number(),
    suspended: z.boolean(),
    verified: z.boolean(),
    creatorEligible: z.boolean(),
  })
  .partial();
export type LoggedDetails = z.output<typeof loggedDetails>;

export const adminLogEntry = z.object({
  id: z.number(),
  /** Null for the command line. */
  admin: memberSummary.nullable(),
  /** The name of the endpoint or command. */
  action: z.string(),
  targetId: z.string().nullable(),
  /** Empty if the record has no name, or no longer has one. */
  targetName: z.string(),
  details: loggedDetails,
  /** What a dispute was over. */
  money: z.object({ amount: z.number(), currency: z.string() }).nullable(),
  at: instant,
});
export type AdminLogEntry = z.output<typeof adminLogEntry>;
