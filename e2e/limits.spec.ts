import type { Page } from '@playwright/test';
import { expect, picture, screenshot, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const shown = (page: Page, text: RegExp) => page.getByText(text).filter({ visible: true }).first();
const LAMP = { title: 'Lamp', type: 'product', category: 'home', price: 2500, currency: 'EUR' } as const;

test('a member at a quota is told which it is and when it lifts, and loses nothing', async ({ freshApp }) => {
  const app = await freshApp({ LISTINGS_PER_DAY: '2', NEW_CHATS_PER_DAY: '2', MESSAGES_PER_DAY: '2' });
  const [ana, ben, cleo, dan] = [
    await app.member('Ana'),
    await app.member('Ben'),
    await app.member('Cleo'),
    await app.member('Dan'),
  ];
  for (const { id } of [ben, cleo]) {
    await ana.api('createListing', { body: LAMP });
    await ana.api('openConversation', { body: { memberId: id } });
  }

  const page = await ana.open('/market');
  await button(page, 'Create a listing').click();
  await field(page, 'Title').fill('Walnut bookshelf');
  await field(page, 'Price').fill('40');
  await page.getByRole('radio', { name: 'Home' }).click();
  await button(page, 'Publish').click();
  await expect(shown(page, /daily limit of 2 new listings\. It lifts in/)).toBeInViewport();
  await screenshot(page, 'quota-listings');
  await expect(field(page, 'Title')).toHaveValue('Walnut bookshelf');

  await page.goto(`/listing/${(await dan.api('createListing', { body: LAMP })).id}`);
  await button(page, 'Message seller').click();
  await expect(shown(page, /daily limit of 2 new chats\. It lifts in/)).toBeInViewport();

  await page.goto(`/chat/${(await ana.api('openConversation', { body: { memberId: ben.id } })).id}`);
  const thread = page.getByRole('region', { name: 'Messages' });
  for (const text of ['One', 'Two', 'Three']) {
    await field(page, 'Message').fill(text);
    await button(page, 'Send').click();
    await expect(thread.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(thread.getByText(/daily limit of 2 messages\. It lifts in/)).toBeVisible();
  await screenshot(page, 'quota-messages');
});

test("a paused listing's photo is not public, and its owner still sees it", async ({ app }) => {
  const ana = await app.member('Ana');
  const photo = await ana.upload(await picture({ color: '#C98A4B' }));
  const { id } = await ana.api('createListing', { body: { ...LAMP, photoIds: [photo.id] } });
  await ana.api('updateListing', { params: { id }, body: { status: 'paused' } });
  expect((await fetch(app.server.url + photo.url)).status).toBe(404);

  const page = await ana.open(`/listing/${id}`);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty('naturalWidth', photo.width);
  await screenshot(page, 'paused-photo');
});
