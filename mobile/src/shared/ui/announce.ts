import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that happened away from its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
