import type { Route } from '../../../platform';
import type { Tally } from '../counting/Tally';
import { readAdReport } from '../manage/report';
import { declineRequest, requestAd, withdrawRequest } from './changes';
import { findRequest, listOwnRequests, listWaitingRequests, ownRequest, readRequest } from './reading';

export function requestRoutes(route: Route, tally: Tally): void {
  // Each request converts a picture.
  route('requestAd', ({ ctx, viewer, body }) => requestAd(ctx, viewer.id, body), { perMinute: 20 });
  route('listMyAdRequests', ({ ctx, viewer, query }) => listOwnRequests(ctx, viewer.id, query));
  route('getAdRequest', ({ ctx, viewer, params }) => readRequest(ctx, viewer.id, params.id));
  route('getAdRequestReport', async ({ ctx, viewer, params }) => {
    const { adId } = await findRequest(ctx, ownRequest(viewer.id, params.id));
    return readAdReport(ctx, tally, adId, {});
  });
  route('withdrawAdRequest', ({ ctx, viewer, params }) => withdrawRequest(ctx, viewer.id, params.id));
  route('listWaitingAdRequests', ({ ctx, query }) => listWaitingRequests(ctx, query));
  route('declineAdRequest', ({ ctx, viewer, params, body }) =>
    declineRequest(ctx, params.id, { ...body, adminId: viewer.id }),
  );
}
