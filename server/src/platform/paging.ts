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

interface Order {
  terms(): SQL[];
  /** The condition for the rows that follow a cursor. */
  after(cursor: string | undefined): SQL | undefined;
}

const byTime =
  (direction: typeof asc, comparison: SQL) =>
  (moment: SQLWrapper, rowId: SQLWrapper): Order => ({
    terms: () => [direction(moment), direction(rowId)],
    after(cursor) {
      const last = readCursor(cursor, momentAndId);
      return last && sql`(${moment}, ${rowId}) ${comparison} (${last[0].toISOString()}, ${last[1]})`;
    },
  });

export const newestFirst = byTime(desc, sql`<`);
export const oldestFirst = byTime(asc, sql`>`);

/** By a number that counts the rows. */
export const highestFirst = (serial: SQLWrapper): Order => ({
  terms: () => [desc(serial)],
  after(cursor) {
    const last = readCursor(cursor, z.int());
    return last === undefined ? undefined : sql`${serial} < ${last}::bigint`;
  },
});

interface Select<Row> {
  where(condition?: SQL): { orderBy(...terms: SQL[]): { limit(count: number): PromiseLike<Row[]> } };
}

interface List<Row, Item> {
  where?: SQL;
  order: Order;
  /** A row's values of the columns in `order`. */
  keyOf: (row: Row) => [Date | null, string] | number;
  toItems: (rows: Row[]) => Item[] | Promise<Item[]>;
}

/** Finishes a select as one page of a list. */
export async function readPage<Row, Item>(
  select: Select<Row>,
  { cursor, limit }: PageQuery,
  { where, order, keyOf, toItems }: List<Row, Item>,
): Promise<Page<Item>> {
  const rows = await select
    .where(and(where, order.after(cursor)))
    .orderBy(...order.terms())
    .limit(limit + 1);
  const cursorOf = (row: Row) => {
    const key = keyOf(row);
    return typeof key === 'number' ? key : [key[0]?.getTime(), key[1]];
  };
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
