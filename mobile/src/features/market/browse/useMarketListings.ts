import type { ListingFilters } from '@marketplace/contract';
import { type ApiPages, pagesKey, queryClient, useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { defaultCurrency } from '../CurrencyButton';

export function useMarketListings(filters: ListingFilters) {
  const { near } = useDeviceLocation();
  return useApiPages('listListings', { query: filters }, { near, keepPrevious: true });
}

/** That of the first listing on show, as the likeliest one to filter prices by. */
export function usualCurrency(filters: ListingFilters): string {
  const shown = queryClient.getQueryData<ApiPages<'listListings'>>(
    pagesKey('listListings', { query: filters }),
  );
  return shown?.pages[0]?.items[0]?.currency ?? defaultCurrency();
}
