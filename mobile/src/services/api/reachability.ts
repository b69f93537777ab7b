import { endpoints } from '@marketplace/contract';
import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { http } from './http';

const PROBE_TIMEOUT_MS = 6_000;
const PATIENCE_MS = 2_000;

let probe: Promise<void> | null = null;

function setOnline(online: boolean) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

const inBackground = () => AppState.currentState === 'background';

async function askServer(): Promise<void> {
  let wasAway = inBackground();
  const watch = AppState.addEventListener('change', () => (wasAway ||= inBackground()));
  const answered = await http
    .get(endpoints.health.path, { timeout: PROBE_TIMEOUT_MS })
    // A Wi-Fi login page answers 200 to anything.
    .then(({ status }) => status === 204)
    .catch(() => false);
  watch.remove();
  // Android cuts the network of an app in the background, so silence there says nothing about the server.
  if (answered || !wasAway) setOnline(answered);
  else if (!inBackground()) await askServer();
}

/** Asks the server whether it is there, so that one slow or lost request does not pass for an outage. */
export const checkConnection = (): Promise<void> => (probe ??= askServer().finally(() => (probe = null)));

/** A network can go silent without failing. Returns what to call when the awaited answer comes. */
export function doubtUnlessAnswered(): () => void {
  const timer = setTimeout(() => void checkConnection(), PATIENCE_MS);
  return () => clearTimeout(timer);
}

/** Resolves once the server answers, to whether there was an outage to wait out. */
export async function whenReachable(): Promise<boolean> {
  await checkConnection();
  if (useConnection.getState().online) return false;
  return new Promise((resolve) => {
    const stop = useConnection.subscribe(() => {
      stop();
      resolve(true);
    });
  });
}
