import { z } from 'zod';
import { STARTER_INTERESTS } from '../accounts';
import {
  currencyCode,
  id,
  ifUnchanged,
  instant,
  instantInput,
  problem,
  problems,
  typedText,
  type Wording,
} from '../core';
import { CATEGORIES, LISTING_TYPES } from '../market';
import { adOutlook } from './delivery';
import { AD_TARGET_KINDS, MAX_AD_LINK_LENGTH } from './link';
import { AD_STATES, AD_STATUSES, EVERY_WEEKDAY, MINUTES_PER_DAY, type AdState } from './schedule';
import { adLook } from './serving';

export const AD_LIMITS = {
  advertiser: { min: 1, max: 60 },
  text: { min: 1, max: 90 },
  altText: { min: 1, max: 150 },
  button: { min: 1, max: 20 },
  versions: 3,
  price: 1_000_000_000,
  weight: 1000,
  cap: 1_000_000_000,
  radiusKm: 2000,
} as const;

const campaignProblems = {
  timeZone: {
    en: 'Choose a time zone, such as Europe/Vienna',
    es: 'Elige una zona horaria, como Europe/Madrid',
  },
  noWeekday: { en: 'Choose at least one day', es: 'Elige al menos un día' },
  noHours: {
    en: 'Choose an hour other than the first',
    es: 'Elige una hora distinta de la inicial',
  },
  nothingToPace: {
    en: 'Even pacing needs a daily cap, or a total cap and an end',
    es: 'El ritmo uniforme necesita un límite diario, o un límite total y un final',
  },
  colour: {
    en: 'Type a colour as six digits, such as #1B3A5C',
    es: 'Escribe un color de seis dígitos, como #1B3A5C',
  },
  noCurrency: { en: "Choose the price's currency", es: 'Elige la moneda del precio' },
  noCity: { en: 'Choose a city from the list', es: 'Elige una ciudad de la lista' },
  noRadius: { en: 'Choose a distance from the city', es: 'Elige una distancia desde la ciudad' },
};

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

/** Some of `all`, each once and in that order. */
const someOf = <const Value extends string | number>(all: readonly Value[]) =>
  z
    .array(z.literal(all))
    .max(100)
    .transform((chosen) => all.filter((value) => chosen.includes(value)));

const INTEREST_KEYS = STARTER_INTERESTS.map(({ key }) => key);
const cap = z.int().min(1).max(AD_LIMITS.cap).nullable();

export const adAudienceFields = z.strictObject({
  interests: someOf(INTEREST_KEYS),
  cityId: z.int32().positive().nullable(),
  radiusKm: z.int().min(1).max(AD_LIMITS.radiusKm).nullable(),
});

/** What one version of a banner shows. */
export const adCreativeFields = z.strictObject({
  text: typedText(AD_LIMITS.text),
  altText: typedText(AD_LIMITS.altText),
  photoId: id,
  colour: z
    .string()
    .trim()
    .refine((typed) => /^#?(?:[\da-f]{3}){1,2}$/i.test(typed), problem(campaignProblems.colour))
    .transform((typed) => typed.replace('#', '').toUpperCase())
    .transform((digits) => `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`)
    .describe(
      'With a colour, the picture is a logo shown whole on that colour. Without, it is cropped to fill',
    )
    .nullable(),
  button: typedText(AD_LIMITS.button).nullable(),
});
export type AdCreative = z.output<typeof adCreativeFields>;

/** The creative fields at the top level are those of the first version. */
export const adFields = z.strictObject({
  advertiser: typedText(AD_LIMITS.advertiser),
  ...adCreativeFields.shape,
  otherVersions: z
    .array(adCreativeFields.partial({ altText: true, colour: true, button: true }))
    .max(AD_LIMITS.versions - 1),
  /** Read by `readAdLink`, which needs to know the server's own address. */
  link: z.string().max(MAX_AD_LINK_LENGTH),
  /** For the whole booking, in the currency's minor unit. No money moves. */
  price: z.int().min(0).max(AD_LIMITS.price).nullable(),
  currency: currencyCode.nullable(),

  startsAt: instantInput.nullable(),
  endsAt: instantInput.nullable(),
  timeZone: z.string().trim().max(64).refine(isTimeZone, problem(campaignProblems.timeZone)),
  weekdays: someOf(EVERY_WEEKDAY).refine((days) => days.length > 0, problem(campaignProblems.noWeekday)),
  fromMinute: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY - 1),
  toMinute: z.int().min(1).max(MINUTES_PER_DAY),

  weight: z.int().min(1).max(AD_LIMITS.weight),
  totalCap: cap,
  dailyCap: cap,
  memberDailyCap: cap,
  paced: z.boolean(),

  categories: someOf(CATEGORIES),
  listingTypes: someOf(LISTING_TYPES),
  ...adAudienceFields.shape,
});
export type AdFields = z.output<typeof adFields>;

