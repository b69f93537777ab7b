import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiPages } from '@/services/api';
import { space } from '@/shared/tokens';
import { Button, IconButton, Screen, SegmentedControl, useCramped } from '@/shared/ui';
import { openNewAd } from '../links';
import { AdList } from './AdList';
import { AdvertiserList } from './AdvertiserList';
import { ReportedList } from './ReportedList';

export function AdsScreen() {
  const { t } = useTranslation('adAdmin');
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [tab, setTab] = useState<'ads' | 'advertisers' | 'reported'>(show === 'reported' ? show : 'ads');
  const reported = useApiPages('listReportedAds', { query: {} });
  const waiting = `${reported.items.length}${reported.hasNextPage ? '+' : ''}`;
  const cramped = useCramped();
  const add = { icon: 'add', label: t('list.new'), onPress: openNewAd, style: styles.new } as const;

  return (
    <Screen
      wide
      title={t('title')}
      actions={cramped ? <IconButton variant="primary" {...add} /> : <Button size="small" {...add} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('tabs.label')}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'ads', label: t('title') },
            { value: 'advertisers', label: t('tabs.advertisers') },
            {
              value: 'reported',
              label: reported.items.length > 0 ? t('tabs.reportedCount', { waiting }) : t('tabs.reported'),
            },
          ]}
        />
      </View>
      {tab === 'ads' && <AdList />}
      {tab === 'advertisers' && <AdvertiserList />}
      {tab === 'reported' && <ReportedList query={reported} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  new: { marginRight: space.sm },
  tabs: { maxWidth: 480, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
