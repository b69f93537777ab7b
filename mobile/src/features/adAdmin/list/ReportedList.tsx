import { isolate, type ReportedAd } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '@/features/ads';
import { useApiMutation, type useApiPages } from '@/services/api';
import { formatRelative } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Button, Card, Column, EmptyState, flex, Hint, PagedList, Row, showToast } from '@/shared/ui';
import { AdStatus } from '../AdStatus';
import { deskStyles, useIsDesk } from '../desk';
import { openAd } from '../links';
import { Reasons } from '../ReportReasons';

function ReportedCard({ ad, reasons, reportIds, firstReportedAt }: ReportedAd) {
  const { t } = useTranslation('adAdmin');
  const desk = useIsDesk();
  const settle = useApiMutation('settleReportedAd', {
    onSuccess: (_, { body }) => showToast(t(body.pause ? 'done.paused' : 'done.dismissed')),
  });
  const decide = (pause: boolean) => ({
    size: 'small' as const,
    style: !desk && flex.grow,
    busy: settle.isPending && settle.variables.body.pause === pause,
    onPress: () => settle.mutate({ params: { id: ad.id }, body: { pause, reportIds } }),
  });

  return (
    <Card style={desk && styles.line}>
      <View style={desk && deskStyles.side}>
        <AdBanner ad={ad} />
      </View>
      <Column style={desk && flex.fill}>
        <AdStatus ad={ad} />
        <Column gap="xs">
          <Reasons reasons={reasons} />
          <Hint selectable numberOfLines={3}>
            {t('reported.leadsTo', { link: isolate(ad.target?.title ?? ad.link) })}
          </Hint>
          <Hint>{t('reported.since', { when: formatRelative(firstReportedAt) })}</Hint>
        </Column>
        <Row wrap>
          {ad.state === 'live' && <Button icon="pause" label={t('reported.pause')} {...decide(true)} />}
          <Button variant="secondary" label={t('reported.dismiss')} {...decide(false)} />
          <Button
            variant="link"
            label={t('reported.open')}
            onPress={() => openAd(ad.id)}
            style={!desk && flex.grow}
          />
        </Row>
      </Column>
    </Card>
  );
}

export function ReportedList({ query }: { query: ReturnType<typeof useApiPages<'listReportedAds'>> }) {
  const { t } = useTranslation('adAdmin');
  return (
    <PagedList
      query={query}
      keyExtractor={({ ad }) => ad.id}
      renderItem={({ item }) => <ReportedCard {...item} />}
      empty={
        <EmptyState
          icon="flag-outline"
          tone="success"
          title={t('reported.empty')}
          hint={t('reported.emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xl },
});
