import { QueryClient } from '@tanstack/react-query';
import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const MAX_RETRIES = 2;
/** How long an answer that no screen shows is kept, unless it is one of the saved ones. */
const KEEP_MS = 24 * 60 * 60 * 1000;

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
