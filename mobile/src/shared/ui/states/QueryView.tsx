import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { EmptyState, type EmptyStateProps, ErrorState } from './EmptyState';
import { Loading } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => Promise<unknown>;
};

interface AwaitedQueryProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  /** Shown when the server says that the thing is no more, even if a copy is cached. */
  gone?: EmptyStateProps;
}

export const isGone = ({ error }: QueryState<unknown>) =>
  error instanceof Object && 'status' in error && error.status === 404;

/** What stands in for a query that has no data yet. */
export function QueryFallback({ query, skeleton, gone }: AwaitedQueryProps) {
  const { t } = useTranslation();
  if (gone && isGone(query)) return <EmptyState tone="neutral" {...gone} />;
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
export function QueryView<Data>({ children, ...awaited }: QueryViewProps<Data>) {
  const { query, gone } = awaited;
  return query.data === undefined || (gone && isGone(query)) ? (
    <QueryFallback {...awaited} />
  ) : (
    children(query.data)
  );
}

/** Stands in for a screen that cannot be drawn without its record. */
export const FallbackScreen = ({
  query,
  skeleton,
  gone,
  ...screen
}: AwaitedQueryProps & ComponentProps<typeof Screen>) => (
  <Screen scroll {...screen}>
    <QueryFallback query={query} skeleton={skeleton} gone={gone} />
  </Screen>
);
