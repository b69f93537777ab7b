import type { Page } from '@playwright/test';
import { type App, expect, expectAccessible, openTab, screenshot } from './support';
import { listLamp } from './support/actions';
import {
  banners,
  card,
  gridOf,
  letPass,
  LISTINGS,
  stopClock,
  test,
  watchEvents,
  watchShifts,
} from './support/banners';
import { caughtUp } from './support/page';

const AD_CALL = /\/api\/ads\?/;
const AD_PICTURE = /\/api\/photos\//;

/** `prepare` runs before Market is first shown. */
async function openMarket(app: App, prepare?: (page: Page) => Promise<unknown>, profile = {}) {
  const page = await (await app.member('Vera', profile)).open('/me');
  await prepare?.(page);
  await openTab(page, 'Market');
  return { page, ...(await gridOf(page)) };
}

async function choose(page: Page, ...actions: string[]) {
  await page.getByRole('button', { name: 'Options for this ad' }).first().click();
  for (const name of actions) await page.getByRole('button', { name }).click();
}

const setInFront = (page: Page, inFront: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inFront ? 'visible' : 'hidden',
  );

async function expectNoGap(page: Page, rowHeight: number) {
  const [above, below] = [await card(page, 9).boundingBox(), await card(page, 11).boundingBox()];
  expect(below!.y - above!.y).toBeCloseTo(rowHeight, 0);
  await expect(banners(page)).toHaveCount(0);
}

test('a banner follows every tenth of 200 cards, never twice in a row, and nothing shifts', async ({
  app,
  ads,
}) => {
  test.slow();
  for (const advertiser of ['Bakery', 'Cycles', 'Florist']) await ads.create(advertiser);
  const { page, scroller, scrollTo } = await openMarket(app);
  const shift = await watchShifts(page);
  let calls = 0;
  page.on('request', () => calls++);
  for (const end of ['requestfinished', 'requestfailed'] as const) page.on(end as 'request', () => calls--);

  const rows = new Map<number, string>();
  const readRows = () =>
    scroller.evaluate((list) => {
      const frame = list.getBoundingClientRect();
      return [...list.querySelectorAll('[role=link]')]
        .map((link) => ({ label: link.ariaLabel!, box: link.getBoundingClientRect() }))
        .filter(({ box }) => box.left < frame.width / 4 && box.top < frame.bottom && box.bottom > frame.top)
        .map(({ label, box }) => [Math.round(box.top - frame.top + list.scrollTop), label] as const);
    });
  async function stepTo(top: number) {
    await scrollTo(top);
    await expect.poll(() => calls <= 0, { intervals: [20] }).toBe(true);
    for (const [y, label] of await readRows()) {
      expect(label).toBe(rows.get(y) ?? label);
      rows.set(y, label);
    }
  }
  // The faster the scroll, the further ahead the last card is drawn, so it alone does not mark the end.
  const atEnd = async () =>
    (await card(page, LISTINGS).isVisible()) &&
    scroller.evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop < 1);
  let top = 0;
  for (; !(await atEnd()); top += 200) await stepTo(top);
  for (const end = top - 5000; top > end; top -= 200) await stepTo(top);

  const labels = [...rows].sort(([a], [b]) => a - b).map(([, label]) => label);
  expect(labels.map((label) => (label.startsWith('Ad') ? 'A' : 'r')).join('')).toBe('rrrrrA'.repeat(20));
  const shown = labels.filter((label) => label.startsWith('Ad'));
  expect(shown.filter((label, index) => label === shown[index - 1])).toEqual([]);
  expect(await shift()).toBe(0);
});

test('no view at 49% for 5 s, whole for 0.9 s, on a hidden tab, in the background or under a sheet', async ({
  app,
  ads,
}) => {
  const id = await ads.create('Bakery');
  const { page, scrollTo, approachBanner } = await openMarket(app);
  const offsetFor = await approachBanner();
  const sent = watchEvents(page);
  const pass = await stopClock(page);
  async function expectNoView() {
    for (const ms of [200, 5000, 5000, 0]) await pass(ms);
    expect(sent).toEqual([]);
  }

  await scrollTo(offsetFor(0.49));
  await expectNoView();
  for (let glimpse = 0; glimpse < 2; glimpse++) {
    await scrollTo(offsetFor(1));
    await pass(900);
    await scrollTo(offsetFor(0));
    await pass(200);
  }
  await expectNoView();

  await scrollTo(offsetFor(2));
  await setInFront(page, false);
  await expectNoView();
  await setInFront(page, true);
  await page.getByRole('button', { name: 'Options for this ad' }).dispatchEvent('click');
  await expectNoView();
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: /^Me\b/ }).dispatchEvent('click');
  await expectNoView();

  await page.getByRole('tab', { name: /^Market/ }).dispatchEvent('click');
  await pass(200);
  await scrollTo(offsetFor(0.51));
  await page.clock.resume();
  await expect.poll(() => ads.totals(id)).toMatchObject({ views: 1, clicks: 0 });
});

