import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { colors, radii, shadows, sizes, space, tints } from '../../tokens';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from '../controls/Tappable';
import { flex } from '../layout/flex';
import { TONE_ICONS } from '../states/Notice';
import { useAlert } from '../useAlert';

interface ToastOptions {
  tone?: keyof typeof TONE_ICONS;
  title?: string;
  onPress?: () => void;
}

const useScreensTop = create(() => 0);

/** For whatever pushes the screens down, headers and all. */
export const setScreensTop = (top: number) => useScreensTop.setState(top);

let latest: { message: string; options: ToastOptions; until: number } | undefined;

function showLatest() {
  if (!latest || latest.until <= Date.now()) return;
  Toast.show({
    text1: latest.message,
    props: latest.options,
    visibilityTime: latest.until - Date.now(),
    onHide: () => (latest = undefined),
  });
}

/** A brief message under the screen's header, also read out. */
export function showToast(message: string, options: ToastOptions = {}): void {
  latest = { message, options, until: Date.now() + (options.tone === 'danger' ? 6000 : 4000) };
  showLatest();
}

type ToastCardProps = ToastConfigParams<ToastOptions> & { overLayer?: boolean };

function ToastCard({ text1: message, props, isVisible, hide, overLayer }: ToastCardProps) {
  const { tone = 'success', title, onPress } = props;
  useAlert(isVisible ? message : undefined);
  // The library only moves a hidden toast off the screen, where a screen reader would still find it.
  if (!isVisible) return null;

  const words = (
    <View role="alert" style={styles.content}>
      <Icon name={TONE_ICONS[tone]} color={tints[tone].border} />
      <View style={flex.fill}>
        {title ? (
          <Text variant="bodyStrong" tone="onFill" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text tone="onFill" numberOfLines={4}>
          {message}
        </Text>
      </View>
    </View>
  );
  // A tap would open its screen underneath the layer.
  if (!onPress || overLayer) return <View style={[styles.toast, styles.passive]}>{words}</View>;

  function open() {
    hide();
    onPress?.();
  }
  return (
    <Tappable aria-label={[title, message].filter(Boolean).join(': ')} onPress={open} style={styles.toast}>
      {words}
    </Tappable>
  );
}

/** Nothing can be drawn over a modal from outside it, so whatever is on top renders this and takes the toast over. */
export function Toasts({ overLayer }: Pick<ToastCardProps, 'overLayer'>) {
  const insets = useSafeAreaInsets();
  const top = Math.max(insets.top, useScreensTop());
  const header = sizes.largeHeader * Math.max(1, useWindowDimensions().fontScale);
  useEffect(showLatest, []);
  const config: ToastConfig = { message: (params) => <ToastCard {...params} overLayer={overLayer} /> };
  // Without a type, the library's own toast waits off the screen, wider than a small phone.
  return <Toast type="message" config={config} topOffset={top + header} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.dialog,
    borderRadius: radii.lg,
    backgroundColor: colors.tabBar,
    ...shadows.raised,
  },
  // Taps reach what lies beneath.
  passive: { pointerEvents: 'none' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
