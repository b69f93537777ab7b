import { expect, expectAccessible, screenshot, test } from './support';

test("a price typed with another currency's sign is published only after the switch", async ({ app }) => {
  const ana = await app.member('Ana');
  const page = await ana.open('/listing/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Teapot');
  await page.getByRole('radio', { name: 'Home' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('£50');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText(/“£” looks like GBP, but this amount is in [A-Z]{3}$/).first()).toBeVisible();
  expect((await ana.api('listMyListings')).items).toEqual([]);
  await expectAccessible(page);
  await screenshot(page, 'price-switch');

  await page.getByRole('button', { name: 'Switch to GBP' }).click();
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveAttribute('aria-invalid', 'false');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect
    .poll(async () => (await ana.api('listMyListings')).items)
    .toMatchObject([{ price: 5000, currency: 'GBP' }]);
});

test('on a new device the price filter starts in the currency that the member last listed in', async ({
  app,
}) => {
  const ana = await app.member('Ana');
  await ana.api('createListing', {
    body: { title: 'Poncho', type: 'product', category: 'fashion', price: 9000, currency: 'PEN' },
  });
  const page = await ana.open('/market');
  await expect(page.getByRole('link', { name: 'Poncho' })).toBeVisible();
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Currency: PEN' })).toBeVisible();
});
