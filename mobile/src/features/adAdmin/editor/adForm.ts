import {
  adConflicts,
  adFields,
  adForecastTerms,
  canBePaced,
  cleanLine,
  EVERY_WEEKDAY,
  fieldMessages,
  inLanguage,
  MINUTES_PER_DAY,
  parseCount,
  problems,
  readAdLink,
  type AdminAd,
  type AdLook,
  type AdTargetKind,
} from '@marketplace/contract';
import { getCalendars } from 'expo-localization';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { defaultCurrency } from '@/features/market';
import { serverUrl } from '@/shared/serverUrl';
import { currentLanguage, i18n } from '@/shared/translations';
import { readMoney, typedMoney, UNFINISHED_DATE_TIME } from '@/shared/ui';
import type { Artwork } from './artwork';
import { fromZonedClock, toZonedClock } from './zonedTime';

export type AdBody = z.input<typeof adFields>;

export const FIELDS_BY_GROUP = {
  creative: ['photoId', 'colour', 'advertiser', 'text', 'button', 'link'],
  booking: ['startsAt', 'endsAt', 'totalCap'],
  price: ['price'],
  versions: ['altText', 'otherVersions'],
  schedule: ['timeZone', 'weekdays', 'fromMinute', 'toMinute'],
  delivery: ['dailyCap', 'memberDailyCap', 'weight', 'paced'],
  audience: ['cityId', 'radiusKm', 'interests', 'categories', 'listingTypes'],
} as const satisfies Record<string, (keyof AdBody)[]>;
export const FIELDS_IN_ORDER = Object.values(FIELDS_BY_GROUP).flat();

const COUNTS = ['weight', 'totalCap', 'dailyCap', 'memberDailyCap'] as const;
const CLOCKS = ['startsAt', 'endsAt', 'fromMinute', 'toMinute'] as const;
type Typed = (typeof COUNTS)[number] | (typeof CLOCKS)[number];

export interface VersionValues extends Artwork {
  text: string;
  altText: string;
  button: string;
}

/** The API's fields as they stand in the inputs, under the same names, and what is shown beside them. */
export type AdValues = Omit<AdBody, Typed | keyof VersionValues | 'otherVersions' | 'price' | 'currency'> &
  Record<Typed | 'price' | 'currency', string> &
  VersionValues & {
    otherVersions: VersionValues[];
    linkKind: AdTargetKind | 'web';
    targetTitle: string;
    cityName: string;
  };
export type AdForm = UseFormReturn<AdValues, unknown, AdBody>;

export const blankValues = (): AdValues => ({
  advertiser: '',
  text: '',
  altText: '',
  button: '',
  colour: null,
  otherVersions: [],
  price: '',
  currency: defaultCurrency(),
  photoId: '',
  imageUrl: '',
  unsentPicture: null,
  link: '',
  linkKind: 'web',
  targetTitle: '',
  startsAt: '',
  endsAt: '',
  timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
  weekdays: EVERY_WEEKDAY,
  fromMinute: '',
  toMinute: '',
  weight: '1',
  totalCap: '',
  dailyCap: '',
  memberDailyCap: '',
  paced: true,
  categories: [],
  listingTypes: [],
  interests: [],
  cityId: null,
  cityName: '',
  radiusKm: null,
});

export function versionIn({
  text,
  altText,
  button,
  colour,
  photoId,
  imageUrl,
  unsentPicture,
}: VersionValues) {
  return { text, altText, button, colour, photoId, imageUrl, unsentPicture };
}

/** Whether any of these fields says more than a new ad's would. Every ad has a zone and a pace. */
export function narrowsAnything(values: AdValues, fields: readonly (keyof AdValues)[]): boolean {
  const blank = { ...blankValues(), timeZone: values.timeZone, paced: values.paced };
  return fields.some((field) => JSON.stringify(values[field]) !== JSON.stringify(blank[field]));
}

const isSet = (clock: string) => clock !== '' && clock !== UNFINISHED_DATE_TIME;
const clockOf = (minute: number) => new Date(minute * 60_000).toISOString().slice(11, 16);
const minuteOf = (clock: string) =>
  isSet(clock) ? Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5)) : 0;

