import type { Feature, Sweep } from '../../platform';
import { listeners } from './lifecycle';
import { remindBuyers } from './news';
import type { PaymentProvider } from './payments/provider';
import { sendTransfers } from './payments/transfers';
import { registerWebhook } from './payments/webhook';
import { registerRoutes } from './routes';
import { enforceDeadlines } from './transitions';

export { actOnEscrow, requestPayment } from './actions';
export { confirmPayment } from './payments/confirmation';
export { localProvider } from './payments/localProvider';
export type { PaymentProvider } from './payments/provider';
export { escrows } from './tables';

export const escrow =
  (provider: PaymentProvider | undefined): Feature =>
  (root) => {
    const sweeps: Sweep[] = [
      ...(provider?.sweeps ?? []),
      { name: 'escrow deadlines', run: enforceDeadlines },
      { name: 'release reminders', run: remindBuyers },
    ];
    if (provider) sweeps.push({ name: 'transfers', run: (ctx) => sendTransfers(ctx, provider) });
    return {
      routes: (route) => registerRoutes(route, provider),
      plugin: (app) => registerWebhook(app, root),
      sweeps,
      on: listeners,
      close: () => provider?.close?.(),
    };
  };
