import {
  adDay,
  adRunsUntil,
  adStatus,
  AD_TOKEN_LIFE_MS,
  isBooking,
  memberDailyLimit,
} from '@marketplace/contract';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { MINUTE, SECOND, type Context } from '../../../platform';
import { isCurrent } from '../manage/versions';
import { readBookings, recentViews } from '../planning/bookings';
import type { Traffic } from '../planning/traffic';
import { adCampaigns, adVersions, type AdCampaignRow, type AdVersionRow } from '../tables';
import { campaignChanges, campaignProgress, type Progress } from './changes';
import { fitsView, type View } from './targeting';
import { planTurns, type Turn } from './turns';

/** Every call scans the fields up to `radiusKm`. A literal gives all ads one shape, which V8 reads far faster than a row. */
const toPooled = (
  campaign: AdCampaignRow,
  versions: AdVersionRow[],
  turn: Turn | undefined,
  today: string,
  viewsToday: number,
  showUntil: Date,
) => ({
  id: campaign.id,
  weight: campaign.weight,
  memberDailyCap: memberDailyLimit(campaign),
  categories: campaign.categories,
  listingTypes: campaign.listingTypes,
  interests: campaign.interests,
  lat: campaign.lat,
  lng: campaign.lng,
  radiusKm: campaign.radiusKm,
  totalViews: campaign.totalViews,
  turn,
  viewsToday,
  today,
  showUntil,
  campaign,
  versions,
});
export type PooledAd = ReturnType<typeof toPooled>;

interface Snapshot {
  running: PooledAd[];
  /** The running ads that fit each view asked for so far. */
  byView: Map<string, PooledAd[]>;
  readAt: number;
  /** The first moment at which the clock alone could start or stop an ad, or the bookings are planned again. */
  goodUntil: number;
}

/** Leaves a view made at the last moment as long again to be delivered. */
export const LONGEST_SHOWING_MS = AD_TOKEN_LIFE_MS / 2;

// A booking with no turn is finished, or its target is gone. Targets are also checked as an ad is chosen.
const isRunning = ({ campaign, totalViews, viewsToday, turn }: PooledAd, now: Date) =>
  adStatus(campaign, { totalViews, viewsToday, allowed: turn?.allowed ?? 0 }, now) === 'running';

async function readSnapshot(ctx: Context, readTraffic: () => Promise<Traffic>): Promise<Snapshot> {
  const now = ctx.clock.now();
  const readAt = now.getTime();
  const live = and(
    eq(adCampaigns.state, 'live'),
    or(isNull(adCampaigns.endsAt), gt(adCampaigns.endsAt, now)),
  );
  const rows = await ctx.db
    .select({ ad: adCampaigns, version: adVersions, recent: recentViews(ctx) })
    .from(adCampaigns)
    .innerJoin(adVersions, and(eq(adVersions.adId, adCampaigns.id), isCurrent))
    .where(live)
    .orderBy(adCampaigns.createdAt, adCampaigns.id);
  const byId = new Map(rows.map((row) => [row.ad.id, { ...row, versions: new Array<AdVersionRow>() }]));
  for (const { ad, version } of rows) byId.get(ad.id)?.versions.push(version);
  const campaigns = [...byId.values()].map(({ ad }) => ad);
  const turns = campaigns.some(isBooking)
    ? await planTurns(await readBookings(ctx), await readTraffic(), readAt)
    : undefined;
  const latest = new Date(readAt + LONGEST_SHOWING_MS);
  const running = [...byId.values()]
    .map(({ ad, versions, recent }) => {
      const today = adDay(now, ad.timeZone);
      const showUntil = adRunsUntil(ad, now, latest);
      return toPooled(ad, versions, turns?.get(ad.id), today, recent?.[today] ?? 0, showUntil);
    })
    .filter((ad) => isRunning(ad, now));

  const goodUntil = campaigns
    .flatMap((ad) => [ad.startsAt?.getTime() ?? 0, ad.endsAt?.getTime() ?? 0])
    .filter((moment) => moment > readAt)
    .reduce((first, moment) => Math.min(first, moment), readAt - (readAt % MINUTE) + MINUTE);
  return { running, byView: new Map(), readAt, goodUntil };
}

function applyProgress(snapshot: Snapshot, news: Progress[], now: Date): void {
  for (const { adId, totalViews, day, viewsThatDay } of news) {
    const ad = snapshot.running.find(({ id }) => id === adId);
    if (!ad) continue;
    ad.totalViews = Math.max(ad.totalViews, totalViews);
    if (day === ad.today) ad.viewsToday = Math.max(ad.viewsToday, viewsThatDay);
    if (ad.turn && ad.totalViews >= ad.turn.replanAt) snapshot.goodUntil = 0;
    if (isRunning(ad, now)) continue;
    snapshot.running = snapshot.running.filter((other) => other !== ad);
    snapshot.byView.clear();
  }
}

/** The ads running now. It only decides what is offered: the database decides what counts. */
export class AdPool {
  private snapshot?: Promise<Snapshot>;

  constructor(
    private readonly ctx: Context,
    private readonly readTraffic: () => Promise<Traffic>,
  ) {
    const forget = () => (this.snapshot = undefined);
    ctx.bus.subscribe(campaignChanges, forget);
    ctx.bus.onGap(forget);
    ctx.bus.subscribe(campaignProgress, (news) => {
      this.snapshot?.then((snapshot) => applyProgress(snapshot, news, ctx.clock.now())).catch(forget);
    });
  }

  async running(view: View): Promise<PooledAd[]> {
    const { running, byView } = await this.current();
    const key = `${view.category} ${view.listingType}`;
    const ads = byView.get(key) ?? running.filter((ad) => fitsView(ad, view));
    byView.set(key, ads);
    return ads;
  }

  private async current(): Promise<Snapshot> {
    const known = this.snapshot;
    const snapshot = await known?.catch(() => undefined);
    if (snapshot && this.holds(snapshot)) return snapshot;
    // Calls that find it outdated together share one read.
    if (this.snapshot === known) this.snapshot = undefined;
    return (this.snapshot ??= readSnapshot(this.ctx, this.readTraffic));
  }

  private holds({ readAt, goodUntil }: Snapshot): boolean {
    const now = this.ctx.clock.now().getTime();
    return now < goodUntil && (this.ctx.bus.connected || now < readAt + SECOND);
  }
}
