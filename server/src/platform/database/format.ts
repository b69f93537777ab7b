import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../../paths';
import { SetupError } from '../config';
import type { Database } from './types';

/** A format is the list of migrations applied, which Drizzle records by the time that each was written. */
export function refuseUnknownFormat(what: 'database' | 'backup', applied: number[]): void {
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map((file) => file.folderMillis);
  if (applied.some((migration) => !known.includes(migration))) {
    throw new SetupError(
      `This ${what} has a format that this version does not know, so it was left as it is. Install the newer version that wrote it.`,
    );
  }
}

/** Call before migrating. It only reads. */
export async function checkFormat(db: Database): Promise<void> {
  const { rows: tables } = await db.execute(
    sql`select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  if (tables.length === 0) return;
  const { rows } = await db.execute<{ id: string }>(
    sql`select created_at::text as id from drizzle.__drizzle_migrations`,
  );
  refuseUnknownFormat(
    'database',
    rows.map(({ id }) => Number(id)),
  );
}
