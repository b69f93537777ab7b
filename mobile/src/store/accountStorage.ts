import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportCrash } from '@/shared/crashReports';

/** One account's corner of the device. It is read into memory when opened, so no reader has to wait. */
export interface AccountStorage {
  getItem: (name: string) => string | null;
  setItem: (name: string, value: string) => void;
  removeItem: (name: string) => void;
}

type Listener = (storage: AccountStorage | null) => void | Promise<void>;

/** The one name that Sign out leaves alone, since it holds what the member has paid for. */
export const PURCHASES = 'promotionPurchases';

const listeners = new Set<Listener>();
let opened: AccountStorage | null = null;

const prefixOf = (accountId: string) => `account.${accountId}.`;

const keysOf = async (accountId: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(accountId)));

async function announce(storage: AccountStorage | null) {
  opened = storage;
  await Promise.all([...listeners].map(async (listener) => listener(storage)));
}

export async function openAccountStorage(accountId: string) {
  const prefix = prefixOf(accountId);
  const values = new Map(await AsyncStorage.multiGet(await keysOf(accountId)));
  const storage: AccountStorage = {
    getItem: (name) => values.get(prefix + name) ?? null,
    setItem(name, value) {
      // A delayed write must not bring back what a sign-out has wiped.
      if (opened !== storage) return;
      values.set(prefix + name, value);
      AsyncStorage.setItem(prefix + name, value).catch(reportCrash);
    },
    removeItem(name) {
      values.delete(prefix + name);
      AsyncStorage.removeItem(prefix + name).catch(reportCrash);
    },
  };
  await announce(storage);
}

export const closeAccountStorage = () => announce(null);

/** For what must be kept although its account is no longer the open one. */
export const leaveForAccount = (accountId: string, name: string, value: string) =>
  AsyncStorage.setItem(prefixOf(accountId) + name, value);

export async function wipeAccountStorage(accountId: string) {
  const keys = await keysOf(accountId);
  await AsyncStorage.multiRemove(keys.filter((key) => key !== prefixOf(accountId) + PURCHASES));
}

/** Calls the listener with the storage that is open now, if any, and again whenever the account changes. */
export function followAccountStorage(listener: Listener) {
  listeners.add(listener);
  if (opened) void listener(opened);
}
