import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useApiQuery } from '@/services/api';
import { priceLabel } from '@/shared/format';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Badge, Card, flex, Hint, Icon, Picture, Row, Text } from '@/shared/ui';

/** A listing as it stands now, not as it was when attached. */
export function AttachedListing({ id, style }: { id: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['chat', 'market']);
  const { data, error } = useApiQuery('getListing', { params: { id } }, { quiet: true });
  const gone = error?.status === 404;
  const listing = gone ? undefined : data;

  return (
    <Card href={gone ? undefined : `/listing/${id}`} row style={[styles.card, style]}>
      <View style={styles.cover}>
        <Icon name="pricetag-outline" tone="secondary" />
        {listing?.thumbUrl && <Picture uri={listing.thumbUrl} style={StyleSheet.absoluteFill} />}
      </View>
      {listing ? (
        <View style={flex.fill}>
          <Text variant="label" numberOfLines={2}>
            {listing.title}
          </Text>
          <Row wrap>
            <Text variant="price">{priceLabel(listing)}</Text>
            {listing.status === 'sold' && <Badge label={t('market:statuses.sold')} />}
          </Row>
        </View>
      ) : (
        <Hint style={flex.fill}>{t(gone ? 'market:detail.gone' : 'listing.view')}</Hint>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  cover: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
