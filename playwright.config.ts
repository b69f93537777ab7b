import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/programs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/emptyData.ts',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
