import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from './EmptyState';
import { Loading } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => Promise<unknown>;
};

interface AwaitedQueryProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** What stands in for a query that has no data yet. */
export function QueryFallback({ query, skeleton }: AwaitedQueryProps) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('offline.title')}
        hint={t('offline.hint')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <Loading>{skeleton}</Loading>;
}

interface QueryViewProps<Data> extends AwaitedQueryProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Data already loaded stays on screen when a later refresh fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
