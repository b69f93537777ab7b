import './pluralRules';
import { languageOf, type Language } from '@marketplace/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const deviceLocales = getLocales();

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = languageOf(deviceLocales.map(({ languageTag }) => languageTag).join());

/** For words needed outside a component. Components use `useTranslation(namespace)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es } satisfies Record<Language, typeof en>,
  lng: deviceLanguage,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React never reads a string as markup, and escaping would garble names such as O'Neil.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export const currentLanguage = (): Language => languageOf(i18n.language);

/** The app's language in the device's region, which decides how money and dates are written. */
export function currentLocale(): string {
  const region = deviceLocales[0]?.regionCode;
  return region ? `${currentLanguage()}-${region}` : currentLanguage();
}
