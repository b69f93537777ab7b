import { LISTINGS_PER_AD } from '@marketplace/contract';

/**
 * A listing, or a slot's number from 1. Neither is wrapped, so a new page leaves the rows on screen alone.
 * Each slot has its row whether or not an ad fills it, so that no listing ever changes index.
 */
export type FeedRow<Listing extends object> = Listing | number | 'heading';

/** A heading stands before the listing at `headingAt`, and does not count as a card. */
export function withSlots<Listing extends object>(
  listings: readonly Listing[],
  headingAt = -1,
): FeedRow<Listing>[] {
  return listings.flatMap((listing, index) => {
    const slot = (index + 1) / LISTINGS_PER_AD;
    const rows: FeedRow<Listing>[] = index === headingAt ? ['heading', listing] : [listing];
    return Number.isInteger(slot) ? [...rows, slot] : rows;
  });
}

export const slotCount = (listings: number) => Math.floor(listings / LISTINGS_PER_AD);

/** A vertical stretch of the list's content. */
export interface Span {
  top: number;
  bottom: number;
}

/** Where the slots lie in relation to the screen. */
export interface Position {
  /** It and all later slots can change height without moving anything in sight. */
  firstBelow: number;
  /** The slots of which at least half is on screen. */
  inView: number[];
}

/** A fling covers about this much between a decision and its frame. */
const SAFETY_MARGIN = 120;

/** `banners` holds each slot's span, in order. An empty slot has no height. */
export function locateSlots(banners: Span[], screen: Span): Position {
  const inView = banners.flatMap(({ top, bottom }, index) => {
    const shown = Math.min(bottom, screen.bottom) - Math.max(top, screen.top);
    return bottom > top && shown >= (bottom - top) / 2 ? [index + 1] : [];
  });
  return { inView, firstBelow: 1 + banners.filter(({ top }) => top < screen.bottom + SAFETY_MARGIN).length };
}
