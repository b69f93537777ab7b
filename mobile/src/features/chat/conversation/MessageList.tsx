import type { ChatMessage, EscrowNews } from '@marketplace/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { space } from '@/shared/tokens';
import { EmptyState, NextPage, QueryFallback } from '@/shared/ui';
import { type Outgoing, useOutbox } from '@/store/outbox';
import { useMe } from '@/store/session';
import type { useHistory } from '../history';
import { MessageRow, OutgoingRow } from './MessageRow';
import { NewsRow } from './NewsRow';

const NEAR_END = 100;
/** Someone reading further up stays there when a message arrives; someone near the end follows it. */
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

interface MessageListProps {
  conversationId: string;
  history: ReturnType<typeof useHistory>;
  partnerName: string;
  /** A block hides the history, but not what the member failed to send. */
  hidden: boolean;
  news?: EscrowNews | null;
  /** Whether the newest message is in sight. */
  onAtEnd: (atEnd: boolean) => void;
}

function NoMessages({ history, hidden }: Pick<MessageListProps, 'history' | 'hidden'>) {
  const { t } = useTranslation('chat');
  if (hidden) {
    const leave = { label: t('unavailable.action'), onPress: () => router.dismissTo('/chats') };
    return (
      <EmptyState icon="chatbubble-outline" tone="neutral" title={t('unavailable.title')} action={leave} />
    );
  }
  if (!history.data) return <QueryFallback query={history} />;
  return <EmptyState icon="chatbubble-outline" title={t('noMessages.title')} hint={t('noMessages.hint')} />;
}

export function MessageList({
  conversationId,
  history,
  partnerName,
  hidden,
  news,
  onAtEnd,
}: MessageListProps) {
  const { t } = useTranslation('chat');
  const me = useMe();
  const list = useRef<FlatList<ChatMessage | Outgoing>>(null);
  const stored = hidden ? [] : history.items;
  const unsent = useOutbox(({ messages }) => messages)
    .filter((message) => message.conversationId === conversationId)
    .filter((message) => !stored.some(({ clientId }) => clientId === message.clientId))
    .reverse();
  const rows = [...unsent, ...stored];

  const beforeNews = news && stored.find(({ seq }) => seq <= news.afterSeq);

  const justSent = unsent[0]?.clientId;
  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSent]);

  function startsDay(message: ChatMessage, index: number) {
    const earlier = stored[index - unsent.length + 1];
    return earlier ? !isSameDay(earlier.sentAt, message.sentAt) : !history.hasNextPage;
  }

  if (rows.length === 0) {
    return (
      <View style={styles.blank}>
        <NoMessages history={history} hidden={hidden} />
      </View>
    );
  }

  // Inverted, so that the newest message stays above the keyboard and older pages never move it.
  return (
    <FlatList
      ref={list}
      inverted
      role="region"
      aria-label={t('messages')}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => `${'senderId' in row ? row.senderId : me.id} ${row.clientId}`}
      renderItem={({ item, index }) =>
        'seq' in item ? (
          <View>
            <MessageRow
              message={item}
              mine={item.senderId === me.id}
              sender={item.senderId === me.id ? me.displayName : partnerName}
              startsDay={startsDay(item, index)}
            />
            {news && item === beforeNews && <NewsRow news={news} />}
          </View>
        ) : (
          <OutgoingRow message={item} />
        )
      }
      extraData={news}
      onScroll={({ nativeEvent }) => onAtEnd(nativeEvent.contentOffset.y <= NEAR_END)}
      scrollEventThrottle={50}
      initialNumToRender={15}
      onEndReached={history.isFetchNextPageError ? undefined : history.loadMore}
      onEndReachedThreshold={1}
      onViewableItemsChanged={history.followReader}
      ListFooterComponent={<NextPage query={history} />}
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, justifyContent: 'center', padding: space.lg, overflow: 'hidden' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
