import { endpoints } from '@marketplace/contract';
import { useConnection } from '@/store/connection';
import { http } from './http';

const PROBE_TIMEOUT_MS = 8_000;

let probe: Promise<void> | null = null;

function setOnline(online: boolean) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

/** Asks the server whether it is there, so that one slow or lost request does not pass for an outage. */
export function checkConnection(): Promise<void> {
  probe ??= http
    .get(endpoints.health.path, { timeout: PROBE_TIMEOUT_MS })
    // A Wi-Fi login page answers 200 to anything.
    .then(({ status }) => status === 204)
    .catch(() => false)
    .then((online) => {
      probe = null;
      setOnline(online);
    });
  return probe;
}
