import type { EscrowState } from '@marketplace/contract';
import type { Context } from '../../platform';
import { ledgerEntries, type EscrowRow, type LedgerKind } from './tables';

type Shares = [LedgerKind, number][];

/** Where the held money goes when an escrow reaches a state. */
function sharesOn(state: EscrowState, { amount, fee }: EscrowRow): Shares {
  if (state === 'refunded') return [['refund', amount]];
  if (state !== 'released') return [];
  return [
    ['payout', amount - fee],
    ['fee', fee],
  ];
}

function insertEntries(ctx: Context, { id, currency }: EscrowRow, providerRef: string, shares: Shares) {
  const common = { escrowId: id, currency, providerRef, at: ctx.clock.now() };
  return ctx.db.insert(ledgerEntries).values(shares.map(([kind, amount]) => ({ ...common, kind, amount })));
}

/** False if this payment is in the ledger already. */
export async function recordPayment(
  ctx: Context,
  escrow: EscrowRow,
  providerRef: string,
  kind: 'funded' | 'refund_owed',
): Promise<boolean> {
  const added = await insertEntries(ctx, escrow, providerRef, [[kind, escrow.amount]])
    .onConflictDoNothing()
    .returning();
  return added.length > 0;
}

export async function recordSettlement(ctx: Context, escrow: EscrowRow): Promise<void> {
  const shares = sharesOn(escrow.state, escrow);
  if (escrow.providerRef && shares.length > 0) await insertEntries(ctx, escrow, escrow.providerRef, shares);
}
