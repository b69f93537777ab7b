import { cleanLine } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '@/features/ads';
import { ListingCard } from '@/features/market';
import { useApiQuery } from '@/services/api';
import { colors, radii } from '@/shared/tokens';
import { Column, Row, Text } from '@/shared/ui';
import type { AdForm } from './adForm';
import type { AdPicture } from './useAdEditor';

export function LiveBanner({ form, picture }: { form: AdForm; picture: AdPicture }) {
  const { t } = useTranslation('adAdmin');
  const [advertiser, text, altText, imageUrl] = useWatch({
    control: form.control,
    name: ['advertiser', 'text', 'altText', 'imageUrl'],
  });
  const uploading = picture.upload.busy && picture.picked?.decoded ? picture.picked.uri : undefined;
  return (
    <AdBanner
      ad={{
        advertiser: cleanLine(advertiser) || t('fields.advertiser'),
        text: cleanLine(text) || t('preview.text'),
        altText,
        placeholder: '',
        colour: null,
        button: null,
        imageUrl: uploading ?? (imageUrl || null),
      }}
    />
  );
}

/** The banner between the newest real listings, as members meet it. */
export function MarketPreview({ children }: { children: ReactNode }) {
  const { t } = useTranslation('adAdmin');
  const listings = useApiQuery('listListings', { query: { limit: 4 } }, { quiet: true }).data?.items;
  const pair = (first: number) =>
    listings?.[first] && (
      <Row gap="md">
        {[first, first + 1].map((index) => (
          <View key={index} style={styles.half}>
            {listings[index] && <ListingCard inert listing={listings[index]} />}
          </View>
        ))}
      </Row>
    );
  return (
    <Column role="group" aria-label={t('preview.title')} style={styles.market}>
      {pair(0)}
      {children}
      {pair(2)}
      {listings?.length === 0 && (
        <Text variant="small" tone="secondary" align="center">
          {t('preview.noListings')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  market: { borderRadius: radii.xl, backgroundColor: colors.canvas },
  half: { flex: 1 },
});
