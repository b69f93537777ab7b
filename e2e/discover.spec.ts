import type { Page } from '@playwright/test';
import { expect, expectAccessible, openTab, picture, screenshot, test } from './support';
import { caughtUp } from './support/page';

const card = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(name) });
const search = (page: Page, text: string) =>
  page.getByRole('searchbox', { name: 'Search members' }).fill(text);
const openFilter = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Filters' }).getByRole('button', { name }).click();

test('acceptance check 2: a member is found by filtering Discover by their profession', async ({ app }) => {
  await app.member('Amara Diallo', {
    profession: 'Émailleuse',
    city: 'Lyon',
    interests: ['Crafts', 'Cycling', 'Film', 'Yoga'],
  });
  await app.member('Tomas Berg', { profession: 'Plumber', city: 'Grenoble', interests: ['Hiking'] });
  const page = await (await app.member('Bea', { city: 'Lyon' })).open();
  await expect(card(page, 'Tomas Berg')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'discover');

  await openFilter(page, 'Profession');
  await expect(page.getByRole('button', { name: 'Teacher', exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'discover-profession');
  await page.getByRole('searchbox', { name: 'Type a profession' }).fill('emailleuse');
  await page.getByRole('button', { name: 'Show members' }).click();
  await expect(card(page, 'Tomas Berg')).toBeHidden();
  await expect(card(page, 'Amara Diallo')).toBeVisible();

  await openFilter(page, 'Interest');
  await page.getByRole('searchbox', { name: 'Type an interest' }).fill('hik');
  await page.getByRole('button', { name: 'Hiking', exact: true }).click();
  await expect(page.getByText('No members match; widen filters')).toBeVisible();
  await screenshot(page, 'discover-empty');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(card(page, 'Tomas Berg')).toBeVisible();
});

test('distance is measured from the city, or from the device once allowed', async ({ app }) => {
  await app.member('Roamer Porto', { city: 'Porto' });
  await app.member('Roamer Lisbon', { city: 'Lisbon' });
  const viewer = await app.member('Vera', { city: 'Lisbon' });
  const inPorto = { permissions: ['geolocation'], geolocation: { latitude: 41.1512, longitude: -8.6109 } };

  for (const [device, origin, near, far] of [
    [{}, /Measured from .?Lisbon/, 'Roamer Lisbon', 'Roamer Porto'],
    [inPorto, 'Measured from where you are', 'Roamer Porto', 'Roamer Lisbon'],
  ] as const) {
    const page = await viewer.open('/', device);
    await expect(card(page, far)).toBeVisible();
    await openFilter(page, 'Distance');
    await expect(page.getByText(origin)).toBeVisible();
    await screenshot(page, `discover-distance-${near.slice(7)}`);
    await page.getByRole('radio', { name: /^25\skm/ }).click();
    await expect(card(page, far)).toBeHidden();
    await expect(card(page, near)).toContainText(/1\skm away/);
  }
});

test('with an unknown town and no location, the distance filter says why it is off', async ({ app }) => {
  const page = await (await app.member('Nils', { city: 'Nowhere-on-Sea' })).open();
  await openFilter(page, 'Distance');
  await expect(page.getByText(/We don't know where .?Nowhere-on-Sea/)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expectAccessible(page);
});

test('a public profile shows the member and their listings, and opens a chat', async ({ app }) => {
  const ines = await app.member('Inés Roca', {
    profession: 'Potter',
    city: 'Getafe',
    interests: ['Art', 'Gardening'],
    bio: 'I make bowls and teach on Saturdays.',
  });
  const photo = await ines.upload(await picture({ color: '#b5651d' }));
  await ines.api('createListing', {
    body: {
      type: 'product',
      category: 'home',
      title: 'Stoneware bowl',
      description: '',
      price: 2400,
      currency: 'EUR',
      photoIds: [photo.id],
    },
  });
  const page = await (await app.member('Omar', { city: 'Madrid' })).open();
  await search(page, 'ines roc');
  await card(page, 'Inés Roca').click();

  await expect(page.getByRole('heading', { name: 'Inés Roca' })).toBeVisible();
  for (const text of ['I make bowls', 'Potter', 'Gardening', '25 points', /12\skm away/, 'Stoneware bowl'])
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'person');

  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await expect(page).toHaveURL(/\/chat\/[\w-]+$/);
});

test('a member is reported and blocked from their profile, and is then gone', async ({ app }) => {
  const pest = await app.member('Pest Pemberton');
  const page = await (await app.member('Quinn')).open();
  await card(page, 'Pest Pemberton').click();

  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Sends the same advert every day');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(JSON.stringify(await (await app.admin()).api('listOpenReports', { query: {} }))).toContain(pest.id);

  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page
    .getByRole('dialog', { name: /^Block/ })
    .getByRole('button', { name: 'Block' })
    .click();
  await openTab(page, 'Discover');
  await expect(card(page, 'Pest Pemberton')).toBeHidden();

  await page.goto(`/people/${pest.id}`);
  await expect(page.getByText("This profile isn't available")).toBeVisible();
  await page.getByRole('button', { name: 'Find other members' }).click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test("a member's own profile offers editing, and no message or block", async ({ app }) => {
  const me = await app.member('Selma');
  const page = await me.open(`/people/${me.id}`);
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Message|More)$/ })).toHaveCount(0);
});

test('the list waits for Next steps, so that no member moves when they arrive', async ({ app }) => {
  await app.member('Already Here');
  const page = await (await app.member('Just Arrived')).open('/preferences');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/api/me/listings*', (route) => held.then(() => route.continue()));
  const listed = page.waitForResponse('**/api/people*');
  await page.goto('/');
  await (await listed).finished();
  await caughtUp(page);
  await expect(card(page, 'Already Here')).toHaveCount(0);

  release();
  await expect(page.getByRole('group', { name: 'Next steps' })).toBeVisible();
  await expect(card(page, 'Already Here')).toBeVisible();
});
