import type { ServedAd } from '@marketplace/contract';
import type { Position } from './slots';

/** Its times are by the device's clock. */
export interface ReadyAd extends ServedAd {
  fetchedAt: number;
  endsAt: number;
}

interface Placement {
  ad: ReadyAd;
  /** It has ended or was recalled, and a notice keeps its height. */
  gone?: boolean;
  /** It stays only until its successor arrives. */
  outdated?: boolean;
}

/** Which ad is in which slot. No function here changes the height of a slot that is not below the screen. */
export interface Board extends Position {
  placements: ReadonlyMap<number, Placement>;
  /** The first slot that the member has never come to. Earlier ones keep their ad, or stay skipped. */
  frontier: number;
}

export const EMPTY_BOARD: Board = { placements: new Map(), frontier: 1, firstBelow: 1, inView: [] };

/** More than the listings that are loaded ahead have, so that none lacks its banner should the network go. */
const SLOTS_AHEAD = 6;
/** An ad that waited this long below the screen is chosen again, since the plan has moved on. */
const FRESH_MS = 5 * 60_000;

function edit(board: Board, change: (placement: Placement, slot: number) => Placement | undefined): Board {
  const placements = new Map<number, Placement>();
  for (const [slot, placement] of board.placements) {
    const changed = change(placement, slot);
    if (changed) placements.set(slot, changed);
  }
  return { ...board, placements };
}

/** An ad that the member comes to is theirs to read, even if its successor is on the way. */
export const moveTo = (board: Board, position: Position): Board =>
  edit(
    { ...board, ...position, frontier: Math.max(board.frontier, position.firstBelow) },
    (placement, slot) =>
      placement.outdated && slot >= board.frontier && slot < position.firstBelow
        ? { ad: placement.ad }
        : placement,
  );

/** Begins the list again, for a refresh or new filters. `position` is that of the top of the list. */
export const restart = (board: Board, position: Position): Board =>
  edit({ ...board, ...position, frontier: position.firstBelow }, (placement, slot) =>
    slot >= position.firstBelow ? undefined : { ...placement, outdated: true },
  );

/** Drops the unwanted ads that the member has not yet come to. */
export const dropAhead = (board: Board, unwanted: (ad: ReadyAd) => boolean): Board =>
  edit(board, (placement, slot) =>
    slot >= board.frontier && unwanted(placement.ad) ? undefined : placement,
  );

/** Brings forward the ends of ads, by token. */
export const shorten = (board: Board, ends: ReadonlyMap<string, number>): Board =>
  edit(board, (placement) => {
    const endsAt = ends.get(placement.ad.token) ?? Infinity;
    return endsAt < placement.ad.endsAt ? { ...placement, ad: { ...placement.ad, endsAt } } : placement;
  });

/** Takes ended ads away. Below the screen their slots close; elsewhere they keep their height. */
export const expire = (board: Board, now: number) =>
  edit(board, (placement, slot) => {
    const { ad, gone, outdated } = placement;
    if (gone) return placement;
    if (now >= ad.endsAt) return slot >= board.firstBelow ? undefined : { ...placement, gone: true };
    const isStale = slot >= board.frontier && now >= ad.fetchedAt + FRESH_MS;
    return isStale && !outdated ? { ad, outdated: true } : placement;
  });

export const liveAds = ({ placements }: Board) =>
  [...placements.values()].filter(({ gone }) => !gone).map(({ ad }) => ad);

/** The slots to fetch ads for, in order, up to `lastSlot`. */
export function openSlots({ placements, frontier }: Board, lastSlot: number): number[] {
  const outdated = [...placements].filter(([, placement]) => placement.outdated).map(([slot]) => slot);
  const ahead = Array.from({ length: SLOTS_AHEAD }, (_, step) => frontier + step);
  return [...outdated, ...ahead.filter((slot) => !placements.has(slot))]
    .filter((slot) => slot <= lastSlot)
    .sort((one, other) => one - other);
}

/** The id of the nearest ad above a slot. */
export const adBefore = ({ placements }: Board, slot: number) =>
  placements.get(Math.max(...[...placements.keys()].filter((other) => other < slot)))?.ad.id;

/** Puts ads into the slots that are open by now, which are later ones if the member has scrolled on. */
export function place(board: Board, ads: ReadyAd[], lastSlot: number): Board {
  const placements = new Map(board.placements);
  openSlots(board, lastSlot).forEach((slot, index) => {
    const [ad, before] = [ads[index], placements.get(slot)];
    if (ad) placements.set(slot, { ad });
    // An outdated ad with no successor stays, since taking it away would move the screen.
    else if (before) placements.set(slot, { ...before, outdated: false });
  });
  return { ...board, placements };
}
