import type { ListingCard } from '@marketplace/contract';
import { serverUrl } from '@/shared/serverUrl';
import { i18n } from '@/shared/translations';
import { copyLink } from '@/shared/ui';

/** Many browsers have no share sheet, so the link is copied. */
export function shareListing({ id }: ListingCard): void {
  const t = i18n.getFixedT(null, 'market', 'share');
  copyLink(serverUrl(`/listing/${id}`), t('copied'), t('failed'));
}
