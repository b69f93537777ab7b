import type { EndpointName } from '@marketplace/contract';
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import Constants from 'expo-constants';
import { type AccountStorage, followAccountStorage } from '@/store/accountStorage';
import { KEEP_MS, queryClient } from './queryClient';

/** What a member can still browse after a cold start offline. Ads and admin data are never saved. */
const SAVED_ENDPOINTS: readonly EndpointName[] = [
  'getServerInfo',
  'listPeople',
  'getPerson',
  'listListings',
  'listMyListings',
  'getListing',
  'listConversations',
  'countUnread',
  'getConversation',
  'listMessages',
  'getEscrow',
  'listEscrows',
  'getLeaderboard',
  'listPointHistory',
  'listProgrammes',
  'getProgramme',
];

const MAX_SAVED_PAGES = 2;
/** Well under the 2 MB that Android can read back from one row. */
const MAX_SAVED_CHARACTERS = 500_000;
const SAVE_DELAY_MS = 500;
const STORAGE_NAME = 'queries';

type SavedQuery = DehydratedState['queries'][number];

/** Another version of the app may expect answers of another shape. */
const appVersion = Constants.expoConfig?.version;

const isSaved = ({ queryKey, state }: Pick<Query, 'queryKey'> & { state: { data: unknown } }) =>
  state.data !== undefined && SAVED_ENDPOINTS.some((name) => name === queryKey[0]);

function firstPages(data: unknown) {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) };
}

/** The last good answer, marked stale so that it shows at once and is then fetched again. */
function lastAnswer({ state, ...query }: SavedQuery): SavedQuery {
  const data = query.queryKey[1] === 'pages' ? firstPages(state.data) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

function save(storage: AccountStorage) {
  let room = MAX_SAVED_CHARACTERS;
  const queries = dehydrate(queryClient, { shouldDehydrateQuery: isSaved })
    .queries.map(lastAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  storage.setItem(STORAGE_NAME, JSON.stringify({ appVersion, queries }));
}

function restore(storage: AccountStorage) {
  const saved = JSON.parse(storage.getItem(STORAGE_NAME) ?? '{}') as {
    appVersion?: string;
    queries?: SavedQuery[];
  };
  if (saved.appVersion !== appVersion) return;
  const queries = saved.queries?.filter(({ state }) => Date.now() - state.dataUpdatedAt < KEEP_MS);
  hydrate(queryClient, { queries: queries ?? [], mutations: [] });
}

function keepSaving(storage: AccountStorage) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if ((event.type !== 'updated' && event.type !== 'removed') || !isSaved(event.query)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      save(storage);
    }, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Gives each account a query cache of its own, restored before its first screen renders. */
export function saveQueriesPerAccount() {
  let stopSaving: (() => void) | undefined;
  followAccountStorage((storage) => {
    stopSaving?.();
    queryClient.clear();
    if (!storage) return;
    restore(storage);
    stopSaving = keepSaving(storage);
  });
}
