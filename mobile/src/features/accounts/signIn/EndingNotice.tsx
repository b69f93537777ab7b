import { useTranslation } from 'react-i18next';
import { useSignOutPending } from '@/services/api';
import { Notice } from '@/shared/ui';
import { useSession } from '@/store/session';

/** Says why the member is back at sign-in, and what became of the things on this device. */
export function EndingNotice() {
  const { t } = useTranslation('signIn', { keyPrefix: 'ended' });
  const { by: ending, explanation = '' } = useSession((session) => session.ended) ?? {};
  if (useSignOutPending()) return <Notice tone="warning" message={t('pending')} />;
  if (!ending || ending === 'signOut') return null;
  // The server's words have the admin's reason and the contact.
  if (ending === 'suspended') return <Notice tone="warning" icon="ban-outline" message={explanation} />;
  return <Notice icon={ending === 'expiry' ? 'time' : 'log-out-outline'} message={t(ending)} />;
}
