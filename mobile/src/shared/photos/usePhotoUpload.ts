import type { Photo } from '@marketplace/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toApiError, uploadPhoto, type ApiError } from '@/services/api';

interface Report {
  uri: string;
  attempt: number;
  progress: number;
  done?: boolean;
  error?: ApiError;
}

/**
 * Uploads `file` whenever it changes, and stops if it is taken away.
 * For several pictures, give each tile its own hook.
 */
export function usePhotoUpload(file: { uri: string } | null | undefined, onUploaded: (photo: Photo) => void) {
  const uri = file?.uri;
  const [attempt, setAttempt] = useState(0);
  const [report, setReport] = useState<Report>();
  const running = useRef(Promise.resolve());
  const deliver = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!uri) return;
    const upload = new AbortController();
    const { signal } = upload;
    const tell = (news: Partial<Report>) => {
      if (!signal.aborted) setReport({ uri, attempt, progress: 0, ...news });
    };
    running.current = uploadPhoto({ uri }, (progress) => tell({ progress }), { signal, quiet: true }).then(
      (photo) => {
        tell({ progress: 1, done: true });
        if (!signal.aborted) deliver(photo);
      },
      (error: unknown) => tell({ error: toApiError(error) }),
    );
    return () => upload.abort();
  }, [uri, attempt]);

  const current = report?.uri === uri && report?.attempt === attempt ? report : undefined;
  return {
    busy: Boolean(uri) && !current?.error && !current?.done,
    /** From 0 to 1. */
    progress: current?.progress ?? 0,
    /** Its `message` is the server's reason. If it is `refused`, a retry will not help. */
    error: current?.error,
    retry: () => setAttempt((count) => count + 1),
    /** Resolves when the upload now running has ended, well or badly. */
    settled: () => running.current,
  };
}
