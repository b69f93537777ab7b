import { formatMoney, KM_PER_MILE, interestName, professionName, townName } from '@marketplace/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { currentLanguage, currentLocale, i18n } from './translations';

type Instant = string | number | Date;

const DATE_LOCALES = { en: enUS, es };
const MINUTE_MS = 60_000;

export const formatPrice = (minorUnits: number, currency: string) =>
  formatMoney(minorUnits, currency, currentLocale());

/** A listing's price, which may be nothing. */
export const priceLabel = ({ price, currency }: { price: number; currency: string }) =>
  price === 0 ? i18n.t('free', { ns: 'market' }) : formatPrice(price, currency);

// Building a formatter costs far more than using one, and every card shows a distance.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  const key = JSON.stringify([currentLocale(), options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(currentLocale(), options);
  numberFormats.set(key, format);
  return format.format(value);
}

const dateFormatter = (options: Intl.DateTimeFormatOptions) => (at: Instant, timeZone?: string) =>
  new Date(at).toLocaleString(currentLocale(), { ...options, timeZone });

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDate = dateFormatter(DATE);
export const formatMonth = dateFormatter({ month: 'short', year: 'numeric' });
export const formatTime = dateFormatter(TIME);
export const formatDateTime = dateFormatter({ ...DATE, ...TIME });

/** "5 minutes ago" or "in 3 days". */
export function formatRelative(at: Instant, now: Instant = Date.now()): string {
  if (Math.abs(+new Date(at) - +new Date(now)) < MINUTE_MS) return i18n.t('justNow');
  return formatDistanceStrict(at, now, { addSuffix: true, locale: DATE_LOCALES[currentLanguage()] });
}

/** Whole kilometres or miles, never less than one. */
export function formatDistance(km: number, unit: 'km' | 'mi'): string {
  const length = Math.max(1, Math.round(unit === 'mi' ? km / KM_PER_MILE : km));
  return `${formatNumber(length)}\u00a0${unit}`;
}

/** A deleted member has no name, and the word filter hides that of a profile which it holds. */
export const memberName = ({ displayName, held }: { displayName: string; held?: boolean }) =>
  displayName || i18n.t(held ? 'heldMember' : 'deletedMember');

export const shownTown = (place: Parameters<typeof townName>[0]) => townName(place, currentLanguage());
export const shownProfession = (profession: string) => professionName(profession, currentLanguage());
export const shownInterest = (interest: string) => interestName(interest, currentLanguage());
