import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default, since time comes from the injected clock. Milliseconds, so that a cursor holds it exactly. */
export const momentColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** What search finds a row by, as `vectorOf` writes it. Null until the row has been indexed. */
export const wordsColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });
