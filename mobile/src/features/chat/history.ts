import type { ChatMessage } from '@marketplace/contract';
import { type ApiPages, fetchAfresh, pagesKey, queryClient, useApiPages } from '@/services/api';

type History = ApiPages<'listMessages'>;

const PAGE_SIZE = 30;

const requestFor = (id: string) => ({ params: { id }, query: { limit: PAGE_SIZE } });
const keyFor = (id: string) => pagesKey('listMessages', requestFor(id));

/** A conversation's messages, newest first. */
export const useHistory = (conversationId: string) => useApiPages('listMessages', requestFor(conversationId));

/** Frames can repeat, and those from two server processes can overtake each other. */
function withMessage(history: History, message: ChatMessage): History {
  const [newest, ...older] = history.pages;
  if (!newest || history.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return history;
  const items = [message, ...newest.items].sort((a, b) => b.seq - a.seq);
  // An old message, acknowledged again, belongs to a page that is not loaded.
  if (newest.nextCursor && items.at(-1) === message) return history;
  return { ...history, pages: [{ ...newest, items }, ...older] };
}

export function addToHistory(message: ChatMessage) {
  const queryKey = keyFor(message.conversationId);
  // An answer already on its way may not have the message, and would overwrite it.
  if (queryClient.isFetching({ queryKey })) void fetchAfresh({ queryKey });
  queryClient.setQueryData<History>(queryKey, (held) => held && withMessage(held, message));
}
