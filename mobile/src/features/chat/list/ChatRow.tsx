import { type Conversation, isolate } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { Avatar, Card, Column, CountBadge, flex, MemberName, Row, spokenName, Text } from '@/shared/ui';
import { useOutbox } from '@/store/outbox';
import { useMe } from '@/store/session';
import { newsInWords, previewOf, timeOrDate } from '../words';

export function ChatRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('chat');
  const me = useMe();
  const { id, partner, lastMessage, lastMessageAt, escrowNews } = conversation;
  const unread = conversation.unread[me.id] ?? 0;
  const unsent = useOutbox(({ messages }) => messages).filter((each) => each.conversationId === id);
  const failed = unsent.some(({ refusal }) => refusal !== undefined);
  const sending = unsent.at(-1);

  function preview() {
    if (failed) return t('notSent');
    if (sending) return t('onItsWay', { text: isolate(previewOf(sending)) });
    if (escrowNews && escrowNews.afterSeq >= (lastMessage?.seq ?? 0)) return newsInWords(escrowNews.event);
    if (!lastMessage) return '';
    const text = previewOf(lastMessage);
    return lastMessage.senderId === me.id ? t('fromYou', { text: isolate(text) }) : text;
  }
  const when = lastMessageAt ? timeOrDate(lastMessageAt) : '';
  const spoken = [spokenName(partner), unread > 0 && t('unread', { count: unread }), preview(), when];

  return (
    <Card aria-label={spoken.filter(Boolean).join(', ')} href={`/chat/${id}`} row>
      <Avatar member={partner} size="md" />
      <Column gap="xxs" style={flex.fill}>
        <Row>
          <MemberName member={partner} variant="strong" numberOfLines={1} style={flex.fill} />
          <Text variant="caption">{when}</Text>
        </Row>
        <Row>
          <Text
            variant={unread ? 'label' : 'small'}
            tone={failed ? 'danger' : unread ? 'default' : 'secondary'}
            numberOfLines={1}
            style={flex.fill}
          >
            {preview()}
          </Text>
          <CountBadge count={unread} />
        </Row>
      </Column>
    </Card>
  );
}

export function UnlistedChatRow({ id }: { id: string }) {
  const { data } = useApiQuery('getConversation', { params: { id } }, { quiet: true });
  return data ? <ChatRow conversation={data} /> : null;
}
