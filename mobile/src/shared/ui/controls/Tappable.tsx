import { Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { haptic, type Haptic } from '../haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  feedback?: Haptic | false;
  style?: StyleProp<ViewStyle>;
}

const SPACE_BAR_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything that can be pressed: a button by default, with a pressed look and a haptic. */
export function Tappable({ onPress, feedback = 'tap', role = 'button', style, ...props }: TappableProps) {
  function press() {
    if (feedback) haptic(feedback);
    onPress();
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
