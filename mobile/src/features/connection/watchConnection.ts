import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { checkConnection } from '@/services/api';
import { useConnection } from '@/store/connection';
import { onNetworkChange } from './onNetworkChange';

const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 8_000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Jittered, so that a server coming back is not met by every phone in the same instant. */
function probeUntilOnline(delayMs: number) {
  clearTimeout(nextProbe);
  if (useConnection.getState().online) return;
  nextProbe = setTimeout(
    () => void checkConnection().then(() => probeUntilOnline(Math.min(delayMs * 2, LONGEST_DELAY_MS))),
    delayMs * (0.5 + Math.random() / 2),
  );
}

/** Pauses queries while the server is out of reach, and has the screen catch up when it or the app returns. */
export function watchConnection() {
  onlineManager.setEventListener((setQueriesOnline) =>
    useConnection.subscribe(({ online }) => {
      setQueriesOnline(online);
      probeUntilOnline(FIRST_DELAY_MS);
    }),
  );

  onNetworkChange(() => void checkConnection());

  // iOS reports no network change that happens while the app is in the background.
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void checkConnection();
  });
}
