import type { EndpointName } from '@marketplace/contract';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { ApiError } from './ApiError';
import type { ApiRequest, ApiResponse } from './call';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const MAX_RETRIES = 2;
/** How long an answer that no screen shows is kept, in memory and on the device. */
export const KEEP_MS = 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_MS,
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
