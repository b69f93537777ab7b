import {
  adConflicts,
  adFields,
  EVERY_WEEKDAY,
  fieldMessages,
  inLanguage,
  MINUTES_PER_DAY,
  parseCount,
  problems,
  readAdLink,
  type AdminAd,
  type AdTargetKind,
} from '@marketplace/contract';
import { getCalendars } from 'expo-localization';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LocalPhoto } from '@/shared/photos';
import { serverUrl } from '@/shared/serverUrl';
import { currentLanguage, i18n } from '@/shared/translations';
import { UNFINISHED_DATE_TIME } from '@/shared/ui';
import { fromZonedClock, toZonedClock } from './zonedTime';

const editedFields = adFields.omit({
  colour: true,
  button: true,
  otherVersions: true,
  price: true,
  currency: true,
});
export type AdBody = z.input<typeof editedFields>;

const COUNTS = ['weight', 'totalCap', 'dailyCap', 'memberDailyCap'] as const;
const CLOCKS = ['startsAt', 'endsAt', 'fromMinute', 'toMinute'] as const;
type Typed = (typeof COUNTS)[number] | (typeof CLOCKS)[number];

/** The API's fields as they stand in the inputs, under the same names, and what is shown beside them. */
export type AdValues = Omit<AdBody, Typed> &
  Record<Typed, string> & {
    imageUrl: string;
    /** Cropped, and not yet on the server. */
    unsentPicture: LocalPhoto | null;
    linkKind: AdTargetKind | 'web';
    targetTitle: string;
    cityName: string;
  };
export type AdForm = UseFormReturn<AdValues, unknown, AdBody>;

export const blankValues = (): AdValues => ({
  advertiser: '',
  text: '',
  altText: '',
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
  paced: false,
  categories: [],
  listingTypes: [],
  interests: [],
  cityId: null,
  cityName: '',
  radiusKm: null,
});

const isSet = (clock: string) => clock !== '' && clock !== UNFINISHED_DATE_TIME;
const clockOf = (minute: number) => new Date(minute * 60_000).toISOString().slice(11, 16);
const minuteOf = (clock: string) =>
  isSet(clock) ? Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5)) : 0;

export function valuesOf(ad: AdminAd): AdValues {
  const { advertiser, text, altText, photoId, imageUrl, link, timeZone, weekdays, paced, cityId, radiusKm } =
    ad;
  const allDay = ad.toMinute - ad.fromMinute === MINUTES_PER_DAY;
  return {
    ...{ advertiser, text, altText, photoId, imageUrl, link, timeZone, weekdays, paced, cityId, radiusKm },
    unsentPicture: null,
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
  return {
    ...values,
    startsAt: moment(values.startsAt),
    endsAt: moment(values.endsAt),
    fromMinute: minuteOf(values.fromMinute),
    toMinute: minuteOf(values.toMinute) || MINUTES_PER_DAY,
    weight: parseCount(values.weight) ?? 1,
    totalCap: parseCount(values.totalCap) ?? null,
    dailyCap: parseCount(values.dailyCap) ?? null,
    memberDailyCap: parseCount(values.memberDailyCap) ?? null,
  };
}

/** Every fault at once, in the server's words where it has them. */
function faultsOf(values: AdValues): Record<string, string> {
  const language = currentLanguage();
  const body = bodyOf(values);
  const { error } = editedFields.safeParse(body, inLanguage(language));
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
  if (!values.photoId) faults.photoId = i18n.t('picture.missing', { ns: 'adAdmin' });
  return faults;
}

export const adFormSchema = z.custom<AdValues>().transform((values, context) => {
  for (const [field, message] of Object.entries(faultsOf(values))) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
  return bodyOf(values);
});
