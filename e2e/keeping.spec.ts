import type { Page } from '@playwright/test';
import { type App, doubleTap, expect, expectAccessible, loseAnswer, screenshot, test } from './support';

const DAY = 86_400_000;
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const kept = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** A member whose device holds a cached chat and a draft. */
async function inChat(app: App) {
  const [ana, ben] = [await app.member('Ana'), await app.member('Ben Secretfriend')];
  const { id } = await ana.api('openConversation', { body: { memberId: ben.id } });
  const page = await ana.open(`/chat/${id}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('A private draft');
  await expect.poll(() => kept(page)).toMatch(/^(?=.*Secretfriend)(?=.*private draft)/);
  return { ana, page };
}

test('a device that is signed out from Devices erases its chats and drafts, and says so', async ({ app }) => {
  const { ana, page } = await inChat(app);
  const laptop = await app.secondDevice(ana);
  const phone = (await laptop.api('listDevices')).items.find(({ current }) => !current);
  await laptop.api('signOutDevice', { params: { id: phone.id } });
  await expect(page.getByText('its chats and drafts were erased')).toBeVisible();
  await expect.poll(() => kept(page)).not.toMatch(/Secretfriend|private draft|account\./);
});

test('a device that was away during the purge erases everything when it returns', async ({ app }) => {
  const { ana, page } = await inChat(app);
  await page.goto('about:blank');
  await ana.api('requestDeletion');
  await (await app.admin()).api('purgeMemberNow', { params: { id: ana.id } });
  await page.goto('/chats');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => kept(page)).not.toMatch(/Secretfriend|private draft|account\./);
});

test('a sign-out that fails is told, and reaches the server later, after a restart too', async ({ app }) => {
  const ana = await app.member('Ana');
  const page = await ana.open('/me');
  await page.route('**/auth/sign-out', (route) => route.abort());
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  const notice = page.getByText("the server hasn't heard yet");
  await expect(notice).toBeVisible();
  await page.reload();
  await expect(notice).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-out-pending');

  await page.unrouteAll();
  await expect(notice).toBeHidden({ timeout: 30_000 });
  await expect(ana.api('getMe')).rejects.toThrow('401');
  expect(await kept(page)).not.toContain(ana.token);
});

test('the saved position goes with a withdrawn permission, but not on a device that was never asked', async ({
  app,
}) => {
  const geo = { lat: 41.18, lng: -8.67 };
  const ana = await app.member('Ana', { city: 'Porto', geo });
  const laptop = await ana.open('/me');
  await expect.poll(() => kept(laptop)).toContain('locationGrant');
  const phone = await ana.open('/me', {
    permissions: ['geolocation'],
    geolocation: { latitude: geo.lat, longitude: geo.lng },
  });
  await expect.poll(() => kept(phone)).toContain('locationGrant');
  expect((await ana.api('getMe')).geo).toEqual(geo);

  await phone.context().clearPermissions();
  await phone.reload();
  await expect.poll(() => ana.api('getMe')).toMatchObject({ city: 'Porto', geoFromDevice: false });
});

const mishaps = {
  'a double tap': (page) => doubleTap(button(page, 'Promote for 7 days')),
  ...Object.fromEntries(
    ['addPromotionCredit', 'promoteListing'].map((name) => [
      `a lost answer to ${name}`,
      async (page) => {
        await loseAnswer(page, name);
        await button(page, 'Promote for 7 days').click();
      },
    ]),
  ),
};

for (const [mishap, promote] of Object.entries(mishaps)) {
  test(`Promote buys once through ${mishap}`, async ({ app }) => {
    const ana = await app.member('Ana');
    const body = { title: 'Kettle', type: 'product', category: 'home', price: 900, currency: 'EUR' };
    const { id } = await ana.api('createListing', { body });
    const page = await ana.open(`/listing/${id}`);
    await promote(page);
    await expect(button(page, 'Add 7 more days')).toBeEnabled({ timeout: 45_000 });
    await expect.poll(() => kept(page)).not.toContain('simulated:');
    const { promotedUntil } = await ana.api('getListing', { params: { id } });
    expect(Math.round((Date.parse(promotedUntil) - Date.now()) / DAY)).toBe(7);
    expect(await ana.api('getPromotionCredits')).toEqual({ credits: 0 });
  });
}
