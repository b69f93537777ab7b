import { findEscrowStep, type PaymentResult } from '@marketplace/contract';
import { and, eq, isNull, or } from 'drizzle-orm';
import { Refusal, singleRow, type Context } from '../../../platform';
import { findOwnEscrow } from '../actions';
import { isSoldToAnother } from '../otherBuyers';
import { paymentUnknown, soldToAnother, wrongState } from '../refusals';
import { charges, escrows, ledgerEntries } from '../tables';
import { lockEscrow } from '../transitions';
import type { PaymentProvider } from './provider';

/** Records a charge, or finds the one that another tap or device has started. It calls no provider. */
export const beginCharge = (outer: Context, escrowId: string, memberId: string) =>
  outer.transaction(async (ctx) => {
    const own = await findOwnEscrow(ctx, escrowId, memberId, 'pay');
    const escrow = await lockEscrow(ctx, own.escrow);
    if (!findEscrowStep(escrow.state, 'pay', own.party)) throw new Refusal(wrongState);
    const [standing] = await ctx.db
      .select()
      .from(charges)
      .where(and(eq(charges.escrowId, escrowId), or(isNull(charges.result), eq(charges.result, 'paid'))));
    if (standing) return standing;
    if (await isSoldToAnother(ctx, escrow)) throw new Refusal(soldToAnother);
    return singleRow(await ctx.db.insert(charges).values({ escrowId }).returning());
  });

/** How a charge ended. The provider is asked only while that is unknown, and outside any transaction. */
export async function finishCharge(
  ctx: Context,
  provider: PaymentProvider,
  { id, simulate }: { id: string; simulate?: PaymentResult },
): Promise<PaymentResult> {
  const withId = eq(charges.id, id);
  const { known, escrow } = singleRow(
    await ctx.db
      .select({ known: charges.result, escrow: escrows })
      .from(charges)
      .innerJoin(escrows, eq(escrows.id, charges.escrowId))
      .where(withId),
  );
  if (known) return known;
  if (escrow.state !== 'requested') {
    // Asking now could take money for a request that is closed, so the ledger answers.
    if ((await ctx.db.$count(ledgerEntries, eq(ledgerEntries.escrowId, escrow.id))) > 0) return 'paid';
    throw new Refusal(wrongState);
  }

  const result = await provider.charge(ctx, escrow, { id, simulate }).catch((err: unknown) => {
    ctx.log.warn({ err, chargeId: id }, 'charge not answered');
    throw new Refusal(paymentUnknown);
  });
  await ctx.db
    .update(charges)
    .set({ result })
    .where(and(withId, isNull(charges.result)));
  return result;
}
