import type { PaymentResult } from '@marketplace/contract';
import { call } from './api';
import { askSimulatedResult } from './SimulatedPaymentSheet';

/** Takes the buyer through a payment. `paid` funds nothing: only the provider's word to the server does. */
type StartPayment = (escrowId: string) => Promise<PaymentResult>;

const pay = async (id: string, simulate?: PaymentResult) =>
  (await call('payEscrow', { params: { id }, body: { simulate } })).result;

const payLocally: StartPayment = async (id) => {
  const chosen = await askSimulatedResult(await call('getEscrow', { params: { id } }));
  return chosen === 'abandoned' ? chosen : pay(id, chosen);
};

/** An adapter's own checkout takes the place of `pay` here; see docs/adapters.md. */
export const startPayment: StartPayment = async (escrowId) =>
  (await call('getServerInfo')).mode === 'local' ? payLocally(escrowId) : pay(escrowId);
