import { signingKey, type Feature } from '../../platform';
import { forgetMember, forgetOldViews } from './counting/retention';
import { flushServed } from './counting/served';
import { SlotTokens } from './counting/tokens';
import { manageRoutes } from './manage/routes';
import { AdServer } from './serving/AdServer';
import { servingRoutes } from './serving/routes';

export { addPastViews, type PastViews } from './counting/pastViews';
export { photoUsesInStoppedAds } from './hiddenPhotos';
export { createAd } from './manage/editing';

export const ads: Feature = async (ctx) => {
  const tokens = new SlotTokens(await signingKey(ctx, 'ads'));
  const server = new AdServer(ctx, tokens);
  return {
    routes(route) {
      servingRoutes(route, server, tokens);
      manageRoutes(route);
    },
    sweeps: [forgetOldViews],
    on: { memberPurged: forgetMember },
    close: () => flushServed(ctx),
  };
};
