import type { ListingCard as Listing, ListingFilters } from '@marketplace/contract';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdSlot, useAdFeed, type FeedRow } from '@/features/ads';
import { useDeviceLocation } from '@/services/location';
import { space } from '@/shared/tokens';
import { FAB_CLEARANCE, PagedList } from '@/shared/ui';
import { CELL_PADDING, gridStyles, ListingCard, ListingSkeletons } from '../ListingCard';
import type { MarketListings } from './useMarketListings';

interface MarketGridProps {
  /** While `isPlaceholderData`, these are still the listings of the filters before. */
  listings: MarketListings;
  /** A new object only when a filter changes. */
  filters: ListingFilters;
  empty: ReactElement;
}

type Row = FeedRow<Listing>;

const COLUMNS = 2;
const keyOf = ({ key }: Row) => key;
const kindOf = ({ kind }: Row) => kind;

function spanSlots(layout: { span?: number }, { kind }: Row) {
  layout.span = kind === 'slot' ? COLUMNS : 1;
}

export function MarketGrid({ listings, filters, empty }: MarketGridProps) {
  const { near } = useDeviceLocation();
  const { feed, restart, onLayout, listProps } = useAdFeed({ listings, filters, near });

  function refetch() {
    restart();
    return listings.refetch();
  }

  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      item.kind === 'slot' ? (
        <AdSlot feed={feed} slot={item.slot} />
      ) : (
        <View style={gridStyles.cell}>
          <ListingCard listing={item.listing} />
        </View>
      ),
    [feed],
  );

  return (
    <View onLayout={onLayout} style={styles.frame}>
      <PagedList
        {...listProps}
        query={{ ...listings, refetch }}
        numColumns={COLUMNS}
        keyExtractor={keyOf}
        getItemType={kindOf}
        overrideItemLayout={spanSlots}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        keyboardDismissMode="on-drag"
        skeleton={<ListingSkeletons count={6} />}
        empty={empty}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.lg - CELL_PADDING, paddingTop: 0, paddingBottom: FAB_CLEARANCE },
});
