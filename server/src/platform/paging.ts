import { id, type Page, type PageQuery } from '@marketplace/contract';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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

const byTime = (direction: typeof asc, comparison: SQL) => (moment: SQLWrapper, rowId: SQLWrapper) => ({
  terms: () => [direction(moment), direction(rowId)],
  /** The rows after a cursor written as `[moment.getTime(), id]`. */
  after(cursor: string | undefined): SQL | undefined {
    const last = readCursor(cursor, momentAndId);
    return last && sql`(${moment}, ${rowId}) ${comparison} (${last[0].toISOString()}, ${last[1]})`;
  },
});

export const newestFirst = byTime(desc, sql`<`);
export const oldestFirst = byTime(asc, sql`>`);

interface Select<Row> {
  where(condition?: SQL): { orderBy(...terms: SQL[]): { limit(count: number): PromiseLike<Row[]> } };
}

interface TimedList<Row, Item> {
  where?: SQL;
  order: ReturnType<typeof newestFirst>;
  /** A row's values of the two columns in `order`. */
  keyOf: (row: Row) => [Date | null, string];
  toItems: (rows: Row[]) => Item[] | Promise<Item[]>;
}

/** Finishes a select as one page of a list in order of time. */
export async function readPage<Row, Item>(
  select: Select<Row>,
  { cursor, limit }: PageQuery,
  { where, order, keyOf, toItems }: TimedList<Row, Item>,
): Promise<Page<Item>> {
  const rows = await select
    .where(and(where, order.after(cursor)))
    .orderBy(...order.terms())
    .limit(limit + 1);
  const cursorOf = (row: Row) => keyOf(row).map((part) => (part instanceof Date ? part.getTime() : part));
  const { items, nextCursor } = toPage(rows, limit, cursorOf, (row) => row);
  return { items: await toItems(items), nextCursor };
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
