import type { ListingDetail, PersonCard } from '@marketplace/contract';
import { findCard, queryClient, queryKey } from '@/services/api';

function asSeller(id: string): PersonCard | undefined {
  const listing = queryClient
    .getQueriesData<ListingDetail>({ queryKey: queryKey('getListing') })
    .find(([, loaded]) => loaded?.ownerId === id)?.[1];
  if (!listing) return undefined;
  const { seller, city, cityId, distanceKm } = listing;
  return { ...seller, city, cityId, distanceKm, interests: [] };
}

/** What the app already knows of a member, from Discover or from a listing of theirs. */
export const findPersonCard = (id: string) => findCard(['listPeople'], id) ?? asSeller(id);
