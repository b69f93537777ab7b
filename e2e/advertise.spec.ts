import { expect, expectAccessible, picture, screenshot, test } from './support';
import { button, fill, inDialog, listLamp, press, shown } from './support/actions';

const LONG_LINK = `https://example.com/${'x'.repeat(900)}`;

const fitsScreen = (text) =>
  expect
    .poll(() => text.evaluate((node) => node.getBoundingClientRect().right <= window.innerWidth))
    .toBe(true);

async function viewBy(member, adId) {
  const { items } = await member.api('listAds', { query: { count: 6 } });
  const { token } = items.find(({ id }) => id === adId);
  await member.api('sendAdEvents', { body: { events: [{ token, kind: 'click' }] } });
}

test('a member proposes a banner, reads why it was declined, and follows one that runs', async ({ app }) => {
  const [ana, admin] = [await app.member('Ana Ortiz'), await app.admin()];
  await listLamp(ana, 'Brass lamp');
  const page = await ana.open('/me');
  await press(page, 'Advertise here');
  await expect(shown(page, 'Get seen in Market')).toBeVisible();
  await screenshot(page, 'advertise-intro');
  await press(page, 'Propose a banner', 'Send request');
  await expect(shown(page, 'Choose a photo or a logo')).toBeVisible();

  await page.getByRole('radio', { name: 'Logo on a colour' }).click();
  const chooser = page.waitForEvent('filechooser');
  await press(page, /logo$/);
  await (await chooser).setFiles(await picture());
  await fill(page, {
    Text: 'Old lamps, rewired and ready',
    Button: 'See the lamp',
    Note: 'Two weeks, please',
  });
  await press(page, /My profile/, /Brass lamp/);
  await expectAccessible(page);
  await screenshot(page, 'advertise-form');
  await press(page, 'Send request');
  await expect(shown(page, 'Waiting for an answer')).toBeVisible();
  await expect(page).toHaveURL(/\/advertise$/);

  const desk = await admin.open('/admin/ads');
  await expect(shown(desk, "1 member's request waits")).toBeVisible();
  await press(desk, 'Review');
  await expect(shown(desk, 'Two weeks, please')).toBeVisible();
  await expect(shown(desk, 'Brass lamp')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'ad-requests');
  await press(desk, 'Decline');
  await fill(desk, { Reason: 'The logo is too small to read.' });
  await inDialog(desk, 'Decline').click();
  await expect(shown(desk, 'No requests')).toBeVisible();

  const photoId = (await ana.upload(await picture({ width: 1200, height: 400 }))).id;
  await ana.api('requestAd', { body: { advertiser: 'Ana Ortiz', text: 'Lamp repairs', photoId } });
  const [{ ad }] = (await admin.api('listWaitingAdRequests', { query: {} })).items;
  await admin.api('updateAd', { params: { id: ad.id }, body: { totalCap: 4, price: 2000, currency: 'EUR' } });
  await desk.reload();
  await press(desk, 'Publish');
  await expect(shown(desk, 'No requests')).toBeVisible();
  await viewBy(await app.member('Vera'), ad.id);

  await page.reload();
  await expect(shown(page, 'The logo is too small to read.')).toBeVisible();
  await screenshot(page, 'advertise-list');
  await page.getByRole('link', { name: /Lamp repairs/ }).click();
  await expect(shown(page, '100.00%')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'advertise-report');
  await admin.api('setAdState', { params: { id: ad.id }, body: { state: 'archived' } });
});

