import { i18n } from '../translations';

/** The words for a failure. The API client's errors already carry the server's, in the member's language. */
export const errorMessage = (error: unknown) =>
  error instanceof Error && error.message ? error.message : i18n.t('unexpected');
