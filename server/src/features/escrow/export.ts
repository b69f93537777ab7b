import { eq, or } from 'drizzle-orm';
import type { ExportPart } from '../../platform';
import { exportStatements } from './statements';
import { escrows } from './tables';

export const exportEscrows: ExportPart = async (ctx, { memberId, archive }) => {
  const { id, buyerId, sellerId, title, description, amount, fee, currency, state, events } = escrows;
  const { disputeReason, resolutionNote, resolvedBy } = escrows;
  const terms = { id, buyerId, sellerId, title, description, amount, fee, currency };
  const own = await ctx.db
    .select({ ...terms, state, events, disputeReason, resolutionNote })
    .from(escrows)
    .where(or(eq(buyerId, memberId), eq(sellerId, memberId)))
    .orderBy(escrows.createdAt);
  archive.add('transactions', own);
  await exportStatements(ctx, { memberId, archive });

  const resolved = await ctx.db.select({ id, resolutionNote }).from(escrows).where(eq(resolvedBy, memberId));
  if (resolved.length > 0) archive.add('disputes-resolved', resolved);
};
