import { endpoints } from '@marketplace/contract';
import { create } from 'zustand';
import { reportCrash } from '@/shared/crashReports';
import { useConnection } from '@/store/connection';
import { endSession, useSession } from '@/store/session';
import { signOutVault } from '@/store/tokenVault';
import { toApiError } from './ApiError';
import { http } from './http';

const RETRY_MS = 15_000;

const usePendingSignOuts = create<{ tokens: string[] }>(() => ({ tokens: [] }));
let retry: ReturnType<typeof setTimeout> | undefined;

/** True while a session that was signed out here is still alive on the server. */
export const useSignOutPending = () => usePendingSignOuts(({ tokens }) => tokens.length > 0);

function change(edit: (tokens: string[]) => string[]) {
  const tokens = edit(usePendingSignOuts.getState().tokens);
  usePendingSignOuts.setState({ tokens });
  return (tokens.length > 0 ? signOutVault.write(tokens.join(' ')) : signOutVault.erase()).catch(reportCrash);
}

async function tellServer(token: string) {
  const headers = { authorization: `Bearer ${token}` };
  const status = await http.post(endpoints.signOut.path, {}, { headers }).then(
    (answer) => answer.status,
    (error: unknown) => toApiError(error).status,
  );
  // Not any success: a Wi-Fi login page answers 200 to anything.
  if (status === 204 || status === 401) await change((tokens) => tokens.filter((each) => each !== token));
}

async function tellServerOfAll() {
  await Promise.all(usePendingSignOuts.getState().tokens.map(tellServer));
  clearTimeout(retry);
  if (usePendingSignOuts.getState().tokens.length > 0)
    retry = setTimeout(() => void tellServerOfAll(), RETRY_MS);
}

/** Signs out on this device whatever happens, and goes on telling the server until it has heard. */
export async function signOut() {
  const { token } = useSession.getState();
  if (token) await change((tokens) => [...tokens, token]);
  await tellServerOfAll();
  await endSession('signOut');
  // If only the answer was lost, the server now says that the session is over.
  void tellServerOfAll();
}

/** Takes up the sign-outs that an earlier run could not finish. */
export async function resumeSignOuts() {
  usePendingSignOuts.setState({ tokens: (await signOutVault.read())?.split(' ') ?? [] });
  useConnection.subscribe(({ online }) => online && void tellServerOfAll());
  void tellServerOfAll();
}
