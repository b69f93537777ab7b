import { AD_DECLINE_REASON, isolate, type WaitingAdRequest } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdBanner } from '@/features/ads';
import { call, useApiPages } from '@/services/api';
import { formatRelative } from '@/shared/format';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Hint,
  MemberHeading,
  PagedList,
  promptText,
  Screen,
  Tappable,
  Text,
} from '@/shared/ui';
import { useAdActions } from '../useAdActions';

function RequestCard({ id, ad, member, note, createdAt }: WaitingAdRequest) {
  const { t } = useTranslation(['adShops', 'adAdmin']);
  const { start, edit } = useAdActions(ad);
  const decline = () =>
    promptText({
      title: t('requests.declineTitle'),
      message: t('requests.declineHint'),
      label: t('requests.reason'),
      limits: AD_DECLINE_REASON,
      submitLabel: t('requests.decline'),
      destructive: true,
      onSubmit: (reason) => call('declineAdRequest', { params: { id }, body: { reason } }),
      done: t('requests.declined'),
    });

  return (
    <Card>
      <Tappable role="link" href={`/people/${member.id}`}>
        <MemberHeading member={member} detail={formatRelative(createdAt)} />
      </Tappable>
      <AdBanner ad={ad} />
      <Hint numberOfLines={2}>
        {t('adAdmin:reported.leadsTo', { link: isolate(ad.target?.title ?? ad.link) })}
      </Hint>
      {note ? <Text selectable>{note}</Text> : null}
      <ButtonRow>
        {edit && <Button {...edit} label={t('requests.setTerms')} variant="outline" style={styles.wide} />}
        {start && <Button {...start} />}
        <Button label={t('requests.decline')} variant="secondary" onPress={decline} />
      </ButtonRow>
    </Card>
  );
}

export function AdRequestsScreen() {
  const { t } = useTranslation('adShops', { keyPrefix: 'requests' });
  const requests = useApiPages('listWaitingAdRequests', { query: {} });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={requests}
        renderItem={({ item }) => <RequestCard {...item} />}
        empty={
          <EmptyState icon="megaphone-outline" tone="success" title={t('empty')} hint={t('emptyHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ wide: { width: '100%' } });
