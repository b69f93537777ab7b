import { orNotFound, type Context, type Route, type Viewer } from '../../platform';
import type { ReceiptVerifier } from './billing';
import { browseListings, listOwnListings } from './browsing';
import { createListing, deleteOwnListing, updateListing } from './editing';
import { previewListing } from './preview';
import { addCredit, countCredits, grantPromotion, spendCredit } from './promotion';
import { marketRefusals } from './refusals';
import { searchListings } from './search/searchListings';
import { readListing } from './views';

/** Whose blocks apply. An admin reads one member's listings as that member would, so that no block hides them. */
const blocksOf = (viewer: Viewer, ownerId?: string) => (viewer.role === 'admin' && ownerId) || viewer.id;

export function routes(route: Route, billing?: ReceiptVerifier): void {
  async function takeReceipt(ctx: Context, ownerId: string, receipt: string): Promise<string> {
    const purchaseId = await orNotFound(billing, marketRefusals.billingOff).verify(receipt);
    await addCredit(ctx, ownerId, purchaseId);
    return purchaseId;
  }

  route('listListings', ({ ctx, viewer, query, near }) =>
    (query.q ? searchListings : browseListings)(ctx, blocksOf(viewer, query.ownerId), query, near),
  );
  route('listMyListings', ({ ctx, viewer, query }) => listOwnListings(ctx, viewer.id, query));
  route('getListing', ({ ctx, viewer, params, near }) =>
    readListing(ctx, viewer.id, params.id, near, viewer.role === 'admin'),
  );
  route('previewListing', async ({ ctx, params }) => ({ listing: await previewListing(ctx, params.id) }));
  route('createListing', ({ ctx, viewer, body }) => createListing(ctx, viewer.id, body));
  route('updateListing', ({ ctx, viewer, params, body }) => updateListing(ctx, viewer.id, params.id, body));
  route('deleteListing', ({ ctx, viewer, params }) => deleteOwnListing(ctx, viewer.id, params.id));
  route('grantPromotion', ({ ctx, params }) => grantPromotion(ctx, params.id));
  route('getPromotionCredits', ({ ctx, viewer }) => countCredits(ctx, viewer.id));
  route('addPromotionCredit', async ({ ctx, viewer, body }) => {
    await takeReceipt(ctx, viewer.id, body.receipt);
  });
  route('promoteListing', async ({ ctx, viewer, params, body: { receipt } }) =>
    spendCredit(ctx, viewer.id, params.id, receipt && (await takeReceipt(ctx, viewer.id, receipt))),
  );
}
