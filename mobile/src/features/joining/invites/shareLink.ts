import { isolate, UNNAMED_COMMUNITY } from '@marketplace/contract';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';
import { serverUrl } from '@/shared/serverUrl';
import { i18n } from '@/shared/translations';
import { copyLink, showToast } from '@/shared/ui';
import { communityStore } from '@/store/community';
import { useSession } from '@/store/session';

const t = i18n.getFixedT(null, 'joining', 'share');
const sayFailed = () => showToast(t('failed'), { tone: 'danger' });

/** Many browsers have no share sheet, so there the link is copied. */
export function shareLink(path: string): void {
  const link = serverUrl(path);
  const name = isolate(communityStore.getState().community?.name ?? UNNAMED_COMMUNITY);
  if (Platform.OS !== 'web') Share.share({ message: `${t('message', { name })}\n${link}` }).catch(sayFailed);
  else copyLink(link, t('copied'), t('failed'));
}

/** Invites are an admin's to make. Any member can pass on the community's address. */
export function inviteSomeone(): void {
  if (useSession.getState().me?.role === 'admin') router.push('/admin/invites');
  else shareLink('/');
}
