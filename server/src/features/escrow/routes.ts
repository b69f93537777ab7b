import { partyOf } from '@marketplace/contract';
import { orNotFound, type Route } from '../../platform';
import { actOnEscrow, requestPayment, resolveDispute } from './actions';
import { otherBuyers } from './otherBuyers';
import { beginCharge, finishCharge } from './payments/charging';
import type { PaymentProvider } from './payments/provider';
import { paymentsNotSetUp } from './refusals';
import { addStatement } from './statements';
import { listDisputes, listEscrows, readDispute, readEscrow } from './views';

export function registerRoutes(route: Route, provider: PaymentProvider | undefined): void {
  const requireProvider = () => orNotFound(provider, paymentsNotSetUp);

  route('requestPayment', async ({ ctx, viewer, body }) =>
    readEscrow(ctx, (await requestPayment(ctx, viewer.id, body)).id),
  );
  route('listEscrows', ({ ctx, viewer, query }) => listEscrows(ctx, viewer.id, query));
  route('getEscrow', async ({ ctx, viewer, params }) => {
    const escrow = await readEscrow(ctx, params.id);
    return orNotFound(partyOf(escrow, viewer.id) && escrow);
  });

  route('countOtherBuyers', ({ ctx, viewer, params, query }) =>
    otherBuyers(ctx, { ...query, sellerId: viewer.id, listingId: params.id }),
  );

  route(
    'payEscrow',
    async ({ ctx, params, body, begunId }) => {
      const result = await finishCharge(ctx, requireProvider(), { id: orNotFound(begunId), ...body });
      return { ...(await readEscrow(ctx, params.id)), result };
    },
    {
      begin({ ctx, viewer, params }) {
        requireProvider();
        return beginCharge(ctx, params.id, viewer.id);
      },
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
  route('addStatement', async ({ ctx, viewer, params, body }) => {
    await addStatement(ctx, params.id, viewer.id, body);
    return readEscrow(ctx, params.id);
  });

  route('listDisputes', ({ ctx, query }) => listDisputes(ctx, query));
  route('getDispute', ({ ctx, params }) => readDispute(ctx, params.id));
  route(
    'resolveDispute',
    async ({ ctx, viewer, params, body }) => {
      await resolveDispute(ctx, params.id, viewer.id, body);
      return readEscrow(ctx, params.id, true);
    },
    { again: ({ ctx, params }) => readEscrow(ctx, params.id, true) },
  );
}
