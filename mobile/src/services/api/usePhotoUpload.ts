import type { Photo } from '@marketplace/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { type ApiError, toApiError } from './ApiError';
import { uploadPhoto } from './call';

interface Report {
  progress: number;
  done?: boolean;
  error?: ApiError;
}

/** The uploads that an editor's Save waits for. Each resolves to its error, if it has one. */
export type Uploads = Set<Promise<ApiError | undefined>>;

const STARTING: Report = { progress: 0 };

/**
 * Uploads `file` whenever it changes, and stops if it is taken away.
 * For several pictures, give each tile its own hook.
 */
export function usePhotoUpload(
  file: { uri: string } | null | undefined,
  onUploaded: (photo: Photo) => void,
  uploads?: Uploads,
) {
  const uri = file?.uri;
  const [attempt, setAttempt] = useState(0);
  const [report, setReport] = useState(STARTING);
  const deliver = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!uri) return;
    const upload = new AbortController();
    const { signal } = upload;
    const tell = (news: Report) => {
      if (!signal.aborted) setReport(news);
    };
    const running = uploadPhoto({ uri }, (progress) => tell({ progress }), { signal, quiet: true }).then(
      (photo) => {
        tell({ progress: 1, done: true });
        if (!signal.aborted) deliver(photo);
        return undefined;
      },
      (cause: unknown) => {
        const error = toApiError(cause);
        tell({ progress: 0, error });
        return signal.aborted ? undefined : error;
      },
    );
    uploads?.add(running);
    return () => {
      uploads?.delete(running);
      upload.abort();
      setReport(STARTING);
    };
  }, [uri, attempt, uploads]);

  return {
    busy: Boolean(uri) && !report.error && !report.done,
    /** From 0 to 1. */
    progress: report.progress,
    /** Its `message` is the server's reason. If it is `refused`, a retry will not help. */
    error: report.error,
    retry: () => setAttempt((count) => count + 1),
  };
}
