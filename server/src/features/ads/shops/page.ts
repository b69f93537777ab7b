import { AD_REPORT_PAGE, adDay, addMonths, adMonth, id } from '@marketplace/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { html, orNotFound, readPhoto, requestLanguage, sendPage, type Context } from '../../../platform';
import { readCommunity } from '../../accounts';
import type { Tally } from '../counting/Tally';
import { addDays, latestToday, readAdvertiserReport } from '../manage/report';
import { adVersions, type AdCampaignRow } from '../tables';
import { adsOfLink } from './links';
import { reportBody } from './pageBody';
import { PAGE_WORDS } from './pageWords';
import { readStatement } from './statement';

const MONTHS_OFFERED = 12;
const secret = z.hex();
const pageParams = z.object({ secret, month: adMonth.optional() });
const pictureParams = z.object({ secret, versionId: id });

/** The last months up to today's, none before the first ad went live. */
function monthsOf(ads: AdCampaignRow[], today: string): string[] {
  const starts = ads.map((ad) => adDay(ad.publishedAt ?? ad.createdAt, ad.timeZone).slice(0, 7));
  const recent = Array.from({ length: MONTHS_OFFERED }, (_, back) => addMonths(today.slice(0, 7), -back));
  return recent.filter((month) => starts.some((start) => start <= month));
}

function daysOf(month: string, today: string) {
  const last = addDays(`${addMonths(month, 1)}-01`, -1);
  return { from: `${month}-01`, to: today.startsWith(month) ? today : last };
}

/** An advertiser's own report, for whoever holds the link. */
export function serveReportPages(app: FastifyInstance, ctx: Context, tally: Tally): void {
  app.get(`${AD_REPORT_PAGE}/:secret/:month?`, async (request, reply) => {
    const language = requestLanguage(request);
    const community = await readCommunity(ctx, language);
    const params = pageParams.safeParse(request.params).data;
    const ads = params ? await adsOfLink(ctx, params.secret) : [];
    void reply.header('x-robots-tag', 'noindex');
    if (!params || !ads[0]) {
      const { goneTitle, gone } = PAGE_WORDS[language];
      return sendPage(reply.code(404), { language, community, title: goneTitle, body: html`<p>${gone}</p>` });
    }

    const { month } = params;
    const name = ads[0].advertiser;
    const today = latestToday(ads, ctx.clock.now());
    const shop = {
      ads,
      base: `${AD_REPORT_PAGE}/${params.secret}`,
      months: monthsOf(ads, today),
      report: await readAdvertiserReport(ctx, tally, { name, ...(month && daysOf(month, today)) }),
      statement: month ? await readStatement(ctx, name, month) : undefined,
    };
    return sendPage(reply, { language, community, title: name, body: reportBody(shop, language) });
  });

  // The picture of a stopped ad or an earlier version is not public, so the link vouches for it.
  app.get(`${AD_REPORT_PAGE}/:secret/pictures/:versionId`, async (request, reply) => {
    const params = orNotFound(pictureParams.safeParse(request.params).data);
    const adIds = (await adsOfLink(ctx, params.secret)).map((ad) => ad.id);
    const [version] = await ctx.db
      .select({ photoId: adVersions.photoId })
      .from(adVersions)
      .where(and(eq(adVersions.id, params.versionId), inArray(adVersions.adId, adIds)));
    const picture = await readPhoto(ctx, orNotFound(version).photoId, 'full');
    return reply.type('image/webp').header('cache-control', 'no-store').send(picture);
  });
}
