import type { Endpoints, RequestOf } from '@marketplace/contract';
import type { Page } from '@playwright/test';
import { type App, expect, filledBy, type Member, picture, test as base } from '.';
import { caughtUp, scrollerOf } from './page';

type NewAd = Partial<RequestOf<Endpoints['createAd']>['body']>;
type Desk = Awaited<ReturnType<typeof openDesk>>;

type LayoutShift = PerformanceEntry & { value: number; sources: { previousRect: DOMRect }[] };

export const LISTINGS = 200;

async function openDesk(admin: Member) {
  const running = new Set<string>();
  async function stop(id: string) {
    if (running.delete(id)) await admin.api('setAdState', { params: { id }, body: { state: 'archived' } });
  }
  return {
    async create(advertiser: string, fields: NewAd = {}) {
      const photo = await admin.upload(await picture({ width: 1200, height: 400, color: '#D98E3D' }));
      const words = { text: 'Warm bread from seven, every day', altText: 'A loaf on a board' };
      const body = { advertiser, ...words, link: 'https://shop.example/', photoId: photo.id, ...fields };
      const { id } = await admin.api('createAd', { body });
      running.add(id);
      return id;
    },
    totals: async (id: string) => (await admin.api('getAdReport', { params: { id }, query: {} })).totals,
    stop,
    stopAll: () => Promise.all([...running].map(stop)),
  };
}

/** Gives the id of `Item 1`. */
async function stock(app: App) {
  const seller = await app.member('Seller');
  let id = '';
  for (let n = LISTINGS; n > 0; n--) {
    ({ id } = await seller.api('createListing', {
      body: { type: 'product', category: 'home', title: `Item ${n}`, price: 100 * n, currency: 'USD' },
    }));
  }
  return id;
}

/** The market holds `Item 1` to `Item 200` in that order, and only each test's ads. */
export const test = base.extend<{ ads: Desk; firstListingId: string }>({
  firstListingId: filledBy(stock),
  ads: async ({ app }, provide) => {
    const desk = await openDesk(await app.admin());
    await provide(desk);
    await desk.stopAll();
  },
});

export const banners = (page: Page) => page.getByRole('link', { name: /^Ad from/ });
export const card = (page: Page, n: number) => page.getByRole('link', { name: new RegExp(`^Item ${n},`) });

/** Market's scrolling list, once it shows listings. */
export async function gridOf(page: Page) {
  const scroller = await scrollerOf(card(page, 1));

  /** Resolves once the app has heard of the move. */
  const scrollTo = (top: number) =>
    scroller.evaluate(async (list, to) => {
      const from = list.scrollTop;
      list.scrollTop = to;
      if (list.scrollTop !== from)
        await new Promise((done) => list.addEventListener('scroll', done, { once: true }));
    }, top);

  /** Where the first slot begins, from the top of the list: after five rows of cards. */
  const rowHeight = (await card(page, 3).boundingBox())!.y - (await card(page, 1).boundingBox())!.y;
  const screenHeight = await scroller.evaluate((list) => list.clientHeight);
  const justBeforeSlot = 5 * rowHeight - screenHeight - 150;

  /** Waits just above the first slot until its banner is in place, and gives the offset that shows a share of it. */
  async function approachBanner() {
    await scrollTo(justBeforeSlot);
    await expect(banners(page)).toHaveCount(1);
    const [banner, list] = [(await banners(page).boundingBox())!, (await scroller.boundingBox())!];
    const edge = (await scroller.evaluate(({ scrollTop }) => scrollTop)) + banner.y - list.y - list.height;
    return (share: number) => Math.round(edge + share * banner.height);
  }

  async function showBanner() {
    const offsetFor = await approachBanner();
    await scrollTo(offsetFor(2));
  }

  return { scroller, scrollTo, rowHeight, approachBanner, showBanner };
}

/**
 * Adds up the browser's layout shifts from now on, those after a tap included. The browser also reports a
 * recycled row that is drawn in an empty place, so only what was in sight before is counted.
 */
export async function watchShifts(page: Page) {
  const shifts = await page.evaluateHandle(() => {
    const values: number[] = [];
    new PerformanceObserver((entries) =>
      (entries.getEntries() as LayoutShift[])
        .filter(({ sources }) => sources.some((moved) => moved.previousRect.height > 0))
        .forEach(({ value }) => values.push(value)),
    ).observe({ type: 'layout-shift' });
    return values;
  });
  return () => shifts.evaluate((values) => values.reduce((sum, value) => sum + value, 0));
}

/** Stops the page's clock, so that a slow machine cannot stretch 0.9 s into a view. */
export async function stopClock(page: Page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  return (ms: number) => letPass(page, ms);
}

/** Runs the page's installed clock forward in steps, so that what one timer starts can set the next. */
export async function letPass(page: Page, ms: number) {
  const steps = 4;
  await caughtUp(page);
  for (let step = 0; step < steps; step++) {
    await page.clock.runFor(ms / steps);
    await caughtUp(page);
  }
}

/** The kinds of the events that the page sends from now on. */
export function watchEvents(page: Page) {
  const kinds: string[] = [];
  page.on('request', (request) => {
    if (!request.url().endsWith('/ads/events')) return;
    for (const { kind } of request.postDataJSON().events) kinds.push(kind);
  });
  return kinds;
}
