import { z } from 'zod';
import { memberSummary } from '../accounts';
import { endpoint, id, idParams, instant, pageOf, pageQuery, typedText } from '../core';
import { AD_LIMITS, adCreativeFields, adminAd } from './campaign';
import { adReport } from './reports';
import { AD_STATUSES } from './schedule';
import { adLook } from './serving';

/** As `YYYY-MM`, in each ad's own time zone. */
export const adMonth = z.string().regex(/^2[01]\d\d-(?:0[1-9]|1[0-2])$/);

export function addMonths(month: string, months: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 7);
}

/** What `views` have earned of a price, rounded down. With no total, the first view earns all of it. */
export function adPriceEarned(price: number, booked: number | null, views: number): number {
  if (booked === null) return views > 0 ? price : 0;
  return Number((BigInt(price) * BigInt(Math.min(views, booked))) / BigInt(booked));
}

const charge = z.object({ currency: z.string(), price: z.number(), owed: z.number() });

export const adStatement = z.object({
  advertiser: z.string(),
  month: z.string(),
  /** The ads that ran or were due to run in the month. */
  lines: z.array(
    z.object({
      id,
      text: z.string(),
      /** The views sold, over the ad's whole life. */
      booked: z.number().nullable(),
      delivered: z.number(),
      deliveredByMonthEnd: z.number(),
      /** `owed` is the part of the price that this month's views earned. */
      charge: charge.nullable(),
    }),
  ),
  delivered: z.number(),
  /** One for each currency. */
  totals: z.array(charge),
});
export type AdStatement = z.output<typeof adStatement>;

export const AD_REPORT_PAGE = '/ad-report';
const advertiserName = z.object({ name: typedText(AD_LIMITS.advertiser) });
const reportLink = z.object({
  path: z.string().nullable().describe('Null while the advertiser has no link'),
});

export const MAX_OPEN_AD_REQUESTS = 3;
export const AD_REQUEST_NOTE = { max: 500, multiline: true };
export const AD_DECLINE_REASON = { min: 1, max: 500, multiline: true };

export const newAdRequest = z.strictObject({
  advertiser: typedText(AD_LIMITS.advertiser),
  ...adCreativeFields.pick({ text: true, photoId: true }).shape,
  ...adCreativeFields.pick({ colour: true, button: true }).partial().shape,
  listingId: id
    .nullable()
    .describe("One of the caller's listings. Without, it leads to their profile")
    .optional(),
  note: typedText(AD_REQUEST_NOTE).default(''),
});
export type NewAdRequest = z.output<typeof newAdRequest>;

export const adRequest = z.object({
  id,
  answer: z.enum(['waiting', 'approved', 'declined']),
  declineReason: z.string(),
  /** As it was proposed. */
  banner: adLook.extend({ advertiser: z.string() }),
  note: z.string(),
  createdAt: instant,
  target: adminAd.shape.target,
  /** How the ad runs, once approved. */
  run: adminAd
    .pick({ startsAt: true, endsAt: true, totalCap: true, totalViews: true, price: true, currency: true })
    .extend({ status: z.enum(AD_STATUSES) })
    .nullable(),
});
export type AdRequest = z.output<typeof adRequest>;

const waitingAdRequest = z.object({
  id,
  ad: adminAd,
  member: memberSummary,
  note: z.string(),
  createdAt: instant,
});
export type WaitingAdRequest = z.output<typeof waitingAdRequest>;

const SHOWN_TO_SHOPS = { views: true, clicks: true, clickRate: true, reach: true } as const;

export const adShopEndpoints = {
  getAdStatement: endpoint({
    method: 'GET',
    path: '/admin/advertisers/statement',
    summary: 'What an advertiser booked, was delivered and owes for one month, by default the present one',
    reads: ['ads'],
    query: advertiserName.extend({ month: adMonth.optional() }),
    response: adStatement,
  }),
  getAdReportLink: endpoint({
    method: 'GET',
    path: '/admin/advertisers/link',
    summary: 'The address at which an advertiser reads their own report with no account',
    reads: ['ads'],
    query: advertiserName,
    response: reportLink,
  }),
  createAdReportLink: endpoint({
    method: 'POST',
    path: '/admin/advertisers/link',
    summary: "Make an advertiser's report link, or give the one that they have",
    changes: ['ads'],
    body: advertiserName,
    response: reportLink,
  }),
  revokeAdReportLink: endpoint({
    method: 'POST',
    path: '/admin/advertisers/link/revoke',
    summary: "End an advertiser's report link at once",
    changes: ['ads'],
    body: advertiserName,
  }),

  requestAd: endpoint({
    method: 'POST',
    path: '/me/ad-requests',
    summary: `Propose a banner, which reaches admins as a draft. ${MAX_OPEN_AD_REQUESTS} can wait at once`,
    changes: ['ads'],
    access: 'member',
    creates: true,
    body: newAdRequest,
    response: adRequest,
  }),
  listMyAdRequests: endpoint({
    method: 'GET',
    path: '/me/ad-requests',
    summary: "The caller's proposed banners with their answers, newest first",
    reads: ['ads'],
    query: pageQuery,
    response: pageOf(adRequest),
  }),
  getAdRequest: endpoint({
    method: 'GET',
    path: '/me/ad-requests/:id',
    summary: "One of the caller's proposed banners",
    reads: ['ads'],
    params: idParams,
    response: adRequest,
  }),
  getAdRequestReport: endpoint({
    method: 'GET',
    path: '/me/ad-requests/:id/report',
    summary: "The figures of one of the caller's approved banners",
    reads: ['ads'],
    params: idParams,
    response: z.object({
      totals: adReport.shape.totals.pick(SHOWN_TO_SHOPS),
      days: z.array(adReport.shape.days.element.pick({ ...SHOWN_TO_SHOPS, day: true })),
    }),
  }),
  withdrawAdRequest: endpoint({
    method: 'DELETE',
    path: '/me/ad-requests/:id',
    summary: 'Take back a proposed banner that has no answer yet',
    changes: ['ads'],
    params: idParams,
  }),
  listWaitingAdRequests: endpoint({
    method: 'GET',
    path: '/admin/ad-requests',
    summary:
      "Members' proposed banners with no answer yet, longest waiting first. Publishing the ad approves one",
    reads: ['ads'],
    query: pageQuery,
    response: pageOf(waitingAdRequest),
  }),
  declineAdRequest: endpoint({
    method: 'POST',
    path: '/admin/ad-requests/:id/decline',
    summary: 'Archive a proposed banner, and tell its member why',
    changes: ['ads'],
    params: idParams,
    body: z.strictObject({ reason: typedText(AD_DECLINE_REASON) }),
  }),
};
