import type { ListingCard } from '@marketplace/contract';
import { setStringAsync } from 'expo-clipboard';
import { serverUrl } from '@/shared/serverUrl';
import { i18n } from '@/shared/translations';
import { showToast } from '@/shared/ui';

/** Many browsers have no share sheet, so the link is copied. */
export function shareListing({ id }: ListingCard): void {
  void setStringAsync(serverUrl(`/listing/${id}`)).then((copied) =>
    showToast(i18n.t(copied ? 'share.copied' : 'share.failed', { ns: 'market' }), {
      tone: copied ? 'success' : 'danger',
    }),
  );
}
