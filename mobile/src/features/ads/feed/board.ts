import type { ServedAd } from '@marketplace/contract';
import type { Position } from './slots';

export interface ReadyAd extends ServedAd {
  /** By the device's clock. */
  fetchedAt: number;
}

interface Placement {
  ad: ReadyAd;
  /** `outdated` is left on screen by a refresh until its successor arrives; `gone` has ended or failed. */
  state: 'current' | 'outdated' | 'gone';
}

/** Which ad is in which slot. No function here changes the height of a slot that is not below the screen. */
export interface Board extends Position {
  placements: ReadonlyMap<number, Placement>;
  /** The first slot that the member has never come to. Earlier ones keep their ad, or stay skipped. */
  frontier: number;
}

export const EMPTY_BOARD: Board = { placements: new Map(), frontier: 1, firstBelow: 1, inView: [] };

const SLOTS_AHEAD = 2;
/** An ad that waited this long below the screen may have been paused, so it is chosen again. */
const FRESH_MS = 5 * 60_000;

export const endOf = (ad: ReadyAd) => ad.fetchedAt + ad.showForMs;

function edit(board: Board, change: (placement: Placement, slot: number) => Placement | undefined): Board {
  const placements = new Map<number, Placement>();
  for (const [slot, placement] of board.placements) {
    const changed = change(placement, slot);
    if (changed) placements.set(slot, changed);
  }
  return { ...board, placements };
}

export const moveTo = (board: Board, position: Position): Board => ({
  ...board,
  ...position,
  frontier: Math.max(board.frontier, position.firstBelow),
});

/** Begins the list again, for a refresh or new filters. `position` is that of the top of the list. */
export const restart = (board: Board, position: Position): Board =>
  edit({ ...board, ...position, frontier: position.firstBelow }, (placement, slot) => {
    if (slot >= position.firstBelow) return undefined;
    return placement.state === 'gone' ? placement : { ...placement, state: 'outdated' };
  });

/** Drops the ads not yet reached if any of them is unwanted: all, since each was chosen to follow the last. */
export function dropAhead(board: Board, unwanted: (ad: ReadyAd) => boolean): Board {
  const isAhead = (slot: number) => slot >= board.frontier;
  if (![...board.placements].some(([slot, { ad }]) => isAhead(slot) && unwanted(ad))) return board;
  return edit(board, (placement, slot) => (isAhead(slot) ? undefined : placement));
}

/** Takes ads away. Below the screen their slots close; elsewhere they keep their height. */
export const withdraw = (board: Board, unwanted: (ad: ReadyAd) => boolean): Board =>
  edit(dropAhead(board, unwanted), (placement, slot) => {
    if (placement.state === 'gone' || !unwanted(placement.ad)) return placement;
    return slot >= board.firstBelow ? undefined : { ...placement, state: 'gone' };
  });

export const expire = (board: Board, now: number) =>
  withdraw(
    dropAhead(board, (ad) => now >= ad.fetchedAt + FRESH_MS),
    (ad) => now >= endOf(ad),
  );

/** The slots to fetch ads for, in order, up to `lastSlot`. */
export function openSlots({ placements, frontier }: Board, lastSlot: number): number[] {
  const outdated = [...placements].filter(([, { state }]) => state === 'outdated').map(([slot]) => slot);
  const ahead = Array.from({ length: SLOTS_AHEAD }, (_, step) => frontier + step);
  return [...outdated, ...ahead.filter((slot) => !placements.has(slot))].filter((slot) => slot <= lastSlot);
}

/** The id of the nearest ad above a slot. */
export const adBefore = ({ placements }: Board, slot: number) =>
  [...placements].filter(([other]) => other < slot).at(-1)?.[1].ad.id;

/** Puts ads into the slots that are open by now, which are later ones if the member has scrolled on. */
export function place(board: Board, ads: ReadyAd[], lastSlot: number): Board {
  const placements = new Map(board.placements);
  openSlots(board, lastSlot).forEach((slot, index) => {
    // An outdated ad with no successor stays, since taking it away would move the screen.
    const ad = ads[index] ?? placements.get(slot)?.ad;
    if (ad) placements.set(slot, { ad, state: 'current' });
  });
  return { ...board, placements };
}
