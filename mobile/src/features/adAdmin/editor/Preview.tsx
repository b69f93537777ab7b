import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingCard } from '@/features/market';
import { useApiQuery } from '@/services/api';
import { Column, flex, Hint, Row } from '@/shared/ui';
import { versionIn, type AdForm } from './adForm';
import { DraftBanner } from './artwork';

/** The first version as it stands in the form, or with `index` one of the others. */
export function LiveBanner({ form, index }: { form: AdForm; index?: number }) {
  const { t } = useTranslation('adAdmin');
  const draft = useWatch({
    control: form.control,
    compute: (values) => ({
      advertiser: values.advertiser,
      ...versionIn((index !== undefined && values.otherVersions[index]) || values),
    }),
  });
  return <DraftBanner draft={draft} unnamed={t('fields.advertiser')} />;
}

/** The banner between the newest real listings, as members meet it. */
export function MarketPreview({ children }: { children: ReactNode }) {
  const { t } = useTranslation('adAdmin');
  const listings = useApiQuery('listListings', { query: { limit: 4 } }, { quiet: true }).data?.items;
  const pair = (first: number) =>
    listings?.[first] && (
      <Row gap="md">
        {[first, first + 1].map((index) => (
          <View key={index} style={flex.fill}>
            {listings[index] && <ListingCard inert listing={listings[index]} />}
          </View>
        ))}
      </Row>
    );
  return (
    <Column role="group" aria-label={t('preview.title')}>
      {pair(0)}
      {children}
      {pair(2)}
      {listings?.length === 0 && <Hint align="center">{t('preview.noListings')}</Hint>}
    </Column>
  );
}
