import { type ChatMessage, isolate } from '@marketplace/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { call } from '@/services/api';
import { useSocketFrame } from '@/services/socket';
import { announce } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { previewOf } from '../words';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the member is looking at a conversation, its messages are marked read and new ones are read out. */
export function useReading(id: string, messages: ChatMessage[], partnerName: string) {
  const { t } = useTranslation('chat');
  const me = useMe();
  const online = useOnline();
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState === 'active');
  const looking = useIsFocused() && inFront;
  const upTo = messages.find(({ senderId }) => senderId !== me.id)?.seq;

  useEffect(() => {
    if (!looking || !online || upTo === undefined) return;
    // If this fails, the count stays until the next message or visit.
    call('markConversationRead', { params: { id }, body: { upTo } }, { quiet: true }).catch(() => undefined);
  }, [id, upTo, looking, online]);

  useSocketFrame('message', ({ message }) => {
    if (!looking || message.conversationId !== id || message.senderId === me.id) return;
    announce(t('fromPartner', { name: isolate(partnerName), text: isolate(previewOf(message)) }));
  });
}
