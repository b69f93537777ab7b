import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStorage, startServer, useServer } from '../support';
import { cli, scratchFolder } from './support';

const server = useServer();

test('--help explains each command', async () => {
  expect((await cli({}, '--help')).output).toMatch(/demo[^]*serve[^]*admin[^]*backup[^]*restore/);
  expect((await cli({}, 'restore', '--help')).output).toContain('pg_restore');
});

test('granting and revoking the admin role reaches a running server', async () => {
  const member = await server.member('Émile Operator');
  const status = async () => (await member.attempt('listAdminLog')).status;
  const settings = join(scratchFolder(), 'settings');
  writeFileSync(settings, `DATABASE_URL=${server.storage.DATABASE_URL}\r\n`);
  expect(await status()).toBe(403);

  expect((await cli({}, '--settings', settings, 'admin', 'find', 'emile')).output).toContain(member.id);
  await cli(server.storage, 'admin', 'grant', member.id);
  await vi.waitFor(async () => expect(await status()).toBe(200), 10_000);
  await cli(server.storage, 'admin', 'revoke', member.id);
  await vi.waitFor(async () => expect(await status()).toBe(403), 10_000);
  expect(await cli(server.storage, 'admin', 'grant', 'Émile')).toEqual({
    code: 1,
    output: expect.stringContaining('not a member id'),
  });
});

test('a restored backup serves the same members and photos, and nothing is ever overwritten', async () => {
  const member = await server.member();
  const photo = await member.upload();
  const before = await member.call('updateMe', { body: { photoId: photo.id } });
  const folder = join(scratchFolder(), 'backup');
  expect((await cli(server.storage, 'backup', folder)).code).toBe(0);
  expect((await cli(server.storage, 'backup', folder)).output).toContain('already exists');
  expect((await cli(server.storage, 'restore', folder)).output).toContain('not empty');

  const storage = { ...(await createStorage()), DATA_DIR: scratchFolder() };
  expect((await cli(storage, 'restore', folder)).code).toBe(0);
  const restored = await startServer({ storage });
  onTestFinished(() => restored.close());
  expect(await restored.as(member.token).call('getMe')).toEqual(before);
  expect((await restored.as().request(photo.url)).body).toEqual((await server.as().request(photo.url)).body);
});
