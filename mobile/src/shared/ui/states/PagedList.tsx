import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useInsertionEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../tokens';
import { Button } from '../controls/Button';
import { useDebounced } from '../forms/useDebounced';
import { flex } from '../layout/flex';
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
  /** The items are still those of the search or filter before. */
  isPlaceholderData?: boolean;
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
/** A quick answer needs no veil, which would only flicker. */
const VEIL_AFTER_MS = 80;
const idOf = (row: unknown, index: number) => String(row instanceof Object && 'id' in row ? row.id : index);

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

/** For pages that lie in a screen or a sheet which scrolls by itself. */
export function ShowMore({ query }: { query: PagedQuery<unknown> & { hasNextPage: boolean } }) {
  const { t } = useTranslation();
  if (query.isFetchNextPageError) return <NextPage query={query} />;
  return (
    query.hasNextPage && (
      <Button variant="link" label={t('showMore')} busy={query.isFetchingNextPage} onPress={query.loadMore} />
    )
  );
}

function Veil() {
  const { t } = useTranslation();
  return (
    <View style={styles.veil}>
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.spinner} />
    </View>
  );
}

/** A list over an infinite query, with a gutter and gaps that `contentContainerStyle` and a separator replace. */
export function PagedList<Row>(props: PagedListProps<Row>) {
  const { query, data, empty, skeleton, contentContainerStyle, ref, ...list } = props;
  const outdated = Boolean(query.isPlaceholderData);
  const veiled = useDebounced(outdated, VEIL_AFTER_MS) && outdated;
  // Offline, the new rows are not on their way, so the list says that.
  const stuck = outdated && query.fetchStatus === 'paused';
  const rows = stuck ? undefined : props.data === undefined ? props.query.items : data;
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
    <View style={flex.fill}>
      <FlashList
        ref={listRef}
        data={rows}
        // With no row to take the focus, a keyboard could not scroll the list.
        tabIndex={rows?.length ? undefined : 0}
        keyExtractor={idOf}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={
          query.data && !outdated ? empty : <QueryFallback query={query} skeleton={skeleton} />
        }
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
      {veiled && Boolean(rows?.length) && <Veil />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xl },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  spinner: {
    marginTop: space.xl,
    padding: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  gap: { height: space.md },
  more: { marginTop: space.lg },
});
