import { setStringAsync } from 'expo-clipboard';
import { showToast } from './overlays/Toasts';

/** Says whether it worked, since a browser may refuse. */
export const copyLink = (link: string, done: string, failed: string) =>
  void setStringAsync(link).then((copied) =>
    showToast(copied ? done : failed, { tone: copied ? 'success' : 'danger' }),
  );
