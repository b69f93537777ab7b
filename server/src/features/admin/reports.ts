import { MESSAGES_AROUND, type NewReport } from '@marketplace/contract';
import { eq, or, type SQL } from 'drizzle-orm';
import { orNotFound, Refusal, refusals, singleRow, stopKeepingPhotos, type Context } from '../../platform';
import { lockMembers } from '../accounts';
import { excerptAround } from '../chat';
import { copyTarget, keepPhotosOf } from './copies';
import { adminRefusals } from './refusals';
import { isOpen, reports, type KeptCopy } from './tables';

async function copyReported(ctx: Context, reporterId: string, { targetType, targetId }: NewReport) {
  if (targetType !== 'message') return orNotFound(await copyTarget(ctx, { targetType, targetId }));
  const { senderId, excerpt } = await excerptAround(ctx, reporterId, targetId, MESSAGES_AROUND);
  return { subjectId: senderId, copy: { chat: excerpt } satisfies KeptCopy };
}

/** Reporting the same thing again replaces the reason and keeps the first copy, so one member cannot fill the queue. */
export function createReport(outer: Context, reporterId: string, report: NewReport): Promise<{ id: string }> {
  return outer.transaction(async (ctx) => {
    const { subjectId, copy } = await copyReported(ctx, reporterId, report);
    if (subjectId === reporterId) throw new Refusal(adminRefusals.ownReport);
    // Locked, so that a purge at the same moment cannot leave a copy behind.
    const [subject] = await lockMembers(ctx, [subjectId]);
    if (subject?.purgedAt || subject?.admission !== 'admitted') throw new Refusal(refusals.notFound);
    const kept = singleRow(
      await ctx.db
        .insert(reports)
        .values({ ...report, reporterId, subjectId, copy, at: ctx.clock.now() })
        .onConflictDoUpdate({
          target: [reports.reporterId, reports.targetId],
          targetWhere: isOpen,
          set: { reason: report.reason },
        })
        .returning({ id: reports.id, copy: reports.copy }),
    );
    await keepPhotosOf(ctx, kept.id, kept.copy);
    return { id: kept.id };
  });
}

export async function deleteReports(ctx: Context, which: SQL | undefined): Promise<void> {
  const deleted = await ctx.db.delete(reports).where(which).returning({ id: reports.id });
  for (const { id } of deleted) await stopKeepingPhotos(ctx, id);
}

/** Reports about the member go too, with their copies. */
export async function forgetReports(ctx: Context, memberId: string): Promise<void> {
  await deleteReports(ctx, or(eq(reports.reporterId, memberId), eq(reports.subjectId, memberId)));
  await ctx.db.update(reports).set({ outcomeReason: '' }).where(eq(reports.decidedBy, memberId));
}
