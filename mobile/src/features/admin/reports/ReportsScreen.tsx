import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiPages } from '@/services/api';
import { space } from '@/shared/tokens';
import { Card, EmptyState, PagedList, Screen, SegmentedControl } from '@/shared/ui';
import { ReportSummary } from './ReportSummary';

const STATES = ['open', 'decided'] as const;

export function ReportsScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'reports' });
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const reports = useApiPages('listOpenReports', { query: { state } });
  return (
    <Screen title={t('title')}>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('show')}
          options={STATES.map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={state}
          onChange={setState}
        />
      </View>
      <PagedList
        key={state}
        query={reports}
        renderItem={({ item }) => (
          <Card role="link" href={`/admin/reports/${item.id}`}>
            <ReportSummary report={item} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="flag-outline"
            tone="success"
            title={t(`${state}.empty`)}
            hint={t(`${state}.hint`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.lg, paddingTop: space.md } });
