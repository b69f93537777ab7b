import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { requireSettings, SetupError } from '../platform/config';

const DUMP = 'database.dump';
const PHOTOS = 'photos';

/** Runs one of PostgreSQL's own programs, with the password kept out of the process list. */
function postgres(program: string, databaseUrl: string, ...args: string[]): string {
  const url = new URL(databaseUrl);
  const password = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = '';
  const { error, status, stdout, stderr } = spawnSync(
    program,
    ['--no-password', `--dbname=${url.href}`, ...args],
    {
      env: { ...process.env, ...password },
      encoding: 'utf8',
    },
  );
  if (error) throw new SetupError(`${program} could not be run. Install PostgreSQL's client programs.`);
  if (status !== 0) throw new SetupError(stderr.trim());
  return stdout;
}

/** A photo never changes, so one that is already there is left alone. */
async function copyPhotos(from: string, to: string): Promise<void> {
  if (existsSync(join(from, PHOTOS)))
    await cp(join(from, PHOTOS), join(to, PHOTOS), { recursive: true, force: false });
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
  // Before the dump for photos that get deleted during it, and after for those that get added.
  await copyPhotos(DATA_DIR, unfinished);
  postgres('pg_dump', DATABASE_URL, '--format=custom', `--file=${join(unfinished, DUMP)}`);
  await copyPhotos(DATA_DIR, unfinished);
  await rename(unfinished, folder);
  console.log(`Backed up to ${folder}`);
}

const COUNT_TABLES = `select count(*) from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`;

export async function restore(source: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = requireSettings(process.env, 'DATABASE_URL', 'DATA_DIR');
  const dump = resolve(source, DUMP);
  if (!existsSync(dump)) throw new SetupError(`${source} is not a backup: it holds no ${DUMP}.`);
  if (
    Number(postgres('psql', DATABASE_URL, '--no-psqlrc', '--tuples-only', `--command=${COUNT_TABLES}`)) > 0
  ) {
    throw new SetupError('The database is not empty, and a restore never overwrites. Create a new one.');
  }
  await copyPhotos(source, DATA_DIR);
  postgres(
    'pg_restore',
    DATABASE_URL,
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    dump,
  );
  postgres('psql', DATABASE_URL, '--no-psqlrc', '--command=analyze');
  console.log(`Restored ${resolve(source)}`);
}
