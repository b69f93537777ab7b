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
 * The rows of a flat select as one JSON value, with moments as text. `pg` and Drizzle decode each field on its
 * own, which for a page of rows costs several times what one `JSON.parse` does.
 */
export function rowsAsJson<Row>(
  db: Database,
  query: SQLWrapper & { _: { selectedFields: object; result: Row[] } },
) {
  const names = Object.keys(query._.selectedFields).map((name) => sql.identifier(name));
  return db
    .select({ rows: sql<InJson<Row>[]>`coalesce(json_agg(page), '[]')` })
    .from(sql`${query} page (${sql.join(names, sql`, `)})`);
}

/** These columns as one JSON object, which saves time for the same reason. */
export function columnsAsJson<Columns extends Record<string, AnyColumn>>(columns: Columns) {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql<InJson<InferColumnsDataTypes<Columns>>>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Makes typed text literal inside a LIKE pattern. */
export const escapeLike = (text: string) => text.replace(/[\\%_]/g, '\\$&');
