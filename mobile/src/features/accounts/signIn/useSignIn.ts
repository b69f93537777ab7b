import type { ServerInfo } from '@marketplace/contract';
import { useQuery } from '@tanstack/react-query';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ApiError, call, useServerInfo } from '@/services/api';
import { i18n } from '@/shared/translations';
import { TimedOut, withTimeout } from '@/shared/withTimeout';
import { startSession } from '@/store/session';
import { deviceName } from './deviceName';
import { type Attempt, clientIdFor, GoogleRefusal, idTokenIn, prepareAttempt, STEP_MS } from './attempt';
import { takeAwaitedAnswer } from './interrupted';
import { isReturnAddress } from './returnAddress';

/** Local mode takes any token as its one fixed member. */
const STAND_IN_TOKEN = 'stand-in';

class NotSetUp extends Error {}

function causeOf(error: unknown): string {
  const t = i18n.getFixedT(null, 'signIn', 'failure');
  if (error instanceof ApiError) return error.message;
  if (error instanceof TimedOut) return t('tooSlow');
  if (error instanceof NotSetUp) return t('notSetUp');
  if (error instanceof GoogleRefusal) {
    return error.code === 'access_denied' ? t('denied') : t('refused', { code: error.code });
  }
  const blocked = error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
  return t(blocked ? 'blocked' : 'unfinished');
}

/** Keeps one attempt ready, and gives each out once. */
function useReadyAttempt(info: ServerInfo | undefined) {
  const clientId = info && clientIdFor(info);
  const used = useRef<Attempt>(null);
  const ready = useQuery({
    queryKey: ['googleAttempt', clientId],
    queryFn: () => (info && clientId ? prepareAttempt(info, clientId) : null),
    gcTime: 0,
    retry: false,
    structuralSharing: false,
    staleTime: 30_000,
    refetchInterval: ({ state }) => (state.data ? state.data.freshUntil - state.dataUpdatedAt : false),
  });

  return function takeAttempt() {
    const attempt = ready.data;
    if (!attempt || attempt === used.current || attempt.freshUntil < Date.now()) return undefined;
    used.current = attempt;
    void ready.refetch();
    return attempt;
  };
}

interface Failure {
  cause: string;
  retry: () => void;
}

export function useSignIn() {
  const knownInfo = useServerInfo();
  const takeAttempt = useReadyAttempt(knownInfo);
  /** `google`, or the handle of a demo entry. */
  const [busyWith, setBusyWith] = useState<string | null>(null);
  const [failed, setFailed] = useState<{ way: string; cause: string } | null>(null);

  const current = useRef<AbortController>(null);

  function cancel() {
    current.current?.abort();
    setBusyWith(null);
  }

  async function prepare() {
    const info = knownInfo ?? (await call('getServerInfo'));
    const clientId = clientIdFor(info);
    if (clientId) return prepareAttempt(info, clientId);
    if (info.mode !== 'local') throw new NotSetUp();
  }

  async function googleToken(signal: AbortSignal) {
    const attempt = takeAttempt() ?? (await withTimeout(STEP_MS, prepare()));
    if (signal.aborted) return null;
    // The window stays open, so an answer that comes after all still signs in.
    function onSilence() {
      setFailed({ way: 'google', cause: i18n.t('signIn:failure.silent') });
      setBusyWith(null);
    }
    return attempt ? attempt.askGoogle({ signal, onSilence }) : STAND_IN_TOKEN;
  }

  async function run(way: string, answer?: URLSearchParams) {
    if (busyWith) return;
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    const showBusy = () => {
      setBusyWith(way);
      setFailed(null);
    };
    showBusy();
    try {
      const idToken =
        way !== 'google' ? `local:${way}` : answer ? idTokenIn(answer) : await googleToken(signal);
      if (!idToken || signal.aborted) return;
      showBusy();
      const body = { idToken, deviceName: deviceName() };
      const { token, user } = await withTimeout(STEP_MS, call('signIn', { body }, { signal }));
      await startSession(token, user);
    } catch (error) {
      if (!signal.aborted) setFailed({ way, cause: causeOf(error) });
    } finally {
      if (!signal.aborted) setBusyWith(null);
    }
  }

  const link = useLinkingURL();
  const resume = useEffectEvent(async (address: string) => {
    // An attempt that is still open hears its own answer.
    const answer = !busyWith && (await takeAwaitedAnswer(address));
    if (answer) await run('google', answer);
  });
  useEffect(() => {
    if (link && isReturnAddress(link)) void resume(link);
  }, [link]);

  const signIn = (way: string) => void run(way);
  const failure: Failure | null = failed && { cause: failed.cause, retry: () => signIn(failed.way) };
  return { signIn, cancel, busyWith, failure };
}
