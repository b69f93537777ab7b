import type { Me } from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { reportCrash } from '@/shared/crashReports';
import { tokenVault } from './tokenVault';
import { closeAccountStorage, openAccountStorage, wipeAccountStorage } from './accountStorage';

export type Ending = 'signOut' | 'revoked' | 'erased' | 'suspended' | 'expiry';

interface Session {
  token: string | null;
  me: Me | null;
  /** How the last session of this run ended, and whose it was. */
  ended: { by: Ending; accountId: string; explanation?: string } | null;
}

/**
 * The member's last known record, which lets the app start offline. It is also the first-run marker:
 * an uninstall removes it, while the iOS keychain keeps the token.
 */
const RECORD_KEY = 'session.me';

export const useSession = create<Session>(() => ({ token: null, me: null, ended: null }));

/** The signed-in member. The session gate keeps every screen but sign-in from rendering without one. */
export function useMe(): Me {
  const me = useSession((session) => session.me);
  if (!me) throw new Error('useMe needs a signed-in member');
  return me;
}

export function setMe(me: Me) {
  if (useSession.getState().me?.id !== me.id) return;
  useSession.setState({ me });
  AsyncStorage.setItem(RECORD_KEY, JSON.stringify(me)).catch(reportCrash);
}

async function enter(token: string, me: Me) {
  await openAccountStorage(me.id);
  useSession.setState({ token, me, ended: null });
}

/** What the first release's record lacks. A form cannot be sent with a field missing. */
const ADDED_SINCE: Partial<Me> = {
  admin: false,
  verified: false,
  isBusiness: false,
  website: '',
  phone: '',
  openingHours: '',
  admission: 'admitted',
  applicationNote: '',
  refusalReason: '',
  held: false,
};

export async function restoreSession() {
  const [token, record] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(RECORD_KEY)]);
  if (!token) return;
  // Not checked against today's schema: an update that adds a field must sign nobody out.
  await (record ? enter(token, { ...ADDED_SINCE, ...(JSON.parse(record) as Me) }) : tokenVault.erase());
}

export async function startSession(token: string, me: Me) {
  await AsyncStorage.setItem(RECORD_KEY, JSON.stringify(me));
  await tokenVault.write(token);
  await enter(token, me);
}

/** Drafts and the outbox wait for the account's next sign-in, unless the member meant to leave this device. */
export async function endSession(by: Ending, explanation?: string) {
  const { me, ended } = useSession.getState();
  // A 401 can end the session while Sign out is still telling the server.
  const accountId = me?.id ?? (by === 'signOut' ? ended?.accountId : undefined);
  if (!accountId) return;
  useSession.setState({ token: null, me: null, ended: { by, accountId, explanation } });
  await Promise.all([closeAccountStorage(), tokenVault.erase(), AsyncStorage.removeItem(RECORD_KEY)]);
  if (by !== 'expiry' && by !== 'suspended')
    await wipeAccountStorage(accountId, { receiptsToo: by === 'erased' });
}
