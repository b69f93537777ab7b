import type { EndpointName } from '@marketplace/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { followAccountStorage } from '@/store/accountStorage';
import { KEEP_MS, queryClient } from './queryClient';

/** What a member can still browse after a cold start offline. Ads and admin data are never saved. */
const SAVED_ENDPOINTS: readonly EndpointName[] = ['getServerInfo'];

const MAX_SAVED_PAGES = 2;
/** Well under the 2 MB that Android can read back from one row. */
const MAX_SAVED_CHARACTERS = 500_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

const isSaved = ({ queryKey, state }: Query) =>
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

function serializeNewest(client: PersistedClient): string {
  let room = MAX_SAVED_CHARACTERS;
  const queries = client.clientState.queries
    .map(lastAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Gives each account a query cache of its own, restored before its first screen renders. */
export function saveQueriesPerAccount() {
  let stopSaving: (() => void) | undefined;

  followAccountStorage(async (storage) => {
    stopSaving?.();
    queryClient.clear();
    if (!storage) return;
    const options = {
      queryClient,
      persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeNewest }),
      buster: Constants.expoConfig?.version,
      maxAge: KEEP_MS,
      dehydrateOptions: { shouldDehydrateQuery: isSaved, shouldDehydrateMutation: () => false },
    };
    // An unreadable cache has been removed by the time this rejects, and the app starts without one.
    await persistQueryClientRestore(options).catch(() => undefined);
    stopSaving = persistQueryClientSubscribe(options);
  });
}
