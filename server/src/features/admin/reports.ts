import { MESSAGES_AROUND, type NewReport } from '@marketplace/contract';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import {
  keepPhotos,
  orNotFound,
  Refusal,
  refusals,
  singleRow,
  stopKeepingPhotos,
  type Context,
} from '../../platform';
import { lockMembers } from '../accounts';
import { excerptAround, keepExcerptPhotos } from '../chat';
import { copyTarget } from './copies';
import { adminRefusals } from './refusals';
import { isOpen, reports, type KeptCopy } from './tables';

async function copyReported(ctx: Context, reporterId: string, { targetType, targetId }: NewReport) {
  if (targetType !== 'message') return orNotFound(await copyTarget(ctx, { targetType, targetId }));
  const { senderId, excerpt } = await excerptAround(ctx, reporterId, targetId, MESSAGES_AROUND);
  return { subjectId: senderId, copy: { chat: excerpt } satisfies KeptCopy };
}

/** Whenever each copy was made. A message cannot be edited, so its copies all count as the same. */
function showsTheSameAs(copy: KeptCopy): SQL {
  const contentOf = (json: SQL) => sql`(${json} #- '{listing,at}' #- '{profile,at}' #- '{chat}')`;
  return eq(contentOf(sql`${reports.copy}`), contentOf(sql`${JSON.stringify(copy)}::text::jsonb`));
}

/** Stores a report, and keeps the pictures in its copy for admins. */
export async function fileReport(ctx: Context, report: typeof reports.$inferInsert & { copy: KeptCopy }) {
  const { id } = singleRow(await ctx.db.insert(reports).values(report).returning({ id: reports.id }));
  const { listing, profile, chat } = report.copy;
  if (chat) await keepExcerptPhotos(ctx, id, chat);
  await keepPhotos(ctx, { keeperId: id, ids: (listing ?? profile)?.photos.map((photo) => photo.id) ?? [] });
  return { id };
}

/**
 * Reporting the same thing again only replaces the reason, so one member cannot fill the queue.
 * If it has changed since, it is new evidence and gets a report of its own.
 */
export function createReport(outer: Context, reporterId: string, report: NewReport): Promise<{ id: string }> {
  return outer.transaction(async (ctx) => {
    const { subjectId, copy } = await copyReported(ctx, reporterId, report);
    if (subjectId === reporterId) throw new Refusal(adminRefusals.ownReport);
    // Locked, so that a purge at the same moment cannot leave a copy behind, and two taps make one report.
    const [subject] = await lockMembers(ctx, [subjectId]);
    if (subject?.purgedAt || subject?.admission !== 'admitted') throw new Refusal(refusals.notFound);
    const { targetId, reason } = report;
    const [repeated] = await ctx.db
      .update(reports)
      .set({ reason })
      .where(
        and(isOpen, eq(reports.reporterId, reporterId), eq(reports.targetId, targetId), showsTheSameAs(copy)),
      )
      .returning({ id: reports.id });
    if (repeated) return repeated;

    return fileReport(ctx, { ...report, reporterId, subjectId, copy, at: ctx.clock.now() });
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
