import type { Route } from '../../platform';
import { receiptVerifier } from './billing';
import { browseListings, listOwnListings } from './browsing';
import { createListing, deleteOwnListing, updateListing } from './editing';
import { spendPurchase } from './promotion';
import { readListing } from './views';

export function routes(route: Route): void {
  route('listListings', ({ ctx, viewer, query, near }) => browseListings(ctx, viewer.id, query, near));
  route('listMyListings', ({ ctx, viewer, query }) => listOwnListings(ctx, viewer.id, query));
  route('getListing', ({ ctx, viewer, params, near }) => readListing(ctx, viewer.id, params.id, near));
  route('createListing', ({ ctx, viewer, body }) => createListing(ctx, viewer.id, body));
  route('updateListing', ({ ctx, viewer, params, body }) => updateListing(ctx, viewer.id, params.id, body));
  route('deleteListing', ({ ctx, viewer, params }) => deleteOwnListing(ctx, viewer.id, params.id));
  route('promoteListing', async ({ ctx, viewer, params, body }) =>
    spendPurchase(ctx, viewer.id, params.id, await receiptVerifier(ctx.config).verify(body.receipt)),
  );
}
