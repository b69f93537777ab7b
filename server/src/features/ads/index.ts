import { signingKey, type Feature } from '../../platform';
import { exportAdActivity } from './export';
import { forgetMember, forgetOldViews } from './counting/retention';
import { Tally } from './counting/Tally';
import { SlotTokens } from './counting/tokens';
import { manageRoutes } from './manage/routes';
import { forgetUnseenVersions } from './manage/versions';
import { TrafficReader } from './planning/TrafficReader';
import { eraseProposals } from './requests/erasing';
import { requestRoutes } from './requests/routes';
import { AdServer } from './serving/AdServer';
import { recallForGoneTargets } from './serving/recall';
import { servingRoutes } from './serving/routes';
import { serveReportPages } from './shops/page';
import { shopRoutes } from './shops/routes';

export { addPastViews, type PastViews } from './counting/pastViews';
export { photoUsesInStoppedAds } from './hiddenPhotos';
export { createAd } from './manage/editing';
export { countReportedAds } from './manage/queue';
export { requestAd } from './requests/changes';
export { countAdRequests } from './requests/reading';
export { adCampaigns } from './tables';

export const ads: Feature = async (ctx) => {
  const tally = new Tally(ctx);
  const counters = { tokens: new SlotTokens(await signingKey(ctx, 'ads')), tally };
  const traffic = new TrafficReader();
  const server = new AdServer(ctx, counters, traffic);
  return {
    routes(route) {
      servingRoutes(route, server, counters);
      manageRoutes(route, tally, traffic);
      shopRoutes(route);
      requestRoutes(route, tally);
    },
    plugin: (app) => serveReportPages(app, ctx, tally),
    sweeps: [forgetOldViews, forgetUnseenVersions, recallForGoneTargets()],
    on: {
      memberExported: exportAdActivity,
      async memberPurged(purge, { memberId }) {
        await forgetMember(purge, memberId);
        await eraseProposals(purge, memberId);
      },
    },
    close: () => tally.flush(),
  };
};
