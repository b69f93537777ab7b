import { type Href, router } from 'expo-router';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { haptic, type Haptic } from '../haptics';
import { acceptTap } from './doubleTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** The screen that a press opens. */
  href?: Href;
  feedback?: Haptic | false;
  /** Takes taps in quick succession, as a stepper must. A choice or a tab does by default. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CHOICE_ROLES = ['checkbox', 'radio', 'tab'];
const SPACE_BAR_ROLES = [...CHOICE_ROLES, 'switch'];

/** The base of everything that can be pressed: a button by default, with a pressed look and a haptic. A double tap counts once. */
export function Tappable({
  onPress,
  href,
  feedback = 'tap',
  role = 'button',
  repeatable = CHOICE_ROLES.includes(role),
  style,
  ...props
}: TappableProps) {
  function press(event?: GestureResponderEvent) {
    if (props['aria-busy'] || !acceptTap(event, repeatable)) return;
    if (feedback) haptic(feedback);
    onPress?.();
    if (href) router.push(href);
  }

  function pressOnSpaceBar(event: { key: string; preventDefault: () => void }) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press();
  }

  // react-native-web answers the space bar only on buttons.
  const keys: object =
    Platform.OS === 'web' && SPACE_BAR_ROLES.includes(role) ? { onKeyDown: pressOnSpaceBar } : {};

  return (
    <Pressable
      role={role}
      onPress={press}
      {...keys}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
