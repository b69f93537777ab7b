import { z } from 'zod';
import { memberSummary } from '../accounts';
import {
  ifUnchanged,
  currencyCode,
  id,
  instant,
  photo,
  problem,
  problems,
  typedText,
  searchedPageOf,
} from '../core';

export const CATEGORIES = [
  'electronics',
  'home',
  'fashion',
  'vehicles',
  'sports',
  'kids',
  'food',
  'art',
  'repairs',
  'lessons',
  'beauty',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const LISTING_TYPES = ['product', 'service'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

/** `held` awaits an admin's review, and only its owner sees it. */
export const LISTING_STATUSES = ['active', 'paused', 'sold', 'held', 'deleted'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const PROMOTION_DAYS = 7;

export const LISTING_LIMITS = {
  title: { min: 1, max: 80 },
  description: { max: 2000, maxBytes: 16_000, multiline: true },
  photos: 6,
  /** In minor units. Wider than what escrow takes, since a listing may be free, or a car. */
  price: 99_999_999_999,
} as const;

const priceTooHigh = { en: 'This price is too high', es: 'Este precio es demasiado alto' };

export const listingPrice = z
  .int()
  .min(0)
  .refine((price) => price <= LISTING_LIMITS.price, problem(priceTooHigh));

const listingStatus = z.enum(LISTING_STATUSES);

const listingFields = z.strictObject({
  title: typedText(LISTING_LIMITS.title),
  type: z.enum(LISTING_TYPES),
  category: z.enum(CATEGORIES),
  price: listingPrice,
  currency: currencyCode,
  description: typedText(LISTING_LIMITS.description),
  /** The first is the cover. */
  photoIds: z.array(id).max(LISTING_LIMITS.photos),
});

export const newListing = listingFields.partial({ description: true, photoIds: true });
export type NewListing = z.output<typeof newListing>;

/** How a listing appears inside a chat or an escrow. A deleted one has no title or picture. */
const listingSummary = z.object({
  id,
  title: z.string(),
  price: z.number(),
  currency: z.string(),
  thumbUrl: z.string().nullable(),
  status: listingStatus,
  ownerId: id,
});
export type ListingSummary = z.output<typeof listingSummary>;

export const listingCard = listingSummary.extend({
  type: z.enum(LISTING_TYPES),
  category: z.enum(CATEGORIES),
  /** The cover's ThumbHash. */
  placeholder: z.string().nullable(),
  /** Null unless the listing is promoted now. */
  promotedUntil: instant.nullable(),
  city: z.string(),
  cityId: z.number().nullable(),
  distanceKm: z.number().nullable(),
});
export type ListingCard = z.output<typeof listingCard>;

export const listingPage = searchedPageOf(
  listingCard.extend({
    closeMatch: z
      .boolean()
      .optional()
      .describe('In a search: it matches only part, and follows all that match in full'),
  }),
);
export type ListingPage = z.output<typeof listingPage>;

export const listingDetail = listingCard.extend({
  description: z.string(),
  photos: z.array(z.string()),
  /** The same pictures as `photos`, with their ids, sizes and thumbnails. */
  gallery: z.array(photo),
  seller: memberSummary.extend({ profession: z.string(), points: z.number() }),
  createdAt: instant,
});
export type ListingDetail = z.output<typeof listingDetail>;

export const listingUpdate = listingFields
  .extend({ status: listingStatus.exclude(['held', 'deleted']), ifUnchanged: ifUnchanged(listingDetail) })
  .partial()
  // The same number of minor units is another price in another currency.
  .refine(({ currency, price }) => !currency || price !== undefined, problem(problems.required, ['price']));
export type ListingUpdate = z.output<typeof listingUpdate>;
