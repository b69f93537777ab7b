import { DEFAULT_PAGE_SIZE, LISTINGS_PER_AD } from '@marketplace/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSocketFrame } from '@/services/socket';
import { useInFront } from '@/shared/foreground';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { SLOT_PADDING } from '../banner/AdSlot';
import { AdFeed, type Demand } from './AdFeed';
import { type FeedRow, locateSlots, slotCount, type Span, withSlots } from './slots';

interface FeedSource<Listing> {
  listings: { items: Listing[]; hasNextPage: boolean; isPending: boolean; isPlaceholderData: boolean };
  /** A new object starts the list again from its top. */
  filters: Pick<Demand, 'category' | 'type'>;
  near: Demand['near'];
  /** The index of the listing that a heading stands before. */
  headingAt?: number;
  /** The first slot may be in sight from the start, as in a wide window. */
  opensOnSlot?: boolean;
}

const FIRST_AD_WAIT_MS = 1500;

/** Puts slots among a FlashList's listings and follows where they lie. FlashList's own viewability is too coarse. */
export function useAdFeed<Listing extends object>({
  listings,
  filters,
  near,
  headingAt,
  opensOnSlot,
}: FeedSource<Listing>) {
  const [feed] = useState(() => new AdFeed());
  const list = useRef<FlashListRef<FeedRow<Listing>>>(null);
  const screen = useRef({ offset: 0, height: 0 });
  const focused = useIsFocused();
  const [inFront, online] = [useInFront(), useOnline()];
  const { personalisedAds } = useMe();

  // A slot in sight is never filled, since cards would move. So the rows from it on wait a moment for its ad.
  const [answeredFor, setAnsweredFor] = useState<object>();
  const waiting = Boolean(opensOnSlot) && online && answeredFor !== filters;
  const rows = useMemo(
    () => withSlots(listings.items, headingAt).slice(0, waiting ? LISTINGS_PER_AD : undefined),
    [listings.items, headingAt, waiting],
  );

  const locate = useCallback(() => {
    const banners: Span[] = [];
    list.current?.props.data?.forEach((item, index) => {
      const row = typeof item === 'number' && list.current?.getLayout(index);
      if (row) banners.push({ top: row.y + SLOT_PADDING, bottom: row.y + row.height - SLOT_PADDING });
    });
    const top = screen.current.offset - (list.current?.getFirstItemOffset() ?? 0);
    return locateSlots(banners, { top, bottom: top + screen.current.height });
  }, []);

  function follow(change?: Partial<typeof screen.current>) {
    Object.assign(screen.current, change);
    // A hidden tab has no true layout.
    if (focused && screen.current.height > 0) feed.moveTo(locate());
  }

  // A page's ads are asked for before the page has come, so that its slots are filled when it is drawn.
  const guessed = listings.isPending || listings.isPlaceholderData;
  const listed = guessed ? 0 : listings.items.length;
  const lastSlot = online ? slotCount(listed + (guessed || listings.hasNextPage ? DEFAULT_PAGE_SIZE : 0)) : 0;
  const inSight = focused && inFront;

  useSocketFrame('adsChanged', () => feed.check());
  useSocketFrame('resync', () => feed.check());
  // A recall may have been missed, and the socket can take a while to return.
  useEffect(() => void (inSight && online && feed.check()), [feed, inSight, online]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    screen.current.offset = 0;
    feed.restart(locate(), () => setAnsweredFor(filters));
  }, [feed, filters, locate]);

  useEffect(() => {
    if (guessed) return;
    const timer = setTimeout(() => setAnsweredFor(filters), FIRST_AD_WAIT_MS);
    return () => clearTimeout(timer);
  }, [filters, guessed]);

  useEffect(() => feed.chooseAgain(), [feed, personalisedAds]);

  // The clean-up runs before the effects above, so that they never fetch for the filters before.
  useEffect(() => {
    if (inSight) feed.want({ category: filters.category, type: filters.type, near, lastSlot, guessed });
    return () => feed.want();
  }, [feed, filters, near, lastSlot, guessed, inSight]);

  return {
    feed,
    /** Call when the member pulls to refresh. */
    restart: () => online && feed.restart(locate()),
    /** For the view that the list fills. */
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => follow({ height: nativeEvent.layout.height }),
    listProps: {
      ref: list,
      data: rows,
      ...(waiting && { onEndReached: undefined }),
      onCommitLayoutEffect: () => follow(),
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        follow({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
