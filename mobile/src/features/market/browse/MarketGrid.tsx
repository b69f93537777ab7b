import type { ListingCard as Listing, ListingFilters } from '@marketplace/contract';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdSlot, useAdFeed, type FeedRow } from '@/features/ads';
import { useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { space } from '@/shared/tokens';
import { Correction, FAB_CLEARANCE, flex, PagedList, Section } from '@/shared/ui';
import { CELL_PADDING, gridStyles, ListingCard, ListingSkeletons } from '../ListingCard';
import { FEW_COLUMNS } from './useColumns';

interface MarketGridProps {
  /** A new object only when a filter changes. */
  filters: ListingFilters;
  columns: number;
  empty: ReactElement;
}

type Row = FeedRow<Listing>;

/** A page that arrives before its rows are needed costs no frame, and shows no spinner. */
const SCREENS_AHEAD = 2;
const isSlot = (row: Row) => typeof row === 'number';
const keyOf = (row: Row) => (typeof row === 'object' ? row.id : `row-${row}`);
const kindOf = (row: Row) => typeof row;

function CloseMatches() {
  const { t } = useTranslation('market');
  return <Section title={t('closeMatches.title')} hint={t('closeMatches.hint')} style={styles.heading} />;
}

function spanSlots(layout: { span?: number }, row: Row, _index: number, columns: number) {
  layout.span = typeof row !== 'object' ? columns : 1;
}

export function MarketGrid({ filters, columns, empty }: MarketGridProps) {
  const { near } = useDeviceLocation();
  const listings = useApiPages('listListings', { query: filters }, { near, keepPrevious: true });
  const wide = columns > FEW_COLUMNS;
  const headingAt = listings.items.findIndex(({ closeMatch }) => closeMatch);
  const { feed, restart, onLayout, listProps } = useAdFeed({
    listings,
    filters,
    near,
    headingAt,
    opensOnSlot: wide,
  });

  function refetch() {
    restart();
    return listings.refetch();
  }

  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      isSlot(item) ? (
        <AdSlot feed={feed} slot={item} wide={wide} />
      ) : item === 'heading' ? (
        <CloseMatches />
      ) : (
        <View style={gridStyles.cell}>
          <ListingCard listing={item} />
        </View>
      ),
    [feed, wide],
  );

  return (
    <View onLayout={onLayout} style={flex.fill}>
      <PagedList
        {...listProps}
        query={{ ...listings, refetch }}
        numColumns={columns}
        keyExtractor={keyOf}
        getItemType={kindOf}
        overrideItemLayout={spanSlots}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        onEndReachedThreshold={SCREENS_AHEAD}
        keyboardDismissMode="on-drag"
        skeleton={<ListingSkeletons columns={columns} count={3 * columns} />}
        empty={empty}
        ListHeaderComponent={<Correction pages={listings.data?.pages} style={styles.correction} />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  correction: { margin: CELL_PADDING, marginBottom: CELL_PADDING },
  heading: { padding: CELL_PADDING },
  content: { paddingHorizontal: space.lg - CELL_PADDING, paddingTop: 0, paddingBottom: FAB_CLEARANCE },
});
