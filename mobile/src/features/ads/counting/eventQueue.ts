import { AD_TOKEN_LIFE_MS, type AdEvent, MAX_AD_EVENTS_PER_CALL } from '@marketplace/contract';
import { call, toApiError } from '@/services/api';
import { createAccountStore } from '@/store/accountStore';

interface WaitingEvent extends Pick<AdEvent, 'token' | 'kind'> {
  at: number;
}

/** The one refusal that the same batch would meet again. */
const MALFORMED = 400;

export const useAdEvents = createAccountStore<{ waiting: WaitingEvent[] }>('adEvents', () => ({
  waiting: [],
}));

export function queueAdEvent(token: string, kind: AdEvent['kind']): void {
  useAdEvents.setState(({ waiting }) => ({
    waiting: [...waiting, { token, kind, at: Date.now() }],
  }));
}

export const isWaiting = (token: string) =>
  useAdEvents.getState().waiting.some((event) => event.token === token);

/** Sends the oldest batch, and says whether it is done with. The server ignores repeats, so a lost answer is safe. */
export async function sendAdEvents(): Promise<boolean> {
  const batch = useAdEvents.getState().waiting.slice(0, MAX_AD_EVENTS_PER_CALL);
  const events = batch
    .map(({ token, kind, at }) => ({ token, kind, ageMs: Math.max(0, Date.now() - at) }))
    .filter(({ ageMs }) => ageMs < AD_TOKEN_LIFE_MS);
  try {
    if (events.length > 0) await call('sendAdEvents', { body: { events } }, { quiet: true });
  } catch (cause) {
    if (toApiError(cause).status !== MALFORMED) return false;
  }
  useAdEvents.setState(({ waiting }) => ({ waiting: waiting.filter((event) => !batch.includes(event)) }));
  return true;
}
