import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space, TIGHT_TEXT_SCALE } from '../../tokens';
import { Hint, Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { flex } from './flex';

/** A screen opened from a link has nothing behind it, so back leads to the tabs. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A large title and no back button, as on a tab. */
  large?: boolean;
  /** A cross instead of the back arrow, for an editor. */
  closes?: boolean;
  onBack?: () => void;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Shown under the title. */
  badges?: ReactNode;
  /** Icon buttons after the title. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  large,
  closes,
  onBack = goBack,
  leading,
  badges,
  actions,
}: HeaderProps) {
  const { t } = useTranslation();
  const fit = { numberOfLines: large ? 2 : 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && (
        <IconButton
          icon={closes ? 'close' : 'arrow-back'}
          label={t(closes ? 'close' : 'back')}
          onPress={onBack}
        />
      )}
      {leading}
      <View style={flex.fill}>
        <Text heading={1} variant={large ? 'title' : 'subheading'} {...fit}>
          {title}
        </Text>
        {badges && <View style={styles.badges}>{badges}</View>}
        <Hint {...fit}>{subtitle}</Hint>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touch + 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  large: {
    minHeight: sizes.largeHeader,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
