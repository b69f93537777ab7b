import { and, eq, ne } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { eraseListings } from './editing';
import { forgetEndedPromotions } from './promotion';
import { routes } from './routes';
import { listings } from './tables';

export { createListing, removeListing } from './editing';
export { photoUsesInPausedListings } from './hiddenPhotos';
export { extendPromotion } from './promotion';
export { listings } from './tables';

export const market: Feature = () => ({
  routes,
  sweeps: [forgetEndedPromotions],
  on: {
    async profileSaved(ctx, { memberId, geo, moved }) {
      if (!moved) return;
      await ctx.db
        .update(listings)
        .set(geo ?? { lat: null, lng: null })
        .where(and(eq(listings.ownerId, memberId), ne(listings.status, 'deleted')));
    },
    memberPurged: (ctx, { memberId }) => eraseListings(ctx, eq(listings.ownerId, memberId)),
  },
});
