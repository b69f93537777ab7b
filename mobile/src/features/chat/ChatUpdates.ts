import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshTopics } from '@/services/api';
import { useSocketFrame } from '@/services/socket';
import { showToast } from '@/shared/ui';
import type { Outgoing } from '@/store/outbox';
import { deliverOutbox } from './deliverOutbox';
import { addToHistory } from './history';

/** A burst of frames costs one refresh. */
const REFRESH_AFTER_MS = 300;

/** Sends the outbox, and keeps histories, the chat list and the tab's badge current on any screen. */
export function ChatUpdates() {
  const { t } = useTranslation('chat');
  const path = usePathname();
  const refresh = useRef<ReturnType<typeof setTimeout>>(undefined);

  function refreshSoon() {
    refresh.current ??= setTimeout(() => {
      refresh.current = undefined;
      void refreshTopics('chats');
    }, REFRESH_AFTER_MS);
  }
  useEffect(() => () => clearTimeout(refresh.current), []);

  useSocketFrame('unread', refreshSoon);
  useSocketFrame('message', ({ message }) => {
    addToHistory(message);
    refreshSoon();
  });

  const tellOfRefusal = useEffectEvent(({ conversationId }: Outgoing, reason: string) => {
    const chat = `/chat/${conversationId}` as const;
    if (path === chat) return;
    showToast(reason, { tone: 'danger', title: t('notSent'), onPress: () => router.push(chat) });
  });
  useEffect(() => deliverOutbox((message, reason) => tellOfRefusal(message, reason)), []);
  return null;
}
