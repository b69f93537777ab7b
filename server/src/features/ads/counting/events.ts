import { adDay, type AdEvent } from '@marketplace/contract';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { DAY, type Context, type Viewer } from '../../../platform';
import { lockMembers } from '../../accounts';
import { campaignProgress } from '../serving/changes';
import { adCampaigns, adDays, adSpentTokens, type AdCampaignRow } from '../tables';
import { addFigures } from './figures';
import { judgeEvents, type Ledger, type SlotEvent } from './judge';
import { recordReach } from './reach';
import type { Tally } from './Tally';
import type { SlotTokens } from './tokens';
import { trafficRow } from './traffic';

/** The member's lock guards their tokens and reach, and each ad's lock its caps, across all instances. */
async function lockLedger(ctx: Context, memberId: string, adIds: string[]): Promise<Ledger | undefined> {
  const [member] = await lockMembers(ctx, [memberId]);
  if (!member || member.purgedAt) return undefined;
  const spent = await ctx.db
    .select()
    .from(adSpentTokens)
    .where(and(eq(adSpentTokens.memberId, memberId), inArray(adSpentTokens.adId, adIds)));
  const ads = await ctx.db
    .select()
    .from(adCampaigns)
    .where(inArray(adCampaigns.id, adIds))
    .orderBy(adCampaigns.id)
    .for('no key update');
  const days = await ctx.db
    .select({ adId: adDays.adId, day: adDays.day, views: adDays.views })
    .from(adDays)
    .where(and(inArray(adDays.adId, adIds), gte(adDays.day, adDay(ctx.clock.after(-2 * DAY), 'UTC'))));
  return { memberId, ads, days, spent };
}

async function saveTotals(ctx: Context, { days }: Ledger, viewed: AdCampaignRow[]): Promise<void> {
  const totals = viewed.map(({ id, totalViews }) => sql`(${id}::uuid, ${totalViews}::integer)`);
  await ctx.db.execute(sql`
    update ${adCampaigns} set total_views = counted.views
    from (values ${sql.join(totals, sql`, `)}) counted (id, views) where ${adCampaigns.id} = counted.id`);

  const news = viewed
    .filter((ad) => ad.totalCap !== null || ad.dailyCap !== null)
    .flatMap(({ id, totalViews }) =>
      days
        .filter(({ adId }) => adId === id)
        .map(({ day, views }) => ({ adId: id, totalViews, day, viewsThatDay: views })),
    );
  if (news.length > 0) await ctx.bus.publish(ctx, campaignProgress, news);
}

/** What serving and counting share within one server. */
export interface Counters {
  tokens: SlotTokens;
  tally: Tally;
}

/** Admins look at ads to check them, so nothing that they do is billed or planned by. */
export const isCounted = (viewer: Viewer) => viewer.role !== 'admin';

export async function countEvents(
  outer: Context,
  { tokens, tally }: Counters,
  viewer: Viewer,
  sent: AdEvent[],
) {
  if (!isCounted(viewer)) return;
  const memberId = viewer.id;
  const now = outer.clock.now();
  const events = sent.flatMap(({ token, kind, ageMs = 0 }): SlotEvent[] => {
    const slot = tokens.read(memberId, token, now);
    return slot
      ? [{ slot, kind, at: new Date(Math.max(slot.servedAt.getTime(), now.getTime() - ageMs)) }]
      : [];
  });
  if (events.length === 0) return;

  await outer.transaction(async (ctx) => {
    const ledger = await lockLedger(ctx, memberId, [...new Set(events.map(({ slot }) => slot.adId))]);
    if (!ledger) return;
    const counted = judgeEvents(ledger, events);
    if (counted.tokens.length === 0) return;
    await ctx.db
      .insert(adSpentTokens)
      .values(counted.tokens)
      .onConflictDoUpdate({ target: adSpentTokens.id, set: { clicked: true } });
    await addFigures(ctx, counted.figures);
    if (counted.views.length === 0) return;
    const traffic = counted.views.map(({ slot }) => ({
      ...trafficRow(viewer, slot, slot.servedAt),
      views: 1,
    }));
    ctx.afterCommit(() => tally.add({ traffic }));
    await recordReach(ctx, memberId, counted.views);
    await saveTotals(ctx, ledger, [...new Set(counted.views.map(({ ad }) => ad))]);
  });
}
