import type { EndpointName } from '@marketplace/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type PersistedClient, persistQueryClient } from '@tanstack/query-persist-client-core';
import type { InfiniteData, Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { followAccountStorage } from '@/store/accountStorage';
import { queryClient } from './queryClient';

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

const STORAGE_NAME = 'queries';
const MAX_SAVED_PAGES = 2;
/** Well under the 2 MB that Android can read back from one row. */
const MAX_SAVED_CHARACTERS = 500_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** An answer whose last refresh failed is kept, unless the server said that the thing has gone. */
const shouldDehydrateQuery = ({ queryKey, state }: Query) =>
  state.data !== undefined && !state.error?.refused && SAVED_ENDPOINTS.some((name) => name === queryKey[0]);

function firstPages(data: unknown) {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) };
}

function lastAnswer({ state, ...query }: SavedQuery): SavedQuery {
  const data = query.queryKey[1] === 'pages' ? firstPages(state.data) : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** The newest answers that fit. The library has no limit on size. */
function serialize({ clientState, ...saved }: PersistedClient) {
  let room = MAX_SAVED_CHARACTERS;
  const queries = clientState.queries
    .map(lastAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

/** Gives each account a query cache of its own, restored before its first screen and erased with its session. */
export function saveQueriesPerAccount() {
  for (const name of SAVED_ENDPOINTS) queryClient.setQueryDefaults([name], { gcTime: Infinity });
  let stopSaving: (() => void) | undefined;
  followAccountStorage(async (storage) => {
    stopSaving?.();
    stopSaving = undefined;
    queryClient.clear();
    if (!storage) return;
    const [stop, restored] = persistQueryClient({
      queryClient,
      persister: createAsyncStoragePersister({ storage, key: STORAGE_NAME, serialize, throttleTime: 500 }),
      maxAge: Infinity,
      // Another version of the app may expect answers of another shape.
      buster: Constants.expoConfig?.version,
      dehydrateOptions: { shouldDehydrateQuery },
    });
    stopSaving = () => {
      stop();
      storage.removeItem(STORAGE_NAME);
    };
    // A cache that cannot be read has been removed, and must not keep the member out.
    await restored.catch(() => undefined);
  });
}
