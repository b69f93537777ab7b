import { test as base, type BrowserContext, expect, type TestFixture } from '@playwright/test';
import { NO_LIMITS } from '../../scripts/noLimits';
import { membersOf, type OpenPage } from './members';
import { type ServerEnv, TestServer } from './server';

export { expect };
export { doubleTap, goSilent, interruptions, loseAnswer, slowNetwork } from './conditions';
export type { Member } from './members';
export { expectAccessible, openTab, screenshot } from './page';
export { picture } from './pictures';

export type App = ReturnType<typeof membersOf> & { server: TestServer };

interface TestFixtures {
  openPage: OpenPage;
  sharedServer: TestServer;
  /** The app on a server that the tests of one file share. */
  app: App;
  /** The app on a server of the test's own: for an empty market, a moved clock or other settings. */
  freshApp: (env?: ServerEnv) => Promise<App>;
}

const START_TIMEOUT_MS = 180_000;

export const test = base.extend<TestFixtures, { running: { file?: string; server?: TestServer } }>({
  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const running: { server?: TestServer } = {};
      await provide(running);
      await running.server?.remove();
    },
    { scope: 'worker' },
  ],

  // Which files a worker gets differs from run to run, so none may see what another left behind.
  sharedServer: [
    async ({ running }, provide, { file }) => {
      if (!running.server || running.file !== file) {
        await running.server?.remove();
        running.server = await TestServer.create(NO_LIMITS);
        running.file = file;
      }
      await provide(running.server);
    },
    { timeout: START_TIMEOUT_MS },
  ],

  openPage: async ({ browser }, provide) => {
    const devices: BrowserContext[] = [];
    const uncaught: string[] = [];
    await provide(async (path, options) => {
      const device = await browser.newContext(options);
      devices.push(device);
      device.on('weberror', (fault) => uncaught.push(fault.error().stack ?? fault.error().message));
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  app: ({ sharedServer: server, openPage }, provide) => provide({ server, ...membersOf(server, openPage) }),

  freshApp: async ({ openPage }, provide, testInfo) => {
    const servers: TestServer[] = [];
    await provide(async (env) => {
      testInfo.setTimeout(testInfo.timeout + START_TIMEOUT_MS);
      const server = await TestServer.create(env);
      servers.push(server);
      return { server, ...membersOf(server, openPage) };
    });
    await Promise.all(servers.map((server) => server.remove()));
  },
});

/** A fixture that fills a file's server before its first test, and gives each test the same result. */
export function filledBy<Result>(fill: (app: App) => Promise<Result>) {
  const results = new WeakMap<TestServer, Promise<Result>>();
  const fixture: TestFixture<Result, { app: App }> = async ({ app }, provide) => {
    const result = results.get(app.server) ?? fill(app);
    results.set(app.server, result);
    await provide(await result);
  };
  const options = { auto: true, timeout: START_TIMEOUT_MS };
  return [fixture, options] satisfies [unknown, unknown];
}
