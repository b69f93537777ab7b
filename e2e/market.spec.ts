import type { NewListing } from '@marketplace/contract';
import type { Page, Route } from '@playwright/test';
import { expect, expectAccessible, openTab, picture, screenshot, test, type Member } from './support';

const LISBON = { lat: 38.72, lng: -9.14 };
const PORTO = { lat: 41.15, lng: -8.61 };

const list = (member: Member, title: string, fields: Partial<NewListing> = {}) =>
  member.api('createListing', {
    body: { title, type: 'product', category: 'home', price: 2500, currency: 'EUR', ...fields },
  });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const cards = (page: Page, title: string) => page.getByRole('link', { name: title });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const search = (page: Page, text: string) => page.getByRole('searchbox', { name: /products/ }).fill(text);

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

async function addPhotos(page: Page, files: Awaited<ReturnType<typeof picture>>[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(files);
}

test('acceptance check 3: a listing with 2 photos is in Market and My listings until it is deleted', async ({
  app,
}) => {
  const ana = await app.member('Ana', { profession: 'Carpenter' });
  const page = await ana.open('/market');
  await button(page, 'Create a listing').click();
  await addPhotos(page, [await picture({ color: '#C98A4B' }), await picture({ width: 500, height: 700 })]);
  await field(page, 'Title').fill('Walnut bookshelf');
  await field(page, 'Price').fill('1.234,50');
  await button(page, 'Currency: USD').click();
  await page.getByRole('searchbox', { name: 'Search currencies' }).fill('euro');
  await inspect(page, 'currency');
  await button(page, /^EUR/).click();
  await expect(shown(page, '€1,234.50')).toBeVisible();
  await page.getByRole('radio', { name: 'Home' }).click();
  await field(page, 'Description').fill('Five shelves, solid wood.');
  await expect(shown(page, /^Cover$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, 'editor');
  await button(page, 'Publish').click();

  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeInViewport();
  await inspect(page, 'own-listing');
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Back').click();
  await expect(cards(page, 'Walnut bookshelf, €1,234.50')).toBeVisible();

  await openTab(page, 'Me');
  await button(page, /My listings/).click();
  await expect(cards(page, 'Walnut bookshelf')).toBeVisible();
  await inspect(page, 'my-listings');
  await button(page, /^Manage/).click();
  await button(page, 'Delete listing').click();
  await page.getByRole('dialog', { name: 'Delete this listing?' }).getByText('Delete listing').click();
  await expect(shown(page, "You haven't listed anything yet")).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Market');
  await expect(button(page, 'Filters')).toBeVisible();
  await expect(cards(page, 'Walnut bookshelf')).toHaveCount(0);
});

test('search, categories and the filter sheet narrow Market', async ({ app }) => {
  const near = await app.member('Near', { city: 'Lisbon', geo: LISBON });
  const far = await app.member('Far', { city: 'Porto', geo: PORTO });
  const { id } = await near.upload(await picture({ color: '#6B9E78' }));
  const lamp = await list(near, 'Quokka café lamp with a linen shade and a long cable', { photoIds: [id] });
  await near.api('promoteListing', { params: lamp, body: { receipt: lamp.id } });
  await list(near, 'Quokka guitar lessons', { type: 'service', category: 'lessons', price: 4000 });
  await list(far, 'Quokka sofa', { price: 30_000 });
  await list(far, 'Quokka rug', { price: 0, currency: 'GBP' });
  const page = await (await app.member('Ben', { geo: LISBON })).open('/market', { locale: 'en-IE' });
  const found = cards(page, 'Quokka');

  await search(page, ' QUOKKA ');
  await expect(found).toHaveCount(4);
  await inspect(page, 'market');
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await expect(found).toHaveCount(3);

  await button(page, 'Filters').click();
  await field(page, 'Lowest price').fill('20,5');
  await field(page, 'Highest price').fill('10');
  await button(page, 'Show listings').click();
  await expect(shown(page, "The highest price can't be below the lowest")).toBeVisible();
  await inspect(page, 'filters');
  await field(page, 'Highest price').fill('');
  await page.getByRole('radio', { name: /^25/ }).click();
  await button(page, 'Show listings').click();
  await expect(found).toHaveText([/café lamp/]);
  await button(page, /Remove filter: Within/).click();
  await expect(found).toHaveCount(2);

  await button(page, 'Filters, 1 in use').click();
  await page.getByRole('radio', { name: 'Service' }).click();
  await button(page, 'Show listings').click();
  await expect(shown(page, 'No listings match')).toBeVisible();
  await inspect(page, 'no-match');
  await button(page, 'Clear search and filters').click();
  await expect(cards(page, 'Quokka guitar')).toBeVisible();
});

test('Market loads page after page as it scrolls', async ({ app }) => {
  const ana = await app.member('Ana');
  for (let number = 1; number <= 45; number++) await list(ana, `Wombat mug ${number}`);
  const page = await ana.open('/market');
  await search(page, 'wombat');
  await cards(page, 'Wombat mug 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(cards(page, 'Wombat mug 1,')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('bad input is named beside its field, and the draft outlives a restart', async ({ app }) => {
  const page = await (await app.member('Ana')).open('/listing/new');
  await field(page, 'Price').fill('5k');
  await field(page, 'Description').fill('Barely used');
  await addPhotos(page, [{ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') }]);
  await expect(button(page, 'Upload photo 1 again')).toBeVisible();
  await button(page, 'Publish').click();
  for (const message of [
    'Fill in this field',
    'Leave out “k”',
    'Choose a category',
    "a picture didn't upload",
  ]) {
    await expect(shown(page, message)).toBeVisible();
  }
  await inspect(page, 'editor-errors');

  await page.reload();
  await expect(field(page, 'Price')).toHaveValue('5k');
  await expect(field(page, 'Description')).toHaveValue('Barely used');
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(field(page, 'Description')).toHaveValue('');
});

test('an owner edits, pauses, relists, marks sold and deletes', async ({ app }) => {
  const ana = await app.member('Ana');
  const [front, back] = [
    await ana.upload(await picture()),
    await ana.upload(await picture({ color: '#C33' })),
  ];
  const params = await list(ana, 'Desk', { photoIds: [front.id, back.id] });
  const page = await ana.open(`/listing/${params.id}`);
  await button(page, 'Edit listing').click();
  await expect(field(page, 'Price')).toHaveValue('25.00');
  await field(page, 'Title').fill('Standing desk');
  await button(page, 'Make photo 2 the cover').click();
  await inspect(page, 'edit');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Standing desk' })).toBeVisible();
  expect(await ana.api('getListing', { params })).toMatchObject({
    price: 2500,
    photos: [back.url, front.url],
  });

  for (const [action, result] of [
    ['Pause', 'This listing is paused'],
    ['Relist', 'Back in Market'],
    ['Mark as sold', 'has been sold'],
  ] as const) {
    await button(page, 'Manage listing').click();
    await button(page, action).click();
    await expect(shown(page, result)).toBeVisible();
  }

  await button(page, 'Edit listing').click();
  await field(page, 'Title').fill('Never saved');
  await button(page, 'Delete listing').click();
  await page.getByRole('dialog').getByText('Delete listing').click();
  await expect(shown(page, "You haven't listed anything yet")).toBeVisible();
  await page.goto(`/listing/${params.id}`);
  await expect(shown(page, 'This listing is no longer available')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Browse Market').click();
  await expect(button(page, 'Filters')).toBeVisible();
});

test('a promotion puts a listing first, even if its receipt could not be sent at once', async ({ app }) => {
  const ana = await app.member('Ana');
  const older = await list(ana, 'Numbat kettle');
  await list(ana, 'Numbat toaster');
  const page = await ana.open(`/listing/${older.id}`);
  await expect(shown(page, 'This purchase is simulated')).toBeVisible();
  await page.route('**/promote', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Promote for 7 days').click();
  await expect(shown(page, 'Your purchase is safe')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(button(page, 'Add 7 more days')).toBeVisible();
  await page.goto('/market');
  await search(page, 'numbat');
  const [kettle, toaster] = [cards(page, 'Numbat kettle'), cards(page, 'Numbat toaster')];
  await expect(kettle).toContainText('Promoted');
  await expect(async () => {
    const [first, second] = [await kettle.boundingBox(), await toaster.boundingBox()];
    expect(first).toMatchObject({ y: second?.y, height: second?.height });
    expect(first?.x).toBeLessThan(second?.x ?? 0);
  }).toPass();
});

test('a new listing can be promoted as it is published', async ({ app }) => {
  const page = await (await app.member('Ana')).open('/listing/new', { locale: 'en-GB' });
  await page.getByRole('radio', { name: 'Service' }).click();
  await field(page, 'Title').fill('Piano lessons');
  await field(page, 'Price').fill('30');
  await page.getByRole('radio', { name: 'Lessons' }).click();
  await page.getByRole('switch', { name: 'Promote for 7 days' }).click();
  await button(page, 'Publish').click();
  await expect(button(page, 'Add 7 more days')).toBeVisible();
  await expect(shown(page, '£30.00')).toBeVisible();
  await page.goto('/listing/new');
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a buyer opens a link, shares it and asks to buy', async ({ app }) => {
  const ana = await app.member('Ana Ribeiro', { profession: 'Potter', city: 'Porto', geo: PORTO });
  const photo = await ana.upload(await picture({ color: '#B5654A' }));
  const { id } = await list(ana, 'Stoneware vase', { description: 'Thrown by hand.', photoIds: [photo.id] });
  const ben = await app.member('Ben', { geo: LISBON });
  const page = await ben.open(`/listing/${id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(cards(page, 'Ana Ribeiro')).toContainText('Potter');
  await inspect(page, 'listing');
  await button(page, 'Share').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(page.url());
  await button(page, 'Request to buy').click();
  await expect(page).toHaveURL(/\/chat\//);
  await expect(shown(page, 'Stoneware vase')).toBeVisible();
});

test('a toast shows over an open sheet, and outlives it', async ({ app }) => {
  const seller = await app.member('Toast Seller');
  const { id } = await seller.api('createListing', {
    body: { title: 'Chrome toaster', type: 'product', category: 'home', price: 1500, currency: 'USD' },
  });
  const page = await seller.open(`/listing/${id}`);
  const manage = page.getByRole('button', { name: 'Manage listing' });
  await manage.click();
  const held: Route[] = [];
  await page.route(`**/api/listings/${id}`, (route) => void held.push(route), { times: 1 });
  await page.getByRole('button', { name: 'Pause' }).click();
  await manage.click();
  await expect.poll(() => held).toHaveLength(1);
  await held[0]?.continue();

  await expect(page.getByRole('dialog').getByText('Listing paused')).toBeInViewport();
  await screenshot(page, 'toast-over-sheet');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Listing paused')).toBeInViewport();
});

test('currencies are named and found in Spanish', async ({ app }) => {
  const seller = await app.member('Vendedora');
  const page = await seller.open('/listing/new', { locale: 'es-ES' });
  await button(page, /EUR$/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('dolares estado');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^USD/ })).toContainText(
    'dólares estadounidenses',
  );
});
