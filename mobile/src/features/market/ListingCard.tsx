import type { ListingCard as Listing } from '@marketplace/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { priceLabel } from '@/shared/format';
import { colors, space, typography } from '@/shared/tokens';
import { Badge, Card, Skeleton, Text } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import { placeLabel } from './labels';
import { ListingCover, PromotedBadge } from './ListingCover';

const TITLE_LINES = 2;
const MAX_TEXT_SCALE = 2;
const PADDING = 10;
const TEXT_HEIGHT =
  typography.price.lineHeight + TITLE_LINES * typography.small.lineHeight + typography.caption.lineHeight;

/** The same whatever the words, so that nothing in a grid shifts. */
const wordsSize = () => ({
  height: TEXT_HEIGHT * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE) + 2 * (PADDING + space.xxs),
});

interface ListingCardProps {
  listing: Listing;
  /** Only a picture of the card, for a preview. */
  inert?: boolean;
}

/** Fills the width that it is given. */
export const ListingCard = memo(function ListingCard({ listing, inert }: ListingCardProps) {
  const { t } = useTranslation('market');
  const place = placeLabel(
    listing,
    usePreferences(({ unit }) => unit),
  );
  const price = priceLabel(listing);
  const promoted = listing.promotedUntil !== null;
  const service = listing.type === 'service' && t('types.service');

  return (
    <Card
      flush
      role={inert ? 'img' : 'link'}
      aria-label={[listing.title, price, service, place, promoted && t('promoted')]
        .filter(Boolean)
        .join(', ')}
      href={inert ? undefined : `/listing/${listing.id}`}
      style={promoted && styles.promoted}
    >
      <View>
        <ListingCover listing={listing} style={styles.square} />
        <View style={styles.marks}>
          <View>{promoted && <PromotedBadge />}</View>
          {service && <Badge tone="info" label={service} />}
        </View>
      </View>
      <View style={[styles.words, wordsSize()]}>
        <Text variant="price" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </Text>
        <Text variant="small" numberOfLines={TITLE_LINES}>
          {listing.title}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.place}>
          {place}
        </Text>
      </View>
    </Card>
  );
});

/** One place in a grid. The grid's own padding is the gutter less `CELL_PADDING`. */
export const CELL_PADDING = space.md / 2;

export const gridStyles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
});

export function ListingSkeletons({ count, columns = 2 }: { count: number; columns?: number }) {
  return (
    <View style={gridStyles.wrap}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[gridStyles.cell, { width: `${100 / columns}%` }]}>
          <Card flush>
            <Skeleton height="auto" style={[styles.square, styles.sharp]} />
            <View style={[styles.words, styles.lines, wordsSize()]}>
              <Skeleton width="45%" height={space.lg} />
              <Skeleton width="85%" height={space.md} />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  promoted: { borderColor: colors.gold },
  square: { width: '100%', aspectRatio: 1 },
  sharp: { borderRadius: 0 },
  marks: { position: 'absolute', inset: space.sm, justifyContent: 'space-between' },
  words: { gap: space.xxs, padding: PADDING },
  lines: { gap: space.sm },
  place: { marginTop: 'auto' },
});
