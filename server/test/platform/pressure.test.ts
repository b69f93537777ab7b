import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createStorage, onPostgres, useServer } from '../support';

describe('health', () => {
  const server = useServer();
  const health = async () => (await server.as().attempt('health')).status;

  test('fails while the photo folder is missing or is no folder, and leaves nothing in it', async () => {
    const folder = join(server.storage.DATA_DIR, 'photos');
    expect(await health()).toBe(204);
    renameSync(folder, `${folder}.away`);
    expect(await health()).toBe(503);
    writeFileSync(folder, '');
    expect(await health()).toBe(503);
    rmSync(folder);
    renameSync(`${folder}.away`, folder);
    expect(await health()).toBe(204);
    expect(readdirSync(folder)).toEqual([]);
  });

  test('fails while the database gives no answer', async () => {
    const { promise, resolve } = deferred();
    const holders = Array.from({ length: onPostgres ? 10 : 1 }, () => server.ctx.transaction(() => promise));
    expect(await health()).toBe(503);
    resolve();
    await Promise.all(holders);
    expect(await health()).toBe(204);
  });
});

describe('floods', () => {
  const server = useServer({ env: { RATE_LIMIT_PER_MINUTE: '30' } });

  test('a body of too many values is refused whole', async () => {
    const body = { interests: Array(50_000).fill(1) };
    expect(await (await server.member()).attempt('updateMe', { body })).toBeRefused(413, 'too_large');
  });

  test("frames count by their size, over all of a member's sockets, and a flood is cut off", async () => {
    const member = await server.member();
    const [one, other] = [await member.connect(), await member.connect()];
    const large = { type: 'ping', padding: 'x'.repeat(100_000) };
    one.send(large);
    await one.next('pong');
    other.send(large);
    expect(await other.next('error')).toMatchObject({ code: 'too_fast' });
    other.send(large);
    expect(await other.closed).toBe(1006);
  });
});

function deferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

async function lockListings(server) {
  const client = new pg.Client(server.storage.DATABASE_URL);
  await client.connect();
  await client.query('begin; lock table listings');
  onTestFinished(() => client.end());
  return client;
}

describe.runIf(onPostgres)("a member's share", () => {
  const server = useServer({ env: { DATABASE_TIMEOUT_SECONDS: '120' } });

  test('searches that hang leave the pool to others, and all are answered in the end', async () => {
    const [searcher, other] = [await server.member(), await server.member()];
    const locker = await lockListings(server);
    const searches = Array.from({ length: 30 }, () =>
      searcher.attempt('listListings', { query: { q: 'lamp' } }),
    );
    const waiting = () =>
      server.sql(
        `select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`,
      );
    await vi.waitFor(async () => expect(await waiting()).toHaveLength(2), { timeout: 20_000 });
    expect((await other.attempt('listPeople')).status).toBe(200);
    expect(await waiting()).toHaveLength(2);
    await locker.query('commit');
    expect(new Set((await Promise.all(searches)).map(({ status }) => status))).toEqual(new Set([200]));
  });
});

describe.runIf(onPostgres)('time limits', () => {
  const server = useServer({ env: { DATABASE_TIMEOUT_SECONDS: '2' } });

  test('a statement is ended', async () => {
    await expect(server.sql('select pg_sleep(60)')).rejects.toMatchObject({ cause: { code: '57014' } });
  });

  test('a request that waits for a lock is told to try again', async () => {
    const member = await server.member();
    await lockListings(server);
    expect(await member.attempt('listListings')).toBeRefused(503, 'unavailable');
  });
});

test.skipIf(onPostgres)("a server that loses its data folder's lock stops", async () => {
  const { DATA_DIR } = await createStorage();
  const env = { PATH: process.env.PATH, DATA_DIR, PORT: '0', DEMO_DATA: 'off' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo'], { env });
  onTestFinished(() => {
    child.kill('SIGKILL');
    rmSync(DATA_DIR, { recursive: true });
  });
  await once(child.stdout, 'data');
  const ending = Promise.all([once(child.stderr, 'data'), once(child, 'exit')]);
  rmSync(join(DATA_DIR, 'database.lock'), { recursive: true });
  const [[said], [code]] = await ending;
  expect([String(said), code]).toEqual([expect.stringMatching(/lost its lock/), 1]);
});
