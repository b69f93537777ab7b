import { exec } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/freePort';
import { ServerProcess } from '../../../scripts/serverProcess';
import { createClient } from '../support/client';
import { cli, scratchFolder } from './support';

const run = promisify(exec);

test('the packed tarball installs in an empty folder and runs the demo', { timeout: 600_000 }, async () => {
  const folder = scratchFolder();
  await run(`npm pack --ignore-scripts --pack-destination "${folder}"`);
  await run(`npm install --prefix . --no-audit ./${readdirSync(folder)[0]}`, { cwd: folder });

  const server = new ServerProcess(
    { PORT: await freePort() },
    [join(folder, 'node_modules/.bin/community-marketplace'), 'demo'],
    folder,
  );
  await server.start();
  onTestFinished(() => server.stop());

  const { token, user } = await createClient(server).call('signIn', { body: { idToken: 'local:buyer' } });
  expect(user).toMatchObject({ demo: true, city: 'Madrid' });
  const buyer = createClient(server, token);
  const { items } = await buyer.call('listListings', { query: { limit: 100 } });
  expect(items).toHaveLength(100);
  expect((await buyer.call('listAds', { query: { count: 2 } })).items).toHaveLength(2);
  expect((await buyer.request('/market')).body).toContain('/_expo/static/js/web/');

  const second = await cli({ DATA_DIR: join(folder, '.data'), PORT: '0' }, 'demo');
  expect(second).toEqual({ code: 1, output: expect.stringContaining('Another server is using') });
});
