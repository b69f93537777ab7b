import type { PushNotice } from '@marketplace/contract';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { reportCrash } from '@/shared/crashReports';
import { randomId } from '@/shared/randomId';
import { showToast } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { call, useServerInfo } from '../api';
import { createLocalPush } from './localPush';

const RETRY_MS = 30_000;

/** Keeps the server told of this device's token, or of its having none, and of its language. */
function useTokenOnServer(token: string | null | undefined) {
  const language = usePreferences((preferences) => preferences.language);
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (token === undefined || !online) return;
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    call('setPushToken', { body: { token } }, { quiet: true }).catch(() => {
      if (!stop.signal.aborted) timer = setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
    });
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [token, language, online, attempt]);
}

/** Shows notifications while the preference is on. Production has no push adapter, so it shows none there. */
export function Notifications() {
  const wanted = usePreferences((preferences) => preferences.notifications);
  const local = useServerInfo()?.mode === 'local';
  const here = usePathname();
  const [token] = useState(randomId);
  useTokenOnServer(local ? (wanted ? token : null) : undefined);

  const show = useEffectEvent(({ title, body, path, conversationId }: PushNotice) => {
    // These two screens show the news themselves.
    if (here === path || here === `/chat/${conversationId}`) return;
    showToast(body, { title, tone: 'info', onPress: path ? () => router.push(path) : undefined });
  });

  useEffect(() => {
    if (!wanted || !local) return;
    const push = createLocalPush();
    push.register(token).catch(reportCrash);
    return push.onNotification((notice) => show(notice));
  }, [wanted, local, token]);
  return null;
}
