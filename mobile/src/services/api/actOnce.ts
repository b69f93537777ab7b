import { randomId } from '@/shared/randomId';
import { createAccountStore } from '@/store/accountStore';
import { type ApiError, localError, toApiError } from './ApiError';
import { whenReachable } from './reachability';

const MAX_INQUIRIES = 4;

interface Change<Answer> {
  send: (key: string) => Promise<Answer>;
  /** Asks the server whether it acted on the key. After a "no" it never will. */
  settle: (key: string) => Promise<{ done: boolean }>;
  /** Nobody is watching, so it asks once and does not wait out an outage. */
  quiet?: boolean;
}

/** The keys of creating calls whose outcome is unknown. Saved, so that a draft sent again after a restart makes no twin. */
const unsettledKeys = createAccountStore<Partial<Record<string, string>>>('unsettled', () => ({}));

/** Gives the answer if the server acted, and else the fault to report. It never makes the change late. */
async function findOut<Answer>(
  { send, settle, quiet }: Change<Answer>,
  key: string,
  fault: ApiError,
): Promise<{ answer: Answer } | { fault: ApiError }> {
  let done = false;
  for (let left = quiet ? 1 : MAX_INQUIRIES; left > 0; left--) {
    if (!quiet && (await whenReachable())) fault = localError('not_done');
    try {
      done ||= (await settle(key)).done;
      return done ? { answer: await send(key) } : { fault };
    } catch (error) {
      const { code, status } = toApiError(error);
      if (code === 'cancelled' || status === 401) throw error;
    }
  }
  throw localError(done ? 'already_done' : 'unconfirmed');
}

function remember(fingerprint: string | undefined, key?: string) {
  if (!fingerprint) return;
  const { [fingerprint]: earlier, ...others } = unsettledKeys.getState();
  if (key !== earlier) unsettledKeys.setState(key ? { ...others, [fingerprint]: key } : others, true);
}

/** Sends a change with a key of its own. Calls with one `fingerprint` share it until their outcome is known. */
export async function actOnce<Answer>(change: Change<Answer>, fingerprint?: string): Promise<Answer> {
  const key = (fingerprint && unsettledKeys.getState()[fingerprint]) ?? randomId();
  remember(fingerprint, key);
  const outcome = await change.send(key).then(
    (answer) => ({ answer }),
    (fault: ApiError) => {
      if (fault.code === 'cancelled') throw fault;
      return fault.refused ? { fault } : findOut(change, key, fault);
    },
  );
  remember(fingerprint);
  if ('answer' in outcome) return outcome.answer;
  throw outcome.fault;
}
