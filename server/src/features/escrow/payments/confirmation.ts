import { currencyCode, findEscrowStep, id } from '@marketplace/contract';
import { z } from 'zod';
import { Refusal, type Context } from '../../../platform';
import { recordPayment } from '../ledger';
import { wrongAmount } from '../refusals';
import { findEscrow, lockEscrow, takeStep, tellParties } from '../transitions';

export const confirmation = z.object({
  escrowId: id,
  providerRef: z.string().regex(/^[\x21-\x7e]{1,200}$/),
  amount: z.int(),
  currency: currencyCode,
});

/** The webhook's handler, and the only way to `funded`. */
export function confirmPayment(
  outer: Context,
  { escrowId, providerRef, amount, currency }: z.output<typeof confirmation>,
): Promise<'funded' | 'refund_owed' | 'repeated'> {
  return outer.transaction(async (ctx) => {
    const terms = await findEscrow(ctx, escrowId);
    if (amount !== terms.amount || currency !== terms.currency) throw new Refusal(wrongAmount);

    const escrow = await lockEscrow(ctx, terms);
    const outcome = findEscrowStep(escrow.state, 'fund', 'provider') ? 'funded' : 'refund_owed';
    if (!(await recordPayment(ctx, escrow, providerRef, outcome))) return 'repeated';
    if (outcome === 'funded') await takeStep(ctx, escrow, 'fund', 'provider', { providerRef });
    else await tellParties(ctx, escrow);
    return outcome;
  });
}
