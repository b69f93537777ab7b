import type { Photo } from '@marketplace/contract';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { toApiError, uploadPhoto, whenReachable } from '@/services/api';
import { onSocketFrame } from '@/services/socket';
import type { LocalPhoto } from '@/shared/photos';

const RETRY_AFTER_MS = 3_000;
const STALLED_AFTER_MS = 5_000;
/** Failures that neither an outage nor the background explains, as when the system has cleared the file. */
const MAX_FAULTS = 3;

/** How far the outbox's one running upload has got, from 0 to 1. */
export const useUploadProgress = create<Partial<Record<string, number>>>(() => ({}));

const pause = () => new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS));

async function attempt(file: LocalPhoto, clientId: string, cancelled: AbortSignal): Promise<Photo> {
  const upload = new AbortController();
  const abort = () => upload.abort();
  let movedAt = Date.now();
  function report(fraction: number) {
    movedAt = Date.now();
    useUploadProgress.setState({ [clientId]: fraction }, true);
  }
  // A request that a dead network swallowed would otherwise hang long after the network is back.
  const stopWatching = onSocketFrame('resync', () => Date.now() - movedAt > STALLED_AFTER_MS && abort());
  cancelled.addEventListener('abort', abort);
  try {
    return await uploadPhoto(file, report, { signal: upload.signal, quiet: true });
  } finally {
    stopWatching();
    cancelled.removeEventListener('abort', abort);
    useUploadProgress.setState({}, true);
  }
}

/** Uploads through any outage or time in the background. It rejects on a refusal, a lasting fault or `cancelled`. */
export async function uploadPatiently(
  file: LocalPhoto,
  clientId: string,
  cancelled: AbortSignal,
): Promise<Photo> {
  let faults = 0;
  for (;;) {
    try {
      return await attempt(file, clientId, cancelled);
    } catch (cause) {
      const error = toApiError(cause);
      if (cancelled.aborted || (error.refused && error.code !== 'too_fast')) throw error;
      const away = AppState.currentState === 'background';
      const excused = away || error.code === 'too_fast' || (await whenReachable());
      if (!excused && ++faults === MAX_FAULTS) throw error;
      await pause();
      if (cancelled.aborted) throw error;
    }
  }
}
