import { type AdSlotQuery, type Geo, MAX_ADS_PER_CALL } from '@marketplace/contract';
import { Image } from 'expo-image';
import { createStore } from 'zustand';
import { serverUrl } from '@/shared/serverUrl';
import { isWaiting, queueAdEvent } from '../counting/eventQueue';
import * as board from './board';
import { fetchAds, fetchEnds } from './fetchAds';
import type { Position } from './slots';

export interface Demand extends Pick<AdSlotQuery, 'category' | 'type'> {
  near: Geo | null;
  /** 0 while no ads can be fetched. */
  lastSlot: number;
  /** The listings are still on their way, so their slots may not exist. */
  guessed?: boolean;
}

export type Dismissal = 'hidden' | 'reported';

/** Pictures further on would compete with the listings' own on a slow network. */
const PICTURES_AHEAD = 2;
const CHECK_AGAIN_MS = 3000;

/** Keeps the slots below the screen filled, for one list. */
export class AdFeed {
  readonly board = createStore(() => board.EMPTY_BOARD);
  /** By ad id. */
  readonly dismissals = createStore<Partial<Record<string, Dismissal>>>(() => ({}));

  private demand?: Demand;
  private readonly counted = { view: new Set<string>(), click: new Set<string>() };
  private readonly pictures = new Set<string>();
  /** `doubted` if a recall came while it was under way. */
  private request?: { doubted: boolean };
  /** After a call that fell short, the next one waits until the member has scrolled on. */
  private restsAt?: number;
  private askedUpTo = -1;
  private onAnswer?: () => void;
  private nextEnd?: ReturnType<typeof setTimeout>;
  private nextCheck?: ReturnType<typeof setTimeout>;

  /** With no demand, the list is out of sight. */
  want(demand?: Demand): void {
    this.demand = demand;
    this.restsAt = undefined;
    this.update();
  }

  moveTo(position: Position): void {
    this.update((current) => board.moveTo(current, position));
  }

  /** `onAnswer` hears whenever the server has answered, with ads or without. */
  restart(position: Position, onAnswer = this.onAnswer): void {
    this.onAnswer = onAnswer;
    this.askedUpTo = -1;
    this.abandonRequest();
    this.update((current) => board.restart(current, position));
  }

  /** For a change in what ads may be chosen by. */
  chooseAgain(): void {
    this.abandonRequest();
    this.update((current) => board.dropAhead(current, () => true));
  }

  /** Asks the server which of the ads held may stay, and asks again until it answers. */
  check(): void {
    clearTimeout(this.nextCheck);
    if (this.request) this.request.doubted = true;
    const ads = board.liveAds(this.board.getState());
    if (ads.length === 0) return;
    fetchEnds(ads).then(
      (ends) => this.update((current) => board.shorten(current, ends)),
      () => {
        if (this.demand?.lastSlot) this.nextCheck = setTimeout(() => this.check(), CHECK_AGAIN_MS);
      },
    );
  }

  dismiss(adId: string, how: Dismissal | undefined): void {
    this.dismissals.setState({ [adId]: how });
    this.restsAt = this.board.getState().frontier;
    this.update();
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

  private update(change = (current: board.Board) => current): void {
    const dismissed = this.dismissals.getState();
    const changed = board.expire(change(this.board.getState()), Date.now());
    const next = board.dropAhead(changed, (ad) => dismissed[ad.id] !== undefined);
    this.board.setState(next, true);
    this.watchEnds(next);
    if (!this.demand?.lastSlot) return;
    if (!this.demand.guessed) this.loadPictures(next);
    void this.fill(next, this.demand);
  }

  private watchEnds(current: board.Board): void {
    clearTimeout(this.nextEnd);
    const ends = board.liveAds(current).map(({ endsAt }) => endsAt);
    if (ends.length === 0 || !this.demand) return;
    this.nextEnd = setTimeout(() => this.update(), Math.min(...ends) - Date.now());
  }

  /** Nothing waits for these: a banner whose picture is late shows its placeholder. */
  private loadPictures({ placements, frontier }: board.Board): void {
    for (let slot = frontier; slot < frontier + PICTURES_AHEAD; slot++) {
      const url = placements.get(slot)?.ad.imageUrl;
      if (!url || this.pictures.has(url)) continue;
      this.pictures.add(url);
      Image.prefetch(serverUrl(url)).catch(() => false);
    }
  }

  private async fill(current: board.Board, { category, type, near, lastSlot, guessed }: Demand) {
    const slots = board.openSlots(current, lastSlot);
    if (slots[0] === undefined || this.request || this.restsAt === current.frontier) return;

    const request = (this.request = { doubted: false });
    const after = board.adBefore(current, slots[0]);
    // The forecast counts each slot once, and only one that is likely to exist.
    const again = slots.filter((slot) => guessed || slot <= this.askedUpTo).length || undefined;
    if (!guessed) this.askedUpTo = Math.max(this.askedUpTo, ...slots);
    const ads = await fetchAds(
      { count: slots.length, again, category, type, after, held: this.held(current) },
      near,
    );
    if (this.request !== request) return;
    this.request = undefined;

    const usable = ads.filter((ad) => !this.dismissals.getState()[ad.id] && Date.now() < ad.endsAt);
    const sameDemand = this.demand?.lastSlot === lastSlot && this.demand.guessed === guessed;
    if (usable.length < slots.length && sameDemand) this.restsAt = current.frontier;
    this.update((latest) => board.place(latest, usable, this.demand?.lastSlot || lastSlot));
    this.onAnswer?.();
    if (request.doubted) this.check();
  }

  /** Ads whose views the server does not know of yet, which it sets against the member's daily cap. */
  private held({ placements }: board.Board): string | undefined {
    const ads = [...placements.values()]
      .filter(({ gone, outdated }) => !gone && !outdated)
      .map(({ ad }) => ad);
    const unsent = ads.filter(({ token }) => !this.counted.view.has(token) || isWaiting(token));
    return (
      unsent
        .slice(-MAX_ADS_PER_CALL)
        .map(({ id }) => id)
        .join() || undefined
    );
  }
}
