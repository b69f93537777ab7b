import { expect, expectAccessible, openTab, picture, screenshot, test } from './support';

const recovery = (page) => page.getByRole('region', { name: 'Connection recovery' });
const card = (page, title) => page.getByText(title, { exact: true }).filter({ visible: true });

async function list(seller, title, color = '#3D7BD9') {
  const photo = await seller.upload(await picture({ color }));
  await seller.api('createListing', {
    body: { title, type: 'product', category: 'home', price: 2500, currency: 'EUR', photoIds: [photo.id] },
  });
}

test('acceptance check 8: offline in Market shows cached cards, then closes by itself and refreshes', async ({
  app,
}) => {
  const [seller, buyer] = await Promise.all([app.member('Lamp Seller'), app.member('Lamp Buyer')]);
  for (let lamp = 1; lamp <= 8; lamp++) await list(seller, `Cached lamp ${lamp}`);
  const page = await buyer.open('/market');
  await expect(card(page, 'Cached lamp 8')).toBeVisible();

  await page.context().setOffline(true);
  await expect(recovery(page)).toContainText('Reconnecting…');
  await expect(card(page, 'Cached lamp 8')).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'recovery');

  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 650);
  await expect(card(page, 'Cached lamp 2')).toBeInViewport();
  await page.mouse.wheel(0, -650);

  await list(seller, 'Listed meanwhile');
  await page.context().setOffline(false);
  await expect(recovery(page)).toHaveCount(0);
  await expect(card(page, 'Listed meanwhile')).toBeVisible();
});

test('a cold start with no server shows the saved Market, never sign-in', async ({ app }) => {
  const [seller, buyer] = await Promise.all([app.member('Rug Seller'), app.member('Rug Buyer')]);
  await list(seller, 'Saved rug');
  const page = await buyer.open('/market');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Saved rug');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(recovery(page)).toBeVisible();
  await openTab(page, 'Market');
  await expect(card(page, 'Saved rug')).toBeVisible();

  await list(seller, 'Newer rug');
  await page.unrouteAll();
  await expect(recovery(page)).toHaveCount(0);
  await expect(card(page, 'Newer rug')).toBeVisible();
});

test('a server that stops and comes back loses no form', async ({ app }) => {
  const member = await app.member('Patient Writer');
  const page = await member.open('/profile/edit');
  const bio = page.getByRole('textbox', { name: /bio/i });
  const save = page.getByRole('button', { name: /^Save/ });
  await bio.fill('Typed before the outage');

  await app.server.stop();
  try {
    // A dropped socket can reveal the outage first, and Save is then disabled already.
    await save.click({ force: true });
    await expect(recovery(page)).toBeVisible();
    await expect(save).toBeDisabled();
    await screenshot(page, 'recovery-form');
  } finally {
    await app.server.start();
  }

  await expect(recovery(page)).toHaveCount(0);
  await expect(bio).toHaveValue('Typed before the outage');
  await save.click();
  await expect.poll(() => member.api('getMe')).toMatchObject({ bio: 'Typed before the outage' });
});

test('the tab labels stay whole on the narrowest phone while offline', async ({ app }) => {
  const member = await app.member('Small Phone');
  const page = await member.open('/', { viewport: { width: 320, height: 568 } });
  const label = page.getByRole('tab').getByText('Community');
  await expect(label).toBeVisible();
  await page.context().setOffline(true);
  await expect(recovery(page)).toBeVisible();
  expect(await label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});
