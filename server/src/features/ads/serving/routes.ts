import { singlePage, type Route } from '../../../platform';
import { countEvents, type Counters } from '../counting/events';
import type { AdServer } from './AdServer';
import { hideAd, reportAd, unhideAd } from './feedback';

export function servingRoutes(route: Route, server: AdServer, counters: Counters): void {
  route('listAds', async ({ viewer, near, query }) => singlePage(await server.serve(viewer, near, query)));
  route('sendAdEvents', ({ ctx, viewer, body }) => countEvents(ctx, counters, viewer, body.events), {
    ignoresKey: true,
  });
  route('hideAd', ({ ctx, viewer, params }) => hideAd(ctx, viewer.id, params.id));
  route('unhideAd', ({ ctx, viewer, params }) => unhideAd(ctx, viewer.id, params.id));
  route('reportAd', ({ ctx, viewer, params, body }) => reportAd(ctx, viewer.id, params.id, body.reason));
}
