import type { Context, Feature, Sweep } from '../../platform';
import { exportEscrows } from './export';
import { deletionRequested, memberBlocked, memberPurged, visibilityChanged } from './lifecycle';
import { localProvider } from './payments/localProvider';
import type { PaymentProvider } from './payments/provider';
import { sendTransfers } from './payments/transfers';
import { registerWebhook } from './payments/webhook';
import { registerRoutes } from './routes';
import { enforceDeadlines } from './transitions';

export { actOnEscrow, requestPayment } from './actions';
export { confirmPayment } from './payments/confirmation';

/** Production has no provider until an adapter is returned here; see docs/escrow.md. */
const providerFor = (ctx: Context): PaymentProvider | undefined =>
  ctx.config.mode === 'local' ? localProvider(ctx) : undefined;

export const escrow: Feature = (root) => {
  const provider = providerFor(root);
  const sweeps: Sweep[] = [...(provider?.sweeps ?? []), { name: 'escrow deadlines', run: enforceDeadlines }];
  if (provider) sweeps.push({ name: 'transfers', run: (ctx) => sendTransfers(ctx, provider) });
  return {
    routes: (route) => registerRoutes(route, provider),
    plugin: (app) => registerWebhook(app, root),
    sweeps,
    on: { memberExported: exportEscrows, memberBlocked, visibilityChanged, deletionRequested, memberPurged },
    close: () => provider?.close?.(),
  };
};
