import type { ListingFilters } from '@marketplace/contract';
import { useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';

export function useMarketListings(filters: ListingFilters) {
  const { near } = useDeviceLocation();
  return useApiPages('listListings', { query: filters }, { near, keepPrevious: true });
}

export type MarketListings = ReturnType<typeof useMarketListings>;
