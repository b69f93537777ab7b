import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshScreen } from '@/services/api';
import { Column, Screen } from '@/shared/ui';
import { deskStyles, useIsDesk } from '../desk';
import { Report } from '../report/Report';
import { ReportLink } from '../shops/ReportLink';
import { Statement } from '../shops/Statement';

export function AdvertiserScreen() {
  const { t } = useTranslation('adAdmin');
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const desk = useIsDesk();
  return (
    <Screen
      wide
      scroll
      title={name}
      subtitle={t('advertisers.allAds')}
      onRefresh={refreshScreen}
      contentStyle={desk && deskStyles.columns}
    >
      <Column gap="lg" style={desk && deskStyles.side}>
        <Statement name={name} />
        <ReportLink name={name} />
      </Column>
      <View style={desk && deskStyles.main}>
        <Report subject={{ name }} />
      </View>
    </Screen>
  );
}
