import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../tokens';
import { Notice } from './Notice';
import { QueryFallback, type QueryState } from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

/** What `useApiPages` returns. */
interface PagedQuery<Item> extends QueryState<unknown> {
  items: Item[];
  loadMore: () => void;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
}

type PagedListProps<Row> = Omit<
  FlashListProps<Row>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent'
> & {
  /** Shown when the query has answered with nothing. */
  empty: ReactElement;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Row>>;
} & (
    | { query: PagedQuery<Row>; data?: undefined }
    // Rows of the caller's own making, such as listings with banners between them.
    | { query: PagedQuery<unknown>; data: readonly Row[] }
  );

const Gap = () => <View style={styles.gap} />;

export function NextPage({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.more} />;
  }
  if (!query.isFetchNextPageError) return null;
  const retry = { label: t('retry'), onPress: query.loadMore };
  return <Notice tone="danger" message={t('moreFailed')} action={retry} style={styles.more} />;
}

/** A list over an infinite query, with a gutter and gaps that `contentContainerStyle` and a separator replace. */
export function PagedList<Row>(props: PagedListProps<Row>) {
  const { query, data, empty, skeleton, contentContainerStyle, ...list } = props;
  const refresh = usePullToRefresh(query.refetch);

  return (
    <FlashList
      data={props.data === undefined ? props.query.items : data}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
      onEndReachedThreshold={1}
      // Otherwise a new first item would arrive above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      {...refresh}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xl },
  gap: { height: space.md },
  more: { marginTop: space.lg },
});
