import { adDay, addMonths, adPriceEarned, fold, type AdStatement } from '@marketplace/contract';
import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { orNotFound, type Context } from '../../../platform';
import { adDays, adVersions, type AdCampaignRow } from '../tables';
import { publishedAds } from './links';

type Terms = Pick<AdCampaignRow, 'price' | 'currency' | 'totalCap'>;

const monthOf = (moment: Date, { timeZone }: AdCampaignRow) => adDay(moment, timeZone).slice(0, 7);

/** Whether the ad was meant to run in the month, which puts it on the statement even with no views. */
function wasDue(ad: AdCampaignRow, month: string, viewsBefore: number): boolean {
  const ends = [ad.endsAt, ad.state === 'live' ? null : ad.stoppedAt];
  return (
    viewsBefore < (ad.totalCap ?? Infinity) &&
    [ad.publishedAt, ad.startsAt].every((start) => !start || monthOf(start, ad) <= month) &&
    // An end at midnight belongs to the day before.
    ends.every((end) => !end || monthOf(new Date(end.getTime() - 1), ad) >= month)
  );
}

/** The difference of two running totals, so that an ad's months add up to its price to the last cent. */
function chargeFor({ price, currency, totalCap }: Terms, before: number, after: number) {
  if (price === null || currency === null) return null;
  const owed = adPriceEarned(price, totalCap, after) - adPriceEarned(price, totalCap, before);
  return { currency, price, owed };
}

/** Whether other terms would change what the statement of a month that has ended says is owed. */
export async function changesPastCharges(ctx: Context, ad: AdCampaignRow, terms: Terms): Promise<boolean> {
  if (ad.price === null) return false;
  const month = sql`substr(${adDays.day}::text, 1, 7)`;
  const months = await ctx.db
    .select({ views: sql`sum(sum(${adDays.views})) over (order by ${month})`.mapWith(Number) })
    .from(adDays)
    .where(and(eq(adDays.adId, ad.id), lt(adDays.day, `${monthOf(ctx.clock.now(), ad)}-01`)))
    .groupBy(month);
  return months.some(({ views }) => {
    const [was, would] = [chargeFor(ad, 0, views), chargeFor(terms, 0, views)];
    return views > 0 && (was?.owed !== would?.owed || was?.currency !== would?.currency);
  });
}

function totalsOf(lines: AdStatement['lines']): AdStatement['totals'] {
  const totals = new Map<string, AdStatement['totals'][number]>();
  for (const { currency, price, owed } of lines.flatMap(({ charge }) => charge ?? [])) {
    const sum = totals.get(currency) ?? { price: 0, owed: 0 };
    totals.set(currency, { currency, price: sum.price + price, owed: sum.owed + owed });
  }
  return [...totals.values()];
}

export async function readStatement(ctx: Context, name: string, asked?: string): Promise<AdStatement> {
  const ads = await publishedAds(ctx, fold(name));
  const first = orNotFound(ads[0]);
  const month = asked ?? monthOf(ctx.clock.now(), first);
  const ids = ads.map(({ id }) => id);

  const views = (when: SQL) => sql`coalesce(sum(${adDays.views}) filter (where ${when}), 0)`.mapWith(Number);
  const counts = await ctx.db
    .select({
      adId: adDays.adId,
      before: views(lt(adDays.day, `${month}-01`)),
      during: views(gte(adDays.day, `${month}-01`)),
    })
    .from(adDays)
    .where(and(inArray(adDays.adId, ids), lt(adDays.day, `${addMonths(month, 1)}-01`)))
    .groupBy(adDays.adId);
  const texts = await ctx.db
    .selectDistinctOn([adVersions.adId], { adId: adVersions.adId, text: adVersions.text })
    .from(adVersions)
    .where(inArray(adVersions.adId, ids))
    .orderBy(adVersions.adId, sql`${adVersions.retiredAt} nulls first`, adVersions.position);

  const lines = ads.flatMap((ad) => {
    const { before = 0, during = 0 } = counts.find(({ adId }) => adId === ad.id) ?? {};
    if (during === 0 && !wasDue(ad, month, before)) return [];
    return {
      id: ad.id,
      text: texts.find(({ adId }) => adId === ad.id)?.text ?? '',
      booked: ad.totalCap,
      delivered: during,
      deliveredByMonthEnd: before + during,
      charge: chargeFor(ad, before, before + during),
    };
  });
  return {
    advertiser: first.advertiser,
    month,
    lines,
    delivered: lines.reduce((sum, line) => sum + line.delivered, 0),
    totals: totalsOf(lines),
  };
}
