import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, picture, screenshot, test, type Member } from './support';

const DESK = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };
const SMALL_PHONE = { width: 320, height: 568 };
const DAY_MS = 86_400_000;

async function createAd(admin: Member, advertiser: string, more = {}) {
  const photo = await admin.upload(await picture({ width: 1200, height: 400, color: '#B45309' }));
  const words = { text: 'Warm bread from seven, every day', altText: 'Loaves on a shelf' };
  return admin.api('createAd', {
    body: { advertiser, ...words, link: 'example.com/bread', photoId: photo.id, ...more },
  });
}

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function check(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name, { desk: true });
}

// The worker's server is shared, and its other tests expect no banners of ours.
test.afterEach(async ({ app }) => {
  const admin = await app.admin();
  for (const { id } of (await admin.api('listAdminAds', { query: { limit: 100 } })).items) {
    await admin.api('setAdState', { params: { id }, body: { state: 'archived' } });
  }
});

test('city suggestions open above the footer at a desk', async ({ app }) => {
  const page = await (await app.admin()).open('/admin/ads/new', DESK);
  await press(page, /^Audience/);
  const city = field(page, 'Near a city');
  await city.evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await city.pressSequentially('graz');
  const suggestions = page.getByRole('group', { name: 'Suggested cities' });
  await expect(suggestions.getByRole('button').first()).toBeInViewport({ ratio: 0.5 });
  await check(page, 'ad-editor-cities');
});

test('an admin builds a targeted campaign at a desk', async ({ app }) => {
  const admin = await app.admin();
  const [graz] = (await admin.api('searchCities', { query: { q: 'Graz' } })).items;
  const baker = await app.member('Greta Graz', { cityId: graz?.id, interests: ['Baking'] });
  for (const title of ['Rye starter kit', 'Proving basket', 'Dough scraper', 'Bread knife']) {
    const { id } = await baker.upload(await picture());
    await baker.api('createListing', {
      body: { title, type: 'product', category: 'food', price: 1200, currency: 'EUR', photoIds: [id] },
    });
  }

  const page = await admin.open('/admin/ads', { ...DESK, timezoneId: 'America/New_York' });
  await press(page, 'New ad');
  await field(page, 'Advertiser').fill('Greta’s Ofen');
  await field(page, 'Text').fill('Bake your own rye this weekend');
  await field(page, 'Address or number').fill('javascript:alert(1)');
  await field(page, 'Views to deliver').fill('10.000');
  await press(page, 'Publish');
  await expect(page.getByText("javascript: links aren't allowed")).toBeVisible();
  await expect(page.getByText('Check these fields: Picture, Link.')).toBeVisible();
  await field(page, 'Address or number').fill('http://example.com');
  await expect(page.getByText("http: links aren't encrypted")).toBeVisible();
  await expectAccessible(page);

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose picture');
  await (await chooser).setFiles(await picture({ width: 1200, height: 900, color: '#0F766E' }));
  await press(page, 'Use photo');
  await expect(page.getByRole('button', { name: 'Replace picture' })).toBeVisible();
  for (const fold of [/^Versions/, /^Days and hours/, /^Pace and caps/, /^Audience/]) await press(page, fold);
  await field(page, 'Picture description').fill('A dark rye loaf');
  await page.getByRole('radio', { name: 'Listing' }).click();
  await page.getByRole('searchbox').fill('rye starter');
  await expectAccessible(page);
  await press(page, /^Rye starter kit/);

  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview.getByText('Bake your own rye this weekend')).toBeVisible();
  await expect(preview.getByText('Bread knife')).toBeVisible();

  await press(page, /America\/New York/);
  await page.getByRole('searchbox').fill('vienna');
  await press(page, /^Europe\/Vienna/);
  await page.getByLabel('Start', { exact: true }).fill('2099-01-05T09:00');
  await page.getByLabel('End', { exact: true }).fill('2099-07-01T00:00');
  await page.getByLabel('Daily from', { exact: true }).fill('12:00');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await page.getByLabel('Daily until', { exact: true }).pressSequentially('06');
  await field(page, 'Weight').focus();
  await expect(page.getByText('Check these fields: Daily until.')).toBeVisible();
  await press(page, 'Clear Daily until');
  await field(page, 'Near a city').fill('graz');
  await page.getByRole('group', { name: 'Suggested cities' }).getByRole('button').first().click();
  await page.getByRole('checkbox', { name: 'Baking' }).click();
  await expect(page.getByText(/^Audience: 1 of \d+ members/)).toBeVisible();
  await expect(page.getByText('Check these fields')).toBeHidden();
  await check(page, 'ad-editor');

  await press(page, 'Publish');
  await expect(
    page.getByText(/^Starts Jan 5, 2099.*9:00.AM \(Europe\/Vienna\)/).filter({ visible: true }),
  ).toBeVisible();
  const [ad] = (await admin.api('listAdminAds', { query: { q: 'Ofen' } })).items;
  expect(ad).toMatchObject({
    startsAt: '2099-01-05T08:00:00.000Z',
    endsAt: '2099-06-30T22:00:00.000Z',
    weekdays: [1, 2, 3, 4, 5, 6],
    fromMinute: 720,
    toMinute: 1440,
    totalCap: 10_000,
    paced: true,
    cityName: 'Graz',
    radiusKm: 25,
    interests: ['baking'],
    target: { kind: 'listing', title: 'Rye starter kit' },
  });
  const shape = await page
    .getByRole('img', { name: 'A dark rye loaf' })
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return image.naturalWidth / image.naturalHeight;
    });
  expect(shape).toBeCloseTo(3, 1);
  await check(page, 'ad-scheduled');
});

