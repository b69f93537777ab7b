import { expect, expectAccessible, openTab, screenshot, test } from './support';

test('a visitor sees only the sign-in screen, and a first sign-in leads to setup', async ({ app }) => {
  const page = await app.visit('/');
  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('button', { name: 'New member' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'sign-in');

  await page.getByRole('button', { name: 'New member' }).click();
  await expect(page).toHaveURL('/setup');
  await page.goto('/market');
  await expect(page).toHaveURL('/setup');
});

test('a member starts in the tabs, stays signed in over a reload, and signs out', async ({ app }) => {
  const ana = await app.member('Ana María', { profession: 'Baker', city: 'Lisbon' });
  const page = await ana.open('/sign-in');
  await expect(page).toHaveURL('/');
  await openTab(page, 'Me');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ana María' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'me');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect(ana.api('getMe')).rejects.toThrow('401');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id);

  await page.getByRole('button', { name: 'New member' }).click();
  await expect(page).toHaveURL('/setup');
});

for (const link of ['/preferences', '/me']) {
  test(`the link ${link}, opened while signed out, is where the member ends up`, async ({ app }) => {
    await app.signIn('buyer', { displayName: 'Buyer' });
    const page = await app.visit(link);
    await page.getByRole('button', { name: 'Buyer' }).click();
    await expect(page).toHaveURL(link);
    if (link === '/me') return;
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute('aria-selected', 'true');
  });
}

test('an ended session asks for sign-in once, and returns only that member to their screen', async ({
  app,
}) => {
  await app.admin();
  for (const [entry, landing] of [
    ['Seller', '/preferences'],
    ['Admin', '/'],
  ]) {
    const seller = await app.signIn('seller', { displayName: 'Seller', discoverable: true });
    const page = await seller.open('/me');
    await page.getByRole('button', { name: 'Preferences' }).click();
    await expect(page.getByRole('switch', { name: 'Hide me from Discover' })).toBeVisible();
    await seller.api('signOut');

    await expect(page.getByText('This device was signed out')).toHaveCount(1);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.getByRole('button', { name: entry }).click();
    await expect(page).toHaveURL(landing);
  }
});

test('only an admin gets the admin menu, and an unknown address says so', async ({ app }) => {
  const page = await (await app.member('Not an admin')).open('/admin');
  await expect(page.getByText("This page doesn't exist")).toBeVisible();
  await page.goto('/no/such/page');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Discover' }).click();
  await openTab(page, 'Me');
  await expect(page.getByRole('button', { name: 'Preferences' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Admin' })).toHaveCount(0);

  const desk = await (await app.admin()).open('/me');
  await desk.getByRole('button', { name: 'Admin', exact: true }).click();
  await expect(desk.getByRole('button', { name: 'Disputes' })).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'admin');
});
