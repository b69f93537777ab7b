import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { escrows, ledgerEntries } from '../tables';
import type { PaymentProvider } from './provider';

/** Hands the provider each payout and refund that the ledger has recorded and it has not yet accepted. */
export async function sendTransfers(ctx: Context, provider: Pick<PaymentProvider, 'send'>): Promise<void> {
  const unsent = await ctx.db
    .select({ entry: ledgerEntries, buyerId: escrows.buyerId, sellerId: escrows.sellerId })
    .from(ledgerEntries)
    .innerJoin(escrows, eq(escrows.id, ledgerEntries.escrowId))
    .where(and(isNull(ledgerEntries.sentAt), sql`${ledgerEntries.kind} not in ('funded', 'fee')`))
    .orderBy(ledgerEntries.at);

  for (const { entry, buyerId, sellerId } of unsent) {
    const { id, amount, currency, providerRef } = entry;
    const kind = entry.kind === 'payout' ? 'payout' : 'refund';
    const memberId = kind === 'payout' ? sellerId : buyerId;
    try {
      await provider.send({ id, kind, memberId, amount, currency, providerRef });
      await ctx.db.update(ledgerEntries).set({ sentAt: ctx.clock.now() }).where(eq(ledgerEntries.id, id));
    } catch (err) {
      ctx.log.error({ err, transferId: id }, 'transfer not sent');
    }
  }
}
