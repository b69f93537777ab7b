import { REPORT_OUTCOMES, type ReportDecision } from '@marketplace/contract';
import { and, eq } from 'drizzle-orm';
import { logAdminAction, orNotFound, Refusal, type AdminReason, type Context } from '../../platform';
import { lockMember } from '../accounts';
import { copyListing, removeListing } from '../market';
import { hasOtherAdmin, removeFromProfile, setStanding } from './members';
import { notify } from './notices';
import { adminRefusals } from './refusals';
import { approveHeld } from './screening';
import { isOpen, reports, type Report } from './tables';

async function lockOpenReport(ctx: Context, id: string): Promise<Report> {
  const open = and(eq(reports.id, id), isOpen);
  const [unlocked] = await ctx.db.select().from(reports).where(open);
  // The member comes first, as it does when they edit what is held.
  await lockMember(ctx, orNotFound(unlocked, adminRefusals.reportDecided).subjectId);
  const [report] = await ctx.db.select().from(reports).where(open).for('update');
  return orNotFound(report, adminRefusals.reportDecided);
}

async function removeReportedListing(ctx: Context, listingId: string, why: AdminReason) {
  const listing = await copyListing(ctx, listingId);
  if (!listing) return;
  await removeListing(ctx, listingId);
  await notify(ctx, listing.ownerId, { kind: 'listingRemoved', title: listing.copy.title, ...why });
}

/** Call inside a transaction. */
export async function resolveReport(
  ctx: Context,
  adminId: string,
  reportId: string,
  { outcome, reason }: ReportDecision,
): Promise<void> {
  const report = await lockOpenReport(ctx, reportId);
  const { targetType, targetId, subjectId, reporterId } = report;
  // A community's only admin has nobody to hand it to, and the decision is logged under their name.
  if (subjectId === adminId && (await hasOtherAdmin(ctx, adminId))) throw new Refusal(adminRefusals.ownCase);
  if (!REPORT_OUTCOMES[targetType].includes(outcome))
    throw new Refusal(outcome === 'removeListing' ? adminRefusals.noListing : adminRefusals.noProfile);

  // A suspension can be lifted, so it settles nothing about a listing or a held profile.
  const staysOpen = outcome === 'suspendMember' && (targetType === 'listing' || !reporterId);
  const answered = outcome === 'removeListing' ? eq(reports.targetId, targetId) : eq(reports.id, reportId);
  if (!staysOpen)
    await ctx.db
      .update(reports)
      .set({ outcome, outcomeReason: reason, decidedBy: adminId, decidedAt: ctx.clock.now() })
      .where(and(answered, isOpen));

  if (outcome === 'dismiss') return reporterId ? undefined : approveHeld(ctx, report);
  if (outcome === 'removeListing') await removeReportedListing(ctx, targetId, { reason, adminId });
  else if (outcome === 'suspendMember')
    await setStanding(ctx, subjectId, { suspended: true, reason }, adminId);
  else await removeFromProfile(ctx, subjectId, outcome, { reason, adminId });
  await logAdminAction(ctx, adminId, outcome, outcome === 'removeListing' ? targetId : subjectId);
}
