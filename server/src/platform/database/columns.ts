import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default, since time comes from the injected clock. Milliseconds, so that a cursor holds it exactly. */
export const momentColumn = () => timestamp({ withTimezone: true, precision: 3 });
