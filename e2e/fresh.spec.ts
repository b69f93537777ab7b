import { type App, expect, openTab, slowNetwork, test } from './support';
import { isCallTo } from './support/conditions';
import { caughtUp, scrollerOf } from './support/page';

const DAY_MS = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const list = (member, title) =>
  member.api('createListing', {
    body: { title, type: 'product', category: 'home', price: 2500, currency: 'EUR' },
  });

/** The moments at which a screen must catch up. Each makes the change while the screen cannot know. */
const moments = {
  'it is returned to': async (page, change) => {
    const here = page.url();
    const tab = await page.getByRole('tab', { selected: true }).count();
    if (tab) await openTab(page, 'Me');
    else await page.goBack();
    await page.waitForURL((url) => url.href !== here);
    await change();
    if (tab) await openTab(page, here.endsWith('market') ? 'Market' : 'Discover');
    else await page.goForward();
  },
  'the app comes forward': async (page, change) => {
    const become = (value) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      }, value);
    await become('hidden');
    await change();
    await become('visible');
  },
  'the network returns': async (page, change) => {
    await page.context().setOffline(true);
    await expect(page.getByText('Reconnecting…', { exact: true })).toBeVisible();
    await change();
    await page.context().setOffline(false);
  },
  'a browser stays on it': async (page, change) => {
    await change();
    await page.clock.fastForward(30_000);
  },
};

/** Each opens a screen, and gives a change by someone else, what it must take away and what it must bring. */
const screens = {
  async Market(app: App, tag) {
    const seller = await app.member('Seller');
    const [dearer, deleted] = [await list(seller, `Desk ${tag}`), await list(seller, `Chair ${tag}`)];
    const page = await (await app.member('Reader')).open('/market');
    const change = async () => {
      await seller.api('updateListing', { params: { id: dearer.id }, body: { price: 9900 } });
      await seller.api('deleteListing', { params: { id: deleted.id } });
    };
    const price = page.getByRole('link', { name: `Desk ${tag}` }).getByText('€99');
    return { page, change, goes: [shown(page, `Chair ${tag}`)], comes: price };
  },
  async Discover(app: App, tag) {
    const listed = (name) => app.member(`${name} ${tag}`, { discoverable: true });
    const [admin, leaving, suspended] = [await app.admin(), await listed('Leaving'), await listed('Rude')];
    const page = await (await app.member('Reader', { discoverable: false })).open('/');
    const change = async () => {
      await leaving.api('requestDeletion');
      await admin.api('updateMemberStanding', { params: { id: suspended.id }, body: { suspended: true } });
      await listed('Newcomer');
    };
    const goes = [shown(page, `Leaving ${tag}`), shown(page, `Rude ${tag}`)];
    return { page, change, goes, comes: shown(page, `Newcomer ${tag}`) };
  },
  async 'the creator hub'(app: App, tag) {
    const admin = await app.admin();
    const terms = {
      title: `Makers ${tag}`,
      description: '',
      rules: '',
      startsAt: inDays(-1),
      endsAt: inDays(900),
    };
    const { id } = await admin.api('createProgramme', { body: { ...terms, status: 'open' } });
    const page = await (await app.member('Reader')).open('/me');
    await page.getByRole('button', { name: 'Creator hub' }).click();
    const change = () =>
      admin.api('updateProgramme', { params: { id }, body: { ...terms, status: 'closed' } });
    const join = page.getByRole('button', { name: new RegExp(`^Join.*${tag}`) });
    return { page, change, goes: [join], comes: shown(page, terms.title) };
  },
  async 'an admin list'(app: App, tag) {
    const [admin, member] = [await app.admin(), await app.member(`Leaver ${tag}`)];
    await member.api('requestDeletion');
    const page = await admin.open('/admin');
    await page.getByRole('button', { name: 'Deletion requests' }).click();
    const change = async () => {
      await (await app.secondDevice(admin)).api('purgeMemberNow', { params: { id: member.id } });
      await (await app.member(`Next ${tag}`)).api('requestDeletion');
    };
    return { page, change, goes: [shown(page, `Leaver ${tag}`)], comes: shown(page, `Next ${tag}`) };
  },
};

for (const [screen, arrange] of Object.entries(screens)) {
  test(`${screen} catches up at every moment, on a slow network`, async ({ app }) => {
    for (const [index, [moment, during]] of Object.entries(moments).entries()) {
      await test.step(`when ${moment}`, async () => {
        const { page, change, goes, comes } = await arrange(app, `fresh${index}`);
        if (moment === 'a browser stays on it') await page.clock.install().then(() => page.reload());
        for (const old of goes) await expect(old).toBeVisible();
        if (moment !== 'the network returns') await slowNetwork(page);
        await during(page, change);
        await expect(comes).toBeVisible();
        for (const old of goes) await expect(old).toBeHidden();
        await page.close();
      });
    }
  });
}

