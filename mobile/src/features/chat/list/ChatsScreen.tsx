import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { EmptyState, PagedList, Screen } from '@/shared/ui';
import { ChatRow } from './ChatRow';

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const conversations = useApiPages('listConversations', { query: {} });

  return (
    <Screen large title={t('title')}>
      <PagedList
        query={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ChatRow conversation={item} />}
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
