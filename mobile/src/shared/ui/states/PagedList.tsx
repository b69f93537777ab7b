import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useInsertionEffect, useRef } from 'react';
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
  followReader?: (rows: { viewableItems: { item: unknown }[] }) => void;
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
  ref?: RefObject<FlashListRef<Row> | null>;
} & (
    | { query: PagedQuery<Row>; data?: undefined }
    // Rows of the caller's own making, such as listings with banners between them.
    | { query: PagedQuery<unknown>; data: readonly Row[] }
  );

const AT_ONCE = { minimumViewTime: 0 };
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
  const { query, data, empty, skeleton, contentContainerStyle, ref, ...list } = props;
  const rows = props.data === undefined ? props.query.items : data;
  const ownRef = useRef<FlashListRef<Row>>(null);
  const listRef = ref ?? ownRef;
  // FlashList holds the reader's row in place when rows change. At the top, a new row would arrive out of sight,
  // and this is the one way to skip that hold for a single change. It must run before the list's own effects.
  useInsertionEffect(() => {
    const shown = listRef.current;
    if (shown && shown.getAbsoluteLastScrollOffset() <= shown.getFirstItemOffset() + space.lg)
      shown.prepareForLayoutAnimationRender();
  }, [rows, listRef]);
  const refresh = usePullToRefresh(query.refetch);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
      onEndReachedThreshold={1}
      onViewableItemsChanged={query.followReader}
      viewabilityConfig={AT_ONCE}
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