test('scrolling to and fro over one banner is one view', async ({ app, ads }) => {
  const id = await ads.create('Bakery');
  const { page, scrollTo, approachBanner } = await openMarket(app, (page) => page.clock.install());
  const offsetFor = await approachBanner();
  const sent = watchEvents(page);
  for (const top of [offsetFor(2), 0, offsetFor(2), offsetFor(6), offsetFor(2)]) {
    await scrollTo(top);
    await letPass(page, 2000);
  }
  await expect.poll(() => ads.totals(id)).toMatchObject({ views: 1 });
  expect(sent).toEqual(['view']);
});

test('an ad swapped in without scrolling gets its own view', async ({ app, ads }) => {
  const first = await ads.create('Bakery');
  const { page, scrollTo, approachBanner } = await openMarket(app);
  await approachBanner();
  await scrollTo(0);
  await page.setViewportSize({ width: 390, height: 2000 });
  await expect.poll(() => ads.totals(first)).toMatchObject({ views: 1 });

  await ads.stop(first);
  const second = await ads.create('Cycles');
  await page.getByText('Home', { exact: true }).click();
  await expect(banners(page)).toContainText('Cycles');
  await expect.poll(() => ads.totals(second)).toMatchObject({ views: 1 });
});

test('two quick taps are one view, one click and one tab', async ({ app, ads }) => {
  const link = 'https://shop.example/sale?a=1&b=2#c';
  const id = await ads.create('Bakery', { link });
  const { page, showBanner } = await openMarket(app);
  const opened = await page.evaluateHandle(() => {
    const calls: unknown[] = [];
    window.open = (...args) => (calls.push(args), null);
    return calls;
  });
  await showBanner();
  await banners(page).evaluate((banner: HTMLElement) => [banner.click(), banner.click()]);
  await expect.poll(() => ads.totals(id)).toMatchObject({ views: 1, clicks: 1 });
  expect(await opened.jsonValue()).toEqual([[link, '_blank', 'noopener']]);
});

test('an ad for a listing opens it in the app, and Market is as it was on return', async ({
  app,
  ads,
  firstListingId,
}) => {
  await ads.create('Bakery', { link: `/listing/${firstListingId}` });
  const { page, showBanner, scrollTo, rowHeight } = await openMarket(app);
  await showBanner();
  const box = await banners(page).boundingBox();
  await banners(page).click();
  await expect(page.getByRole('heading', { name: 'Item 1', exact: true })).toBeVisible();
  await page.goBack();
  await expect.poll(() => banners(page).boundingBox()).toEqual(box);
  await scrollTo(9 * rowHeight);
  await expect(card(page, 19)).toBeInViewport();
  await expect(banners(page).filter({ visible: true })).toBeInViewport();
});

test('an ad reached after its end is neither shown nor counted', async ({ app, ads }) => {
  const id = await ads.create('Bakery', { endsAt: new Date(Date.now() + 240_000).toISOString() });
  const { page, scrollTo, approachBanner, rowHeight } = await openMarket(app, (page) => page.clock.install());
  const offsetFor = await approachBanner();
  await ads.stop(id);
  const sent = watchEvents(page);
  await page.clock.fastForward(240_000);
  await expect(banners(page)).toHaveCount(0);
  await scrollTo(offsetFor(2));
  await letPass(page, 4000);
  await expectNoGap(page, rowHeight);
  expect(sent).toEqual([]);
});

/** Holds the page's requests to `url` until the function that it gives is called. */
async function stall(page: Page, url: RegExp) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return () => release();
}

