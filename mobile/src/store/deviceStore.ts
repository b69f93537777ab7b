import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A zustand store that is saved for the device, whoever is signed in. `startApp` reads it back. */
export function createDeviceStore<State>(name: string, initial: () => State) {
  return create<State>()(
    persist(initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
}
