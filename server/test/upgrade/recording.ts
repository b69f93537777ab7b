import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { btree_gin } from '@electric-sql/pglite/contrib/btree_gin';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';

const inRecording = (name) => fileURLToPath(new URL(`format1/${name}`, import.meta.url));
const read = (name) => readFileSync(inRecording(name), 'utf8');

export const BACKUP = inRecording('backup');
/** `members` with their tokens, the ids of `things`, the `ledger`, and the `answers` that the release gave. */
export const recorded = JSON.parse(read('recorded.json'));
/** The `localStorage` of Ana's device. */
export const device = JSON.parse(read('device.json'));

/** Sets local mode's clock to the moment of the recording, for a server that runs on real time. */
export const rewindClock = () =>
  `update public.installation set value = '${Date.parse(recorded.now) - Date.now()}' where key = 'clock offset';`;

/** Fills empty storage with what format 1 stored, on the engine that the storage names. */
export async function storeFormat1({ DATA_DIR, DATABASE_URL }, moreSql = '') {
  cpSync(join(BACKUP, 'photos'), join(DATA_DIR, 'photos'), { recursive: true });
  const input = read('database.sql') + rewindClock() + moreSql;
  if (DATABASE_URL) return void execFileSync('psql', ['-Xq', '-vON_ERROR_STOP=1', DATABASE_URL], { input });
  mkdirSync(join(DATA_DIR, 'database'));
  const database = await PGlite.create(join(DATA_DIR, 'database'), { extensions: { pg_trgm, btree_gin } });
  await database.exec(input);
  await database.close();
}
