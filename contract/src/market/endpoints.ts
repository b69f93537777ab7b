import { z } from 'zod';
import { endpoint, idParams, pageOf, pageQuery } from '../core';
import { listingQuery } from './filters';
import { listingCard, listingDetail, listingPage, listingUpdate, newListing } from './listing';

const MAX_RECEIPT_LENGTH = 32_768;
const receipt = z.string().trim().min(1).max(MAX_RECEIPT_LENGTH);

const listingPreview = listingCard
  .pick({ title: true, price: true, currency: true, thumbUrl: true })
  .extend({ sold: z.boolean() });
export type ListingPreview = z.output<typeof listingPreview>;

export const marketEndpoints = {
  listListings: endpoint({
    method: 'GET',
    path: '/listings',
    summary: 'Active listings: promoted ones first, then the newest, or with `q` the most relevant',
    reads: ['listings', 'members'],
    query: listingQuery,
    response: listingPage,
  }),
  listMyListings: endpoint({
    method: 'GET',
    path: '/me/listings',
    summary: 'Your own listings, paused and sold ones included',
    reads: ['listings'],
    query: pageQuery,
    response: pageOf(listingCard),
  }),
  getListing: endpoint({
    method: 'GET',
    path: '/listings/:id',
    summary: 'A listing with its photos and its seller',
    reads: ['listings', 'members'],
    params: idParams,
    response: listingDetail,
  }),
  previewListing: endpoint({
    method: 'GET',
    path: '/listings/:id/preview',
    summary: 'What a link shows before sign-in: null unless joining is open and others can see the listing',
    reads: ['listings'],
    access: 'public',
    params: idParams,
    response: z.object({ listing: listingPreview.nullable() }),
  }),
  createListing: endpoint({
    method: 'POST',
    path: '/listings',
    summary: 'List a product or a service',
    changes: ['listings', 'points'],
    access: 'member',
    creates: true,
    body: newListing,
    response: listingDetail,
  }),
  updateListing: endpoint({
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Edit, pause, mark sold or relist your listing',
    changes: ['listings'],
    access: 'member',
    params: idParams,
    body: listingUpdate,
    response: listingDetail,
  }),
  deleteListing: endpoint({
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Delete your listing',
    changes: ['listings'],
    params: idParams,
  }),
  getPromotionCredits: endpoint({
    method: 'GET',
    path: '/me/promotion-credits',
    reads: ['listings'],
    summary: 'How many promotions you have paid for and not used',
    response: z.object({ credits: z.number() }),
  }),
  addPromotionCredit: endpoint({
    method: 'POST',
    path: '/me/promotion-credits',
    changes: ['listings'],
    summary: 'Hand over a store receipt, which the server keeps until it is spent',
    body: z.strictObject({ receipt }),
  }),
  promoteListing: endpoint({
    method: 'POST',
    path: '/listings/:id/promote',
    summary: 'Spend a store receipt, or else a credit, on 7 more days of promotion',
    changes: ['listings'],
    access: 'member',
    params: idParams,
    body: z.strictObject({ receipt: receipt.optional() }),
    response: listingDetail,
  }),
  grantPromotion: endpoint({
    method: 'POST',
    path: '/admin/listings/:id/promote',
    summary: 'Give a listing 7 more days of promotion',
    changes: ['listings'],
    params: idParams,
  }),
};
