import { AD_IMAGE_ASPECT, type AdLook } from '@marketplace/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, shadows, sizes, space, TIGHT_TEXT_SCALE, typography } from '@/shared/tokens';
import { flex, Icon, Picture, Text } from '@/shared/ui';
import { inkOn } from './ink';

interface AdBannerProps {
  ad: Omit<AdLook, 'imageUrl'> & { advertiser: string; imageUrl: string | null };
  onLoad?: () => void;
  /** Leaves the top left corner free. */
  hasMenu?: boolean;
  /** Spans a wide grid, with its words beside the picture instead of under it. */
  wide?: boolean;
}

/** Longer words are set smaller, so that the longest allowed fit the narrowest phone. */
const SHORT_UP_TO = 44;
const CAPTION = { short: { variant: 'strong', lines: 2 }, long: { variant: 'label', lines: 3 } } as const;
const BESIDE_PICTURE = {
  short: { variant: 'subheading', lines: 4, logoWidth: '34%' },
  long: { variant: 'label', lines: 5, logoWidth: '22%' },
} as const;
const MAX_TEXT_SCALE = 2;
const SHADE = [colors.navy, colors.tabBar] as const;

const WIDE_PICTURE_SHARE = 0.6;

const useLength = (text: string) =>
  text.length * useWindowDimensions().fontScale <= SHORT_UP_TO ? 'short' : 'long';

/** Depends on the text size and never on the words, so every banner has one shape. */
function useCaptionHeight(): number {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const lines =
    typography.label.lineHeight + CAPTION.long.lines * typography[CAPTION.long.variant].lineHeight;
  return Math.ceil(lines * scale) + space.xs + 2 * space.sm;
}

/** Takes the room of a banner with a photo, so that whatever replaces one moves nothing. */
export function BannerSpace({ wide }: Pick<AdBannerProps, 'wide'>) {
  const captionHeight = useCaptionHeight();
  return <View style={[styles.pictureArea, wide ? styles.widePicture : { marginBottom: captionHeight }]} />;
}

function Artwork({ ad, onLoad }: AdBannerProps) {
  if (!ad.imageUrl) {
    return (
      <View style={[flex.fill, styles.centred]}>
        <Icon name="image-outline" size="xl" tone="secondary" />
      </View>
    );
  }
  return (
    <Picture
      uri={ad.imageUrl}
      // A placeholder would show through a logo's clear parts.
      placeholder={ad.colour ? null : ad.placeholder}
      label={ad.altText}
      contentFit={ad.colour ? 'contain' : 'cover'}
      priority="normal"
      onLoad={onLoad}
      style={[flex.fill, ad.colour !== null && styles.clear]}
    />
  );
}

function Byline({ advertiser, ink }: { advertiser: string; ink: string }) {
  const { t } = useTranslation('ads');
  return (
    <View style={styles.byline}>
      <View style={styles.tag}>
        <Text variant="captionStrong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t('label')}
        </Text>
      </View>
      <Text
        variant="label"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={flex.shrink}
      >
        {advertiser}
      </Text>
    </View>
  );
}

/** Only a drawing of a button, since the whole banner is the link. */
function Invitation({ label, fill }: { label: string; fill: string }) {
  return (
    <View style={[styles.button, { backgroundColor: fill }]}>
      <Text variant="label" color={inkOn(fill)} numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

function PhotoBanner(props: AdBannerProps) {
  const { ad, wide } = props;
  const { variant, lines } = (wide ? BESIDE_PICTURE : CAPTION)[useLength(ad.text)];
  const height = useCaptionHeight();
  return (
    <View style={[styles.banner, wide && styles.sideBySide]}>
      <View style={[styles.pictureArea, styles.photo, wide && styles.widePicture]}>
        <Artwork {...props} />
        {ad.button !== null && (
          <View style={styles.overPhoto}>
            <Invitation label={ad.button} fill={colors.card} />
          </View>
        )}
      </View>
      <LinearGradient
        colors={SHADE}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.caption, wide ? styles.wideCaption : { height }]}
      >
        <Byline advertiser={ad.advertiser} ink={colors.borderStrong} />
        <Text variant={variant} tone="onFill" numberOfLines={lines} adjustsFontSizeToFit>
          {ad.text}
        </Text>
      </LinearGradient>
    </View>
  );
}

function LogoBanner({ colour, ...props }: AdBannerProps & { colour: string }) {
  const { ad } = props;
  const { variant, lines, logoWidth } = BESIDE_PICTURE[useLength(ad.text)];
  const ink = inkOn(colour);
  return (
    <View style={[styles.banner, { backgroundColor: colour }]}>
      <BannerSpace wide={props.wide} />
      <View style={[StyleSheet.absoluteFill, styles.logoLayout]}>
        <View style={props.hasMenu && styles.besideMenu}>
          <Byline advertiser={ad.advertiser} ink={ink} />
        </View>
        <View style={styles.logoRow}>
          <View style={[styles.logo, props.wide ? styles.wideLogo : { width: logoWidth }]}>
            <Artwork {...props} />
          </View>
          <View style={styles.words}>
            <Text
              variant={variant}
              color={ink}
              numberOfLines={lines}
              adjustsFontSizeToFit
              style={flex.shrink}
            >
              {ad.text}
            </Text>
            {ad.button !== null && <Invitation label={ad.button} fill={ink} />}
          </View>
        </View>
      </View>
    </View>
  );
}

/** The look of a banner. It counts nothing, so it also serves as the editor's preview. */
export function AdBanner(props: AdBannerProps) {
  const { colour } = props.ad;
  return colour ? <LogoBanner {...props} colour={colour} /> : <PhotoBanner {...props} />;
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radii.xl, backgroundColor: colors.navy },
  pictureArea: { width: '100%', aspectRatio: AD_IMAGE_ASPECT },
  sideBySide: { flexDirection: 'row' },
  widePicture: { width: `${100 * WIDE_PICTURE_SHARE}%` },
  wideCaption: { flex: 1, gap: space.sm, paddingHorizontal: space.xl },
  wideLogo: { width: '12%' },
  photo: { backgroundColor: colors.borderStrong },
  clear: { backgroundColor: colors.transparent },
  centred: { alignItems: 'center', justifyContent: 'center' },
  caption: { justifyContent: 'center', gap: space.xs, paddingHorizontal: space.lg },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tag: { paddingHorizontal: space.sm, borderRadius: radii.xs, backgroundColor: colors.card },
  button: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radii.pill,
  },
  overPhoto: {
    position: 'absolute',
    left: space.lg,
    bottom: space.sm,
    borderRadius: radii.pill,
    ...shadows.raised,
  },
  logoLayout: { paddingVertical: space.md, paddingHorizontal: space.lg },
  besideMenu: { paddingLeft: sizes.touch - space.lg },
  logoRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  logo: {
    aspectRatio: 1,
    padding: space.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  words: { flex: 1, maxHeight: '100%', alignItems: 'flex-start', gap: space.sm },
});
