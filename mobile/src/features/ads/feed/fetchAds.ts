import type { Geo } from '@marketplace/contract';
import { Image } from 'expo-image';
import { type ApiRequest, call } from '@/services/api';
import { serverUrl } from '@/shared/serverUrl';
import type { ReadyAd } from './board';

/** The ads whose pictures are on the device. Any failure just gives fewer. */
export async function fetchAds(query: ApiRequest<'listAds'>['query'], near: Geo | null): Promise<ReadyAd[]> {
  const fetchedAt = Date.now();
  const { items } = await call('listAds', { query }, { quiet: true, near }).catch(() => ({ items: [] }));
  const loaded = await Promise.all(
    items.map(({ imageUrl }) => Image.prefetch(serverUrl(imageUrl)).catch(() => false)),
  );

  const ready: ReadyAd[] = [];
  items.forEach((ad, index) => {
    // Leaving an ad out must not bring two of the same together.
    const repeats = loaded[index - 1] === false && ad.id === (ready.at(-1)?.id ?? query.after);
    if (loaded[index] && !repeats) ready.push({ ...ad, fetchedAt });
  });
  return ready;
}