export function valuesOf(ad: AdminAd): AdValues {
  const { advertiser, link, timeZone, weekdays, cityId, radiusKm, price } = ad;
  const allDay = ad.toMinute - ad.fromMinute === MINUTES_PER_DAY;
  const currency = ad.currency ?? defaultCurrency();
  const versionOf = (version: AdLook & { photoId: string }) =>
    versionIn({
      ...version,
      altText: version.altText === advertiser ? '' : version.altText,
      button: version.button ?? '',
      unsentPicture: null,
    });
  return {
    ...{ advertiser, link, timeZone, weekdays, cityId, radiusKm, currency },
    ...versionOf(ad),
    otherVersions: ad.otherVersions.map(versionOf),
    price: price === null ? '' : typedMoney(price, currency),
    paced: ad.paced || !canBePaced(ad),
    linkKind: ad.target?.kind ?? 'web',
    targetTitle: ad.target?.title ?? '',
    startsAt: ad.startsAt ? toZonedClock(ad.startsAt, timeZone) : '',
    endsAt: ad.endsAt ? toZonedClock(ad.endsAt, timeZone) : '',
    fromMinute: allDay ? '' : clockOf(ad.fromMinute),
    toMinute: allDay ? '' : clockOf(ad.toMinute),
    weight: String(ad.weight),
    totalCap: String(ad.totalCap ?? ''),
    dailyCap: String(ad.dailyCap ?? ''),
    memberDailyCap: String(ad.memberDailyCap ?? ''),
    categories: ad.categories,
    listingTypes: ad.listingTypes,
    interests: ad.interests,
    cityName: ad.cityName ?? '',
  };
}

function bodyOf({ imageUrl, unsentPicture, linkKind, targetTitle, cityName, ...values }: AdValues): AdBody {
  const moment = (clock: string) => (isSet(clock) ? fromZonedClock(clock, values.timeZone) : null);
  const creativeOf = ({
    text,
    altText,
    button,
    colour,
    photoId,
  }: Omit<VersionValues, 'imageUrl' | 'unsentPicture'>) => ({
    ...{ text, colour, photoId },
    altText: cleanLine(altText) || values.advertiser,
    button: cleanLine(button) || null,
  });
  const price = readMoney(values.price, values.currency).amount ?? null;
  const limits = {
    endsAt: moment(values.endsAt),
    totalCap: parseCount(values.totalCap) ?? null,
    dailyCap: parseCount(values.dailyCap) ?? null,
  };
  return {
    ...values,
    ...creativeOf(values),
    ...limits,
    otherVersions: values.otherVersions.map(creativeOf),
    price,
    currency: price === null ? null : values.currency,
    startsAt: moment(values.startsAt),
    fromMinute: minuteOf(values.fromMinute),
    toMinute: minuteOf(values.toMinute) || MINUTES_PER_DAY,
    weight: parseCount(values.weight) ?? 1,
    memberDailyCap: parseCount(values.memberDailyCap) ?? null,
    paced: values.paced && canBePaced(limits),
  };
}

/** Every fault at once, in the server's words where it has them. */
function faultsOf(values: AdValues): Record<string, string> {
  const language = currentLanguage();
  const body = bodyOf(values);
  const { error } = adFields.safeParse(body, inLanguage(language));
  const faults = error ? fieldMessages(error) : {};
  const dateOf = (moment: string | null) => (moment ? new Date(moment) : null);
  const conflicts = adConflicts({ ...body, startsAt: dateOf(body.startsAt), endsAt: dateOf(body.endsAt) });
  for (const [field, wording] of conflicts) faults[field] ??= wording[language];

  const { problem } = readAdLink(values.link, [serverUrl('/')]);
  if (problem) faults.link = problem[language];
  for (const field of COUNTS) {
    if (values[field].trim() && parseCount(values[field]) === undefined)
      faults[field] = problems.wholeNumber[language];
  }
  for (const field of CLOCKS) {
    if (values[field] === UNFINISHED_DATE_TIME) faults[field] = i18n.t('dateTime.unfinished');
  }
  const unreadable = values.price.trim() && readMoney(values.price, values.currency).problem;
  if (unreadable) faults.price = unreadable[language];
  for (const [index, { photoId, altText }] of [values, ...values.otherVersions].entries()) {
    const at = index === 0 ? '' : `otherVersions.${index - 1}.`;
    if (!photoId) faults[`${at}photoId`] = i18n.t('picture.missing', { ns: 'adAdmin' });
    // An empty description borrows the advertiser's name, whose fault is shown there.
    if (!cleanLine(altText)) delete faults[`${at}altText`];
  }
  return faults;
}

/** What to ask the forecast, or null while one of its fields is at fault. */
export function forecastTermsOf(values: AdValues) {
  const isAsked = (field: string) => field in adForecastTerms.shape;
  if (Object.keys(faultsOf(values)).some(isAsked)) return null;
  const asked: Partial<AdBody> = Object.fromEntries(
    Object.entries(bodyOf(values)).filter(([field]) => isAsked(field)),
  );
  return asked;
}

export const adFormSchema = z.custom<AdValues>().transform((values, context) => {
  for (const [field, message] of Object.entries(faultsOf(values))) {
    context.addIssue({ code: 'custom', path: field.split('.'), message });
  }
  return bodyOf(values);
});
