import { z } from 'zod';
import { id, instant } from '../core';
import { CATEGORIES, LISTING_TYPES } from '../market';

/** A banner follows every tenth listing. */
export const LISTINGS_PER_AD = 10;
/** The width of a banner's picture over its height. */
export const AD_IMAGE_ASPECT = 3;
export const MAX_ADS_PER_CALL = 20;
export const MAX_AD_EVENTS_PER_CALL = 100;
/** How long after serving a slot's view and click can still be delivered. */
export const AD_TOKEN_LIFE_MS = 24 * 60 * 60 * 1000;

export const AD_REPORT_REASONS = ['misleading', 'offensive', 'scam', 'broken', 'other'] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];

export const adSlotQuery = z.object({
  count: z.coerce.number<number>().int().min(1).max(MAX_ADS_PER_CALL).default(1),
  category: z.enum(CATEGORIES).optional(),
  type: z.enum(LISTING_TYPES).optional(),
  after: id.optional(),
  again: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(MAX_ADS_PER_CALL)
    .describe('How many of these slots were asked for before, so that the forecast counts each once')
    .optional(),
  held: z
    .string()
    .max(1000)
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(MAX_ADS_PER_CALL))
    .describe("Ads in the caller's other slots whose views are still to be sent, joined by commas")
    .optional(),
});
export type AdSlotQuery = z.output<typeof adSlotQuery>;

/** What made this member fit the ad. An ad with no reasons is shown to everyone. */
const adReason = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('category'), category: z.enum(CATEGORIES) }),
  z.object({ kind: z.literal('listingType'), listingType: z.enum(LISTING_TYPES) }),
  z.object({ kind: z.literal('place'), city: z.string(), cityId: z.number().nullable(), km: z.number() }),
  z.object({ kind: z.literal('interests'), interests: z.array(z.string()) }),
]);
export type AdReason = z.output<typeof adReason>;

/** What it takes to draw one version of a banner. */
export const adLook = z.object({
  text: z.string(),
  altText: z.string(),
  imageUrl: z.string(),
  /** A ThumbHash of the picture, to show until it has loaded. */
  placeholder: z.string(),
  /** With a colour, the picture is a logo shown whole on it. */
  colour: z.string().nullable(),
  button: z.string().nullable(),
});
export type AdLook = z.output<typeof adLook>;

export const servedAd = z.object({
  id,
  versionId: id,
  ...adLook.shape,
  /** An https, `tel:` or `mailto:` address, or a path in the app. */
  link: z.string(),
  advertiser: z.string(),
  token: z.string(),
  reasons: z.array(adReason),
  /** The banner must not be shown after this. */
  showUntil: instant,
  /** The same as a duration from the answer, for a device whose clock is wrong. */
  showForMs: z.number(),
});
export type ServedAd = z.output<typeof servedAd>;

export const MAX_BANNERS_CHECKED = 500;

/** Sent to everyone when a banner that was served may have to go. A device that holds any calls `checkBanners`. */
export interface AdsChangedFrame {
  type: 'adsChanged';
}

export const adEvent = z.object({
  token: z.string().max(2000),
  kind: z.enum(['view', 'click']),
  /** How long ago it happened, for an event that waited on the device. */
  ageMs: z.int().min(0).optional(),
});
export type AdEvent = z.output<typeof adEvent>;
