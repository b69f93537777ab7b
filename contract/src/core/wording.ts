export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in every language, so that none can be left untranslated. */
export type Wording = Record<Language, string>;

/** Reads a locale tag or an Accept-Language header; the first supported language wins. */
export function languageOf(tags: string | undefined): Language {
  const asked = (tags ?? '').split(',').map((tag) => tag.trim().slice(0, 2).toLowerCase());
  return asked.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}
