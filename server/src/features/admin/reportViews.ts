import type { PageQuery, ReportDetail, ReportSummary } from '@marketplace/contract';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { orNotFound, newestFirst, oldestFirst, readPage, type Context } from '../../platform';
import { summaryColumns, toSummary, users } from '../accounts';
import { readExcerpt } from '../chat';
import { listings } from '../market';
import { copyTarget } from './copies';
import { isDecided, isOpen, reports } from './tables';

const reporters = alias(users, 'reporters');
const deciders = alias(users, 'deciders');

const selectReports = (ctx: Context) =>
  ctx.db
    .select({
      report: reports,
      reporter: summaryColumns(reporters),
      decider: summaryColumns(deciders),
      subject: summaryColumns(users),
      subjectSuspended: sql<boolean>`${users.suspendedAt} is not null`,
      titleNow: listings.title,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.subjectId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(deciders, eq(deciders.id, reports.decidedBy))
    .leftJoin(listings, eq(listings.id, reports.targetId));

type Selected = Awaited<ReturnType<typeof selectReports>>[number];

function toReport({ report, reporter, decider, subject, titleNow }: Selected): ReportSummary {
  const { outcome, outcomeReason, decidedAt } = report;
  return {
    ...report,
    at: report.at.toISOString(),
    reporter: reporter && toSummary(reporter),
    subject: toSummary(subject),
    listingTitle: report.copy.listing?.title ?? (titleNow || null),
    decision:
      outcome && decidedAt && decider
        ? { outcome, reason: outcomeReason, at: decidedAt.toISOString(), by: toSummary(decider) }
        : null,
  };
}

export const listReports = (ctx: Context, { state, ...page }: PageQuery & { state: 'open' | 'decided' }) =>
  readPage(selectReports(ctx), page, {
    where: state === 'open' ? isOpen : isDecided,
    order:
      state === 'open' ? oldestFirst(reports.at, reports.id) : newestFirst(reports.decidedAt, reports.id),
    keyOf: ({ report }) => [report.decidedAt ?? report.at, report.id],
    toItems: (rows) => rows.map(toReport),
  });

export async function readReport(ctx: Context, id: string): Promise<ReportDetail> {
  const selected = orNotFound((await selectReports(ctx).where(eq(reports.id, id)))[0]);
  const { targetType, targetId, copy } = selected.report;
  const current = targetType === 'message' ? undefined : await copyTarget(ctx, { targetType, targetId });
  return {
    ...toReport(selected),
    copy: { ...copy, chat: copy.chat && (await readExcerpt(ctx, copy.chat)) },
    current: current?.copy ?? {},
    subjectSuspended: selected.subjectSuspended,
  };
}
