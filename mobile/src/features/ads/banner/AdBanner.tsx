import { AD_IMAGE_ASPECT, type ServedAd } from '@marketplace/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, space, typography } from '@/shared/tokens';
import { Icon, Picture, Text } from '@/shared/ui';

interface AdBannerProps {
  ad: Pick<ServedAd, 'advertiser' | 'text' | 'altText'> & { imageUrl: string | null };
  onLoad?: () => void;
  onError?: () => void;
}

/** Longer words are set smaller, so that the longest allowed fit the narrowest phone. */
const SHORT = { upTo: 44, variant: 'strong', lines: 2 } as const;
const LONG = { variant: 'label', lines: 3 } as const;
const MAX_TEXT_SCALE = 2;
const SHADE = [colors.navy, colors.tabBar] as const;

/** Depends on the text size and never on the words, so every banner has one shape. */
export function useCaptionHeight(): number {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const lines = typography.label.lineHeight + LONG.lines * typography[LONG.variant].lineHeight;
  return Math.ceil(lines * scale) + space.xs + 2 * space.sm;
}

/** The look of a banner. It counts nothing, so it also serves as the editor's preview. */
export function AdBanner({ ad, onLoad, onError }: AdBannerProps) {
  const { t } = useTranslation('ads');
  const height = useCaptionHeight();
  const { variant, lines } = ad.text.length <= SHORT.upTo ? SHORT : LONG;
  return (
    <View style={styles.banner}>
      {ad.imageUrl ? (
        <Picture
          uri={ad.imageUrl}
          label={ad.altText}
          onLoad={onLoad}
          onError={onError}
          style={styles.picture}
        />
      ) : (
        <View style={[styles.picture, styles.noPicture]}>
          <Icon name="image-outline" size="xl" tone="secondary" />
        </View>
      )}
      <LinearGradient colors={SHADE} start={[0, 0]} end={[1, 1]} style={[styles.caption, { height }]}>
        <View style={styles.byline}>
          <View style={styles.tag}>
            <Text variant="captionStrong">{t('label')}</Text>
          </View>
          <Text variant="label" color={colors.borderStrong} numberOfLines={1} style={styles.advertiser}>
            {ad.advertiser}
          </Text>
        </View>
        <Text variant={variant} tone="onFill" numberOfLines={lines}>
          {ad.text}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radii.xl, backgroundColor: colors.navy },
  picture: { width: '100%', aspectRatio: AD_IMAGE_ASPECT },
  noPicture: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.borderStrong },
  caption: { justifyContent: 'center', gap: space.xs, paddingLeft: space.lg, paddingRight: sizes.touch },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tag: { paddingHorizontal: space.sm, borderRadius: radii.xs, backgroundColor: colors.card },
  advertiser: { flexShrink: 1 },
});
