import type { EndpointName } from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, picture, screenshot, test, type Member } from './support';
import { banners } from './support/banners';
import { isCallTo } from './support/conditions';

const list = (member: Member, title: string, fields = {}) =>
  member.api('createListing', {
    body: { title, type: 'product', category: 'home', price: 2500, currency: 'EUR', ...fields },
  });
const withPhoto = async (member: Member) => ({
  photoIds: [(await member.upload(await picture({ color: '#C98A4B' }))).id],
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const card = (page: Page, title: string) => page.getByRole('link', { name: title });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();
const loading = (page: Page) => page.getByRole('progressbar', { name: 'Loading' });

/** Calls to the endpoint wait until what this resolves to is called. */
async function delay(page: Page, name: EndpointName) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    (url) => isCallTo(name, 'GET', url.href),
    (route) => released.then(() => route.continue()),
  );
  return release;
}

test("the price filter starts from the member's currency, and a changed filter shows that it is loading", async ({
  freshApp,
}) => {
  const app = await freshApp();
  const seller = await app.member('Seller');
  await list(seller, 'Dollar lamp', { currency: 'USD' });
  await list(seller, 'Yen lamp', { currency: 'JPY' });
  const page = await (await app.member('Buyer')).open('/market');
  await expect(card(page, 'Yen lamp')).toBeVisible();
  await button(page, 'Filters').click();
  await expect(button(page, 'Currency: USD')).toBeVisible();
  await page.getByRole('textbox', { name: 'Highest price' }).fill('30');

  const answer = await delay(page, 'listListings');
  await button(page, 'Show listings').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(loading(page)).toBeVisible();
  await screenshot(page, 'filter-loading');
  answer();
  await expect(card(page, 'Yen lamp')).toHaveCount(0);
  await expect(loading(page)).toHaveCount(0);
  await expect(card(page, 'Dollar lamp')).toBeVisible();
  await expect(shown(page, 'Listings in other currencies are left out')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Fashion' }).click();
  await expect(card(page, 'Dollar lamp')).toHaveCount(0);
});

test('a listing and a profile open from their cards before the network answers', async ({ freshApp }) => {
  const app = await freshApp();
  const seller = await app.member('Marta', { profession: 'Carpenter', bio: 'I work in oak.' });
  await list(seller, 'Oak stool', { description: 'Three legs.', ...(await withPhoto(seller)) });
  const page = await (await app.member('Buyer')).open('/');

  const answerPerson = await delay(page, 'getPerson');
  await page.getByText('Marta').click();
  await expect(page.getByRole('heading', { name: 'Marta' })).toBeVisible();
  await expect(loading(page).first()).toBeVisible();
  await screenshot(page, 'profile-from-card');
  answerPerson();
  await expect(shown(page, 'I work in oak.')).toBeVisible();

  const answerListing = await delay(page, 'getListing');
  await card(page, 'Oak stool').click();
  const title = page.getByRole('heading', { name: 'Oak stool' });
  await expect(title).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(button(page, 'Request to buy')).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'listing-from-card');
  const before = await title.boundingBox();
  answerListing();
  await expect(shown(page, 'Three legs.')).toBeVisible();
  expect(await title.boundingBox()).toEqual(before);
});

test("a profile opens from a listing's seller before the network answers", async ({ app }) => {
  const { id } = await list(await app.member('Rosa', { profession: 'Potter' }), 'Clay pot');
  const page = await (await app.member('Buyer')).open(`/listing/${id}`);
  await delay(page, 'getPerson');
  await card(page, 'Rosa').click();
  await expect(page.getByRole('heading', { name: 'Rosa' })).toBeVisible();
});

test('a toast leaves Back clear, also under the offline panel', async ({ app }) => {
  const { id } = await list(await app.member('Seller'), 'Shared lamp');
  const page = await (await app.member('Buyer')).open(`/listing/${id}`, { permissions: ['clipboard-write'] });
  const gap = async () => {
    await button(page, 'Share').click();
    const toast = await page.getByRole('alert').filter({ hasText: 'Link copied' }).boundingBox();
    const back = await button(page, 'Back').boundingBox();
    return toast.y - (back.y + back.height);
  };
  await expect.poll(gap).toBeGreaterThan(0);
  await screenshot(page, 'toast');
  const { y } = await button(page, 'Back').boundingBox();
  await page.context().setOffline(true);
  await expect.poll(async () => (await button(page, 'Back').boundingBox()).y).toBeGreaterThan(y);
  await expect.poll(gap).toBeGreaterThan(0);
});

test('the sign-in screen says what a shared link leads to, and then leads there', async ({ app }) => {
  const seller = await app.member('Seller');
  const { id } = await list(seller, 'Walnut desk', await withPhoto(seller));
  const page = await app.visit(`/listing/${id}`);
  await expect(shown(page, 'Sign in to see this listing')).toBeVisible();
  await expect(shown(page, 'Walnut desk')).toBeVisible();
  await expect(shown(page, '€25')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in-from-link');

  await seller.api('updateListing', { params: { id }, body: { status: 'paused' } });
  const later = await app.visit(`/listing/${id}`);
  await expect(shown(later, 'Sign in to see this listing')).toBeVisible();
  await expect(later.getByText('Walnut desk')).toHaveCount(0);
  await expect(
    shown(await app.visit(`/people/${seller.id}`), "Sign in to see this member's profile"),
  ).toBeVisible();
});

test('without billing, Promote is not offered and an admin grants a promotion', async ({ app }) => {
  const seller = await app.member('Seller');
  const { id } = await list(seller, 'Granted lamp');
  const desk = await (await app.admin()).open(`/listing/${id}`);
  await button(desk, 'Grant a promotion').click();
  await desk
    .getByRole('dialog')
    .or(desk.getByRole('alertdialog'))
    .getByRole('button', { name: 'Grant a promotion' })
    .click();
  await expect(shown(desk, 'Promoted until')).toBeVisible();
  await screenshot(desk, 'granted');

  const page = await seller.open('/');
  await page.route('**/api/info', async (route) =>
    route.fulfill({ json: { ...(await seller.api('getServerInfo')), billing: false } }),
  );
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('session.') || localStorage.removeItem(key)),
  );
  await page.goto(`/listing/${id}`);
  await expect(shown(page, 'Promoted until')).toBeVisible();
  await expect(button(page, 'Add 7 more days')).toHaveCount(0);
  await page.goto('/listing/new');
  await expect(button(page, 'Publish')).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Promote/ })).toHaveCount(0);
});

test('in a desktop window Market has full rows of five, with a banner after ten cards', async ({
  freshApp,
}) => {
  const app = await freshApp({ DEMO_DATA: 'on' });
  const page = await (await app.member('Buyer')).open('/market', { viewport: { width: 1280, height: 1080 } });
  const banner = banners(page).first();
  await expect(banner).toBeVisible();
  const { y, width } = await banner.boundingBox();
  expect(width).toBeGreaterThan(1000);
  await expect(page.getByText('Other', { exact: true })).toBeInViewport({ ratio: 1 });
  const tops = await page
    .getByRole('link')
    .evaluateAll((links) => links.map((link) => link.getBoundingClientRect().top));
  const above = tops.filter((top) => top < y).map(Math.round);
  expect([...new Set(above)].map((row) => above.filter((top) => top === row).length)).toEqual([5, 5]);
  await screenshot(page, 'market', { desk: true });
});
