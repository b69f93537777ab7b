import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshScreen } from '@/services/api';
import { space } from '@/shared/tokens';
import { Column, Screen } from '@/shared/ui';
import { SIDE_WIDTH, useIsDesk } from '../desk';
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
      contentStyle={desk && styles.desk}
    >
      <Column gap="lg" style={desk && styles.side}>
        <Statement name={name} />
        <ReportLink name={name} />
      </Column>
      <View style={desk && styles.main}>
        <Report subject={{ name }} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  side: { width: SIDE_WIDTH },
  main: { flex: 1, minWidth: 0 },
});
