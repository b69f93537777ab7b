import { eq } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { reports } from './tables';

/** Reports that the member made. Those about them would reveal who made them. */
export const exportReports: ExportPart = async (ctx, { memberId, archive }) => {
  const { targetType, targetId, reason, at } = reports;
  archive.add(
    'reports',
    await ctx.db
      .select({ targetType, targetId, reason, at })
      .from(reports)
      .where(eq(reports.reporterId, memberId)),
  );
  const decided = await ctx.db
    .select({ id: reports.id, outcome: reports.outcome, reason: reports.outcomeReason })
    .from(reports)
    .where(eq(reports.decidedBy, memberId));
  if (decided.length > 0) archive.add('reports-decided', decided);
};
