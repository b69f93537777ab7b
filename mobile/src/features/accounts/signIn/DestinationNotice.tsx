import { id as idSchema } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '@/services/api';
import { priceLabel } from '@/shared/format';
import { Card, flex, Hint, Notice, Picture, Row, Text, thumbnail } from '@/shared/ui';

function ListingNotice({ id }: { id: string }) {
  const { t } = useTranslation(['signIn', 'market']);
  const listing = useApiQuery('previewListing', { params: { id } }, { quiet: true }).data?.listing;
  if (!listing)
    return <Notice icon="pricetag" title={t('destination.listing')} message={t('destination.hint')} />;

  const price = priceLabel(listing);
  return (
    <Card>
      <Row gap="md">
        {listing.thumbUrl && <Picture uri={listing.thumbUrl} style={thumbnail} />}
        <View style={flex.fill}>
          <Hint>{t('destination.listing')}</Hint>
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="price">{listing.sold ? `${t('market:statuses.sold')} · ${price}` : price}</Text>
        </View>
      </Row>
    </Card>
  );
}

/** Says what the link that the visitor followed leads to. */
export function DestinationNotice({ href }: { href: string }) {
  const { t } = useTranslation('signIn', { keyPrefix: 'destination' });
  const [, kind, second] = href.split(/[/?]/);
  const id = idSchema.safeParse(second).data;
  if (kind === 'listing' && id) return <ListingNotice id={id} />;
  return <Notice icon="link" title={t(kind === 'people' ? 'people' : 'other')} message={t('hint')} />;
}
