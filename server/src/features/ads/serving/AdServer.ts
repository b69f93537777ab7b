import { type AdSlotQuery, type Geo, type ServedAd } from '@marketplace/contract';
import { orNotFound, type Context, type Viewer } from '../../../platform';
import { isCounted, type Counters } from '../counting/events';
import { hourOf, interestsForAds, trafficRow } from '../counting/traffic';
import { lookOf } from '../manage/versions';
import type { TrafficReader } from '../planning/TrafficReader';
import { readMemberHistory } from './history';
import { AdPool, type PooledAd } from './pool';
import { evenSequence, pickByWeight } from './rotation';
import { fitsMember, reasonsFor, type Audience } from './targeting';
import { closedTo } from './targets';
import { pickBooking, type Turn } from './turns';

/** After this many rounds that drew a closed target, all targets are checked in one query. */
const NARROW_CHECKS = 2;
/** A member's later banners of a day are all recorded at this depth. */
const DEEPEST = 200;

const hasTurn = (ad: PooledAd): ad is PooledAd & { turn: Turn } => ad.turn !== undefined;

export class AdServer {
  private readonly pool: AdPool;
  private readonly drawFirst: () => number;
  private readonly drawNext: () => number;

  constructor(
    private readonly ctx: Context,
    private readonly counters: Counters,
    traffic: TrafficReader,
    private readonly random = Math.random,
  ) {
    this.pool = new AdPool(ctx, () => counters.tally.flush().then(() => traffic.read(ctx)));
    this.drawFirst = evenSequence(random());
    this.drawNext = evenSequence(random());
  }

  async serve(viewer: Viewer, near: Geo | null, request: AdSlotQuery): Promise<ServedAd[]> {
    const audience: Audience = {
      category: request.category,
      listingType: request.type,
      interests: interestsForAds(viewer),
      place: viewer.personalisedAds ? near : null,
    };
    const fitting = (await this.pool.running(audience)).filter((ad) => fitsMember(ad, audience));
    const { slots, depth } = await this.fillSlots(viewer.id, fitting, request);

    const servedAt = this.ctx.clock.now();
    if (isCounted(viewer)) {
      const asked = Math.max(0, request.count - (request.again ?? 0));
      const hour = hourOf(servedAt);
      this.counters.tally.add({
        served: slots.map(({ id, today }) => ({ adId: id, day: today, served: 1 })),
        traffic: [
          {
            ...trafficRow(viewer, audience, servedAt, audience.interests),
            slots: asked,
            filled: slots.length,
          },
        ],
        depths: Array.from({ length: asked }, (_, index) => ({
          hour,
          depth: Math.min(depth + index, DEEPEST),
        })),
      });
    }
    return slots.map(({ campaign: ad, versions, showUntil }) => {
      const version = orNotFound(versions[Math.floor(this.random() * versions.length)]);
      return {
        id: ad.id,
        versionId: version.id,
        ...lookOf(version, 'banner'),
        link: ad.link,
        advertiser: ad.advertiser,
        token: this.counters.tokens.issue(viewer.id, {
          ...audience,
          adId: ad.id,
          versionId: version.id,
          servedAt,
        }),
        reasons: reasonsFor(ad, audience),
        showUntil: showUntil.toISOString(),
        showForMs: Math.max(0, showUntil.getTime() - servedAt.getTime()),
      };
    });
  }

  /** A booking that needs the slot, or else a filler, or else the booking that stood back for one. */
  private pick(ads: PooledAd[], previousId: string | undefined): PooledAd | undefined {
    const bookings = ads.filter(hasTurn);
    const booked = pickBooking(bookings, previousId);
    if (booked) return booked;
    const fillers = bookings.length > 0 ? ads.filter((ad) => !hasTurn(ad)) : ads;
    const draw = previousId ? this.drawNext() : this.drawFirst();
    return pickByWeight(fillers, previousId, draw, this.random()) ?? bookings[0];
  }

  private async fillSlots(memberId: string, fitting: PooledAd[], { count, after, held }: AdSlotQuery) {
    const slots: PooledAd[] = [];
    if (!fitting[0]) return { slots, depth: 0 };
    const { roomFor, bannersOn } = await readMemberHistory(this.ctx, memberId, held);
    const filled = { slots, depth: bannersOn(fitting[0].today) };
    let open = fitting.filter((ad) => roomFor(ad) > 0);
    const checked = new Set<string>();

    for (let round = 0; ; round++) {
      while (slots.length < count) {
        const usedUp = slots.filter((ad) => slots.filter((other) => other === ad).length >= roomFor(ad));
        const choices = usedUp.length > 0 ? open.filter((ad) => !usedUp.includes(ad)) : open;
        const ad = this.pick(choices, slots.at(-1)?.id ?? after);
        if (!ad) break;
        slots.push(ad);
      }

      const unchecked = (round < NARROW_CHECKS ? slots : open)
        .filter((ad) => ad.campaign.targetKind !== null && !checked.has(ad.id))
        .map((ad) => ad.id);
      if (unchecked.length === 0) return filled;
      const closed = await closedTo(this.ctx, memberId, unchecked);
      if (closed.size === 0) return filled;
      for (const id of unchecked) checked.add(id);
      open = open.filter((ad) => !closed.has(ad.id));
      // Slots before the first closed one stay, or the redraw would skew the shares.
      const firstClosed = slots.findIndex((ad) => closed.has(ad.id));
      if (firstClosed >= 0) slots.length = firstClosed;
    }
  }
}
