import { useEffect } from 'react';
import { useInFront } from '@/shared/foreground';
import { useOnline } from '@/store/connection';
import { sendAdEvents, useAdEvents } from './eventQueue';

const GATHER_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Sends waiting views in batches. A click, or leaving the app, sends them at once. */
export function AdEventSender() {
  const waiting = useAdEvents((events) => events.waiting.length > 0);
  const clicked = useAdEvents((events) => events.waiting.some(({ kind }) => kind === 'click'));
  const [online, inFront] = [useOnline(), useInFront()];
  const urgent = clicked || !inFront;

  useEffect(() => {
    if (!waiting || !online) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    async function send(lastWait: number) {
      const wait = (await sendAdEvents()) ? GATHER_MS : Math.min(2 * lastWait, LONGEST_WAIT_MS);
      if (!stopped) timer = setTimeout(() => void send(wait), wait);
    }

    if (urgent) void send(GATHER_MS);
    else timer = setTimeout(() => void send(GATHER_MS), GATHER_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [waiting, online, urgent]);

  return null;
}
