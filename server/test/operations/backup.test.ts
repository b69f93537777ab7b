import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { photoFile } from '../../src/platform/photos/files';
import { createStorage, DAY, startServer } from '../support';
import { expectWhole } from '../upgrade/expectWhole';
import { BACKUP, rewindClock } from '../upgrade/recording';
import { cli, scratchFolder } from './support';

async function ownServer(options) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}
const emptyStorage = async () => ({ ...(await createStorage()), DATA_DIR: scratchFolder() });
const psql = ({ DATABASE_URL }, query) =>
  String(execFileSync('psql', ['-XAt', DATABASE_URL, '-c', query])).trim();

async function withPortrait(server) {
  const member = await server.member();
  const photo = await member.upload();
  await member.call('updateMe', { body: { photoId: photo.id } });
  return { member, photo };
}

test('a format 1 backup restores whole', async () => {
  const storage = await emptyStorage();
  expect(await cli(storage, 'restore', BACKUP)).toMatchObject({ code: 0 });
  psql(storage, rewindClock());
  await expectWhole(await ownServer({ storage, time: Date.now }));
});

test('a backup of a newer format is refused before anything is written', async () => {
  const server = await ownServer();
  await withPortrait(server);
  await server.sql(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
  );
  const [folder, storage] = [join(scratchFolder(), 'backup'), await emptyStorage()];
  await cli(server.storage, 'backup', folder);
  expect(await cli(storage, 'restore', folder)).toEqual({
    code: 1,
    output: expect.stringContaining('a format that this version does not know'),
  });
  expect(psql(storage, `select count(*) from pg_tables where schemaname = 'public'`)).toBe('0');
  expect(readdirSync(storage.DATA_DIR)).toEqual([]);
});

test('a backup is whole while photos are uploaded, swept and purged', async () => {
  const server = await ownServer();
  const admin = await server.admin();
  const { photo } = await withPortrait(server);
  let busy = true;
  const churn = (async () => {
    while (busy) {
      const { member } = await withPortrait(server);
      await Promise.all(Array.from({ length: 20 }, () => member.upload()));
      await server.advance(3 * DAY);
      await admin.call('getMe');
      await member.call('requestDeletion');
      await admin.call('purgeMemberNow', { params: { id: member.id } });
    }
  })();

  const folders = [1, 2, 3].map(() => join(scratchFolder(), 'backup'));
  const outcomes = [];
  for (const folder of folders) outcomes.push(await cli(server.storage, 'backup', folder));
  busy = false;
  await churn;
  expect(outcomes).toMatchObject(folders.map(() => ({ code: 0 })));
  for (const folder of folders) {
    expect(existsSync(photoFile(folder, photo.id, 'full'))).toBe(true);
    expect(await cli(await emptyStorage(), 'restore', folder)).toMatchObject({ code: 0 });
  }
});

test('a backup that cannot be whole fails, says why, and keeps what it could save', async () => {
  const server = await ownServer();
  const { photo } = await withPortrait(server);
  const folder = join(scratchFolder(), 'backup');
  const failure = (words) => ({ code: 1, output: expect.stringContaining(words) });

  rmSync(photoFile(server.storage.DATA_DIR, photo.id, 'thumb'));
  expect(await cli(server.storage, 'backup', folder)).toEqual(failure(photo.id));
  expect(await cli(await emptyStorage(), 'restore', `${folder}.unfinished`)).toEqual(
    failure('Restored, but 1 '),
  );

  rmSync(join(server.storage.DATA_DIR, 'photos'), { recursive: true });
  expect(await cli(server.storage, 'backup', folder)).toEqual(failure('Check DATA_DIR'));
  expect(existsSync(folder)).toBe(false);
});

test('a backup that lacks a photo which only a report keeps is not whole', async () => {
  const server = await ownServer();
  const [owner, reporter] = [await server.member(), await server.member()];
  const photo = await owner.upload();
  await owner.call('updateMe', { body: { photoId: photo.id } });
  await reporter.call('createReport', { body: { targetType: 'member', targetId: owner.id, reason: 'Rude' } });
  await owner.call('updateMe', { body: { photoId: null } });

  rmSync(photoFile(server.storage.DATA_DIR, photo.id, 'full'));
  expect(await cli(server.storage, 'backup', join(scratchFolder(), 'backup'))).toEqual({
    code: 1,
    output: expect.stringContaining(photo.id),
  });
});
