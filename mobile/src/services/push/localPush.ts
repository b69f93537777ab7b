import { i18n } from '@/shared/translations';
import { onSocketFrame } from '../socket';
import type { PushService } from './pushService';

const INTERVAL_MS = 30 * 60 * 1000;

/** Once a token is registered, passes on the server's notices for it and fires a test one on a timer. */
export function createLocalPush(): PushService {
  let registered: string | undefined;
  return {
    register(token) {
      registered = token;
      return Promise.resolve();
    },
    onNotification(handler) {
      const stop = onSocketFrame('push', ({ token, notice }) => token === registered && handler(notice));
      const timer = setInterval(() => {
        const t = i18n.getFixedT(null, 'chat');
        if (registered) handler({ title: t('push.title'), body: t('push.body') });
      }, INTERVAL_MS);
      return () => {
        stop();
        clearInterval(timer);
      };
    },
  };
}
