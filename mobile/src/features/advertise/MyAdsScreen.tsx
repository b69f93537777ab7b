import type { AdRequest } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdBanner } from '@/features/ads';
import { useApiPages } from '@/services/api';
import { space } from '@/shared/tokens';
import {
  Button,
  Card,
  Column,
  IconDisc,
  PagedList,
  Row,
  Screen,
  Tappable,
  Text,
  TitleAndHint,
} from '@/shared/ui';
import { Standing } from './Standing';

const STEPS = [
  ['make', 'color-palette-outline'],
  ['agree', 'chatbubbles-outline'],
  ['follow', 'stats-chart-outline'],
] as const;

function HowItWorks() {
  const { t } = useTranslation('advertise');
  return (
    <Card style={styles.steps}>
      <Column gap="xs">
        <Text variant="heading">{t('intro.title')}</Text>
        <Text tone="secondary">{t('intro.hint')}</Text>
      </Column>
      {STEPS.map(([step, icon]) => (
        <Row key={step} gap="md">
          <IconDisc icon={icon} tone="info" />
          <TitleAndHint title={t(`intro.${step}.title`)} hint={t(`intro.${step}.hint`)} />
        </Row>
      ))}
    </Card>
  );
}

const renderRequest = ({ item }: { item: AdRequest }) => (
  <Card flush>
    <Tappable role="link" href={`/advertise/${item.id}`} style={styles.request}>
      <AdBanner ad={item.banner} />
      <Standing request={item} />
    </Tappable>
  </Card>
);

export function MyAdsScreen() {
  const { t } = useTranslation('advertise');
  const requests = useApiPages('listMyAdRequests', { query: {} });
  return (
    <Screen title={t('title')} footer={<Button icon="add" label={t('propose')} href="/advertise/new" />}>
      <PagedList query={requests} renderItem={renderRequest} empty={<HowItWorks />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.lg },
  request: { gap: space.md, padding: space.md },
});
