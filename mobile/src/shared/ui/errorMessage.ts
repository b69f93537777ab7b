import { i18n } from '../translations';

/** A failure whose message is meant for the member, and is in their language. */
export class WordedError extends Error {}

/** The words for a failure. What a library or the system throws is in English, and is not shown. */
export const errorMessage = (error: unknown) =>
  error instanceof WordedError ? error.message : i18n.t('unexpected');