test('the list says why ads are not running, and pauses, duplicates and archives on a phone', async ({
  app,
}) => {
  const admin = await app.admin();
  await createAd(admin, 'Harbour Cycles', { totalCap: 5000, dailyCap: 200 });
  const { id } = await createAd(admin, 'Winter Fair');
  await admin.api('updateAd', { params: { id }, body: { endsAt: '2026-01-02T10:00:00Z' } });
  await createAd(admin, 'Quiet Books', { state: 'draft' });

  const page = await admin.open('/admin/ads');
  const row = (name: string) => page.getByRole('link', { name: new RegExp(name) });
  await expect(row('Harbour Cycles')).toContainText('0 of 5,000 views · 0 clicks');
  await expect(row('Harbour Cycles')).toContainText('Today: 0 of 200 views');
  await expect(row('Winter Fair')).toContainText('Ended Jan 2, 2026');
  await expect(row('Quiet Books')).toContainText('Not published yet');
  await check(page, 'ads');

  await press(page, /Actions for .Harbour Cycles/);
  await press(page, /Pause/);
  await expect(row('Harbour Cycles')).toContainText('An admin paused it');
  await row('Harbour Cycles').click();
  await expect(page.getByText('Nothing was served in this period')).toBeVisible();
  await press(page, /Resume/);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

  await press(page, 'More');
  await press(page, /Duplicate/);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  await press(page, 'More');
  await press(page, /Archive/);
  await press(page, 'Archive ad');
  await expect(page.getByText('Kept for its reports').filter({ visible: true })).toBeVisible();
});

