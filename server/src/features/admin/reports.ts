import type { NewReport, PageQuery, ReportOutcome } from '@marketplace/contract';
import { and, eq, ne, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  orNotFound,
  logAdminAction,
  singleRow,
  pastCursor,
  Refusal,
  toPage,
  type Context,
} from '../../platform';
import { summaryColumns, toSummary, users } from '../accounts';
import { listings, removeListing } from '../market';
import { setStanding } from './members';
import { adminRefusals } from './refusals';
import { reports } from './tables';

async function subjectOf(ctx: Context, { targetType, targetId }: NewReport): Promise<string> {
  const [subject] = await (targetType === 'member'
    ? ctx.db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, targetId), ne(users.displayName, ''), eq(users.admission, 'admitted')))
    : ctx.db
        .select({ id: listings.ownerId })
        .from(listings)
        .where(and(eq(listings.id, targetId), ne(listings.status, 'deleted'))));
  return orNotFound(subject).id;
}

/** Reporting the same thing again replaces the reason, so that one member cannot fill the queue. */
export async function createReport(
  ctx: Context,
  reporterId: string,
  report: NewReport,
): Promise<{ id: string }> {
  const subjectId = await subjectOf(ctx, report);
  if (subjectId === reporterId) throw new Refusal(adminRefusals.ownReport);
  const rows = await ctx.db
    .insert(reports)
    .values({ ...report, reporterId, subjectId, at: ctx.clock.now() })
    .onConflictDoUpdate({ target: [reports.reporterId, reports.targetId], set: { reason: report.reason } })
    .returning({ id: reports.id });
  return singleRow(rows);
}

export async function listOpenReports(ctx: Context, { cursor, limit }: PageQuery) {
  const reporters = alias(users, 'reporters');
  const rows = await ctx.db
    .select({
      report: reports,
      reporter: summaryColumns(reporters),
      subject: summaryColumns(users),
      listingTitle: listings.title,
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(users, eq(users.id, reports.subjectId))
    .leftJoin(listings, eq(listings.id, reports.targetId))
    .where(pastCursor(cursor, [reports.at, reports.id], '>'))
    .orderBy(reports.at, reports.id)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ report }) => [report.at.getTime(), report.id],
    ({ report, reporter, subject, listingTitle }) => ({
      ...report,
      at: report.at.toISOString(),
      reporter: toSummary(reporter),
      subject: toSummary(subject),
      listingTitle: listingTitle || null,
    }),
  );
}

/** Acting on a report also closes the others that the action answers. */
export async function resolveReport(
  ctx: Context,
  adminId: string,
  reportId: string,
  outcome: ReportOutcome,
): Promise<void> {
  const [deleted] = await ctx.db.delete(reports).where(eq(reports.id, reportId)).returning();
  const { targetType, targetId, subjectId } = orNotFound(deleted, adminRefusals.reportDecided);
  if (outcome === 'removeListing') {
    if (targetType !== 'listing') throw new Refusal(adminRefusals.noListing);
    await removeListing(ctx, targetId);
    await ctx.db.delete(reports).where(and(eq(reports.subjectId, subjectId), eq(reports.targetId, targetId)));
    await logAdminAction(ctx, adminId, outcome, targetId);
  } else if (outcome === 'suspendMember') {
    await setStanding(ctx, subjectId, { suspended: true });
    await ctx.db.delete(reports).where(eq(reports.subjectId, subjectId));
    await logAdminAction(ctx, adminId, outcome, subjectId);
  }
}

/** Reports about the member go too, since their text is likely to name them. */
export async function forgetReports(ctx: Context, { memberId }: { memberId: string }): Promise<void> {
  await ctx.db.delete(reports).where(or(eq(reports.reporterId, memberId), eq(reports.subjectId, memberId)));
}
