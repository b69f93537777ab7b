import type { ListingDetail } from '@marketplace/contract';
import { invalidate, queryClient, queryKey } from '@/services/api';

export const refreshLists = () => void invalidate('listListings', 'listMyListings');

/** Shows a listing as the server has just saved it, on every screen. */
export function showSaved(listing: ListingDetail): void {
  queryClient.setQueryData(queryKey('getListing', { params: { id: listing.id } }), listing);
  refreshLists();
}
