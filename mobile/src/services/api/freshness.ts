import { type Endpoint, endpoints, type Page, type Topic } from '@marketplace/contract';
import type { InfiniteData, Query, QueryFilters } from '@tanstack/react-query';
import { toApiError } from './ApiError';
import { queryClient } from './queryClient';

type Card = { id: unknown };

const byName = new Map<unknown, Endpoint>(Object.entries(endpoints));
const endpointOf = ({ queryKey }: Query) => byName.get(queryKey[0]);
const isCard = (value: unknown): value is Card => value instanceof Object && 'id' in value;

/** Drops a fetch under way too, since its answer may be older than the change. */
export async function fetchAfresh(filters: QueryFilters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** For a change that no call made, such as one that a socket frame tells of. */
export const refreshTopics = (...topics: Topic[]) =>
  fetchAfresh({ predicate: (query) => topics.some((topic) => endpointOf(query)?.reads?.includes(topic)) });

/** For pull to refresh. Only the screen in front holds active queries. */
export const refreshScreen = () => queryClient.refetchQueries({ type: 'active' });

/** Copies a thing's news onto its card in every list of its kind, or with no news takes the card out. */
function correctCards({ reads, access }: Endpoint, id: unknown, news?: Card) {
  const sameKind = (list?: Endpoint) => list?.reads?.[0] === reads?.[0] && list?.access === access;
  const isIt = (card: Card) => card.id === id;
  const corrected = (card: Card) =>
    Object.assign({ ...card }, Object.fromEntries(Object.entries(news ?? {}).filter(([key]) => key in card)));
  const correct = (page: Page<Card>) => ({
    ...page,
    items: page.items.flatMap((card) => (!isIt(card) ? [card] : news ? [corrected(card)] : [])),
  });
  queryClient.setQueriesData<InfiniteData<Page<Card>>>(
    { predicate: (query) => query.queryKey[1] === 'pages' && sameKind(endpointOf(query)) },
    (list) =>
      list?.pages.some(({ items }) => items.some(isIt))
        ? { ...list, pages: list.pages.map(correct) }
        : undefined,
  );
}

/** An action that answers with what `GET …/:id` would has saved that call. */
function showSaved({ response }: Endpoint, saved: Card) {
  for (const [name, reader] of byName) {
    if (!reader.reads || reader.response !== response || !reader.path.endsWith('/:id')) continue;
    queryClient.setQueryData([name, 'one', { params: { id: saved.id } }], saved);
    correctCards(reader, saved.id, saved);
  }
}

/** Brings what the app holds into line with the outcome of a call. */
export async function learnFrom<Answer>(endpoint: Endpoint, id: unknown, outcome: Promise<Answer>) {
  const opensOne = endpoint.reads && endpoint.path.endsWith('/:id');
  try {
    const answer = await outcome;
    if (isCard(answer) && opensOne) correctCards(endpoint, id, answer);
    if (isCard(answer) && endpoint.changes) showSaved(endpoint, answer);
    return answer;
  } catch (error) {
    if (opensOne && toApiError(error).status === 404) correctCards(endpoint, id);
    throw error;
  } finally {
    // After a failure too: a refusal often means that the screen was behind, and a lost answer hides a change.
    if (endpoint.changes?.length) void refreshTopics(...endpoint.changes);
  }
}
