import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportCrash } from '@/shared/crashReports';

/** One account's corner of the device. It is read into memory when opened, so no reader has to wait. */
export interface AccountStorage {
  getItem: (name: string) => string | null;
  setItem: (name: string, value: string) => void;
  removeItem: (name: string) => void;
}

type Listener = (storage: AccountStorage | null) => void | Promise<void>;

const listeners = new Set<Listener>();
let opened: AccountStorage | null = null;

const prefixOf = (accountId: string) => `account.${accountId}.`;

/** Holds what the member has paid for, so it outlasts Sign out. */
export const receiptsKeyOf = (accountId: string) => `${prefixOf(accountId)}promotionPurchases`;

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

export async function wipeAccountStorage(accountId: string, { receiptsToo }: { receiptsToo: boolean }) {
  const keys = await keysOf(accountId);
  await AsyncStorage.multiRemove(keys.filter((key) => receiptsToo || key !== receiptsKeyOf(accountId)));
}

/** Calls the listener with the storage that is open now, if any, and again whenever the account changes. */
export function followAccountStorage(listener: Listener) {
  listeners.add(listener);
  if (opened) void listener(opened);
}
