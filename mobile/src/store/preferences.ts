import type { Language } from '@marketplace/contract';

import { getLocales } from 'expo-localization';
import { deviceLanguage, setLanguage } from '@/shared/translations';
import { createDeviceStore } from './deviceStore';

export interface Preferences {
  notifications: boolean;
  unit: 'km' | 'mi';
  language: Language;
}

function deviceDefaults(): Preferences {
  const system = getLocales()[0]?.measurementSystem;
  return {
    notifications: true,
    unit: system === 'us' || system === 'uk' ? 'mi' : 'km',
    language: deviceLanguage,
  };
}

/** Preferences belong to the device, so they also apply before sign-in. */
export const usePreferences = createDeviceStore('preferences', deviceDefaults);

usePreferences.subscribe(({ language }, previous) => {
  if (language !== previous.language) setLanguage(language);
});

export const setPreferences = (changes: Partial<Preferences>) => void usePreferences.setState(changes);
