import { execFileSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort';
import { findPostgresPrograms } from './programs';

// PostgreSQL refuses to run as root.
const NOBODY = 65534;
const account = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

interface Cluster {
  url(database?: string): string;
  start(): void;
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  stop(how?: 'fast' | 'immediate'): void;
  remove(): void;
}

/** A throwaway PostgreSQL on loopback, for tests, the fault run and the benchmark. */
export async function startCluster(settings: Record<string, string | number> = {}): Promise<Cluster> {
  const programs = findPostgresPrograms();
  if (!programs) throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL 15 or later.");
  const folder = mkdtempSync(join(tmpdir(), 'marketplace-postgres-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', data, ...args], {
      ...account,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings,
  };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const cluster: Cluster = {
    url: (database = 'postgres') => `postgres://postgres@127.0.0.1:${port}/${database}`,
    start: () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options.join(' '), 'start'),
    stop: (how = 'fast') => run('pg_ctl', '-w', '-m', how, 'stop'),
    remove() {
      if (existsSync(join(data, 'postmaster.pid'))) cluster.stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  cluster.start();
  return cluster;
}
