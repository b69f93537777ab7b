import {
  currentZoneName,
  MINUTES_PER_DAY,
  STARTER_INTERESTS,
  type AdFigure,
  type AdFigures,
} from '@marketplace/contract';
import { formatDate, formatNumber, formatTime } from '@/shared/format';
import { currentLanguage, currentLocale, i18n } from '@/shared/translations';

const PERCENT = { style: 'percent', minimumFractionDigits: 2, maximumFractionDigits: 2 } as const;

export function figureText(name: AdFigure, value: AdFigures[AdFigure]): string {
  return value === null ? '–' : formatNumber(value, name === 'clickRate' ? PERCENT : undefined);
}

export const viewsText = (views: number, cap: number | null) =>
  cap
    ? i18n.t('progress.ofCap', { ns: 'adAdmin', views, count: cap })
    : i18n.t('views', { ns: 'adAdmin', count: views });

/** A report's day is a date with no zone, so the device's must not shift it. */
export const dayText = (day: string) => formatDate(day, 'UTC');

// 1 January 2024 was a Monday.
export const weekdayText = (weekday: number) =>
  new Date(Date.UTC(2024, 0, weekday)).toLocaleDateString(currentLocale(), {
    weekday: 'short',
    timeZone: 'UTC',
  });

const minuteText = (minute: number) => formatTime(Date.UTC(2024, 0, 1, 0, minute), 'UTC');

export const hoursText = ({ fromMinute, toMinute }: { fromMinute: number; toMinute: number }) =>
  toMinute - fromMinute === MINUTES_PER_DAY
    ? undefined
    : `${minuteText(fromMinute)} – ${minuteText(toMinute)}`;

export const zoneText = (timeZone: string) => currentZoneName(timeZone).replaceAll('_', ' ');

export const interestChoices = () =>
  STARTER_INTERESTS.map((interest) => ({ value: interest.key, label: interest[currentLanguage()] })).sort(
    (a, b) => a.label.localeCompare(b.label, currentLocale()),
  );
