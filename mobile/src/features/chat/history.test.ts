import { pagesKey, queryClient } from '@/services/api';
import { addToHistory } from './history';

const key = pagesKey('listMessages', { params: { id: 'c' }, query: { limit: 30 } });
const message = (seq) => ({ id: `m${seq}`, seq, conversationId: 'c' });

afterEach(() => queryClient.clear());

test('frames that repeat, overtake each other or belong to an older page leave the history in order', () => {
  queryClient.setQueryData(key, {
    pages: [{ items: [message(5)], nextCursor: 'more' }],
    pageParams: [undefined],
  });
  for (const seq of [7, 6, 7, 5, 2]) addToHistory(message(seq));
  expect(queryClient.getQueryData(key).pages[0].items.map(({ seq }) => seq)).toEqual([7, 6, 5]);
});
