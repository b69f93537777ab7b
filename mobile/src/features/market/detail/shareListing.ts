import { isolate, type ListingCard } from '@marketplace/contract';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { priceLabel } from '@/shared/format';
import { serverUrl } from '@/shared/serverUrl';
import { i18n } from '@/shared/translations';
import { showMenu, showToast } from '@/shared/ui';

const t = i18n.getFixedT(null, 'market');
const sayFailed = () => showToast(t('share.failed'), { tone: 'danger' });

/** expo-sharing takes only files on the device. */
async function sharePhoto(url: string) {
  const file = await File.downloadFileAsync(serverUrl(url), new File(Paths.cache, 'listing.webp'), {
    idempotent: true,
  });
  await Sharing.shareAsync(file.uri, { mimeType: 'image/webp', UTI: 'org.webmproject.webp' });
}

export function shareListing(listing: ListingCard & { photos?: string[] }): void {
  const message = `${isolate(listing.title)} · ${priceLabel(listing)}\n${serverUrl(`/listing/${listing.id}`)}`;
  const shareLink = () => void Share.share({ message }).catch(sayFailed);
  const cover = listing.photos?.[0];
  if (!cover) return shareLink();

  showMenu({
    title: t('share.title'),
    actions: [
      { label: t('share.link'), icon: 'link-outline', onPress: shareLink },
      {
        label: t('share.photo'),
        icon: 'image-outline',
        onPress: () => void sharePhoto(cover).catch(sayFailed),
      },
    ],
  });
}
