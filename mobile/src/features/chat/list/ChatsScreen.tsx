import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { EmptyState, PagedList, Screen } from '@/shared/ui';
import { useOutbox } from '@/store/outbox';
import { ChatRow, UnlistedChatRow } from './ChatRow';

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const conversations = useApiPages('listConversations', { query: {} });
  const unsent = useOutbox(({ messages }) => messages);
  const { items } = conversations;
  // A chat with a message on its way comes first, even one that the server does not list yet.
  const rows = useMemo(() => {
    const sending = unsent
      .filter(({ refusal }) => refusal === undefined)
      .map(({ conversationId }) => conversationId);
    const listed = new Map(items.map((conversation) => [conversation.id, conversation]));
    return [...new Set([...sending.reverse(), ...listed.keys()])].map((id) => listed.get(id) ?? { id });
  }, [unsent, items]);

  return (
    <Screen large title={t('title')}>
      <PagedList
        query={conversations}
        data={rows}
        renderItem={({ item }) =>
          'partner' in item ? <ChatRow conversation={item} /> : <UnlistedChatRow id={item.id} />
        }
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('empty.title')}
            hint={t('empty.hint')}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/market') }}
          />
        }
      />
    </Screen>
  );
}
