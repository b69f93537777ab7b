import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** The pool or a transaction, on either engine. */
export type Database = PgDatabase<RowsResult>;

export interface Listener {
  onPayload(payload: string): void;
  onLost(): void;
  onRestored(): void;
}

export interface Engine {
  db: Database;
  transaction<T>(work: (db: Database) => Promise<T>): Promise<T>;
  /** Absent on the embedded engine, which no other process can share. */
  listen?: (channel: string, listener: Listener) => Promise<void>;
  close(): Promise<void>;
}
