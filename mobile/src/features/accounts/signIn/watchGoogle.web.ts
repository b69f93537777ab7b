import { withTimeout } from '@/shared/withTimeout';

// Together they stay under 15 s.
const PAUSE_MS = 5000;
const ANSWER_MS = 8000;

/** A page cannot see into Google's window, so it asks Google itself until the returned function is called. */
export function watchGoogle(issuer: string, page: string, onSilence: () => void): () => void {
  const stopped = new AbortController();
  const ask: RequestInit = {
    mode: 'no-cors',
    cache: 'no-store',
    credentials: 'omit',
    signal: stopped.signal,
  };

  async function check() {
    const answers = Promise.all([
      fetch(`${issuer}/.well-known/openid-configuration`, ask),
      // The page may refuse to be fetched from here, which is an answer too.
      fetch(page, { ...ask, method: 'HEAD' }).catch(() => undefined),
    ]);
    const answered = await withTimeout(ANSWER_MS, answers).then(Boolean, () => false);
    if (stopped.signal.aborted) return;
    if (answered) timer = setTimeout(() => void check(), PAUSE_MS);
    else onSilence();
  }
  let timer = setTimeout(() => void check(), PAUSE_MS);

  return () => {
    clearTimeout(timer);
    stopped.abort();
  };
}
