import { z } from 'zod';
import { fold, id, instant, problem, problems, typedText } from '../core';
import { AD_LIMITS, adminAd } from './campaign';
import { AD_REPORT_REASONS, adLook } from './serving';

export const MAX_AD_REPORT_DAYS = 3660;
/** How long a member is remembered as having seen an ad. */
export const AD_REACH_DAYS = 92;

/** In the order in which the screen and the CSV show them. */
export const AD_FIGURES = ['served', 'views', 'clicks', 'clickRate', 'reach', 'hides', 'reports'] as const;
export type AdFigure = (typeof AD_FIGURES)[number];

const adFigures = z.object({
  served: z.number(),
  views: z.number(),
  clicks: z.number(),
  clickRate: z.number().nullable(),
  /** Null where the views span more than `AD_REACH_DAYS`, over which a member could count twice. */
  reach: z.number().nullable(),
  hides: z.number(),
  reports: z.number(),
});
export type AdFigures = z.output<typeof adFigures>;

/** Clicks for each view, rounded here to a hundredth of a percent so that every place shows the same. */
export const adClickRate = (clicks: number, views: number) =>
  views === 0 ? null : Math.round((clicks / views) * 10_000) / 10_000;

const day = z.iso.date().regex(/^2[01]/);

/** Both ends count, and are dates in each ad's own time zone. With none of these, the range is all time. */
export const adRange = z
  .object({
    from: day.optional(),
    to: day.optional(),
    /** In place of `from`: this many days, ending on `to` or today. */
    lastDays: z.coerce.number<number>().int().min(1).max(MAX_AD_REPORT_DAYS).optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, problem(problems.endsTooEarly, ['to']));
export type AdRange = z.output<typeof adRange>;

export const advertiserRange = adRange.safeExtend({ name: typedText(AD_LIMITS.advertiser) });

/** A banner as it was seen. */
const versionFigures = adFigures.pick({ views: true, clicks: true, clickRate: true }).extend({
  id,
  adId: id,
  /** From 1 within its ad, oldest first. */
  number: z.number(),
  ...adLook.shape,
  link: z.string(),
  current: z.boolean(),
});

export const adReport = z.object({
  advertiser: z.string(),
  from: z.string(),
  to: z.string(),
  timeZones: z.array(z.string()),
  totals: adFigures,
  /** Every day of the range, oldest first. */
  days: z.array(adFigures.extend({ day: z.string(), reach: z.number() })),
  /** Each with the words of the version that was seen most in the range. */
  ads: z.array(adFigures.extend({ id, text: z.string() })),
  /** Those that run now, and those with views in the range. */
  versions: z.array(versionFigures),
});
export type AdReport = z.output<typeof adReport>;

/** Only ASCII letters, digits and hyphens, so that it is safe in a header and on any disk. */
export const adReportFileName = ({ advertiser, from, to }: AdReport) =>
  `${['ads', ...(fold(advertiser).match(/[a-z\d]+/g) ?? []), from, to].join('-')}.csv`;

export const advertiserSummary = z.object({ name: z.string(), ads: z.number(), views: z.number() });

/** Members' reports of one ad, the commonest reason first. */
export const adReportReason = z.object({ reason: z.enum(AD_REPORT_REASONS), count: z.number() });
export const MAX_REPORTS_SETTLED = 500;

export const reportedAd = z.object({
  ad: adminAd,
  firstReportedAt: instant,
  reasons: z.array(adReportReason),
  /** The reports that `reasons` counts, up to `MAX_REPORTS_SETTLED`. */
  reportIds: z.array(id),
});
export type ReportedAd = z.output<typeof reportedAd>;
