import { type Geo, MAX_BANNERS_CHECKED } from '@marketplace/contract';
import { type ApiRequest, call } from '@/services/api';
import type { ReadyAd } from './board';

/** Any failure just gives none. */
export async function fetchAds(query: ApiRequest<'listAds'>['query'], near: Geo | null): Promise<ReadyAd[]> {
  const fetchedAt = Date.now();
  const { items } = await call('listAds', { query }, { quiet: true, near }).catch(() => ({ items: [] }));
  return items.map((ad) => ({ ...ad, fetchedAt, endsAt: fetchedAt + ad.showForMs }));
}

/** When each of the ads must now go, by token. For one that is recalled, that time has passed. */
export async function fetchEnds(ads: ReadyAd[]): Promise<Map<string, number>> {
  const versionIds = [...new Set(ads.map(({ versionId }) => versionId))].slice(-MAX_BANNERS_CHECKED);
  const askedAt = Date.now();
  const { items } = await call('checkBanners', { body: { versionIds } }, { quiet: true });
  const left = new Map(items.map(({ versionId, showForMs }) => [versionId, showForMs]));
  return new Map(ads.map(({ token, versionId }) => [token, askedAt + (left.get(versionId) ?? -Infinity)]));
}
