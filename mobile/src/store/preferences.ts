import { type Language, languageOf } from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  notifications: boolean;
  unit: 'km' | 'mi';
  language: Language;
}

function deviceDefaults(): Preferences {
  const locales = getLocales();
  const system = locales[0]?.measurementSystem;
  return {
    notifications: true,
    unit: system === 'us' || system === 'uk' ? 'mi' : 'km',
    language: languageOf(locales.map((locale) => locale.languageTag).join()),
  };
}

/** Preferences belong to the device, so they also apply before sign-in. */
export const usePreferences = create<Preferences>()(
  persist(deviceDefaults, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const setPreferences = (changes: Partial<Preferences>) => void usePreferences.setState(changes);
