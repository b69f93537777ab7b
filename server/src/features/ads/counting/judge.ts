import { adDay, adScheduleGap, memberDailyLimit } from '@marketplace/contract';
import type { AdCampaignRow, adSpentTokens } from '../tables';
import type { FigureChange } from './figures';
import type { Slot } from './tokens';

export interface SlotEvent {
  slot: Slot;
  kind: 'view' | 'click';
  at: Date;
}

type SpentToken = typeof adSpentTokens.$inferSelect;

/** What the database holds under the locks. Judging updates it in place. */
export interface Ledger {
  memberId: string;
  ads: AdCampaignRow[];
  days: { adId: string; day: string; views: number }[];
  spent: SpentToken[];
}

const wasOpen = (ad: AdCampaignRow, at: Date) =>
  (ad.state === 'live' || (ad.stoppedAt !== null && at < ad.stoppedAt)) && !adScheduleGap(ad, at);

const below = (count: number, cap: number | null) => cap === null || count < cap;

function spendOnView(ledger: Ledger, ad: AdCampaignRow, { slot, at }: SlotEvent): SpentToken | undefined {
  const day = adDay(at, ad.timeZone);
  const onThatDay = (row: { adId: string; day: string }) => row.adId === ad.id && row.day === day;
  const figures = ledger.days.find(onThatDay) ?? { adId: ad.id, day, views: 0 };
  const withinCaps =
    below(ad.totalViews, ad.totalCap) &&
    below(figures.views, ad.dailyCap) &&
    below(ledger.spent.filter(onThatDay).length, memberDailyLimit(ad));
  if (!withinCaps) return undefined;

  const token = { id: slot.id, adId: ad.id, memberId: ledger.memberId, day, clicked: false, viewedAt: at };
  if (!ledger.days.includes(figures)) ledger.days.push(figures);
  ad.totalViews++;
  figures.views++;
  ledger.spent.push(token);
  return token;
}

/** Decides which events count. A click stands on a view: it brings its own, and falls if that one cannot count. */
export function judgeEvents(ledger: Ledger, events: SlotEvent[]) {
  const views: { ad: AdCampaignRow; day: string; slot: Slot }[] = [];
  const figures: FigureChange[] = [];
  const changed = new Set<SpentToken>();

  for (const event of events) {
    const ad = ledger.ads.find(({ id }) => id === event.slot.adId);
    if (!ad || !wasOpen(ad, event.at)) continue;
    const earlier = ledger.spent.find(({ id }) => id === event.slot.id);
    const token = earlier ?? spendOnView(ledger, ad, event);
    if (!token) continue;
    const row = { adId: ad.id, versionId: event.slot.versionId, day: token.day };
    if (!earlier) {
      views.push({ ad, day: token.day, slot: event.slot });
      figures.push({ ...row, views: 1 });
      changed.add(token);
    }
    if (event.kind === 'click' && !token.clicked) {
      token.clicked = true;
      // On its view's day, so that no day has more clicks than views.
      figures.push({ ...row, clicks: 1 });
      changed.add(token);
    }
  }
  return { views, figures, tokens: [...changed] };
}
