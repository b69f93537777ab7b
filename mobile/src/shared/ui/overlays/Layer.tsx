import { useEffect, useId, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { colors, space } from '../../tokens';
import { Toasts } from './Toasts';

const ARRIVAL = { duration: 220, easing: Easing.out(Easing.cubic) };
// react-native-web takes the role off a modal that another one covers, which leaves invalid ARIA behind.
const ALWAYS_A_DIALOG: object = Platform.OS === 'web' ? { accessibilityRole: 'dialog' } : {};

const useOpenLayers = create<string[]>(() => []);

/** Whether a sheet or a dialog lies over the screen. */
export const useCovered = () => useOpenLayers((open) => open.length > 0);

interface LayerProps {
  label: string;
  onClose: () => void;
  placement: 'bottom' | 'center';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim, above everything else. The scrim, Escape and Android's back button close it. */
export function Layer({ label, onClose, placement, style, children }: LayerProps) {
  const insets = useSafeAreaInsets();
  const arrived = useSharedValue(0);
  useEffect(() => arrived.set(withTiming(1, ARRIVAL)), [arrived]);
  const id = useId();
  const onTop = useOpenLayers((open) => open.at(-1) === id);
  useEffect(() => {
    useOpenLayers.setState((open) => [...open, id], true);
    return () => useOpenLayers.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  const rise = placement === 'bottom' ? space.xxxl * 2 : space.lg;
  const fading = useAnimatedStyle(() => ({ opacity: arrived.get() }));
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - arrived.get()) * rise }] }));

  function leave() {
    Keyboard.dismiss();
    onClose();
  }

  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <View
          onAccessibilityEscape={leave}
          style={[styles.fill, styles[placement], { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View style={[styles.panel, style, rising]}>{children}</Animated.View>
          {/* After the panel, so that the focus starts inside the panel. */}
          <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fading]}>
            <Pressable accessible={false} tabIndex={-1} onPress={leave} style={styles.fill} />
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {onTop && <Toasts />}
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
  panel: { zIndex: 1, flexShrink: 1, width: '100%', backgroundColor: colors.card },
  scrim: { backgroundColor: colors.scrim },
});
