import type { EndpointName } from '@marketplace/contract';
import { type InfiniteData, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { ApiError } from './ApiError';
import type { ApiRequest, ApiResponse } from './call';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const FRESH_MS = 30_000;
const MAX_RETRIES = 2;
/** How long an answer that no screen shows is kept, in memory and on the device. */
export const KEEP_MS = 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: KEEP_MS,
      refetchOnWindowFocus: false,
      retry: (failures, error) => !error.refused && failures < MAX_RETRIES,
    },
    // An action happens now or fails now. Above all, money never waits in a queue.
    mutations: { networkMode: 'always' },
  },
});

export type ApiPages<Name extends EndpointName> = InfiniteData<ApiResponse<Name>, string | undefined>;

/** The cache key of `useApiQuery`. With part of a request, or none, it filters for all that match. */
export const queryKey = <Name extends EndpointName>(name: Name, request?: Partial<ApiRequest<Name>>) =>
  [name, 'one', request ?? {}] as const;

/** The same for `useApiPages`. */
export const pagesKey = <Name extends EndpointName>(name: Name, request?: Partial<ApiRequest<Name>>) =>
  [name, 'pages', request ?? {}] as const;

/** Marks every answer of these endpoints as stale, and fetches again those that a screen holds. */
export async function invalidate(...names: EndpointName[]) {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}

/** Also drops a fetch under way, whose answer may be older than the change. `invalidate` keeps a first one. */
export async function fetchAfresh(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
