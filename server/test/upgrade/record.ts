/**
 * Records what a release stores, by running that release: `tsx record.ts <its built checkout> <new folder>`.
 * `format1/` was made so from commit 249004a, with PostgreSQL 15. A recording is never edited or made again.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { freePort } from '../../../scripts/freePort';
import { startCluster } from '../../../scripts/postgres';
import { findChromium } from '../../../scripts/programs';
import { ServerProcess } from '../../../scripts/serverProcess';
import { useCommunity } from './story';

const [release, folder] = process.argv.slice(2).map((path) => resolve(path));
const cli = join(release, 'server/dist/cli.js');
const save = (name, value) => writeFileSync(join(folder, name), `${JSON.stringify(value)}\n`);

/** Leaves a draft, an unsent message and two unsent receipts in the release's own web app. */
async function useDevice(url, { members, things }) {
  const { token, client } = members.ana;
  const localStorage = [
    { name: 'session.token', value: token },
    { name: 'session.me', value: JSON.stringify(await client.call('getMe')) },
  ];
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    baseURL: url,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  await page.routeWebSocket(/\/api\/ws/, (app) => {
    app.connectToServer();
    app.onMessage(() => undefined);
  });
  const promote = async (listingId, answer, outcome) => {
    await page.route(`**/${listingId}/promote`, (route) => route.fulfill(answer));
    await page.goto(`/listing/${listingId}`);
    await page.getByRole('button', { name: 'Promote for 7 days' }).click();
    await expect(page.getByText(outcome).first()).toBeVisible({ timeout: 30_000 });
  };
  await promote(things.lessons, { status: 500 }, 'Your purchase is safe');
  const notActive = { status: 409, json: { error: { code: 'listing_not_active', message: 'Paused' } } };
  await promote(things.lamp, notActive, 'You have an unused purchase');

  await page.goto(`/chat/${things.chat}`);
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill('Sent before the upgrade');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(field).toHaveValue('');
  await field.fill('Typed before the upgrade');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Typed before');
  const stored = await page.evaluate('({ ...localStorage })');
  await browser.close();
  return stored;
}

const cluster = await startCluster({ fsync: 'off' });
const env = {
  DATABASE_URL: cluster.url(),
  DATA_DIR: mkdtempSync(join(tmpdir(), 'marketplace-record-')),
  DEMO_DATA: 'off',
  PORT: String(await freePort()),
};
const server = new ServerProcess(env, [process.execPath, cli, 'demo']);
try {
  mkdirSync(folder);
  await server.start();
  const story = await useCommunity(server.url, await import(join(release, 'scripts/apiClient.ts')));
  save('device.json', await useDevice(server.url, story));
  // Stopping writes out the ad figures that the server still holds in memory.
  await server.stop();
  await server.start();
  const answers = await story.readEverything();
  const { now } = await story.members.ana.client.call('getServerInfo');
  await server.stop();

  const psql = (query) => execFileSync('psql', [env.DATABASE_URL, '-Atc', query], { encoding: 'utf8' });
  save('recorded.json', {
    now,
    members: Object.fromEntries(
      Object.entries(story.members).map(([name, { id, token }]) => [name, { id, token }]),
    ),
    things: story.things,
    ledger: JSON.parse(psql('select json_agg(entry order by id) from ledger_entries entry')),
    answers,
  });
  execFileSync(process.execPath, [cli, 'backup', join(folder, 'backup')], {
    env: { ...process.env, ...env },
  });
  // PGlite cannot read pg_dump's own format, nor psql's backslash commands.
  const dump = execFileSync('pg_dump', [
    env.DATABASE_URL,
    '--rows-per-insert=100',
    '--no-owner',
    '--no-comments',
  ]);
  writeFileSync(
    join(folder, 'database.sql'),
    String(dump).replace(/^(--.*|\\.*)?\n(?=\n|--|[A-Z\\]|$)/gm, ''),
  );
} finally {
  await server.stop();
  cluster.remove();
  rmSync(env.DATA_DIR, { recursive: true });
}
