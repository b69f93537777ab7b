import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { receiptsKeyOf } from '@/store/accountStorage';

/** A receipt on its way to the server, and the listing that it is meant for, if any. */
export interface Receipt {
  receipt: string;
  listingId: string | null;
}

type Saved = { state: { unspent: Receipt[] } } | null;

/** By account, as last read or written. */
export const useReceipts = create<Partial<Record<string, Receipt[]>>>(() => ({}));

let lastChange: Promise<unknown> = Promise.resolve();

/** Names the account, since its session can end while the store's own sheet is open. Gives the new list. */
export function changeReceipts(
  accountId: string,
  edit = (receipts: Receipt[]) => receipts,
): Promise<Receipt[]> {
  const key = receiptsKeyOf(accountId);
  const changed = lastChange.then(async () => {
    const saved = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Saved;
    const unspent = edit(saved?.state.unspent ?? []);
    if (unspent.length > 0) await AsyncStorage.setItem(key, JSON.stringify({ state: { unspent } }));
    else await AsyncStorage.removeItem(key);
    useReceipts.setState({ [accountId]: unspent });
    return unspent;
  });
  lastChange = changed.catch(() => undefined);
  return changed;
}
