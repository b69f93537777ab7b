import { sql, type AnyColumn, type InferColumnsDataTypes, type SQLWrapper } from 'drizzle-orm';
import type { Database } from './types';

/** The row of an insert or update that must give one. */
export function singleRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/**
 * For hot paths: Drizzle builds the SQL once, and PostgreSQL parses it once per connection.
 * `shape` tells apart the variants of a query with optional filters, and must have few values.
 * With no `label`, PostgreSQL does not keep the statement, and so plans it for each call's values.
 */
export function preparedQuery<Query, Shape extends object = object>(
  label: string | null,
  build: (db: Database, shape: Shape) => { prepare(name: string): Query },
): (db: Database, shape: Shape) => Query {
  const names = new Map<string, string>();
  const built = new WeakMap<Database, Map<string, Query>>();
  return (db, shape) => {
    const key = JSON.stringify(shape);
    const variants = built.get(db) ?? new Map<string, Query>();
    const known = variants.get(key);
    if (known) return known;

    const name = names.get(key) ?? (label ? `${label}_${names.size}` : '');
    names.set(key, name);
    const query = build(db, shape).prepare(name);
    built.set(db, variants.set(key, query));
    return query;
  };
}

type AsText<Value> = Value extends Date ? string : Value;
type InJson<Row> = { [Key in keyof Row]: AsText<Row[Key]> };

/**
 * The rows of a flat select, with moments as text. They travel as one JSON value that holds a list for each
 * column, since `pg` and Drizzle decode each field on its own, which costs several times one `JSON.parse`.
 */
export function rowsAsJson<Row>(
  db: Database,
  query: SQLWrapper & { _: { selectedFields: object; result: Row[] } },
) {
  const names = Object.keys(query._.selectedFields);
  const toRows = (lists: (unknown[] | null)[]) =>
    (lists[0] ?? []).map((_, index) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, column) => (row[name] = lists[column]?.[index]));
      return row as InJson<Row>;
    });
  const columns = names.map((name) => sql.identifier(name));
  const lists = columns.map((column) => sql`json_agg(${column})`);
  return db
    .select({ rows: sql`json_build_array(${sql.join(lists, sql`, `)})`.mapWith(toRows) })
    .from(sql`${query} page (${sql.join(columns, sql`, `)})`);
}

/** These columns as one JSON object. */
export function columnsAsJson<Columns extends Record<string, AnyColumn>>(columns: Columns) {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql<InJson<InferColumnsDataTypes<Columns>>>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Makes typed text literal inside a LIKE pattern. */
export const escapeLike = (text: string) => text.replace(/[\\%_]/g, '\\$&');
