import type { PaymentResult } from '@marketplace/contract';
import type { Context, Sweep } from '../../../platform';
import type { EscrowRow } from '../tables';

export interface Transfer {
  /** The same on every retry. */
  id: string;
  kind: 'payout' | 'refund';
  memberId: string;
  amount: number;
  currency: string;
  /** The payment that this money came in with. */
  providerRef: string;
}

export interface PaymentProvider {
  /**
   * Starts taking the buyer's payment, and must act once for each `id`. It rejects if the outcome is unknown.
   * Even `paid` funds nothing: only the provider's confirmation does.
   */
  charge(
    ctx: Context,
    escrow: EscrowRow,
    charge: { id: string; simulate?: PaymentResult },
  ): Promise<PaymentResult>;
  /** Sends money out. It is called again until it succeeds, and must act once for each `id`. */
  send(transfer: Transfer): Promise<void>;
  sweeps?: Sweep[];
  close?(): Promise<void>;
}
