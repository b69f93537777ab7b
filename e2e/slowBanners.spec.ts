import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { type App, expect, filledBy, openTab, slowNetwork, test as base } from './support';
import { banners, card, gridOf, watchShifts } from './support/banners';
import { caughtUp } from './support/page';

const LISTINGS = 70;
/** A brisk scroll: about two screens a second. */
const STEP = { pixels: 200, ms: 150 };

/** Grain makes it as heavy as a real photo. */
const photo = (width: number, height: number) =>
  sharp(randomBytes((width * height * 3) / 16), {
    raw: { width: width / 4, height: height / 4, channels: 3 },
  })
    .resize(width, height)
    .jpeg()
    .toBuffer();

const test = base.extend<{ marketWithPhotos: void }>({
  marketWithPhotos: filledBy(async (app) => {
    const [seller, admin] = [await app.member('Seller'), await app.admin()];
    const upload = async (owner: typeof seller, width: number, height: number) =>
      (
        await owner.upload({
          name: 'photo.jpg',
          mimeType: 'image/jpeg',
          buffer: await photo(width, height),
        })
      ).id;
    for (let n = LISTINGS; n > 0; n--) {
      const terms = { type: 'product', category: 'home', price: 500, currency: 'USD' } as const;
      const photoIds = [await upload(seller, 240, 240)];
      await seller.api('createListing', { body: { ...terms, title: `Item ${n}`, photoIds } });
    }
    for (const advertiser of ['Bakery', 'Cycles', 'Florist']) {
      const photoId = await upload(admin, 1200, 400);
      await admin.api('createAd', {
        body: { advertiser, text: 'Open today', link: 'example.com', photoId },
      });
    }
  }),
});

async function openMarket(app: App, speed: 'slow' | 'crawling') {
  const page = await (await app.member('Vera')).open('/me');
  await expect(page.getByRole('button', { name: 'My listings' })).toBeVisible();
  const endThrottle = await slowNetwork(page, speed);
  await openTab(page, 'Market');
  return { page, endThrottle, ...(await gridOf(page)) };
}

/** Scrolls until the list stops at `lastCard`. Gives an `r` for each row of cards that was seen, an `A` for a banner. */
async function scrollThrough({ scroller }: Awaited<ReturnType<typeof gridOf>>, lastCard: number) {
  return scroller.evaluate(
    async (list, [step, last]) => {
      const rows = new Map<number, string>();
      const frame = list.getBoundingClientRect();
      for (let done = false; !done; list.scrollTop += step.pixels) {
        await new Promise((next) => setTimeout(next, step.ms));
        for (const link of list.querySelectorAll('[role=link]')) {
          const box = link.getBoundingClientRect();
          if (box.left > frame.width / 4 || box.top > frame.bottom || box.bottom < frame.top) continue;
          rows.set(Math.round(box.top - frame.top + list.scrollTop), link.ariaLabel!);
        }
        const atEnd = list.scrollHeight - list.clientHeight - list.scrollTop < 1;
        done = atEnd && [...rows.values()].some((label) => label.startsWith(`Item ${last - 1},`));
      }
      return [...rows]
        .sort(([a], [b]) => a - b)
        .map(([, label]) => (label.startsWith('Ad') ? 'A' : 'r'))
        .join('');
    },
    [STEP, lastCard] as const,
  );
}

const inSight = (page: Page) => banners(page).filter({ visible: true });

for (const speed of ['slow', 'crawling'] as const) {
  test(`on a ${speed} network every slot has its banner, and nothing shifts`, async ({ app }) => {
    const market = await openMarket(app, speed);
    const shift = await watchShifts(market.page);
    expect(await scrollThrough(market, LISTINGS)).toBe('rrrrrA'.repeat(LISTINGS / 10));
    expect(await shift()).toBe(0);
  });

  test(`when a ${speed} network goes, the banners stay and the slots ahead have theirs`, async ({ app }) => {
    const market = await openMarket(app, speed);
    const { page } = market;
    await page.route('**/api/listings?*cursor*', (route) => route.abort());
    await market.showBanner();
    const gap = async () => (await card(page, 11).boundingBox())!.y - (await card(page, 9).boundingBox())!.y;
    const before = await gap();
    // Chromium's throttle would keep the page online.
    await market.endThrottle();
    await page.context().setOffline(true);
    await expect(page.getByText('Reconnecting…', { exact: true })).toBeVisible();
    await expect(inSight(page).first()).toBeInViewport();
    expect(await gap()).toBe(before);

    await market.scrollTo(0);
    await expect(card(page, 1)).toBeInViewport();
    await caughtUp(page);
    const shift = await watchShifts(page);
    expect(await scrollThrough(market, 20)).toBe('rrrrrA'.repeat(2));
    expect(await shift()).toBe(0);
  });
}
