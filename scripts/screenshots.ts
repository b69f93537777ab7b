// Remakes the README's pictures from the demo community: npm run screenshots
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { freePort } from './freePort';
import { findChromium } from './programs';
import { ServerProcess } from './serverProcess';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
const SETTLE_MS = 1500;

const DATA_DIR = mkdtempSync(join(tmpdir(), 'marketplace-screenshots-'));
const server = new ServerProcess({ DATA_DIR, PORT: await freePort() });
await server.start();
const browser = await chromium.launch({ executablePath: findChromium() });

async function save(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.getBoundingClientRect().top > innerHeight),
  );
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(`docs/screenshots/${name}.webp`);
}

async function enterAs(role: string, viewport = PHONE) {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
  });
  await page.goto('/');
  await page.getByRole('button', { name: role, exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
  return page;
}

try {
  const newcomer = await enterAs('New member');
  await newcomer.getByRole('textbox', { name: 'Display name' }).fill('Noa Demo');
  await newcomer.getByRole('textbox', { name: 'Display name' }).blur();
  await save(newcomer, 'setup');

  const buyer = await enterAs('Buyer');
  await save(buyer, 'discover');
  await buyer.goto('/market');
  await buyer.waitForTimeout(SETTLE_MS);
  await buyer.mouse.move(PHONE.width / 2, PHONE.height / 2);
  await buyer.mouse.wheel(0, 1120);
  await save(buyer, 'market');
  await buyer.goto('/chats');
  await buyer.getByText('Sam Demo').click();
  await save(buyer, 'chat');
  await buyer.goto('/transactions');
  await buyer.getByRole('button', { name: /Delivered/ }).click();
  await save(buyer, 'escrow');

  const admin = await enterAs('Admin', DESK);
  await admin.goto('/admin/ads');
  await admin.getByRole('button', { name: /^Actions for .Demo Bakery/ }).click();
  await admin.getByRole('button', { name: 'Edit', exact: true }).click();
  await save(admin, 'ad-editor');
} finally {
  await browser.close();
  await server.stop();
  rmSync(DATA_DIR, { recursive: true });
}
