import type { Database } from './types';

/** The row of an insert or update that must give one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/**
 * For hot paths: Drizzle builds the SQL once, and PostgreSQL parses it once per connection.
 * `shape` tells apart the variants of a query with optional filters, and must have few values.
 */
export function preparedQuery<Query, Shape extends object = object>(
  label: string,
  build: (db: Database, shape: Shape) => { prepare(name: string): Query },
): (db: Database, shape: Shape) => Query {
  const names = new Map<string, string>();
  const built = new WeakMap<Database, Map<string, Query>>();
  return (db, shape) => {
    const key = JSON.stringify(shape);
    const variants = built.get(db) ?? new Map<string, Query>();
    const known = variants.get(key);
    if (known) return known;

    const name = names.get(key) ?? `${label}_${names.size}`;
    names.set(key, name);
    const query = build(db, shape).prepare(name);
    built.set(db, variants.set(key, query));
    return query;
  };
}

/** Makes typed text literal inside a LIKE pattern. */
export const escapeLike = (text: string) => text.replace(/[\\%_]/g, '\\$&');
