import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshScreen, useApiQuery } from '@/services/api';
import { Column, FallbackScreen, Screen } from '@/shared/ui';
import { deskStyles, useIsDesk } from '../desk';
import { Report } from '../report/Report';
import { ReportLink } from '../shops/ReportLink';
import { Statement } from '../shops/Statement';

export function AdvertiserScreen() {
  const { t } = useTranslation('adAdmin');
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const desk = useIsDesk();
  const statement = useApiQuery('getAdStatement', { query: { name } });
  const gone = {
    icon: 'storefront-outline',
    title: t('advertisers.unknown'),
    hint: t('advertisers.emptyHint'),
  } as const;
  // Else each of the three parts would show the same error.
  if (statement.isLoadingError) return <FallbackScreen wide title={name} query={statement} gone={gone} />;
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
