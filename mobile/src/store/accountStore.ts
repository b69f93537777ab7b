import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type AccountStorage, followAccountStorage } from './accountStorage';

/**
 * A zustand store that is saved for the signed-in account alone. It outlives a restart and an expired
 * session, is wiped by Sign out, and already holds its saved state when a screen first renders.
 */
export function createAccountStore<State extends object, Older = never>(
  name: string,
  initial: StateCreator<State, [['zustand/persist', unknown]]>,
  /** Reads what was saved before the state had its present shape. */
  upgrade?: (older: Older) => State,
) {
  let storage: AccountStorage | null = null;

  const store = create<State>()(
    persist(initial, {
      name,
      skipHydration: true,
      ...(upgrade && { version: 1, migrate: (older: unknown) => upgrade(older as Older) }),
      storage: createJSONStorage(() => ({
        getItem: (key) => storage?.getItem(key) ?? null,
        setItem: (key, value) => storage?.setItem(key, value),
        removeItem: (key) => storage?.removeItem(key),
      })),
    }),
  );

  followAccountStorage((next) => {
    // Detached first, so that the reset overwrites neither account's saved state.
    storage = null;
    store.setState(store.getInitialState(), true);
    storage = next;
    return store.persist.rehydrate();
  });

  return store;
}
