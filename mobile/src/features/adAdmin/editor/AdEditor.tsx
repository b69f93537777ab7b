import type { AdminAd } from '@marketplace/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DraftNotice } from '@/features/editing';
import { useApiQuery } from '@/services/api';
import { space } from '@/shared/tokens';
import {
  Button,
  FallbackScreen,
  flex,
  FormError,
  IconButton,
  roomInBrowser,
  Row,
  Screen,
  Section,
  Sheet,
} from '@/shared/ui';
import { SIDE_WIDTH, useIsDesk } from '../desk';
import { AudienceFields } from './AudienceFields';
import { CreativeFields } from './CreativeFields';
import { BookingFields, DeliveryFields, PriceFields } from './DeliveryFields';
import { FaultSummary } from './FaultSummary';
import { Forecast } from './Forecast';
import { OtherVersions } from './OtherVersions';
import { LiveBanner, MarketPreview } from './Preview';
import { ScheduleFields } from './ScheduleFields';
import { useAdEditor } from './useAdEditor';

function AdEditor({ loaded }: { loaded?: AdminAd }) {
  const { t } = useTranslation(['adAdmin', 'common']);
  const desk = useIsDesk();
  const [previewing, setPreviewing] = useState(false);
  const editor = useAdEditor(loaded);
  const { form, save, uploads, record: ad, saving: busy } = editor;
  const banner = <LiveBanner form={form} />;
  const forecast = <Forecast form={form} adId={ad?.id} />;
  const buttonStyle = desk ? styles.deskButton : styles.phoneButton;

  const fields = (
    <>
      <DraftNotice editor={editor} />
      <CreativeFields form={form} uploads={uploads} />
      <BookingFields form={form} forecast={forecast} />
      <Section title={t('editor.more')}>
        <PriceFields form={form} />
        <OtherVersions form={form} uploads={uploads} />
        <ScheduleFields form={form} />
        <DeliveryFields form={form} />
        <AudienceFields form={form} forecast={forecast} />
      </Section>
    </>
  );
  const footer = (
    <>
      <FaultSummary form={form} />
      <FormError form={form} />
      <Row wrap style={styles.buttons}>
        {!ad && (
          <Button
            variant="secondary"
            label={t('editor.saveDraft')}
            disabled={busy}
            onPress={() => void save('draft')}
            style={buttonStyle}
          />
        )}
        <Button
          label={t(ad ? 'common:save' : 'actions.publish')}
          busy={busy}
          onPress={() => void save('live')}
          style={buttonStyle}
        />
      </Row>
    </>
  );
  const screen = { wide: true, closes: true, title: t(ad ? 'editor.edit' : 'new'), footer };

  if (desk) {
    return (
      <Screen {...screen} contentStyle={styles.desk}>
        <ScrollView style={[flex.fill, roomInBrowser]} contentContainerStyle={styles.pane}>
          {fields}
        </ScrollView>
        <ScrollView tabIndex={0} style={styles.side} contentContainerStyle={styles.pane}>
          <Section title={t('preview.title')} hint={t('preview.hint')}>
            <MarketPreview>{banner}</MarketPreview>
          </Section>
        </ScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      {...screen}
      scroll
      actions={
        <IconButton icon="eye-outline" label={t('preview.title')} onPress={() => setPreviewing(true)} />
      }
    >
      {banner}
      {fields}
      <Sheet visible={previewing} title={t('preview.title')} onClose={() => setPreviewing(false)}>
        <MarketPreview>{banner}</MarketPreview>
      </Sheet>
    </Screen>
  );
}

export const NewAdScreen = () => <AdEditor />;

export function EditAdScreen() {
  const { t } = useTranslation('adAdmin');
  const { id } = useLocalSearchParams<{ id: string }>();
  const ad = useApiQuery('getAdminAd', { params: { id } });
  if (!ad.data) return <FallbackScreen closes title={t('editor.edit')} query={ad} />;
  return <AdEditor loaded={ad.data} />;
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row' },
  side: { flexGrow: 0, width: SIDE_WIDTH + 2 * space.lg },
  pane: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  buttons: { justifyContent: 'flex-end' },
  phoneButton: { flexGrow: 1, paddingHorizontal: space.md },
  deskButton: { minWidth: 176 },
});