test('a slow ad call delays and moves no card, and its slot is skipped', async ({ app, ads }) => {
  const id = await ads.create('Bakery');
  let release;
  const { page, scrollTo, rowHeight } = await openMarket(app, async (page) => {
    await page.clock.install();
    release = await stall(page, AD_CALL);
  });
  await scrollTo(4 * rowHeight);
  await expect(card(page, 11)).toBeInViewport();
  const shift = await watchShifts(page);
  await letPass(page, 3000);
  const picture = page.waitForResponse(AD_PICTURE);
  release();
  await picture;
  await letPass(page, 2000);
  await expectNoGap(page, rowHeight);
  expect([await shift(), (await ads.totals(id)).views]).toEqual([0, 0]);
  await scrollTo(9 * rowHeight);
  await expect(banners(page)).toBeInViewport();
});

test('a failed ad call leaves no gap, toast or recovery screen', async ({ app, ads }) => {
  await ads.create('Bakery');
  let failure;
  const { page, scrollTo, rowHeight } = await openMarket(app, (page) => {
    failure = page.waitForEvent('requestfailed', (request) => AD_CALL.test(request.url()));
    return page.route(AD_CALL, (route) => route.abort());
  });
  await failure;
  await scrollTo(4 * rowHeight);
  await expectNoGap(page, rowHeight);
  await expect(page.getByRole('alert').or(page.getByText('Reconnecting…'))).toHaveCount(0);
});

test('ads are asked for while the listings are still on their way', async ({ app, ads }) => {
  await ads.create('Bakery');
  const page = await (await app.member('Vera')).open('/me');
  const release = await stall(page, /\/api\/listings/);
  const answer = page.waitForResponse(AD_CALL);
  await openTab(page, 'Market');
  expect((await (await answer).json()).items).toHaveLength(2);
  release();
  await expect(card(page, 1)).toBeVisible();
});

test('a stalled picture stops no banner, and its view waits for it', async ({ app, ads }) => {
  const id = await ads.create('Bakery');
  let release;
  const { page, showBanner, scrollTo, rowHeight } = await openMarket(app, async (page) => {
    await page.clock.install();
    release = await stall(page, AD_PICTURE);
  });
  const sent = watchEvents(page);
  await showBanner();
  await expect(banners(page)).toContainText('Warm bread');
  await screenshot(page, 'ad-placeholder');
  await letPass(page, 5000);
  await scrollTo(10 * rowHeight);
  await expect(card(page, 19)).toBeInViewport();
  await expect(banners(page).last()).toBeInViewport();
  await letPass(page, 5000);
  expect(sent).toEqual([]);
  release();
  await expect.poll(() => ads.totals(id)).toMatchObject({ views: 1 });
});

test('a stopped ad is recalled from the screen and from the slots ahead', async ({ app, ads }) => {
  const id = await ads.create('Bakery');
  const { page, showBanner, scrollTo, rowHeight } = await openMarket(app);
  await showBanner();
  const shift = await watchShifts(page);
  await ads.stop(id);
  await expect(page.getByText('This ad is no longer available')).toBeVisible();
  expect(await shift()).toBe(0);
  await scrollTo(10 * rowHeight);
  await expect(card(page, 21)).toBeInViewport();
  await expect(banners(page)).toHaveCount(0);
});

test('an ad stopped while the device was offline is recalled when it returns', async ({ app, ads }) => {
  const id = await ads.create('Bakery');
  // No frame reaches this device, so only its own question can find out.
  const page = await (await app.member('Vera')).open('/me');
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.goto('/market');
  await (await gridOf(page)).showBanner();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…', { exact: true })).toBeVisible();
  await ads.stop(id);
  await expect(banners(page)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('This ad is no longer available')).toBeVisible();
});

test('a view survives an outage and a restart', async ({ app, ads }) => {
  const id = await ads.create('Bakery');
  const { page, showBanner } = await openMarket(app, (page) =>
    page.route('**/ads/events', (route) => route.abort()),
  );
  const sent = watchEvents(page);
  await showBanner();
  await expect.poll(() => sent).toContain('view');
  const device = page.context();
  await page.close();
  expect((await ads.totals(id)).views).toBe(0);
  await (await device.newPage()).goto('/me');
  await expect.poll(() => ads.totals(id)).toMatchObject({ views: 1 });
});

