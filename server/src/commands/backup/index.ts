import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { requireSettings, SetupError } from '../../platform/config';
import { refuseUnknownFormat } from '../../platform/database/format';
import { singleRow } from '../../platform/database/queries';
import { photoFolder } from '../../platform/photos/files';
import { copyPhotos, describeMissing, dropPhotosBut, listPhotos, type StoredPhoto } from './photos';
import { runOnDatabase, runProgram, withConnection } from './postgres';

const DUMP = 'database.dump';
const ATTEMPTS = 8;
const PAUSE_MS = 250;

/**
 * Opens a snapshot of the database and copies the photos that it names. If one is erased before its turn,
 * a later snapshot no longer names it, and only what is new needs copying for that one.
 */
async function snapshotWithPhotos(client: pg.Client, dataDir: string, folder: string) {
  let copied: StoredPhoto[] = [];
  for (let attempt = 1; ; attempt++) {
    await client.query('begin isolation level repeatable read read only');
    const { id } = singleRow((await client.query<{ id: string }>('select pg_export_snapshot() as id')).rows);
    const photos = await listPhotos(client);
    if (photos.length > 0 && !existsSync(photoFolder(dataDir)))
      throw new SetupError(
        `The database has photos, but ${photoFolder(dataDir)} is missing. Check DATA_DIR.`,
      );
    await dropPhotosBut(photos, copied, folder);
    const missing = await copyPhotos(photos, dataDir, folder);
    if (missing.length === 0 || attempt === ATTEMPTS) return { id, missing };
    copied = photos;
    await client.query('rollback');
    await sleep(PAUSE_MS);
  }
}

export async function backUp(target: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = requireSettings(process.env, 'DATABASE_URL', 'DATA_DIR');
  const folder = resolve(target);
  if (!existsSync(DATA_DIR)) throw new SetupError(`DATA_DIR names ${DATA_DIR}, which does not exist.`);
  if (existsSync(folder)) throw new SetupError(`${folder} already exists. Name a new folder.`);

  // The folder gets its name last, so a backup that was cut short cannot pass for a whole one.
  const unfinished = `${folder}.unfinished`;
  await rm(unfinished, { recursive: true, force: true });
  await mkdir(unfinished, { recursive: true, mode: 0o700 });
  await withConnection(DATABASE_URL, async (client) => {
    const { id, missing } = await snapshotWithPhotos(client, DATA_DIR, unfinished);
    runOnDatabase(
      'pg_dump',
      DATABASE_URL,
      '--format=custom',
      `--snapshot=${id}`,
      `--file=${join(unfinished, DUMP)}`,
    );
    if (missing.length > 0) {
      throw new SetupError(
        `The backup is not whole: ${describeMissing(missing, DATA_DIR)} Everything else is in ${unfinished}.`,
      );
    }
  });
  await rename(unfinished, folder);
  console.log(`Backed up to ${folder}`);
}

/** The dump's rows of Drizzle's own table are a number, a hash and the migration's time. */
function migrationsIn(dump: string): number[] {
  const rows = runProgram('pg_restore', ['--data-only', '--table=__drizzle_migrations', '--file=-', dump]);
  return [...rows.matchAll(/^\d+\t.*\t(\d+)$/gm)].map(([, time]) => Number(time));
}

const ANY_TABLE = `select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`;

export async function restore(source: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = requireSettings(process.env, 'DATABASE_URL', 'DATA_DIR');
  const dump = resolve(source, DUMP);
  if (!existsSync(dump)) throw new SetupError(`${source} is not a backup: it holds no ${DUMP}.`);
  const migrations = migrationsIn(dump);
  if (migrations.length === 0) throw new SetupError(`${source} is not a backup made by this program.`);
  refuseUnknownFormat('backup', migrations);

  await withConnection(DATABASE_URL, async (client) => {
    if ((await client.query(ANY_TABLE)).rowCount)
      throw new SetupError('The database is not empty, and a restore never overwrites. Create a new one.');
    // Photos first, so that a restore which fails on them can simply be run again.
    await mkdir(DATA_DIR, { recursive: true });
    if (existsSync(photoFolder(source)))
      await cp(photoFolder(source), photoFolder(DATA_DIR), { recursive: true });
    const options = ['--single-transaction', '--no-owner', '--no-privileges', '--no-comments'];
    runOnDatabase('pg_restore', DATABASE_URL, ...options, dump);
    await client.query('analyze');
    const missing = await copyPhotos(await listPhotos(client), source, DATA_DIR);
    if (missing.length > 0) throw new SetupError(`Restored, but ${describeMissing(missing, source)}`);
  });
  console.log(`Restored ${resolve(source)}`);
}
