import { isolate, type MemberNotice } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useApiPages } from '@/services/api';
import { i18n } from '@/shared/translations';
import { Notice } from '@/shared/ui';
import { useMe } from '@/store/session';

const t = i18n.getFixedT(null, 'moderation', 'notices');

export const headlineOf = ({ kind, title }: MemberNotice) => t(`kinds.${kind}`, { title: isolate(title) });

export const useNotices = () => useApiPages('listNotices', { query: {} }, { quiet: true });

export const useUnreadNotices = () => useNotices().items.filter(({ read }) => !read);

/** Says that the profile is held, for as long as it is, or else what the newest unread notice is. */
export function NoticeAlerts({ style }: { style?: StyleProp<ViewStyle> }) {
  useTranslation();
  const { held } = useMe();
  const [newest] = useUnreadNotices();
  const words = held
    ? { title: t('kinds.profileHeld'), message: t('next.profileHeld') }
    : newest && { message: headlineOf(newest) };
  const action = { label: t('open'), href: '/notices' };
  return words ? <Notice tone="warning" {...words} action={action} style={style} /> : null;
}
