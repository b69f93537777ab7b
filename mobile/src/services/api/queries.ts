import { type Endpoint, type EndpointName, endpoints, formatNear, type Page } from '@marketplace/contract';
import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { use, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import { setMe, useSession } from '@/store/session';
import type { ApiError } from './ApiError';
import {
  type ApiRequest,
  type ApiResponse,
  callEndpoint,
  type CallOptions,
  type RequestParts,
  type RequestThen,
} from './call';
import { fetchAfresh } from './freshness';
import { OnScreen } from './OnScreen';
import { readingPlace } from './readingPlace';

export type ApiPages<Name extends EndpointName> = InfiniteData<ApiResponse<Name>, string | undefined>;

/** The cache key of `useApiQuery`. With part of a request, or none, it filters for all that match. */
export const queryKey = <Name extends EndpointName>(name: Name, request?: Partial<ApiRequest<Name>>) =>
  [name, 'one', request ?? {}] as const;

/** The same for `useApiPages`. */
export const pagesKey = <Name extends EndpointName>(name: Name, request?: Partial<ApiRequest<Name>>) =>
  [name, 'pages', request ?? {}] as const;

interface SharedOptions extends Pick<CallOptions, 'quiet' | 'near'> {
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  /** Keeps the last answer on screen while that of a changed request loads. */
  keepPrevious?: boolean;
}

type QueryOptions<Data> = SharedOptions & Omit<UseQueryOptions<Data, ApiError>, 'queryKey' | 'queryFn'>;

const BROWSER_REFRESH_MS = 30_000;

/** A browser has no pull to refresh, so there the screen in front also catches up by itself. */
const useCatchingUp = ({ reads }: Endpoint) => ({
  subscribed: use(OnScreen),
  refetchInterval: Platform.OS === 'web' && reads?.length ? BROWSER_REFRESH_MS : undefined,
});

/** The position is not part of the key, so that saved answers show before the device has found itself. */
function useRefetchOnMove(key: QueryKey, near: CallOptions['near']) {
  const place = near ? formatNear(near) : null;
  const lastPlace = useRef(place);
  useEffect(() => {
    if (lastPlace.current === place) return;
    lastPlace.current = place;
    void fetchAfresh({ queryKey: key, exact: true });
  }, [key, place]);
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  ...[request, options]: RequestThen<Name, QueryOptions<ApiResponse<Name>>>
) {
  const { quiet, near, keepPrevious, ...rest } = options ?? {};
  const key = queryKey(name, request);
  const query = useQuery<ApiResponse<Name>, ApiError>({
    queryKey: key,
    ...useCatchingUp(endpoints[name]),
    queryFn: ({ signal }) => callEndpoint(name, request as RequestParts | undefined, { signal, quiet, near }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...rest,
  });
  useRefetchOnMove(key, near);
  return query;
}

export type PagedName = {
  [Name in EndpointName]: ApiResponse<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
export type ItemOf<Name extends PagedName> = ApiResponse<Name> extends Page<infer Item> ? Item : never;

/** A keyset-paged list: TanStack's infinite query, with every page's `items` and a safe `loadMore`. */
export function useApiPages<Name extends PagedName>(
  name: Name,
  ...[request, options]: RequestThen<Name, SharedOptions>
) {
  const { quiet, near, keepPrevious, ...rest } = options ?? {};
  const key = pagesKey(name, request);
  const parts = request as RequestParts | undefined;
  const hash = hashKey(key);
  const place = useMemo(() => readingPlace<ApiResponse<Name>>(JSON.parse(hash) as QueryKey), [hash]);
  const query = useInfiniteQuery<ApiResponse<Name>, ApiError, ApiPages<Name>, QueryKey, string | undefined>({
    queryKey: key,
    ...useCatchingUp(endpoints[name]),
    queryFn: ({ signal, pageParam: cursor }) =>
      place.pageAbove(cursor) ??
      callEndpoint(name, { ...parts, query: { ...parts?.query, cursor } }, { signal, quiet, near }),
    initialPageParam: undefined,
    getNextPageParam: (page, { length }) =>
      place.isCaughtUp(length) ? null : (page as Page<unknown>).nextCursor,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...rest,
  });
  useRefetchOnMove(key, near);

  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => (page as Page<ItemOf<Name>>).items) ?? [], [pages]);
  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A list asks only once, so its request waits for a catching up and is not dropped.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
  // A list to pick from waits this out, since a fresh answer could move another row under the finger.
  const awaitsFresh = query.isFetching && !query.isFetchedAfterMount;
  return { ...query, items, awaitsFresh, loadMore: () => void loadMore(), followReader: place.follow };
}

/** What the server says of itself, such as its mode. Undefined until it has answered once. */
export const useServerInfo = () => useApiQuery('getServerInfo', {}, { quiet: true, staleTime: 30_000 }).data;

/** Keeps `useMe()` true to the server. A screen that shows what others can change, such as points, calls it too. */
export function useFreshMe({ everyMs }: { everyMs?: number } = {}) {
  const accountId = useSession((session) => session.me?.id);
  useQuery({
    queryKey: ['getMe', 'session', accountId],
    subscribed: use(OnScreen),
    enabled: accountId !== undefined,
    ...(everyMs && { refetchInterval: everyMs }),
    async queryFn({ signal }) {
      const before = useSession.getState().me;
      const me = await callEndpoint('getMe', {}, { signal });
      // A save that finished meanwhile is newer than this answer.
      if (useSession.getState().me === before) setMe(me);
      return me;
    },
  });
}
