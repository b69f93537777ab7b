import { useEffect, useId, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { colors, radii, space } from '../../tokens';
import { acceptTap } from '../controls/doubleTap';
import { GestureHandlerRootView, KeyboardAvoidingView } from '../layout/inputViews';
import { Motion } from '../motion/Motion';
import { easeOut } from '../motion/pose';
import { Toasts } from './Toasts';
import { useSwipeDown } from './useSwipeDown';

const ARRIVAL_MS = 220;
// react-native-web takes the role off a modal that another one covers, which leaves invalid ARIA behind.
const ALWAYS_A_DIALOG: object = Platform.OS === 'web' ? { accessibilityRole: 'dialog' } : {};

const useOpenLayers = create<string[]>(() => []);

/** Whether a sheet or a dialog lies over the screen. */
export const useCovered = () => useOpenLayers((open) => open.length > 0);

function fading(progress: number) {
  'worklet';
  return { opacity: easeOut(progress) };
}

interface LayerProps {
  label: string;
  onClose: () => void;
  placement: 'bottom' | 'center';
  style: StyleProp<ViewStyle>;
  /** The top of the panel. At the bottom of the screen it has a handle, and a swipe down from it closes. */
  header?: ReactNode;
  children: ReactNode;
}

/** A panel over a scrim, above everything else. The scrim, Escape and Android's back button close it. */
export function Layer({ label, onClose, placement, style, header, children }: LayerProps) {
  const insets = useSafeAreaInsets();
  const id = useId();
  const onTop = useOpenLayers((open) => open.at(-1) === id);
  useEffect(() => {
    useOpenLayers.setState((open) => [...open, id], true);
    return () => useOpenLayers.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  const rise = placement === 'bottom' ? space.xxxl * 2 : space.lg;
  const rising = (progress: number) => {
    'worklet';
    return { y: (1 - easeOut(progress)) * rise };
  };

  function leave() {
    Keyboard.dismiss();
    onClose();
  }

  const { panHandlers, following } = useSwipeDown(leave);
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <View
          onAccessibilityEscape={leave}
          style={[styles.fill, styles[placement], { paddingTop: insets.top + space.xl }]}
        >
          <Motion pose={rising} ms={ARRIVAL_MS} style={styles.lane}>
            <Animated.View style={[styles.panel, style, following]}>
              {placement === 'bottom' ? (
                <View testID="sheet-grip" style={styles.grip} {...panHandlers}>
                  <View style={styles.handle} />
                  {header}
                </View>
              ) : (
                header
              )}
              {children}
            </Animated.View>
          </Motion>
          {/* After the panel, so that the focus starts inside the panel. */}
          <Motion aria-hidden pose={fading} ms={ARRIVAL_MS} style={[StyleSheet.absoluteFill, styles.scrim]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={(tap) => acceptTap(tap) && leave()}
              style={styles.fill}
            />
          </Motion>
        </View>
      </KeyboardAvoidingView>
      {onTop && <Toasts overLayer />}
    </GestureHandlerRootView>
  );

  // iOS presents one modal at a time, which would lose a dialog over a sheet, or a picker after one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={leave}
      {...ALWAYS_A_DIALOG}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  lane: { zIndex: 1, flexShrink: 1, width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', backgroundColor: colors.card },
  // A browser would otherwise select the title, or pull the page down to reload it.
  grip: { userSelect: 'none', touchAction: 'none' },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  scrim: { backgroundColor: colors.scrim },
});