test("a stale save is refused, and loses neither admin's work", async ({ app }) => {
  const admin = await app.admin();
  const link = 'https://example.com/sale?a=1&b=2#c';
  const { id, version } = await createAd(admin, 'Two Hands', { link });
  const page = await admin.open(`/admin/ads/${id}/edit`);
  await field(page, 'Text').fill('My words');
  await press(page, /^Pace and caps/);
  await field(page, 'Daily cap').fill('40');
  await admin.api('updateAd', { params: { id }, body: { version, text: 'Their words', weight: 7 } });

  await press(page, 'Save');
  await expect(page.getByText(/saved as “.Their words.”/)).toBeVisible();
  expect(await admin.api('getAdminAd', { params: { id } })).toMatchObject({
    text: 'Their words',
    dailyCap: null,
  });
  await check(page, 'ad-stale');
  await press(page, 'Keep editing');
  await expect(field(page, 'Weight')).toHaveValue('7');

  await press(page, 'Preview');
  await expect(page.getByRole('dialog').getByText('My words')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await press(page, 'Save');
  await press(page, 'Replace it with mine');
  await expect(page.getByRole('heading', { name: 'Report' })).toBeVisible();
  expect(await admin.api('getAdminAd', { params: { id } })).toMatchObject({
    text: 'My words',
    dailyCap: 40,
    weight: 7,
    link,
  });
});

test('a report for one ad and one week has a CSV that equals the screen', async ({ freshApp }) => {
  const app = await freshApp();
  const admin = await app.admin();
  const ad = await createAd(admin, '=1+1 Café', { totalCap: 100 });
  const members = [await app.member('Wilhelmina'), await app.member('Bartholomew')];
  for (let day = 0; day < 10; day++) {
    if (day > 0) await admin.api('advanceClock', { body: { advanceMs: DAY_MS } });
    for (const member of members) {
      const { items } = await member.api('listAds', { query: { count: 2 + (day % 4) } });
      const events = items
        .slice(1)
        .map(({ token }, slot) => ({ token, kind: slot === 2 ? 'click' : 'view' }) as const);
      await member.api('sendAdEvents', { body: { events } });
    }
  }

  const page = await admin.open(`/admin/ads/${ad.id}`, DESK);
  const rows = page.getByRole('table', { name: 'By day' }).getByRole('row');
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(rows).toHaveCount(9);
  await check(page, 'ad-report');

  const download = page.waitForEvent('download');
  await press(page, /Export CSV/);
  const csv = await readFile(await (await download).path(), 'utf8');
  const lines = csv.trimEnd().split('\r\n');
  const onScreen = await Promise.all(
    (await rows.all()).slice(1).map((row) => row.getByRole('cell').allTextContents()),
  );
  expect(
    lines
      .slice(1)
      .reverse()
      .map((line) => line.split(',').slice(-8, -1)),
  ).toEqual(onScreen);
  expect(onScreen[0]).toEqual(['48', '34', '6', '17.65%', '2', '0', '0']);
  expect(lines[0]).toMatch(/^\ufeffAdvertiser,/);
  expect(lines[1]).toMatch(/^'=1\+1 Café,/);
  expect(csv).not.toMatch(/Wilhelmina|Bartholomew/);

  await page.setViewportSize(SMALL_PHONE);
  const totals = rows.nth(1).getByRole('cell');
  for (const [columns, figures] of [
    ['Results', ['34', '6', '17.65%']],
    ['Delivery', ['48', '2']],
    ['Feedback', ['0', '0']],
  ] as const) {
    await page.getByRole('radio', { name: columns }).click();
    await expect(totals).toHaveText(figures);
    await rows.nth(1).scrollIntoViewIfNeeded();
    await expect(totals.last()).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);
  await page.setViewportSize(DESK.viewport);

  const { to } = await admin.api('getAdReport', { params: { id: ad.id }, query: {} });
  await page.getByRole('radio', { name: 'Dates' }).click();
  await page.getByLabel('First day').fill('2199-01-01');
  await press(page, 'Show report');
  await expect(page.getByText('Choose an end after the start')).toBeVisible();
  await page.getByLabel('First day').fill(to);
  await press(page, 'Show report');
  await expect(rows).toHaveCount(3);

  await createAd(admin, '=1+1 CAFE', { text: 'Cake of the day' });
  await page.goto('/admin/ads');
  await page.getByRole('radio', { name: 'Advertisers' }).click();
  await expect(page.getByText('2 ads · 46 views')).toBeVisible();
  await expectAccessible(page);
  await press(page, /=1\+1 Café/);
  await expect(page.getByRole('table', { name: 'By ad' }).getByRole('link')).toHaveText([
    ad.text,
    'Cake of the day',
  ]);
  await page.getByRole('table', { name: 'By ad' }).scrollIntoViewIfNeeded();
  await check(page, 'advertiser-report');
});

test('a reported ad is paused from the queue with one tap', async ({ app }) => {
  const [admin, member] = [await app.admin(), await app.member('Wary Wanda')];
  const { id } = await createAd(admin, 'Too Good Ltd');
  await member.api('reportAd', { params: { id }, body: { reason: 'scam' } });

  const page = await admin.open('/admin');
  await page.getByRole('button', { name: 'Reported ads' }).click();
  await expect(page.getByRole('radio', { name: /^Reported \(/ })).toBeChecked();
  await expect(page.getByText('Too Good Ltd')).toBeVisible();
  await check(page, 'ads-reported');
  await page.getByRole('button', { name: 'Pause ad' }).last().click();
  await expect(page.getByText('Too Good Ltd')).toBeHidden();
  expect(await admin.api('getAdminAd', { params: { id } })).toMatchObject({
    state: 'paused',
    openReports: 0,
  });
});
