import { haversineKm, type AdReason, type Category, type Geo, type ListingType } from '@marketplace/contract';
import type { AdCampaignRow } from '../tables';

/** The filters that Market is showing. */
export interface View {
  category?: Category;
  listingType?: ListingType;
}

/** What an ad may be chosen by. Interests and place are empty for a member who has turned their use off. */
export interface Audience extends View {
  interests: string[];
  place: Geo | null;
}

export type Targeting = Pick<
  AdCampaignRow,
  'categories' | 'listingTypes' | 'interests' | 'lat' | 'lng' | 'radiusKm'
>;

export const MIN_KM_PER_DEGREE_OF_LATITUDE = 110;

const allows = (wanted: string[], value?: string) =>
  wanted.length === 0 || (value !== undefined && wanted.includes(value));

function isNear({ lat, lng, radiusKm }: Targeting, place: Geo | null): boolean {
  if (lat === null || lng === null || radiusKm === null) return true;
  // Most places are ruled out by latitude alone, which costs far less.
  if (place === null || Math.abs(place.lat - lat) * MIN_KM_PER_DEGREE_OF_LATITUDE > radiusKm) return false;
  return haversineKm({ lat, lng }, place) <= radiusKm;
}

export const fitsView = (ad: Targeting, { category, listingType }: View) =>
  allows(ad.categories, category) && allows(ad.listingTypes, listingType);

export const fitsMember = (ad: Targeting, { interests, place }: Audience) =>
  (ad.interests.length === 0 || ad.interests.some((key) => interests.includes(key))) && isNear(ad, place);

/** For an ad that fits: each condition that it sets, as this member met it. */
export function reasonsFor(ad: AdCampaignRow, { category, listingType, interests }: Audience): AdReason[] {
  const reasons: AdReason[] = [];
  const shared = ad.interests.filter((key) => interests.includes(key));
  if (category && ad.categories.length > 0) reasons.push({ kind: 'category', category });
  if (listingType && ad.listingTypes.length > 0) reasons.push({ kind: 'listingType', listingType });
  if (ad.radiusKm !== null)
    reasons.push({ kind: 'place', city: ad.cityName ?? '', cityId: ad.cityId, km: ad.radiusKm });
  if (shared.length > 0) reasons.push({ kind: 'interests', interests: shared });
  return reasons;
}
