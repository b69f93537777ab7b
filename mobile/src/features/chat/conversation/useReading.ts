import { type ChatMessage, type EscrowNews, isolate } from '@marketplace/contract';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/services/api';
import { useSocketFrame } from '@/services/socket';
import { useInFront } from '@/shared/foreground';
import { announce } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { previewOf } from '../words';

interface Reading {
  messages: ChatMessage[];
  news?: EscrowNews | null;
  partnerName: string;
  atEnd: boolean;
}

/** While the member is looking at a conversation, new messages are read out, and at its end they are marked read. */
export function useReading(id: string, { messages, news, partnerName, atEnd }: Reading) {
  const { t } = useTranslation('chat');
  const me = useMe();
  const online = useOnline();
  const inFront = useInFront();
  const looking = useIsFocused() && inFront;
  const newsAt = news?.at;
  // A seller may have an escrow's news to read, and no message from the buyer.
  const upTo = messages.find(({ senderId }) => senderId !== me.id)?.seq ?? (newsAt ? 0 : undefined);

  useEffect(() => {
    if (!looking || !atEnd || !online || upTo === undefined) return;
    // If this fails, the count stays until the next message or visit.
    call('markConversationRead', { params: { id }, body: { upTo } }, { quiet: true }).catch(() => undefined);
  }, [id, upTo, newsAt, looking, atEnd, online]);

  useSocketFrame('message', ({ message }) => {
    if (!looking || message.conversationId !== id || message.senderId === me.id) return;
    announce(t('fromPartner', { name: isolate(partnerName), text: isolate(previewOf(message)) }));
  });
}
