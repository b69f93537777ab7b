import type { AdminAd } from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdBanner } from '@/features/ads';
import { refreshScreen, useApiQuery } from '@/services/api';
import { Button, ButtonRow, Card, Column, FallbackScreen, IconButton, Screen, showMenu } from '@/shared/ui';
import { AdProgress } from '../AdProgress';
import { AdStatus } from '../AdStatus';
import { deskStyles, useIsDesk } from '../desk';
import { openAdvertiser } from '../links';
import { Report } from '../report/Report';
import { ReportReasons } from '../ReportReasons';
import { useAdActions } from '../useAdActions';
import { AdSettings } from './AdSettings';

function LoadedAd({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation(['adAdmin', 'common']);
  const desk = useIsDesk();
  const { start, pause, edit, duplicate, archive } = useAdActions(ad);
  const main = start || pause || duplicate;
  const advertiserReport = {
    label: t('actions.advertiserReport'),
    icon: 'storefront-outline',
    onPress: () => openAdvertiser(ad.advertiser),
  } as const;

  return (
    <Screen
      wide
      scroll
      title={ad.advertiser}
      onRefresh={refreshScreen}
      contentStyle={desk && deskStyles.columns}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:more')}
          onPress={() => showMenu({ title: ad.advertiser, actions: [advertiserReport, duplicate, archive] })}
        />
      }
    >
      <Column gap="lg" style={desk && deskStyles.side}>
        <AdBanner ad={ad} />
        <Card>
          <AdStatus ad={ad} />
          <AdProgress ad={ad} />
          <ButtonRow>
            <Button {...main} variant={start ? 'primary' : 'secondary'} />
            {edit && <Button {...edit} variant="secondary" />}
          </ButtonRow>
        </Card>
        <ReportReasons id={ad.id} />
        {desk && <AdSettings ad={ad} />}
      </Column>
      <View style={desk && deskStyles.main}>
        <Report subject={{ id: ad.id }} />
      </View>
      {!desk && <AdSettings ad={ad} />}
    </Screen>
  );
}

export function AdScreen() {
  const { t } = useTranslation('adAdmin');
  const { id } = useLocalSearchParams<{ id: string }>();
  const ad = useApiQuery('getAdminAd', { params: { id } });
  if (!ad.data) return <FallbackScreen wide title={t('ad')} query={ad} />;
  return <LoadedAd ad={ad.data} />;
}
