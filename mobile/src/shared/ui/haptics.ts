import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

const FEEDBACK = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  create: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};
export type Haptic = keyof typeof FEEDBACK;

export function haptic(kind: Haptic): void {
  // A browser can only buzz the whole motor, which is too coarse for a tap.
  if (Platform.OS !== 'web') void FEEDBACK[kind]();
}
