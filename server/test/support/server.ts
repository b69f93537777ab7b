import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, inject } from 'vitest';
import { Clock } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { createLog } from '../../src/platform/log';
import { createServer } from '../../src/server';
import { createClient } from './client';

export const onPostgres = Boolean(inject('postgresUrl'));

/** A Wednesday. The test clock starts here and keeps ticking. */
const START = Date.UTC(2030, 0, 9, 12);

export async function createStorage() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'marketplace-test-'));
  if (!onPostgres) {
    cpSync(inject('pgliteTemplate'), DATA_DIR, { recursive: true });
    return { DATA_DIR };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(inject('postgresUrl'));
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return { DATA_DIR, DATABASE_URL: inject('postgresUrl').replace(/postgres$/, name) };
}

/** A real server on loopback with an empty database of its own, on the engine of this test project. */
export async function startServer({ env, mode = 'local', storage, time, adapters } = {}) {
  const ownStorage = storage ?? (await createStorage());
  const startedAt = Date.now();
  const source = time ?? (() => START + Date.now() - startedAt);
  const config = readConfig(mode, { DEMO_DATA: 'off', LOG_LEVEL: 'info', ...ownStorage, ...env });
  const logLines = [];
  const log = createLog(config, {
    write(line) {
      logLines.push(line);
      if (line.includes('"level":50')) console.error(line);
    },
  });
  const running = await createServer(config, { clock: new Clock(source), log, adapters });
  const url = await running.app.listen({ host: '127.0.0.1', port: 0 });

  const server = {
    url,
    app: running.app,
    ctx: running.ctx,
    sweeper: running.sweeper,
    storage: ownStorage,
    logLines,
    as: (token) => createClient(server, token),
    /** Signs in with the stand-in, without finishing setup. */
    async signIn(handle = randomUUID()) {
      const { token, user } = await server.as().call('signIn', { body: { idToken: `local:${handle}` } });
      return { ...server.as(token), id: user.id };
    },
    /** A new member who has saved this profile. */
    async member(displayName = 'Test member', profile = {}) {
      const member = await server.signIn();
      await member.call('updateMe', { body: { displayName, ...profile } });
      return member;
    },
    admin: () => server.signIn('admin'),
    /** Moves the clock and runs what falls due. */
    advance: async (advanceMs) => (await server.admin()).call('advanceClock', { body: { advanceMs } }),
    sql: async (text) => (await running.ctx.db.execute(text)).rows,
    /** Another process on the same database: beside this one on PostgreSQL, or after `stop` on either engine. */
    sibling: () => startServer({ env, mode, storage: ownStorage, time: source, adapters }),
    stop: () => (server.stopping ??= running.close()),
    async close() {
      await server.stop();
      if (!storage) rmSync(ownStorage.DATA_DIR, { recursive: true, force: true });
    },
  };
  return server;
}

/** One server for the tests of a file or `describe`. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close?.());
  return server;
}
