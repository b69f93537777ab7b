import type { AdminAd, EndpointName } from '@marketplace/contract';
import { queryClient, queryKey } from '@/services/api';

/** The answers that any change to an ad outdates. */
export const AD_ANSWERS: EndpointName[] = [
  'listAdminAds',
  'getAdminAd',
  'listAdvertisers',
  'listReportedAds',
  'getAdReport',
  'getAdvertiserReport',
];

export const rememberAd = (ad: AdminAd) =>
  queryClient.setQueryData(queryKey('getAdminAd', { params: { id: ad.id } }), ad);
