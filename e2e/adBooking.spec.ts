import type { Page } from '@playwright/test';
import { expect, expectAccessible, picture, screenshot, test } from './support';

const HOUR_MS = 3_600_000;
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

test("an admin sells a shop's logo banner on a phone, from the forecast to the figures of each version", async ({
  freshApp,
}) => {
  const app = await freshApp();
  const admin = await app.admin();
  const members = await Promise.all(['Ana', 'Ben', 'Cy'].map((name) => app.member(name)));
  const { id: photoId } = await admin.upload(await picture({ width: 1200, height: 400 }));
  await admin.api('createAd', {
    body: { advertiser: 'Town Hall', text: 'Fair on Sunday', link: 'example.org', photoId },
  });
  async function browse() {
    for (const member of members) {
      const { items } = await member.api('listAds', { query: { count: 8 } });
      await member.api('sendAdEvents', {
        body: { events: items.map(({ token }) => ({ token, kind: 'view' as const })) },
      });
    }
  }
  // 24 views a day.
  for (let day = 0; day < 3; day++) {
    await browse();
    await admin.api('advanceClock', { body: { advanceMs: 23.5 * HOUR_MS } });
  }
  const { from } = await admin.api('forecastAd', { body: {} });
  const end = new Date(Date.parse(from) + 7 * 24 * HOUR_MS).toISOString().slice(0, 16);

  const page = await admin.open('/admin/ads/new', { timezoneId: 'UTC' });
  await expect(field(page, 'Daily cap')).toBeHidden();
  await page.getByRole('radio', { name: 'Logo on a colour' }).click();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose logo');
  await (await chooser).setFiles(await picture({ width: 300, height: 200, color: '#B45309' }));
  await expect(page.getByRole('button', { name: 'Replace logo' })).toBeVisible();
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await field(page, 'Advertiser').fill('Corner Bakery');
  await field(page, 'Text').fill('Warm bread from seven, every day');
  await field(page, 'Button label').fill('Call to order');
  await field(page, 'Address or number').fill('+43 (0)1 234 567');
  await expect(page.getByText('Calls +431234567')).toBeVisible();
  await page.getByText('Call to order').first().scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await screenshot(page, 'ad-logo');

  await page.getByLabel('End', { exact: true }).fill(end);
  await field(page, 'Views to deliver').fill('5,000');
  await expect(page.getByText("This booking doesn't fit").first()).toBeVisible();
  await expect(page.getByText(/too few visits in these dates/).first()).toBeVisible();
  await field(page, 'Views to deliver').fill('90');
  await expect(page.getByText('This booking fits').first()).toBeVisible();
  await page.getByRole('button', { name: /^Versions/ }).scrollIntoViewIfNeeded();
  await screenshot(page, 'ad-forecast');

  await press(page, /^Price/);
  await field(page, 'Price').fill('45,50');
  await press(page, /^Versions/);
  for (const number of [2, 3]) {
    await press(page, 'Add a version');
    await page
      .getByRole('group', { name: `Version ${number}` })
      .getByRole('textbox', { name: 'Text', exact: true })
      .fill('');
  }
  await expect(page.getByRole('button', { name: 'Add a version' })).toBeHidden();
  const long = 'Sourdough, rye and seeded rolls, baked through the night and still warm when we open at 7';
  await page
    .getByRole('group', { name: 'Version 3' })
    .getByRole('textbox', { name: 'Text', exact: true })
    .fill(long);
  await press(page, 'Publish');
  await expect(page.getByText('Check these fields: Versions.')).toBeVisible();
  await page.getByRole('group', { name: 'Version 2' }).getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('group', { name: 'Version 2' }).getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('heading', { name: 'Version 2' }).evaluate((heading) => heading.scrollIntoView());
  await expectAccessible(page);
  await screenshot(page, 'ad-versions');
  await press(page, 'Publish');

  await expect(page.getByText('On track').filter({ visible: true })).toBeVisible();
  await expect(
    page.getByText('Expected by the end: 90 of 90 views.').filter({ visible: true }),
  ).toBeVisible();
  const [ad] = (await admin.api('listAdminAds', { query: { q: 'bakery' } })).items;
  expect(ad).toMatchObject({
    ...{ link: 'tel:+431234567', colour: '#F9C846', button: 'Call to order', price: 4550, paced: true },
    otherVersions: [{ text: long, colour: '#0F766E', photoId: ad?.photoId }],
  });

  await admin.api('updateAd', { params: { id: ad?.id ?? '' }, body: { totalCap: 900 } });
  await browse();
  await page.reload();
  await expect(page.getByText('Cannot finish')).toBeVisible();
  await screenshot(page, 'ad-outlook');
  const { versions } = await admin.api('getAdReport', { params: { id: ad?.id ?? '' }, query: {} });
  for (const { number, views } of versions) {
    await expect(page.getByRole('group', { name: `Version ${number}` })).toContainText(`Views${views}Clicks`);
  }
  await page.getByRole('heading', { name: 'By version' }).evaluate((heading) => heading.scrollIntoView());
  await expectAccessible(page);
  await screenshot(page, 'ad-version-figures');
});
