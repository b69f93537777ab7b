import { signingKey, type Feature } from '../../platform';
import { exportAdActivity } from './export';
import { forgetMember, forgetOldViews } from './counting/retention';
import { Tally } from './counting/Tally';
import { SlotTokens } from './counting/tokens';
import { manageRoutes } from './manage/routes';
import { forgetUnseenVersions } from './manage/versions';
import { TrafficReader } from './planning/TrafficReader';
import { AdServer } from './serving/AdServer';
import { servingRoutes } from './serving/routes';

export { addPastViews, type PastViews } from './counting/pastViews';
export { photoUsesInStoppedAds } from './hiddenPhotos';
export { createAd } from './manage/editing';
export { countReportedAds } from './manage/queue';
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
    },
    sweeps: [forgetOldViews, forgetUnseenVersions],
    on: { memberExported: exportAdActivity, memberPurged: forgetMember },
    close: () => tally.flush(),
  };
};
