import { partyOf } from '@marketplace/contract';
import { orNotFound, type Route } from '../../platform';
import { actOnEscrow, findPayableEscrow, requestPayment, resolveDispute } from './actions';
import type { PaymentProvider } from './payments/provider';
import { paymentsNotSetUp } from './refusals';
import { listDisputes, listEscrows, readEscrow } from './views';

export function registerRoutes(route: Route, provider: PaymentProvider | undefined): void {
  route('requestPayment', async ({ ctx, viewer, body }) =>
    readEscrow(ctx, (await requestPayment(ctx, viewer.id, body)).id),
  );
  route('listEscrows', ({ ctx, viewer, query }) => listEscrows(ctx, viewer.id, query));
  route('getEscrow', async ({ ctx, viewer, params }) => {
    const escrow = await readEscrow(ctx, params.id);
    return orNotFound(partyOf(escrow, viewer.id) && escrow);
  });

  route(
    'payEscrow',
    async ({ ctx, viewer, params, body }) => {
      const escrow = await findPayableEscrow(ctx, params.id, viewer.id);
      const result = await orNotFound(provider, paymentsNotSetUp).charge(ctx, escrow, body.simulate);
      return { ...(await readEscrow(ctx, params.id)), result };
    },
    {
      again: async ({ ctx, params, body }) => ({
        ...(await readEscrow(ctx, params.id)),
        result: body.simulate ?? 'paid',
      }),
    },
  );
  for (const action of ['deliver', 'release', 'cancel'] as const) {
    route(`${action}Escrow`, async ({ ctx, viewer, params }) => {
      await actOnEscrow(ctx, params.id, viewer.id, action);
      return readEscrow(ctx, params.id);
    });
  }
  route('disputeEscrow', async ({ ctx, viewer, params, body }) => {
    await actOnEscrow(ctx, params.id, viewer.id, 'dispute', { disputeReason: body.reason });
    return readEscrow(ctx, params.id);
  });

  route('listDisputes', ({ ctx, query }) => listDisputes(ctx, query));
  route(
    'resolveDispute',
    async ({ ctx, viewer, params, body }) => {
      await resolveDispute(ctx, params.id, viewer.id, body);
      return readEscrow(ctx, params.id);
    },
    { again: ({ ctx, params }) => readEscrow(ctx, params.id) },
  );
}
