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
  onNotice(notice: string): void;
  onLost(): void;
  onRestored(): void;
}

export interface Engine {
  db: Database;
  /** The lines that `work` adds to `notices` reach every listener, together and in order, if it commits. */
  transaction<T>(work: (db: Database, notices: string[]) => Promise<T>): Promise<T>;
  /** Absent on the embedded engine, which no other process can share. */
  listen?: (listener: Listener) => Promise<void>;
  close(): Promise<void>;
}
