import type { Page } from '@playwright/test';
import { type App, expect, expectAccessible, screenshot, test } from './support';

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60 * 1000;

async function traders(app: App, title: string) {
  const [seller, buyer] = [await app.member('Selma Ortiz'), await app.member('Bruno Adler')];
  const listing = await seller.api('createListing', {
    body: { title, type: 'product', category: 'home', price: 6000, currency: 'USD' },
  });
  const chat = await buyer.api('openConversation', { body: { memberId: seller.id, listingId: listing.id } });
  return { seller, buyer, listing, chat };
}

async function requested(app: App, title: string) {
  const { seller, buyer, listing, chat } = await traders(app, title);
  const { id } = await seller.api('requestPayment', {
    body: { conversationId: chat.id, listingId: listing.id, amount: 5000, description: 'Delivery included' },
  });
  return { seller, buyer, params: { id }, path: `/escrow/${id}` };
}

async function funded(app: App, title: string) {
  const trade = await requested(app, title);
  const { buyer, params } = trade;
  await buyer.api('payEscrow', { params, body: {} });
  await expect.poll(async () => (await buyer.api('getEscrow', { params })).state).toBe('funded');
  return trade;
}

const button = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`${name}$`) });
const expectState = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

async function review(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('acceptance check 4: a 5,000 request sent in chat is paid, and funded by the confirmation', async ({
  app,
}) => {
  const { seller, buyer, chat } = await traders(app, 'Walnut desk');
  const [selling, buying] = [await seller.open(`/chat/${chat.id}`), await buyer.open(`/chat/${chat.id}`)];

  await button(selling, 'Request payment').click();
  const amount = selling.getByRole('textbox', { name: 'Amount' });
  await expect(amount).toHaveValue('60.00');
  await selling.getByRole('button', { name: /Change/ }).click();
  await review(selling, 'request-choose');
  await selling
    .getByRole('dialog')
    .getByRole('button', { name: /Walnut desk/ })
    .click();
  await amount.fill('0.99');
  await button(selling, 'Send request').click();
  await expect(selling.getByText('Use an amount from $1.00 to $100,000.00')).toBeVisible();
  await amount.fill('50');
  await selling.getByRole('textbox', { name: 'Description' }).fill('Delivery included');
  await expect(selling.getByText('$48.50')).toBeVisible();
  await review(selling, 'request');
  await button(selling, 'Send request').click();

  const card = (page: Page) => page.getByRole('button', { name: /Payment request/ });
  await expect(card(buying)).toContainText(/Requested.*\$50\.00/);
  await review(buying, 'card');
  await card(buying).click();
  await button(buying, 'Pay').click();
  await review(buying, 'pay');
  await expect(buying.getByLabel('Working on it')).toHaveCount(0);
  await button(buying, 'Pay \\$50.00').click();
  await expectState(buying, 'Funded');
  await expect(card(selling)).toContainText('Funded');
});

test('acceptance check 5: a delivered escrow is released, with a payout of 4,850 and points', async ({
  app,
}) => {
  const { seller, buyer, path } = await funded(app, 'Brass lamp');
  const before = (await seller.api('getMe')).points;
  const [selling, buying] = [await seller.open(path), await buyer.open('/transactions')];
  const row = buying.getByRole('button', { name: /Brass lamp/ });
  await expect(row).toContainText('Funded');
  await review(buying, 'transactions');
  await row.click();

  await button(selling, 'Mark delivered').click();
  await button(selling, 'Yes, delivered').click();
  await expectState(buying, 'Delivered');
  await review(buying, 'delivered');
  await button(buying, 'Confirm and release').click();
  await button(buying, 'Release the money').click();

  await expectState(selling, 'Released');
  await expect(selling.getByText('You receive').locator('..')).toContainText('$48.50');
  await review(selling, 'released');
  expect((await seller.api('getMe')).points - before).toBe(50);
  expect((await buyer.api('getMe')).points).toBe(10);
  await button(buying, 'Back').click();
  await expect(row).toContainText('Released');
});

test('acceptance check 6: a delivered escrow is released by itself after 7 days', async ({ freshApp }) => {
  const app = await freshApp();
  const { seller, params, path } = await funded(app, 'Wool rug');
  await seller.api('deliverEscrow', { params });
  const page = await seller.open(path);
  await expect(page.getByText(/Releases automatically on/)).toBeVisible();

  await (await app.admin()).api('advanceClock', { body: { advanceMs: SEVEN_DAYS_MS } });
  await expectState(page, 'Released');
  await expect(page.getByText(/Automatically, at the deadline/)).toBeVisible();
});

test('acceptance check 7: a dispute reaches the admin queue, and Refund refunds it', async ({ app }) => {
  const { buyer, path } = await funded(app, 'Clay vase');
  const buying = await buyer.open(path);
  await button(buying, 'Dispute').click();
  await buying.getByRole('textbox', { name: 'What went wrong?' }).fill('It arrived in two pieces');
  await button(buying, 'Open dispute').click();
  await expectState(buying, 'Disputed');

  const desk = await (await app.admin()).open('/admin/disputes');
  await expect(desk.getByText('It arrived in two pieces')).toBeVisible();
  await review(desk, 'disputes');
  await desk.getByText('It arrived in two pieces').click();
  await button(desk, 'Refund').click();
  await desk.getByRole('textbox', { name: 'Note to both members' }).fill('The photos show the break');
  await button(desk, 'Refund the buyer').click();
  await expect(desk.getByText('Refunded to the buyer').first()).toBeVisible();
  await button(desk, 'Back').last().click();
  await expect(desk.getByText('No open disputes')).toBeVisible();

  await expectState(buying, 'Refunded');
  await expect(buying.getByText('The photos show the break')).toBeVisible();
  await review(buying, 'refunded');
});

test('an abandoned or refused payment leaves the request open, and it can be cancelled', async ({ app }) => {
  const { buyer, path } = await requested(app, 'Pine shelf');
  const page = await buyer.open(path);
  await button(page, 'Pay').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('alert')).toContainText(/Payment not completed.*when you're ready/);
  await button(page, 'Pay').click();
  await button(page, 'Simulate a refusal').click();
  await expect(page.getByRole('alert')).toContainText(/Payment not completed.*was refused/);
  await expectState(page, 'Requested');
  await review(page, 'not-completed');

  await button(page, 'Cancel').click();
  await button(page, 'Cancel request').click();
  await expectState(page, 'Cancelled');
  await expect(button(page, 'Pay')).toBeHidden();
});

test('an action does not look under way while its question is still open', async ({ app }) => {
  const { seller, path } = await funded(app, 'Pine shelf');
  const page = await seller.open(path);
  await button(page, 'Mark delivered').click();
  await expect(page.getByRole('dialog', { name: 'Mark as delivered?' })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
});