/** What is left out runs all day for everyone, unpaced and uncapped, and is live at once. */
export const newAd = adFields
  .partial()
  .required({ advertiser: true, text: true, link: true, photoId: true })
  .extend({ state: z.enum(['live', 'draft']).optional() });
export type NewAd = z.output<typeof newAd>;

/** An ad's schedule, audience and caps. With `adId`, that ad's own booking and views are allowed for. */
export const adForecastTerms = adFields
  .pick({ startsAt: true, endsAt: true, timeZone: true, weekdays: true, fromMinute: true, toMinute: true })
  .extend(adFields.pick({ categories: true, listingTypes: true }).shape)
  .extend({ ...adAudienceFields.shape, totalCap: cap, dailyCap: cap, memberDailyCap: cap, adId: id })
  .partial()
  .strip();
export type AdForecastTerms = z.output<typeof adForecastTerms>;

type Terms = Partial<Omit<AdFields, 'otherVersions' | 'categories' | 'listingTypes' | 'interests'>>;

export const canBePaced = (terms: {
  dailyCap?: number | null;
  totalCap?: number | null;
  endsAt?: Date | string | null;
}) => Boolean(terms.dailyCap || (terms.totalCap && terms.endsAt));

/** Faults that lie between fields, each with the field to blame. */
export function adConflicts(terms: Terms): [field: keyof AdFields, wording: Wording][] {
  const { startsAt, endsAt, fromMinute = 0, toMinute = MINUTES_PER_DAY, cityId, radiusKm } = terms;
  const checks: [boolean, keyof AdFields, Wording][] = [
    [Boolean(startsAt && endsAt && endsAt <= startsAt), 'endsAt', problems.endsTooEarly],
    [fromMinute === toMinute, 'toMinute', campaignProblems.noHours],
    [Boolean(terms.paced && !canBePaced(terms)), 'paced', campaignProblems.nothingToPace],
    [typeof terms.price === 'number' && !terms.currency, 'currency', campaignProblems.noCurrency],
    [Boolean(radiusKm && !cityId), 'cityId', campaignProblems.noCity],
    [Boolean(cityId && !radiusKm), 'radiusKm', campaignProblems.noRadius],
  ];
  return checks.filter(([broken]) => broken).map(([, field, wording]) => [field, wording]);
}

/** The states that an admin can move an ad to. An archived ad keeps its reports and can only be duplicated. */
export const AD_NEXT_STATES: Record<AdState, AdState[]> = {
  draft: ['live', 'archived'],
  live: ['paused', 'archived'],
  paused: ['live', 'archived'],
  archived: [],
};

export const adminAd = z.object({
  id,
  version: z.number(),
  state: z.enum(AD_STATES),
  /** `running`, or why not. */
  status: z.enum(AD_STATUSES),
  /** For a published booking that is still owed views. The answer to a change may leave it null. */
  outlook: adOutlook.nullable(),
  /** Market has too few listings to reach its first slot. */
  marketTooShort: z.boolean(),
  demo: z.boolean(),

  advertiser: z.string(),
  ...adLook.shape,
  photoId: id,
  otherVersions: z.array(adLook.extend({ photoId: id })),
  link: z.string(),
  price: z.number().nullable(),
  currency: z.string().nullable(),
  /** What a link inside the app leads to. */
  target: z.object({ kind: z.enum(AD_TARGET_KINDS), id, title: z.string() }).nullable(),

  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
  timeZone: z.string(),
  weekdays: z.array(z.number()),
  fromMinute: z.number(),
  toMinute: z.number(),

  weight: z.number(),
  totalCap: z.number().nullable(),
  dailyCap: z.number().nullable(),
  memberDailyCap: z.number().nullable(),
  paced: z.boolean(),

  categories: z.array(z.enum(CATEGORIES)),
  listingTypes: z.array(z.enum(LISTING_TYPES)),
  interests: z.array(z.literal(INTEREST_KEYS)),
  cityId: z.number().nullable(),
  cityName: z.string().nullable(),
  radiusKm: z.number().nullable(),

  totalViews: z.number(),
  totalClicks: z.number(),
  viewsToday: z.number(),
  /** Members' reports that no admin has dealt with. */
  openReports: z.number(),
});
export type AdminAd = z.output<typeof adminAd>;

/** Refuses an edit that changes what a month that has ended owed, unless it is sent with `restate`. */
export const AD_PAST_STATEMENTS = 'changes_past_statements';

/** With `version`, any edit since that version refuses this one. `ifUnchanged` lets edits of other fields pass. */
export const adUpdate = adFields
  .extend({ version: z.int32().positive(), ifUnchanged: ifUnchanged(adminAd), restate: z.boolean() })
  .partial();
export type AdUpdate = z.output<typeof adUpdate>;
