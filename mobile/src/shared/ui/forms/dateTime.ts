import { format } from 'date-fns/format';
import type { FieldWords } from './FieldFrame';

type DateTimeMode = 'date' | 'time' | 'datetime';

export interface DateTimeFieldProps extends FieldWords {
  mode?: DateTimeMode;
  /** Wall-clock text with no zone (`2027-03-01T09:30`, `2027-03-01` or `09:30`), or empty. */
  value: string;
  onChange: (value: string) => void;
  /** Offers a button that empties the field. */
  optional?: boolean;
}

/** The value of a field that is half typed in, which a browser would report as empty. */
export const UNFINISHED_DATE_TIME = 'unfinished';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

/** A moment as the device's clock shows it, for a `DateTimeField`. */
export const toWallClock = (at: Date | string, mode: DateTimeMode = 'datetime') => format(at, PATTERNS[mode]);

/** The moment at which the device's clock shows a `DateTimeField`'s value. */
export function fromWallClock(value: string, mode: DateTimeMode = 'datetime'): Date {
  if (mode === 'time') return new Date(`${toWallClock(new Date(), 'date')}T${value}`);
  return new Date(mode === 'date' ? `${value}T00:00` : value);
}
