import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False in the background, in the app switcher and on a hidden browser tab. */
export const useInFront = () => useSyncExternalStore(subscribe, () => AppState.currentState === 'active');

/** Calls back each time the app comes forward. Returns the way to stop. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
