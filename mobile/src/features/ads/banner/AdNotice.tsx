import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/shared/tokens';
import { Button, Hint, Icon, Text } from '@/shared/ui';
import { BannerSpace } from './AdBanner';

const ICONS = { hidden: 'eye-off-outline', reported: 'flag-outline', gone: 'time-outline' } as const;
/** Larger words would not fit the banner's shape. */
const MAX_TEXT_SCALE = 1.5;

interface AdNoticeProps {
  kind: keyof typeof ICONS;
  wide?: boolean;
  onUndo?: () => void;
}

/** Stands where a banner stood, at exactly its height. */
export function AdNotice({ kind, wide, onUndo }: AdNoticeProps) {
  const { t } = useTranslation('ads');
  return (
    <View>
      <BannerSpace wide={wide} />
      <View style={[StyleSheet.absoluteFill, styles.notice]}>
        <Icon name={ICONS[kind]} size="lg" tone="secondary" />
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t(`notice.${kind}.title`)}
        </Text>
        <Hint align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t(`notice.${kind}.hint`)}
        </Hint>
        {onUndo && <Button variant="link" label={t('undo')} onPress={onUndo} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
  },
});
