import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** Runs axe's default rules, best practices included, and WCAG 2.2's target size, which is off by default. */
export async function expectAccessible(page: Page) {
  // Tried again for a while, since text that is still fading in has a lower contrast.
  await expect(async () => {
    // The app has no frames, so axe need not open a second page in which to join their results.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ rules: { 'target-size': { enabled: true } }, resultTypes: ['violations'] })
      .analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
    expect(faults).toEqual([]);
  }).toPass({ intervals: [1000], timeout: 60_000 });
}

export const openTab = (page: Page, name: 'Discover' | 'Market' | 'Chats' | 'Community' | 'Me') =>
  page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();

/** The scrolling list that holds a row. */
export const scrollerOf = (row: Locator) =>
  row.evaluateHandle((element) => {
    let parent = element as HTMLElement;
    while (getComputedStyle(parent).overflowY !== 'auto') parent = parent.parentElement!;
    return parent;
  });

/** Resolves once the page has drawn and has no work queued, even while its clock is stopped. */
export const caughtUp = (page: Page) =>
  page.evaluate(async () => {
    // Measuring a new layout causes another, and that one a last render.
    for (let frame = 0; frame < 3; frame++) {
      await new Promise((drawn) =>
        new IntersectionObserver((_, self) => drawn(self.disconnect())).observe(document.body),
      );
      await scheduler.postTask(() => undefined, { priority: 'background' });
    }
  });

const PHONES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const DESK = { width: 1280, height: 800 };

/** With SCREENSHOTS set to a folder, saves the page there as a small and a usual phone show it, and with `desk` a laptop. */
export async function screenshot(page: Page, name: string, { desk = false } = {}) {
  const folder = process.env.SCREENSHOTS;
  const viewport = page.viewportSize();
  if (!folder || !viewport) return;
  for (const size of desk ? [...PHONES, DESK] : PHONES) {
    await page.setViewportSize(size);
    await caughtUp(page);
    await page.waitForFunction(
      () =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy') &&
        document
          .getAnimations()
          .every(
            ({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity,
          ),
    );
    await page.screenshot({ path: join(folder, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(viewport);
}
