import { contactLink } from '@marketplace/contract';
import { Linking } from 'react-native';
import { i18n } from '../translations';
import { showToast } from './overlays/Toasts';

/** Opens a website, or starts a call or an email. A tablet may have nothing to call with. */
export const openContact = (contact: string) =>
  void Linking.openURL(contactLink(contact)).catch(() =>
    showToast(i18n.t('cannotOpen', { ns: 'joining' }), { tone: 'danger' }),
  );
