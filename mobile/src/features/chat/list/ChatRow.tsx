import { type Conversation, isolate } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/shared/tokens';
import { Avatar, Card, Column, CountBadge, MemberName, Row, spokenName, Text } from '@/shared/ui';
import { useOutbox } from '@/store/outbox';
import { useMe } from '@/store/session';
import { previewOf, timeOrDate } from '../words';

export function ChatRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('chat');
  const me = useMe();
  const { id, partner, lastMessage, lastMessageAt } = conversation;
  const unread = conversation.unread[me.id] ?? 0;
  const failed = useOutbox(({ messages }) =>
    messages.some((each) => each.conversationId === id && each.refusal),
  );

  function preview() {
    if (failed) return t('notSent');
    if (!lastMessage) return '';
    const text = previewOf(lastMessage);
    return lastMessage.senderId === me.id ? t('fromYou', { text: isolate(text) }) : text;
  }
  const when = lastMessageAt ? timeOrDate(lastMessageAt) : '';
  const spoken = [spokenName(partner), unread > 0 && t('unread', { count: unread }), preview(), when];

  return (
    <Card
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${id}`)}
      style={styles.row}
    >
      <Avatar member={partner} size="md" />
      <Column gap="xxs" style={styles.grow}>
        <Row>
          <MemberName member={partner} variant="strong" numberOfLines={1} style={styles.grow} />
          <Text variant="caption" tone="secondary">
            {when}
          </Text>
        </Row>
        <Row>
          <Text
            variant={unread ? 'label' : 'small'}
            tone={failed ? 'danger' : unread ? 'default' : 'secondary'}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview()}
          </Text>
          <CountBadge count={unread} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  grow: { flex: 1 },
});