test('an admin reads the statement and hands the shop a link, which ends when revoked', async ({ app }) => {
  const admin = await app.admin();
  const photoId = (await admin.upload(await picture({ width: 1200, height: 400, color: '#D98E3D' }))).id;
  const terms = { advertiser: 'Corner Bakery', link: 'example.com', photoId, totalCap: 3 };
  const ads = [
    await admin.api('createAd', {
      body: { ...terms, text: 'Warm bread from seven', price: 9000, currency: 'EUR' },
    }),
    await admin.api('createAd', {
      body: { ...terms, text: 'Cakes to order', colour: '#1B3A5C', price: 6000, currency: 'USD' },
    }),
  ];
  for (const { id } of ads) await viewBy(await app.member('Vera'), id);

  const page = await admin.open('/admin/advertiser?name=Corner Bakery');
  await expect(shown(page, 'Owed in EUR').locator('..')).toContainText('€30');
  await expect(shown(page, 'Owed in USD').locator('..')).toContainText('$20');
  await press(page, 'Create link');
  const url = await shown(page, /\/ad-report\//).innerText();
  await expectAccessible(page);
  await screenshot(page, 'ad-statement', { desk: true });
  await press(page, 'Previous month');
  await expect(shown(page, 'None of their ads ran')).toBeVisible();

  const shop = await app.visit(url, { viewport: { width: 320, height: 568 } });
  await shop.getByRole('navigation', { name: 'Period' }).getByRole('link').last().click();
  await expect(shop.getByRole('row', { name: /Total \(EUR\)/ })).toContainText('€30');
  await shop.waitForFunction(() => [...document.images].every((image) => image.naturalWidth > 0));
  await expectAccessible(shop);
  await shop.getByRole('link', { name: 'Español' }).click();
  await expect(shop.getByRole('heading', { name: 'Cómo se cuentan las vistas' })).toBeVisible();
  for (const table of await shop.getByRole('table').all()) await fitsScreen(table);
  await shop.getByRole('table').first().scrollIntoViewIfNeeded();
  await screenshot(shop, 'ad-shop-report');
  await shop.emulateMedia({ media: 'print' });
  await expect(shop.getByRole('navigation')).toHaveCount(0);

  await press(page, 'Revoke link', 'Revoke');
  await expect(button(page, 'Create link')).toBeVisible();
  expect((await shop.reload()).status()).toBe(404);
  for (const { id } of ads) await admin.api('setAdState', { params: { id }, body: { state: 'archived' } });
});

test("a mistyped price is corrected in last month's statement, after a question", async ({ freshApp }) => {
  const app = await freshApp();
  const admin = await app.admin();
  const photoId = (await admin.upload(await picture())).id;
  const body = {
    advertiser: 'Kites',
    text: 'Fly',
    link: 'example.com',
    photoId,
    price: 500_000,
    currency: 'EUR',
  };
  const { id } = await admin.api('createAd', { body });
  await viewBy(await app.member('Vera'), id);
  const { month } = await admin.api('getAdStatement', { query: { name: 'Kites' } });
  const owed = async () =>
    (await admin.api('getAdStatement', { query: { name: 'Kites', month } })).totals[0].owed;
  await admin.api('advanceClock', { body: { advanceMs: 32 * 86_400_000 } });

  const page = await admin.open(`/admin/ads/${id}/edit`);
  await page.getByRole('textbox', { name: 'Price' }).fill('50');
  await press(page, 'Save', 'Cancel');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  expect(await owed()).toBe(500_000);
  await press(page, 'Save', 'Correct them');
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(await owed()).toBe(5000);
});

test('a reported ad with a long link fits its card, and keeps its reasons once paused', async ({ app }) => {
  const admin = await app.admin();
  const photoId = (await admin.upload(await picture())).id;
  const { id } = await admin.api('createAd', {
    body: { advertiser: 'Long', text: 'Offer', link: LONG_LINK, photoId },
  });
  await (await app.member('Vera')).api('reportAd', { params: { id }, body: { reason: 'scam' } });
  const page = await admin.open('/admin/ads?show=reported', { viewport: { width: 320, height: 568 } });
  await expect(shown(page, 'Leads to')).toBeVisible();
  await screenshot(page, 'ad-long-link', { desk: true });
  await fitsScreen(shown(page, 'xxxx'));
  await press(page, 'Pause ad');
  await expect(shown(page, 'No reported ads')).toBeVisible();
  await page.goto(`/admin/ads/${id}`);
  await expect(shown(page, '1 × It looks like a scam')).toBeVisible();
  await shown(page, 'xxxx').scrollIntoViewIfNeeded();
  await screenshot(page, 'ad-long-link-detail');
  await fitsScreen(shown(page, 'xxxx'));
});
