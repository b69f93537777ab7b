import { readdirSync } from 'node:fs';
import { endpoints, IDEMPOTENCY_HEADER } from '@marketplace/contract';
import { doubleTap, expect, loseAnswer, screenshot, test } from './support';
import { button, inDialog, listLamp, press, shown } from './support/actions';
import { isCallTo } from './support/conditions';
import { caughtUp } from './support/page';

const folder = new URL('actions/', import.meta.url);
const tables = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder).href)));
const rows = tables.flatMap(({ actions }) =>
  Object.entries(actions).map(([title, arrange]) => ({ title, name: title.split(':')[0], arrange })),
);
const changes = Object.keys(endpoints).filter((name) => !endpoints[name].reads);
const actionNames = rows.filter(({ arrange }) => typeof arrange === 'function').map(({ name }) => name);
const FAILURE = /reach the server|went wrong|went through|go through|already/i;

test('every endpoint that changes something has a row in e2e/actions, or a reason there', () => {
  expect(changes.filter((change) => !rows.some(({ name }) => name === change))).toEqual([]);
  expect(rows.filter(({ name }) => !changes.includes(name))).toEqual([]);
});

for (const { title, name, arrange } of rows.filter((row) => typeof row.arrange === 'function')) {
  test(`${title} acts once on a double tap, and says so after a lost answer`, async ({ app, freshApp }) => {
    const [tap, done] = await arrange(app, freshApp);
    const page = tap.page();
    const keys = new Set();
    page.on('request', (request) => {
      if (actionNames.some((action) => isCallTo(action, request.method(), request.url())))
        keys.add(request.headers()[IDEMPOTENCY_HEADER]);
    });
    const { statuses } = await loseAnswer(page, name);

    const tapLate = await doubleTap(tap);
    await expect(done).toBeVisible();
    await expect.poll(() => statuses).toHaveLength(2);
    await expect(page.getByRole('progressbar', { name: 'Working on it' })).toBeHidden();
    await expect(page.getByText(FAILURE)).toHaveCount(0);

    // By now another control may lie under the finger.
    const where = async () => [page.url(), await page.getByRole('dialog').count()];
    const before = await where();
    await tapLate();
    await caughtUp(page);
    expect(await where()).toEqual(before);
    expect(keys.size).toBe(1);
    expect(statuses).toEqual([statuses[0], statuses[0]]);
    expect(statuses[0]).toBeLessThan(300);
  });
}

/** These cannot ask the server what happened, so each is settled by a second call. */
const SESSION_CHANGES = {
  async signIn(app) {
    await app.signIn('buyer', { displayName: 'Buyer' });
    const page = await app.visit('/');
    // A token that was lost cannot be given again.
    const settle = async (statuses) => {
      await expect(button(page, 'Retry')).toBeVisible();
      expect(statuses).toEqual([200]);
      await press(page, 'Retry');
    };
    return { tap: button(page, 'Buyer'), settle, lands: '/', answers: [200, 200] };
  },
  async signOut(app) {
    const page = await (await app.member('Leaving')).open('/me');
    await press(page, 'Sign out');
    return { tap: inDialog(page, 'Sign out'), lands: '/sign-in', answers: [204, 401] };
  },
};

for (const [name, arrange] of Object.entries(SESSION_CHANGES)) {
  test(`${name} acts once on a double tap, and gets through after a lost answer`, async ({ app }) => {
    const { tap, settle, lands, answers } = await arrange(app);
    const page = tap.page();
    const { statuses } = await loseAnswer(page, name);

    await doubleTap(tap);
    await settle?.(statuses);
    await expect(page).toHaveURL(lands);
    // Sooner than the timer that goes on trying through an outage.
    await expect.poll(() => statuses, { timeout: 10_000 }).toEqual(answers);
    await expect(page.getByRole('alert').or(page.getByText(FAILURE))).toHaveCount(0);
  });
}

for (const [acted, news, status] of [
  [true, 'Listing paused', 'paused'],
  [false, "That didn't go through", 'active'],
]) {
  test(`after an outage in the middle of a change, the app says "${news}"`, async ({ app }) => {
    const seller = await app.member('Seller');
    const params = { id: (await listLamp(seller)).id };
    const page = await seller.open(`/listing/${params.id}`);
    await press(page, 'Manage listing');

    let hold;
    const held = new Promise((resolve) => (hold = resolve));
    await page.route('**/api/**', (route) =>
      route.request().method() === 'PATCH' ? hold(route) : route.abort(),
    );
    await inDialog(page, 'Pause').click();
    const change = await held;
    await expect(page.getByRole('progressbar', { name: 'Working on it' })).toBeVisible();
    await screenshot(page, 'working');
    if (acted) await change.fetch();
    await change.abort();
    await expect(shown(page, "We'll tell you whether")).toBeVisible();
    await screenshot(page, 'inquiring');

    await page.unrouteAll();
    await expect(shown(page, news)).toBeVisible();
    expect((await seller.api('getListing', { params })).status).toBe(status);
  });
}

test('a double tap leaves a menu open and goes back one screen, while a chip takes both taps', async ({
  app,
}) => {
  const seller = await app.member('Seller');
  await listLamp(seller);
  const page = await seller.open('/market');
  const chip = page.getByRole('checkbox', { name: 'Home' });
  await doubleTap(chip);
  await caughtUp(page);
  await expect(chip).not.toBeChecked();

  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await press(page, /My listings/);
  await page.getByRole('link', { name: 'Lamp' }).click();
  await doubleTap(button(page, 'Manage listing'));
  await caughtUp(page);
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await doubleTap(button(page, 'Back'));
  await caughtUp(page);
  await expect(page).toHaveURL(/my-listings/);
});
