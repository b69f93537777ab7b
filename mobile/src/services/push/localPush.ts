import { i18n } from '@/shared/translations';
import type { PushService } from './pushService';

const INTERVAL_MS = 30 * 60 * 1000;

/** Fires a test notification on a timer, once a token is registered. */
export function createLocalPush(): PushService {
  let registered = false;
  return {
    register() {
      registered = true;
      return Promise.resolve();
    },
    onNotification(handler) {
      const timer = setInterval(() => {
        const t = i18n.getFixedT(null, 'chat');
        if (registered) handler({ title: t('push.title'), body: t('push.body') });
      }, INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
