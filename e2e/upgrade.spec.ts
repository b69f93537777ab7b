import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { device, recorded, storeFormat1 } from '../server/test/upgrade/recording';
import { expect, test } from './support';
import { apiCaller } from './support/api';

const DATA_DIR = join(tmpdir(), `marketplace-upgrade-${process.pid}`);
test.afterAll(() => rmSync(DATA_DIR, { recursive: true, force: true }));

test('what format 1 kept on a device survives: the session, a draft, the outbox and receipts', async ({
  freshApp,
}) => {
  const { things, members } = recorded;
  await storeFormat1({ DATA_DIR });
  const app = await freshApp({ DATA_DIR });
  const { api } = apiCaller(app.server.url, members.ana.token);
  const localStorage = Object.entries<string>(device).map(([name, value]) => ({ name, value }));
  const page = await app.visit(`/chat/${things.chat}`, {
    storageState: { cookies: [], origins: [{ origin: app.server.url, localStorage }] },
  });

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Typed before the upgrade');
  const messages = async () => (await api('listMessages', { params: { id: things.chat }, query: {} })).items;
  await expect.poll(async () => (await messages())[0].body).toBe('Sent before the upgrade');

  // One receipt was on its way to a listing, and the other was kept for the next promotion.
  const promotedUntil = async (id) => (await api('getListing', { params: { id } })).promotedUntil;
  await expect.poll(() => promotedUntil(things.lessons)).not.toBeNull();
  await page.goto(`/listing/${things.lamp}`);
  await expect(page.getByText('You have an unused purchase')).toBeVisible();
  await page.getByRole('button', { name: 'Promote for 7 days' }).click();
  await expect(page.getByRole('button', { name: 'Add 7 more days' })).toBeVisible();
  await expect(page.getByText('You have an unused purchase')).toBeHidden();
});
