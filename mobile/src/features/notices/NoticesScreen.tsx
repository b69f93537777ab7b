import type { MemberNotice } from '@marketplace/contract';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/services/api';
import { formatDateTime } from '@/shared/format';
import { Card, Column, ContactRow, EmptyState, LabelledText, PagedList, Screen, Text } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { headlineOf, useNotices } from './alerts';

const GOOD_NEWS: MemberNotice['kind'][] = ['reinstated', 'listingApproved', 'profileApproved', 'adApproved'];

function NoticeCard({ notice }: { notice: MemberNotice }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'notices' });
  const { kind, reason, contact, at } = notice;
  const isHold = kind === 'listingHeld' || kind === 'profileHeld';
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="bodyStrong">{headlineOf(notice)}</Text>
        <Text variant="caption">{formatDateTime(at)}</Text>
      </Column>
      <LabelledText label={t(isHold ? 'words' : 'reason')} text={reason} />
      {isHold && <Text tone="secondary">{t(`next.${kind}`)}</Text>}
      {GOOD_NEWS.includes(kind) ? null : contact ? (
        <ContactRow label={t('contact')} contact={contact} />
      ) : (
        <Text tone="secondary">{t('noContact')}</Text>
      )}
    </Card>
  );
}

export function NoticesScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'notices' });
  const notices = useNotices();
  const upTo = notices.items.find(({ read }) => !read)?.at;
  const [online, focused] = [useOnline(), useIsFocused()];
  useEffect(() => {
    // If this fails they stay unread, which loses nothing.
    if (upTo && online && focused)
      call('markNoticesRead', { body: { upTo } }, { quiet: true }).catch(() => undefined);
  }, [upTo, online, focused]);

  return (
    <Screen title={t('title')}>
      <PagedList
        query={notices}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t('empty')}
            hint={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
}
