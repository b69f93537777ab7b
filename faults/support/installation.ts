import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { freePort } from '../../scripts/freePort';
import { NO_LIMITS } from '../../scripts/noLimits';
import { startCluster } from '../../scripts/postgres';
import { ServerProcess } from '../../scripts/serverProcess';
import { createClient } from '../../server/test/support/client';

export async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return client
    .query(text)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** Server processes on loopback that share a throwaway PostgreSQL and one photo folder. */
export function useInstallation(processCount, settings = NO_LIMITS) {
  const site = {
    as: (token, server = site.servers[0]) => createClient(server, token),
    async signIn(handle = crypto.randomUUID()) {
      const { token, user } = await site.as().call('signIn', { body: { idToken: `local:${handle}` } });
      return { ...site.as(token), id: user.id };
    },
    async member(displayName) {
      const member = await site.signIn();
      await member.call('updateMe', { body: { displayName } });
      return member;
    },
    admin: () => site.signIn('admin'),
    sql: (text) => query(site.cluster.url(), text),
    loggedFaults: () =>
      site.servers.flatMap(({ output }) => output.split('\n')).filter((line) => /"level":[56]0/.test(line)),
  };

  beforeAll(async () => {
    site.cluster = await startCluster();
    site.folder = mkdtempSync(join(tmpdir(), 'marketplace-faults-'));
    site.storage = { DATABASE_URL: site.cluster.url(), DATA_DIR: join(site.folder, 'data') };
    const env = { ...site.storage, DEMO_DATA: 'off', ...settings };
    const ports = await Promise.all(Array.from({ length: processCount }, freePort));
    site.servers = ports.map((PORT) => new ServerProcess({ ...env, PORT }));
    await Promise.all(site.servers.map((server) => server.start()));
  });

  afterAll(async () => {
    await Promise.all(site.servers?.map((server) => server.stop('SIGKILL')) ?? []);
    site.cluster?.remove();
    rmSync(site.folder, { recursive: true, force: true });
  });
  return site;
}

/** Runs `make` for 0 to count - 1, a few at a time. */
export async function makeMany(count, make) {
  const made = [];
  let next = 0;
  const worker = async () => {
    for (let index = next++; index < count; index = next++) made[index] = await make(index);
  };
  await Promise.all(Array.from({ length: 16 }, worker));
  return made;
}

/** With the processes that it has started. */
export async function residentMegabytes(pid) {
  const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', `${pid}`, '--ppid', `${pid}`]);
  return Math.round(stdout.split('\n').reduce((sum, kilobytes) => sum + Number(kilobytes), 0) / 1024);
}
