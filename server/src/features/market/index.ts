import { eq } from 'drizzle-orm';
import type { Feature } from '../../platform';
import type { ReceiptVerifier } from './billing';
import { exportListings } from './export';
import { eraseListings } from './editing';
import { moveListings } from './moving';
import { forgetEndedPromotions } from './promotion';
import { routes } from './routes';
import { indexMigratedListings } from './search/indexing';
import { listings } from './tables';

export { photoIsInListingPaidBy, recordBuyer } from './buyers';
export { createListing, removeListing } from './editing';
export { photoUsesInPausedListings } from './hiddenPhotos';
export { localVerifier, type ReceiptVerifier } from './billing';
export { previewListingLink } from './preview';
export { grantPromotion } from './promotion';
export { copyListing, holdListing, releaseListing } from './review';
export { listings } from './tables';

export const market =
  (billing?: ReceiptVerifier): Feature =>
  (root) => ({
    routes: (route) => routes(route, billing),
    start: () => indexMigratedListings(root),
    sweeps: [forgetEndedPromotions],
    on: {
      membersMoved: moveListings,
      memberExported: exportListings,
      memberPurged: (ctx, { memberId }) => eraseListings(ctx, eq(listings.ownerId, memberId)),
    },
  });
