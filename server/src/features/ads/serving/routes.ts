import { cellCentre, type Geo } from '@marketplace/contract';
import { singlePage, type Route, type Viewer } from '../../../platform';
import { countEvents, type Counters } from '../counting/events';
import type { AdServer } from './AdServer';
import { hideAd, reportAd, unhideAd } from './feedback';
import { checkBanners } from './recall';

/** Figures by area would reveal where a member is, so ads know them no better than other members can. */
const placeForAds = ({ discoverable, geo, publicGeo }: Viewer, near: Geo | null) =>
  discoverable && near && near !== geo ? cellCentre(near) : publicGeo;

export function servingRoutes(route: Route, server: AdServer, counters: Counters): void {
  route('listAds', async ({ viewer, near, query }) =>
    singlePage(await server.serve(viewer, placeForAds(viewer, near), query)),
  );
  route('checkBanners', async ({ ctx, body }) => singlePage(await checkBanners(ctx, body.versionIds)));
  route('sendAdEvents', ({ ctx, viewer, body }) => countEvents(ctx, counters, viewer, body.events), {
    ignoresKey: true,
  });
  route('hideAd', ({ ctx, viewer, params }) => hideAd(ctx, viewer.id, params.id));
  route('unhideAd', ({ ctx, viewer, params }) => unhideAd(ctx, viewer.id, params.id));
  route('reportAd', ({ ctx, viewer, params, body }) => reportAd(ctx, viewer.id, params.id, body.reason));
}
