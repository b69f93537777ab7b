import type { ListingFilters } from '@marketplace/contract';
import { useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { useMe } from '@/store/session';

export function useMarketListings(filters: ListingFilters) {
  const { near } = useDeviceLocation();
  const { geo } = useMe();
  const listings = useApiPages('listListings', { query: filters }, { near, keepPrevious: true });
  return { listings, hasPlace: Boolean(near ?? geo) };
}

export type MarketListings = ReturnType<typeof useMarketListings>['listings'];