for (const link of ['tel:+431234567', 'mailto:shop@example.org']) {
  test(`a banner hands ${link} to the system, and Market stays`, async ({ app, ads }) => {
    const id = await ads.create('Bakery', { link, colour: '#F5C542', button: 'Ask us' });
    const { page, showBanner } = await openMarket(app);
    await showBanner();
    await screenshot(page, 'ad-logo');
    const asked = page.waitForRequest(link);
    await banners(page).click();
    await asked;
    await expect.poll(() => ads.totals(id)).toMatchObject({ clicks: 1 });
    expect([page.context().pages().length, new URL(page.url()).pathname]).toEqual([1, '/market']);
  });
}

test("a banner's menu lies clear of the create button's path, and leads to Advertise here", async ({
  app,
  ads,
}) => {
  await ads.create('Bakery');
  const { page, showBanner } = await openMarket(app);
  await showBanner();
  const menu = await page.getByRole('button', { name: 'Options for this ad' }).boundingBox();
  const create = await page.getByRole('button', { name: 'Create a listing' }).boundingBox();
  expect(menu.x + menu.width).toBeLessThan(create.x);
  await choose(page, 'Advertise here');
  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
});

test("a refresh that brings new listings holds the reader's row and keeps its banner", async ({
  app,
  ads,
}) => {
  await ads.create('Bakery');
  const { page, showBanner, scrollTo, rowHeight } = await openMarket(app, (page) => page.clock.install());
  await showBanner();
  await scrollTo(5 * rowHeight + 400);
  await caughtUp(page);
  const before = await card(page, 13).boundingBox();
  const seller = await app.member('Newcomer');
  const added = [await listLamp(seller), await listLamp(seller)];
  try {
    const refreshed = page.waitForResponse(/\/api\/listings/);
    await page.clock.fastForward(31_000);
    await refreshed;
    await letPass(page, 1000);
    expect((await card(page, 13).boundingBox()).y).toBeCloseTo(before.y, 0);
    await scrollTo(4 * rowHeight);
    await expect(banners(page).first()).toBeInViewport();
    await scrollTo(0);
    await expect(page.getByRole('link', { name: /^Lamp/ })).toHaveCount(2);
  } finally {
    for (const { id } of added) await seller.api('deleteListing', { params: { id } });
  }
});

test('Hide keeps the height, can be undone and is remembered', async ({ app, ads }) => {
  const id = await ads.create('Corner Bakery');
  const { page, showBanner } = await openMarket(app);
  await showBanner();
  await expect(banners(page).getByRole('img', { name: 'A loaf on a board' })).toBeVisible();
  await expectAccessible(page);
  const below = await card(page, 11).boundingBox();
  await choose(page, 'Hide this ad');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  expect(await card(page, 11).boundingBox()).toEqual(below);
  await expectAccessible(page);
  await expect.poll(() => ads.totals(id)).toMatchObject({ hides: 1 });

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(banners(page)).toContainText('Corner Bakery');
  await expect.poll(() => ads.totals(id)).toMatchObject({ hides: 0 });
  await choose(page, 'Hide this ad');
  await expect.poll(() => ads.totals(id)).toMatchObject({ hides: 1 });
  await screenshot(page, 'ad-hidden');
  await page.goto('/me');
  const answer = page.waitForResponse(AD_CALL);
  await openTab(page, 'Market');
  expect((await (await answer).json()).items).toEqual([]);
});

test('Why this ad gives the real reasons, and Report reaches the admins', async ({ app, ads }) => {
  const text = 'Sourdough classes every Saturday morning, with starter, flour and coffee. Book your place.';
  const id = await ads.create('Corner Bakery', { text, interests: ['baking', 'yoga'] });
  const { page, showBanner } = await openMarket(app, undefined, { interests: ['Baking', 'Chess'] });
  await showBanner();
  await screenshot(page, 'ad-banner');
  await choose(page);
  await expectAccessible(page);
  await screenshot(page, 'ad-menu');
  await page.getByRole('button', { name: 'Why this ad' }).click();
  await expect(page.getByText('Your interests include Baking.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'ad-why');
  await page.getByRole('button', { name: 'Change ad preferences' }).click();
  await expect(page).toHaveURL(/\/preferences$/);

  await page.goBack();
  await choose(page, 'Report this ad', "It's misleading");
  await expect(page.getByText('An admin will review this ad.')).toBeVisible();
  await expect.poll(() => ads.totals(id)).toMatchObject({ reports: 1 });
});
