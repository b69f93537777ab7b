import { starterInterestKeys, type AdSlotQuery, type Geo, type ServedAd } from '@marketplace/contract';
import { orNotFound, type Context, type Viewer } from '../../../platform';
import { isCounted, type Counters } from '../counting/events';
import { lookOf } from '../manage/versions';
import { readAllowance } from './history';
import { AdPool, type PooledAd } from './pool';
import { evenSequence, pickAd } from './rotation';
import { fitsMember, reasonsFor, type Audience } from './targeting';
import { closedTo } from './targets';

/** After this many rounds that drew a closed target, all targets are checked in one query. */
const NARROW_CHECKS = 2;

export class AdServer {
  private readonly pool: AdPool;
  private readonly nextFirstSlot: () => number;

  constructor(
    private readonly ctx: Context,
    private readonly counters: Counters,
    private readonly random = Math.random,
  ) {
    this.pool = new AdPool(ctx);
    this.nextFirstSlot = evenSequence(random());
  }

  async serve(viewer: Viewer, near: Geo | null, request: AdSlotQuery): Promise<ServedAd[]> {
    const audience: Audience = {
      category: request.category,
      listingType: request.type,
      interests: viewer.personalisedAds ? starterInterestKeys(viewer.interests) : [],
      place: viewer.personalisedAds ? near : null,
    };
    const fitting = (await this.pool.running(audience)).filter((ad) => fitsMember(ad, audience));
    if (fitting.length === 0) return [];
    const slots = await this.fillSlots(viewer.id, fitting, request);

    const now = this.ctx.clock.now();
    const served = slots.map(({ id, today }) => ({ adId: id, day: today, served: 1 }));
    if (isCounted(viewer)) this.counters.tally.add({ served });
    return slots.map(({ campaign: ad, versions, showUntil }) => {
      const version = orNotFound(versions[Math.floor(this.random() * versions.length)]);
      return {
        id: ad.id,
        ...lookOf(version),
        link: ad.link,
        advertiser: ad.advertiser,
        token: this.counters.tokens.issue(viewer.id, {
          ...audience,
          adId: ad.id,
          versionId: version.id,
          servedAt: now,
        }),
        reasons: reasonsFor(ad, audience),
        showUntil: showUntil.toISOString(),
        showForMs: Math.max(0, showUntil.getTime() - now.getTime()),
      };
    });
  }

  private async fillSlots(memberId: string, fitting: PooledAd[], { count, after, held }: AdSlotQuery) {
    const allowance = await readAllowance(this.ctx, memberId, held);
    let open = fitting.filter((ad) => allowance(ad) > 0);
    const slots: PooledAd[] = [];
    const checked = new Set<string>();

    for (let round = 0; ; round++) {
      while (slots.length < count) {
        const previousId = slots.at(-1)?.id ?? after;
        const usedUp = slots.filter((ad) => slots.filter((other) => other === ad).length >= allowance(ad));
        const choices = usedUp.length > 0 ? open.filter((ad) => !usedUp.includes(ad)) : open;
        const draw = previousId || round > 0 ? this.random() : this.nextFirstSlot();
        const ad = pickAd(choices, previousId, draw);
        if (!ad) break;
        slots.push(ad);
      }

      const unchecked = (round < NARROW_CHECKS ? slots : open)
        .filter((ad) => ad.campaign.targetKind !== null && !checked.has(ad.id))
        .map((ad) => ad.id);
      if (unchecked.length === 0) return slots;
      const closed = await closedTo(this.ctx, memberId, unchecked);
      if (closed.size === 0) return slots;
      for (const id of unchecked) checked.add(id);
      open = open.filter((ad) => !closed.has(ad.id));
      // Slots before the first closed one stay, or the redraw would skew the shares.
      const firstClosed = slots.findIndex((ad) => closed.has(ad.id));
      if (firstClosed >= 0) slots.length = firstClosed;
    }
  }
}
