import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { refreshScreen } from '@/services/api';
import { Screen } from '@/shared/ui';
import { Report } from '../report/Report';

export function AdvertiserScreen() {
  const { t } = useTranslation('adAdmin');
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return (
    <Screen wide scroll title={name} subtitle={t('advertisers.allAds')} onRefresh={refreshScreen}>
      <Report subject={{ name }} />
    </Screen>
  );
}
