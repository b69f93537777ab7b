import { openBrowserAsync } from 'expo-web-browser';
import { serverUrl } from '@/shared/serverUrl';
import { currentLanguage } from '@/shared/translations';
import { errorMessage, showToast } from '@/shared/ui';

/** The operator writes these pages, so the server has them and the app does not. */
export function openLegalPage(page: 'terms' | 'privacy') {
  openBrowserAsync(serverUrl(`/${page}?language=${currentLanguage()}`)).catch((error: unknown) =>
    showToast(errorMessage(error), { tone: 'danger' }),
  );
}
