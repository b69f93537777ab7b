import { localProvider, type PaymentProvider } from './features/escrow';
import { localVerifier, type ReceiptVerifier } from './features/market';
import { localSender, type PushSender } from './features/push';
import type { Context } from './platform';

/** The outside services that an operator plugs in. What is left out is not offered. */
export interface Adapters {
  payment?: PaymentProvider;
  billing?: ReceiptVerifier;
  push?: PushSender;
}

/** Production has none until they are returned here; see docs/adapters.md. */
export const adaptersFor = (ctx: Context): Adapters =>
  ctx.config.mode === 'local'
    ? { payment: localProvider(ctx), billing: localVerifier, push: localSender(ctx) }
    : {};
