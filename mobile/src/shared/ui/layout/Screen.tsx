import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../tokens';
import { usePullToRefresh } from '../states/usePullToRefresh';
import { flex } from './flex';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './inputViews';
import { ROOM_UNDER_INPUT, roomInBrowser } from './roomUnderInput';

/** Without a `title` there is no header. */
interface ScreenProps extends Partial<HeaderProps> {
  /** Scrolls, keeps the focused input clear of the keyboard, and pads and spaces its children. */
  scroll?: boolean;
  /** Pull to refresh, with `scroll`. */
  onRefresh?: () => Promise<unknown>;
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** A wider column in a large window, for a grid or an admin's desk. */
  wide?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  title,
  scroll,
  onRefresh,
  footer,
  wide,
  contentStyle,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = usePullToRefresh(onRefresh);
  const column = [styles.column, wide && styles.wide];
  const isDetail = title !== undefined && !header.large;
  // On a tab, the tab bar keeps content off the home indicator.
  const bottomInset = footer || header.large ? 0 : insets.bottom;

  const pinned = footer ? (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
    >
      <View style={[column, styles.footerContent]}>{footer}</View>
    </View>
  ) : null;

  return (
    <View role="main" style={styles.screen}>
      <View style={[{ paddingTop: insets.top }, isDetail && styles.bar]}>
        <View style={column}>{title !== undefined && <Header title={title} {...header} />}</View>
      </View>
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + ROOM_UNDER_INPUT}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refresh} />}
            style={[flex.fill, roomInBrowser]}
            contentContainerStyle={[flex.grow, { paddingBottom: bottomInset }]}
          >
            <View
              style={[column, flex.grow, styles.padded, header.large && styles.underLargeTitle, contentStyle]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
          {pinned && <KeyboardStickyView offset={{ opened: insets.bottom }}>{pinned}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Boolean(footer)}
          keyboardVerticalOffset={-insets.bottom}
          style={flex.fill}
        >
          <View style={[column, flex.fill, { marginBottom: bottomInset }, contentStyle]}>{children}</View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: { backgroundColor: colors.card, borderBottomWidth: sizes.border, borderColor: colors.border },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wide: { maxWidth: sizes.wideColumn },
  padded: { gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  underLargeTitle: { paddingTop: space.sm },
  footer: { backgroundColor: colors.card, borderTopWidth: sizes.border, borderColor: colors.border },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
