import { z } from 'zod';
import { endpoint, id, idParams, pageOf, pageQuery, searchText } from '../core';
import { adAudienceFields, adForecastTerms, adminAd, adUpdate, newAd } from './campaign';
import { adForecast } from './delivery';
import {
  adRange,
  adReport,
  adReportReason,
  advertiserRange,
  advertiserSummary,
  MAX_REPORTS_SETTLED,
  reportedAd,
} from './reports';
import { AD_STATES } from './schedule';

const CSV = 'text/csv; charset=utf-8';
const searchQuery = pageQuery.extend({ q: searchText.optional() });

export const adAdminEndpoints = {
  listAdminAds: endpoint({
    method: 'GET',
    path: '/admin/ads',
    summary: 'Ads with their status, newest first. Archived ones appear only when asked for',
    reads: ['ads'],
    query: searchQuery.extend({ state: z.enum(AD_STATES).optional() }),
    response: pageOf(adminAd),
  }),
  getAdminAd: endpoint({
    method: 'GET',
    path: '/admin/ads/:id',
    summary: 'One ad with its settings and status',
    reads: ['ads'],
    params: idParams,
    response: adminAd,
  }),
  createAd: endpoint({
    method: 'POST',
    path: '/admin/ads',
    summary: 'Create an ad. By default it is live at once, unpaced and uncapped',
    changes: ['ads'],
    creates: true,
    body: newAd,
    response: adminAd,
  }),
  updateAd: endpoint({
    method: 'PATCH',
    path: '/admin/ads/:id',
    summary:
      'Edit an ad. With `version`, refused with 409 if it was saved since. A past month is repriced only with `restate`',
    changes: ['ads'],
    params: idParams,
    body: adUpdate,
    response: adminAd,
  }),
  setAdState: endpoint({
    method: 'PUT',
    path: '/admin/ads/:id/state',
    summary: 'Publish, pause, resume or archive an ad',
    changes: ['ads'],
    params: idParams,
    body: z.strictObject({ state: z.enum(AD_STATES) }),
    response: adminAd,
  }),
  duplicateAd: endpoint({
    method: 'POST',
    path: '/admin/ads/:id/duplicate',
    summary: 'Copy an ad into a new draft with no figures',
    changes: ['ads'],
    creates: true,
    params: idParams,
    response: adminAd,
  }),
  forecastAd: endpoint({
    method: 'POST',
    path: '/admin/ad-forecast',
    summary:
      "The views that an ad's dates and audience should bring, and how many are unsold. It changes nothing",
    reads: ['ads'],
    body: adForecastTerms,
    response: adForecast,
  }),
  estimateAdAudience: endpoint({
    method: 'GET',
    path: '/admin/ad-audience',
    summary:
      'How many members a place and interests would fit. `interests` are starter keys joined by commas',
    reads: ['members'],
    query: z.object({
      interests: z
        .string()
        .max(1000)
        .transform((keys) => keys.split(',').filter(Boolean))
        .pipe(adAudienceFields.shape.interests)
        .optional(),
      cityId: z.coerce.number<number>().pipe(adAudienceFields.shape.cityId.unwrap()).optional(),
      radiusKm: z.coerce.number<number>().pipe(adAudienceFields.shape.radiusKm.unwrap()).optional(),
    }),
    response: z.object({ members: z.number(), allMembers: z.number(), exact: z.boolean() }),
  }),
  listTimeZones: endpoint({
    method: 'GET',
    path: '/admin/time-zones',
    summary:
      'The time zones that a campaign can run in. `q` searches their names, countries and largest cities',
    query: z.object({ q: searchText.optional() }),
    reads: [],
    response: pageOf(z.string()),
  }),
  getAdReport: endpoint({
    method: 'GET',
    path: '/admin/ads/:id/report',
    summary: "An ad's figures, in total and by day",
    reads: ['ads'],
    params: idParams,
    query: adRange,
    response: adReport,
  }),
  getAdReportCsv: endpoint({
    method: 'GET',
    path: '/admin/ads/:id/report.csv',
    summary: "An ad's report as a spreadsheet",
    reads: ['ads'],
    params: idParams,
    query: adRange,
    produces: CSV,
  }),
  listAdvertisers: endpoint({
    method: 'GET',
    path: '/admin/advertisers',
    summary: 'Advertisers by name. Names that differ only in case or accents are one',
    reads: ['ads'],
    query: searchQuery,
    response: pageOf(advertiserSummary),
  }),
  getAdvertiserReport: endpoint({
    method: 'GET',
    path: '/admin/advertisers/report',
    summary: "The figures of all of an advertiser's ads, in total, by day and by ad",
    reads: ['ads'],
    query: advertiserRange,
    response: adReport,
  }),
  getAdvertiserReportCsv: endpoint({
    method: 'GET',
    path: '/admin/advertisers/report.csv',
    summary: "An advertiser's report as a spreadsheet",
    reads: ['ads'],
    query: advertiserRange,
    produces: CSV,
  }),
  listReportedAds: endpoint({
    method: 'GET',
    path: '/admin/reported-ads',
    summary: 'Ads with open reports from members, longest waiting first',
    reads: ['ads'],
    query: pageQuery,
    response: pageOf(reportedAd),
  }),
  listAdReportReasons: endpoint({
    method: 'GET',
    path: '/admin/ads/:id/reasons',
    summary: 'Why members reported an ad, closed reports included',
    reads: ['ads'],
    params: idParams,
    response: pageOf(adReportReason),
  }),
  settleReportedAd: endpoint({
    method: 'POST',
    path: '/admin/reported-ads/:id/settle',
    summary: "Close an ad's open reports, and with `pause` stop it too",
    changes: ['ads'],
    params: idParams,
    body: z.strictObject({
      pause: z.boolean(),
      reportIds: z
        .array(id)
        .max(MAX_REPORTS_SETTLED)
        .describe('The reports that the admin saw. Others stay open')
        .optional(),
    }),
  }),
};
