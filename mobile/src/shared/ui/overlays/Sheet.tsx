import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, TIGHT_TEXT_SCALE } from '../../tokens';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { flex } from '../layout/flex';
import type { Action } from '../states/Notice';
import { Layer } from './Layer';

interface SheetProps {
  /** Defaults to true, for a sheet that is rendered only while open. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** A link beside the title, such as Reset. */
  action?: Action;
  /** Pinned under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls or is dragged by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone; in a large window it sits in the middle. */
export function Sheet({
  visible = true,
  title,
  onClose,
  action,
  footer,
  scroll = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > sizes.column;
  if (!visible) return null;

  return (
    <Layer
      label={title}
      onClose={onClose}
      placement={floats ? 'center' : 'bottom'}
      style={floats ? styles.floating : [styles.docked, { paddingBottom: insets.bottom }]}
      header={
        <View style={styles.header}>
          <Text
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={flex.fill}
          >
            {title}
          </Text>
          {action && <Button variant="link" {...action} />}
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
      }
    >
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Layer>
  );
}

const styles = StyleSheet.create({
  docked: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  floating: { maxWidth: 520, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingTop: space.lg,
    paddingLeft: space.lg,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
});
