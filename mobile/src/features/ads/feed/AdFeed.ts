import { type AdSlotQuery, type Geo, MAX_ADS_PER_CALL } from '@marketplace/contract';
import { createStore } from 'zustand';
import { isWaiting, queueAdEvent } from '../counting/eventQueue';
import * as board from './board';
import { fetchAds } from './fetchAds';
import type { Position } from './slots';

export interface Demand extends Pick<AdSlotQuery, 'category' | 'type'> {
  near: Geo | null;
  /** 0 while no ads are to be fetched. */
  lastSlot: number;
}

export type Dismissal = 'hidden' | 'reported';

/** Keeps the slots just below the screen filled, for one list. */
export class AdFeed {
  readonly board = createStore(() => board.EMPTY_BOARD);
  /** By ad id. */
  readonly dismissals = createStore<Partial<Record<string, Dismissal>>>(() => ({}));

  private demand: Demand = { near: null, lastSlot: 0 };
  private readonly counted = { view: new Set<string>(), click: new Set<string>() };
  private request?: symbol;
  /** After a call that fell short, the next one waits until the member has scrolled on. */
  private restsAt?: number;
  private askedUpTo = -1;
  private nextEnd?: ReturnType<typeof setTimeout>;

  want(demand: Demand): void {
    this.demand = demand;
    this.restsAt = undefined;
    this.update((current) => current);
  }

  moveTo(position: Position): void {
    this.update((current) => board.moveTo(current, position));
  }

  restart(position: Position): void {
    this.askedUpTo = -1;
    this.abandonRequest();
    this.update((current) => board.restart(current, position));
  }

  /** For a change in what ads may be chosen by. */
  chooseAgain(): void {
    this.abandonRequest();
    this.update((current) => board.dropAhead(current, () => true));
  }

  withdraw(token: string): void {
    this.restsAt = this.board.getState().frontier;
    this.update((current) => board.withdraw(current, (ad) => ad.token === token));
  }

  dismiss(adId: string, how: Dismissal | undefined): void {
    this.dismissals.setState({ [adId]: how });
    this.restsAt = this.board.getState().frontier;
    this.update((current) => current);
  }

  count(token: string, kind: 'view' | 'click'): void {
    if (this.counted[kind].has(token)) return;
    this.counted[kind].add(token);
    this.counted.view.add(token);
    queueAdEvent(token, kind);
  }

  private abandonRequest(): void {
    this.request = undefined;
    this.restsAt = undefined;
  }

  private update(change: (current: board.Board) => board.Board): void {
    const dismissed = this.dismissals.getState();
    const changed = board.expire(change(this.board.getState()), Date.now());
    const next = board.dropAhead(changed, (ad) => dismissed[ad.id] !== undefined);
    this.board.setState(next, true);
    this.watchEnds(next);
    void this.fill(next);
  }

  private watchEnds({ placements }: board.Board): void {
    clearTimeout(this.nextEnd);
    const ends = [...placements.values()]
      .filter(({ state }) => state !== 'gone')
      .map(({ ad }) => board.endOf(ad));
    if (ends.length === 0 || this.demand.lastSlot === 0) return;
    this.nextEnd = setTimeout(() => this.update((current) => current), Math.min(...ends) - Date.now());
  }

  private async fill(current: board.Board): Promise<void> {
    const { category, type, near, lastSlot } = this.demand;
    const slots = board.openSlots(current, lastSlot);
    if (slots[0] === undefined || this.request || this.restsAt === current.frontier) return;

    const request = (this.request = Symbol());
    const after = board.adBefore(current, slots[0]);
    const again = slots.filter((slot) => slot <= this.askedUpTo).length || undefined;
    this.askedUpTo = Math.max(this.askedUpTo, ...slots);
    const ads = await fetchAds(
      { count: slots.length, again, category, type, after, held: this.held(current) },
      near,
    );
    if (this.request !== request) return;
    this.request = undefined;

    const usable = ads.filter((ad) => !this.dismissals.getState()[ad.id] && Date.now() < board.endOf(ad));
    if (usable.length < slots.length && this.demand.lastSlot > 0) this.restsAt = current.frontier;
    this.update((latest) => board.place(latest, usable, this.demand.lastSlot));
  }

  /** Ads whose views the server does not know of yet, which it sets against the member's daily cap. */
  private held({ placements }: board.Board): string | undefined {
    const ads = [...placements.values()].filter(({ state }) => state === 'current').map(({ ad }) => ad);
    const unsent = ads.filter(({ token }) => !this.counted.view.has(token) || isWaiting(token));
    return (
      unsent
        .slice(-MAX_ADS_PER_CALL)
        .map(({ id }) => id)
        .join() || undefined
    );
  }
}
