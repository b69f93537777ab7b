import { expect, expectAccessible, screenshot } from './support';
import { banners, test } from './support/banners';

test('a misspelt search says so, and close matches follow under a heading, with a banner after ten cards', async ({
  app,
  ads,
}) => {
  await ads.create('Bakery');
  const seller = await app.member('Ana');
  const titles = [
    'Red kayak',
    'Kayak, red',
    'Red sea kayak',
    ...Array.from({ length: 12 }, (_, n) => `Kayak ${n}`),
  ];
  for (const title of titles)
    await seller.api('createListing', {
      body: { title, type: 'product', category: 'sports', price: 2500, currency: 'EUR' },
    });
  const page = await (await app.member('Ben')).open('/market');
  await page.getByRole('searchbox', { name: /products/ }).fill('red kayaak');

  await expect(page.getByText(/Showing results for “.red kayak.”/)).toBeVisible();
  const heading = page.getByRole('heading', { name: 'Close matches' });
  const topOf = async (shown: typeof heading) => (await shown.boundingBox())!.y;
  const card = (title: string) => page.getByRole('link', { name: `${title},` }).first();
  await expectAccessible(page);
  await screenshot(page, 'search-corrected');
  await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(card('Kayak 11')).toBeVisible();
  expect(await topOf(card('Red sea kayak'))).toBeLessThan(await topOf(heading));
  expect(await topOf(heading)).toBeLessThan(await topOf(card('Kayak 11')));
  await screenshot(page, 'search-close-matches');

  await card('Kayak 11').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 150);
    await expect(banners(page).first()).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
  // The three full matches and seven close ones.
  expect(await topOf(card('Kayak 5'))).toBeLessThan(await topOf(banners(page).first()));
  expect(await topOf(banners(page).first())).toBeLessThan(await topOf(card('Kayak 4')));
});

test('Discover says when it corrected a spelling', async ({ app }) => {
  await app.member('Pat O’Brien', { profession: 'Electrician' });
  const page = await (await app.member('Ben')).open('/');
  await page.getByRole('searchbox').fill('obrien electrican');
  await expect(page.getByText(/Showing results for “.obrien electrician.”/)).toBeVisible();
  await expect(page.getByText('Pat O’Brien')).toBeVisible();
  await screenshot(page, 'search-discover');
});
