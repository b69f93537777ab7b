import { useEffect } from 'react';
import { showToast } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import { useServerInfo } from '../api';
import { reportCrash } from '@/shared/crashReports';
import { randomId } from '@/shared/randomId';
import { createLocalPush } from './localPush';

/** Shows notifications while the preference is on. Production has no push adapter, so it shows none there. */
export function Notifications() {
  const wanted = usePreferences((preferences) => preferences.notifications);
  const local = useServerInfo()?.mode === 'local';

  useEffect(() => {
    if (!wanted || !local) return;
    const push = createLocalPush();
    push.register(randomId()).catch(reportCrash);
    return push.onNotification(({ title, body }) => showToast(body, { title, tone: 'info' }));
  }, [wanted, local]);
  return null;
}
