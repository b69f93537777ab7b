import type { ListingCard } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/shared/tokens';
import { Badge, Icon, Picture } from '@/shared/ui';
import { CATEGORY_ICONS } from './labels';

/** The first photo, or the category's icon for a listing that has none. */
export function ListingCover({ listing, style }: { listing: ListingCard; style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.cover, style]}>
      {listing.thumbUrl ? (
        <Picture uri={listing.thumbUrl} placeholder={listing.placeholder} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={CATEGORY_ICONS[listing.category]} size="xl" color={colors.outline} />
      )}
    </View>
  );
}

export function PromotedBadge() {
  const { t } = useTranslation('market');
  return <Badge tone="gold" icon="flash" label={t('promoted')} />;
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
});
