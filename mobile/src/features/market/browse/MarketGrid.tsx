import type { ListingCard as Listing, ListingFilters } from '@marketplace/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

const renderListing = ({ item }: { item: Listing }) => (
  <View style={gridStyles.cell}>
    <ListingCard listing={item} />
  </View>
);

export function MarketGrid({ listings, filters, empty }: MarketGridProps) {
  const list = useRef<FlashListRef<Listing>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  return (
    <PagedList
      ref={list}
      query={listings}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={renderListing}
      ItemSeparatorComponent={null}
      keyboardDismissMode="on-drag"
      skeleton={<ListingSkeletons count={6} />}
      empty={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - CELL_PADDING, paddingTop: 0, paddingBottom: FAB_CLEARANCE },
});