test('opening a listing that has changed or gone corrects its card, with no answer for the list', async ({
  app,
}) => {
  const seller = await app.member('Seller');
  const [stool, rug] = [await list(seller, 'Opened stool'), await list(seller, 'Opened rug')];
  const page = await (await app.member('Reader')).open('/market');
  const card = (name) => page.getByRole('link', { name });
  await expect(card('Opened rug')).toBeVisible();
  await page.route('**/api/listings', () => undefined);
  await seller.api('updateListing', { params: { id: stool.id }, body: { price: 7700 } });
  await seller.api('deleteListing', { params: { id: rug.id } });

  await card('Opened stool').click();
  await expect(shown(page, '€77')).toBeVisible();
  await page.goBack();
  await expect(card('Opened stool')).toContainText('€77');

  await card('Opened rug').click();
  await expect(shown(page, /no longer available/)).toBeVisible();
  await page.goBack();
  await expect(card('Opened stool')).toBeVisible();
  await expect(card('Opened rug')).toBeHidden();
});

test('Market drops a promotion that has ended', async ({ freshApp }) => {
  const app = await freshApp();
  const seller = await app.member('Seller');
  const { id } = await list(seller, 'Promoted lamp');
  await seller.api('promoteListing', { params: { id }, body: { receipt: 'local:lamp' } });
  const page = await (await app.member('Reader')).open('/market');
  const badge = page.getByRole('link', { name: 'Promoted lamp' }).getByText('Promoted', { exact: true });
  await expect(badge).toBeVisible();
  const admin = await app.admin();
  await moments['it is returned to'](page, () =>
    admin.api('advanceClock', { body: { advanceMs: 8 * DAY_MS } }),
  );
  await expect(shown(page, 'Promoted lamp')).toBeVisible();
  await expect(badge).toBeHidden();
});

test('a reader deep in a list stays put, and only the pages in reach are fetched', async ({ app }) => {
  const people = [] as Awaited<ReturnType<App['member']>>[];
  for (let n = 110; n > 0; n--) people[n] = await app.member(`Deep ${n}.`, { discoverable: true });
  const page = await (await app.member('Reader', { discoverable: false })).open('/');
  const scroller = await scrollerOf(shown(page, 'Deep 1.'));
  const scrollTo = (text, step) =>
    expect(async () => {
      await scroller.evaluate((element, by) => void (element.scrollTop += by), step);
      await expect(shown(page, text)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  const topOf = async (text) => Math.round((await shown(page, text).boundingBox()).y);

  for (const [reading, above, below, newcomer] of [
    [11, 2, 12, 'First newcomer'],
    [91, 82, 92, 'Second newcomer'],
  ] as const) {
    await scrollTo(`Deep ${below}.`, 300);
    const before = await topOf(`Deep ${reading}.`);
    const fetched = [] as string[];
    page.on(
      'request',
      (call) => isCallTo('listPeople', call.method(), call.url()) && fetched.push(call.url()),
    );
    await moments['it is returned to'](page, async () => {
      await people[above].api('requestDeletion');
      await people[below].api('updateMe', { body: { displayName: `Renamed ${below}` } });
      await app.member(newcomer, { discoverable: true });
      await app.member(`${newcomer}'s friend`, { discoverable: true });
    });
    await expect(shown(page, `Renamed ${below}`)).toBeVisible();
    await expect.poll(() => topOf(`Deep ${reading}.`)).toBe(before);
    expect(fetched.length).toBeLessThanOrEqual(3);
  }
  await scrollTo("Second newcomer's friend", -600);
});

test("a reader among a member's listings stays put when new ones arrive above", async ({ app }) => {
  const seller = await app.member('Prolific');
  for (let n = 16; n > 0; n--) await list(seller, `Lamp ${n}.`);
  const page = await (await app.member('Browser')).open(`/people/${seller.id}`);
  const scroller = await scrollerOf(shown(page, 'Lamp 1.'));
  await scroller.evaluate((element) => void (element.scrollTop = 1400));
  const reading = shown(page, 'Lamp 11.');
  await expect(reading).toBeInViewport();
  await caughtUp(page);
  const before = (await reading.boundingBox()).y;
  const height = () => scroller.evaluate((element) => element.scrollHeight);
  const shorter = await height();

  await moments['the app comes forward'](page, async () => {
    for (const title of ['New lamp', 'Newer lamp']) await list(seller, title);
  });
  await expect.poll(height).toBeGreaterThan(shorter);
  await expect.poll(async () => (await reading.boundingBox()).y).toBeCloseTo(before, 0);
});

test('a link opened while signed out outlasts a setup that takes days', async ({ app }) => {
  const page = await app.visit('/preferences');
  await page.getByRole('button', { name: 'New member' }).click();
  await expect(page).toHaveURL('/setup');
  await page.clock.setFixedTime(Date.now() + 3 * DAY_MS);
  await page.reload();
  await page.getByRole('textbox', { name: /name/i }).fill('Slow Starter');
  await page.getByRole('button', { name: /^(Save|Continue)/ }).click();
  await expect(page).toHaveURL('/preferences');
});
