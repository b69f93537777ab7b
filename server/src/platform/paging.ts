import { id, type Page } from '@marketplace/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalidField } from './refusal';

const LAST_MOMENT = Date.UTC(9999, 0);
const staleCursor = {
  en: 'Reload the list and try again',
  es: 'Vuelve a cargar la lista e inténtalo de nuevo',
};

/** A cursor part written as `date.getTime()`. */
export const cursorMoment = z
  .int()
  .min(0)
  .max(LAST_MOMENT)
  .transform((ms) => new Date(ms));

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', staleCursor);
  }
}

const momentAndId = z.tuple([cursorMoment, id]);

/** The rows after a cursor written as `[moment.getTime(), id]`: `<` for newest first, `>` for oldest first. */
export function pastCursor(
  cursor: string | undefined,
  [moment, rowId]: [SQLWrapper, SQLWrapper],
  comparison: '<' | '>',
): SQL | undefined {
  const last = readCursor(cursor, momentAndId);
  return last && sql`(${moment}, ${rowId}) ${sql.raw(comparison)} (${last[0].toISOString()}, ${last[1]})`;
}

/** Makes a page of rows that were fetched with `limit + 1`; the extra row shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

export const singlePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
