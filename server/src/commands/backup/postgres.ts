import { spawnSync } from 'node:child_process';
import pg from 'pg';
import { SetupError } from '../../platform/config';

/** Runs one of PostgreSQL's own programs, and gives what it printed. */
export function runProgram(program: string, args: string[], env: NodeJS.ProcessEnv = {}): string {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
  if (error) throw new SetupError(`${program} could not be run. Install PostgreSQL's client programs.`);
  if (status !== 0) throw new SetupError(stderr.trim());
  return stdout;
}

/** Keeps the password out of the process list. */
export function runOnDatabase(program: string, databaseUrl: string, ...args: string[]): void {
  const url = new URL(databaseUrl);
  const password = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = '';
  runProgram(program, ['--no-password', `--dbname=${url.href}`, ...args], password);
}

/** A plain connection, which migrates nothing: a backup is often made just before an upgrade. */
export async function withConnection<T>(url: string, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client(url).on('error', () => undefined);
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw error instanceof pg.DatabaseError ? new SetupError(`DATABASE_URL: ${error.message}`) : error;
  } finally {
    await client.end();
  }
}
