import { expect, expectAccessible, openTab, screenshot, test } from './support';

test('a member follows their points, rank and history, at the values that an admin sets', async ({
  freshApp,
}) => {
  const app = await freshApp();
  const admin = await app.admin();
  const ana = await app.member('Ana Ruiz');
  const page = await ana.open('/community');
  await expect(page.getByText('Nobody has points yet')).toBeVisible();
  await expectAccessible(page);

  const desk = await admin.open('/admin/points');
  const value = desk.getByRole('textbox', { name: /Creating a listing/ });
  await value.fill('many');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('Use a whole number')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'point-values');
  await value.fill('40');
  await desk.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('Point values saved')).toBeVisible();

  await openTab(page, 'Me');
  const others = { 'Maximiliana Featherstonehaugh': 1250, 李明: 60, 'Omar Haddad': 40, 'Zoe Park': 15 };
  for (const [name, points] of Object.entries(others)) {
    await admin.api('adjustPoints', { params: { id: (await app.member(name)).id }, body: { points } });
  }
  await ana.api('createListing', {
    body: { title: 'Bread', type: 'product', category: 'food', price: 400, currency: 'EUR' },
  });

  await openTab(page, 'Community');
  await expect(page.getByTestId('own-points')).toHaveText('40');
  await expect(page.getByRole('button', { name: /Rank 3: .Omar Haddad., 40 points/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Rank 4: .Ana Ruiz., 40 points/ })).toContainText('You');
  await expect(page.getByText('1 more point to reach #3')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'community');

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Listing created')).toBeVisible();
  await expect(page.getByText('+40')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'history');
});
