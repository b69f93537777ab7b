import { setTimeout as pause } from 'node:timers/promises';
import { API_PREFIX, type EndpointName, endpoints } from '@marketplace/contract';
import type { Locator, Page } from '@playwright/test';

const BYTES_PER_KBIT = 1000 / 8;
const SPEEDS = {
  slow: { kbits: 1600, latency: 150 },
  crawling: { kbits: 400, latency: 400 },
};

/** Chromium's own throttle, which holds for sockets too. Resolves to what lifts it. */
async function throttle(page: Page, { kbits, latency }: { kbits: number; latency: number }) {
  const devtools = await page.context().newCDPSession(page);
  const limit = (latency: number, bytes: number) =>
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency,
      downloadThroughput: bytes,
      uploadThroughput: bytes,
    });
  await devtools.send('Network.enable');
  await limit(latency, kbits * BYTES_PER_KBIT);
  return async () => void (await limit(0, -1));
}

/** `slow` is 1.6 Mbit/s with 150 ms, and `crawling` 400 kbit/s with 400 ms. Resolves to what ends it. */
export const slowNetwork = (page: Page, speed: keyof typeof SPEEDS = 'slow') => throttle(page, SPEEDS[speed]);

/**
 * Calls and the socket hang with no error, while the device still believes that it is online.
 * Resolves to what ends it: the calls made meanwhile then fail, having never reached the server.
 */
export async function goSilent(page: Page) {
  const calls = `**${API_PREFIX}/**`;
  const held: (() => Promise<void>)[] = [];
  const hold: Parameters<Page['route']>[1] = (route) => void held.push(() => route.abort());
  await page.route(calls, hold);
  const freeSocket = await throttle(page, { kbits: 1e-6, latency: 0 });
  return async () => {
    await freeSocket();
    while (held.length > 0) await held.pop()?.();
    await page.unroute(calls, hold);
  };
}

export function isCallTo(name: EndpointName, method: string, url: string) {
  const path = new RegExp(`^${API_PREFIX}${endpoints[name].path.replace(/:\w+/g, '[^/]+')}$`);
  return method === endpoints[name].method && path.test(new URL(url).pathname);
}

/**
 * The server acts on the next `times` calls to the endpoint, and the connection breaks before its answer.
 * `statuses` lists what the server answered to every call, lost or not.
 */
export async function loseAnswer(page: Page, name: EndpointName, { times = 1 } = {}) {
  const devtools = await page.context().newCDPSession(page);
  const statuses: (number | undefined)[] = [];
  devtools.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode }) => {
    const lost = isCallTo(name, request.method, request.url) && statuses.push(responseStatusCode) <= times;
    const verdict = lost
      ? devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : devtools.send('Fetch.continueRequest', { requestId });
    // The page may have closed, or given the call up.
    verdict.catch(() => undefined);
  });
  await devtools.send('Fetch.enable', {
    patterns: [{ urlPattern: `*${API_PREFIX}/*`, requestStage: 'Response' }],
  });
  return { statuses, stop: () => devtools.detach() };
}

/**
 * Two taps at one point, whatever is under it by the second. Like a finger, it does not wait for the app.
 * Resolves to a way to land one more, which the device dates 300 ms after the first however late the app hears it.
 */
export async function doubleTap(target: Locator, { gapMs = 150 } = {}) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devtools = await target.page().context().newCDPSession(target.page());
  const start = Date.now();
  const tap = (afterMs: number) =>
    (['mousePressed', 'mouseReleased'] as const).map((type) =>
      devtools.send('Input.dispatchMouseEvent', {
        type,
        ...point,
        button: 'left',
        clickCount: 1,
        timestamp: (start + afterMs) / 1000,
      }),
    );
  const first = tap(0);
  await pause(gapMs);
  await Promise.all([...first, ...tap(gapMs)]);
  return () => Promise.all(tap(300));
}

/** Ways to be interrupted halfway and come back. `back` needs a screen that was reached from another. */
export const interruptions = {
  reload: async (page: Page) => void (await page.reload()),
  back: async (page: Page) => {
    const here = page.url();
    await page.goBack();
    await page.waitForURL((url) => url.href !== here);
    await page.goForward();
    await page.waitForURL(here);
  },
};
