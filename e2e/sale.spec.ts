import type { Page } from '@playwright/test';
import { WebSocket } from 'ws';
import {
  type App,
  doubleTap,
  expect,
  expectAccessible,
  goSilent,
  loseAnswer,
  type Member,
  openTab,
  picture,
  screenshot,
  slowNetwork,
  test,
} from './support';
import { caughtUp } from './support/page';

const HOUR_MS = 60 * 60 * 1000;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name: typeof name === 'string' ? new RegExp(`${name}$`) : name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const thread = (page: Page) => page.getByRole('region', { name: 'Messages' });
const recovery = (page: Page) => page.getByRole('region', { name: 'Connection recovery' });
const expectState = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

const sell = (seller: Member, title: string, price = 50_000, currency = 'EUR') =>
  seller.api('createListing', { body: { title, type: 'product', category: 'home', price, currency } });

async function traders(app: App) {
  const [seller, buyer] = [await app.member('Selma Ortiz'), await app.member('Bruno Adler')];
  const bike = await sell(seller, 'City bike');
  const { id } = await buyer.api('openConversation', { body: { memberId: seller.id, listingId: bike.id } });
  const terms = { conversationId: id, listingId: bike.id, amount: 50_000 };
  return { seller, buyer, bike, id, terms, chat: `/chat/${id}` };
}

/** Writes from another device. */
async function say(
  app: App,
  { token }: Member,
  conversationId: string,
  bodies: string[],
  listingId?: string,
) {
  const socket = new WebSocket(`${app.server.url.replace('http', 'ws')}/api/ws`, ['bearer', token]);
  const frames = bodies.map((body) => ({
    type: 'send',
    kind: 'text',
    conversationId,
    clientId: crypto.randomUUID(),
    body,
    listingId,
  }));
  await new Promise<void>((done) => {
    socket.onopen = () => frames.forEach((frame) => socket.send(JSON.stringify(frame)));
    socket.onmessage = ({ data }) => JSON.parse(data).clientId === frames.at(-1)?.clientId && done();
  });
  socket.close();
}

async function review(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('a sale from the first message to the payout, on two devices and a bad network', async ({
  freshApp,
}) => {
  test.slow();
  const app = await freshApp();
  const { seller, buyer, bike } = await traders(app);
  const [selling, buying] = [await seller.open('/chats'), await buyer.open(`/listing/${bike.id}`)];
  await expect(selling.getByText('No chats yet')).toBeVisible();
  await expect(button(buying, 'Request to buy')).toBeVisible();
  await Promise.all([slowNetwork(selling), slowNetwork(buying)]);

  await button(buying, 'Request to buy').click();
  await button(buying, /^Send$/).click();
  await button(selling, /Bruno Adler, 1 unread/).click();
  await button(selling, 'Request payment').click();
  await doubleTap(button(selling, 'Send request'));
  await expect(button(selling, /Payment request/)).toHaveCount(1);
  await button(selling, 'Back').click();

  await button(buying, /Payment request.*€500/).click();
  await loseAnswer(buying, 'payEscrow');
  await button(buying, 'Pay').click();
  await doubleTap(button(buying, 'Pay €500.00'));
  await expectState(buying, 'Funded');
  await button(buying, 'Open chat').click();
  await expect(field(buying, 'Message')).toBeVisible();
  await button(buying, 'Back').click();
  await expectState(buying, 'Funded');
  await buying.goto('/chats');

  await button(selling, /Bruno Adler, 1 unread message, Paid and held in escrow/).click();
  await expect(thread(selling).getByText('Paid and held in escrow')).toBeVisible();
  await expect.poll(() => seller.api('countUnread')).toEqual({ count: 0 });
  await review(selling, 'sale-news');
  await thread(selling).getByRole('button', { name: 'View details', exact: true }).click();
  await expectState(selling, 'Is this product now sold?');
  await review(selling, 'sale-sold-question');
  await button(selling, 'Mark as sold').click();
  await expect(button(selling, 'Mark as sold')).toBeHidden();
  expect((await seller.api('getListing', { params: { id: bike.id } })).status).toBe('sold');

  await expect(button(buying, /Selma Ortiz, Paid and held/)).toBeVisible();
  await loseAnswer(selling, 'deliverEscrow');
  await button(selling, 'Mark delivered').click();
  await button(selling, 'Yes, delivered').click();
  await expect(buying.getByRole('alert')).toContainText(/Marked as delivered.*City bike/);
  await expect(button(buying, /Selma Ortiz, 1 unread message, Marked as delivered/)).toBeVisible();

  await buying.context().setOffline(true);
  await (await app.admin()).api('advanceClock', { body: { advanceMs: (6 * 24 + 1) * HOUR_MS } });
  await buying.context().setOffline(false);
  const reminder = button(buying, /Selma Ortiz, 2 unread messages, Payment releases in a day/);
  await expect(reminder).toBeVisible();
  await screenshot(buying, 'sale-reminder');
  await reminder.click();
  await thread(buying).getByRole('button', { name: 'View details', exact: true }).click();
  await button(buying, 'Confirm and release').click();
  await doubleTap(button(buying, 'Release the money'));

  await expectState(selling, 'Released');
  expect((await seller.api('listEscrows', { query: {} })).items).toMatchObject([
    { state: 'released', payout: 48_500, refundOwed: 0 },
  ]);
});

test("nothing changes under the seller's hands, and another currency clears the amount", async ({ app }) => {
  const { seller, buyer, id, chat } = await traders(app);
  const lamp = await sell(seller, 'Paper lamp', 3000, 'JPY');
  const page = await seller.open(chat);
  await button(page, 'Request payment').click();
  const sheet = page.getByRole('dialog');
  await field(page, 'Amount').fill('500');

  await say(app, buyer, id, ['And this one?'], lamp.id);
  await expect(page.getByText('Paper lamp')).toHaveCount(2);
  await expect(sheet).toContainText(/City bike.*€485\.00/);

  await sheet.getByRole('button', { name: /Change/ }).click();
  await sheet.getByRole('button', { name: /Paper lamp/ }).click();
  await expect(field(page, 'Amount')).toHaveValue('');
  await field(page, 'Amount').fill('2500');
  await button(page, 'Send request').click();
  await expect(button(page, /Payment request.*¥2,500/)).toBeVisible();
});

test('a funded product warns its seller, stays open to its buyer, and shows a suspension', async ({
  app,
}) => {
  const { seller, buyer, bike, terms } = await traders(app);
  const params = { id: (await seller.api('requestPayment', { body: terms })).id };
  await buyer.api('payEscrow', { params, body: {} });
  await expect.poll(async () => (await buyer.api('getEscrow', { params })).state).toBe('funded');

  const late = await app.member('Lena Late');
  const other = await late.api('openConversation', { body: { memberId: seller.id, listingId: bike.id } });
  const selling = await seller.open(`/chat/${other.id}`);
  await button(selling, 'Request payment').click();
  await expect(selling.getByText('Another buyer has already paid')).toBeVisible();
  await review(selling, 'sale-second-buyer');

  await seller.api('updateListing', { params: { id: bike.id }, body: { status: 'paused' } });
  const buying = await buyer.open(`/escrow/${params.id}`);
  await button(buying, 'View listing').click();
  await expect(buying.getByText('This listing is paused')).toBeVisible();

  await (
    await app.admin()
  ).api('updateMemberStanding', { params: { id: seller.id }, body: { suspended: true } });
  await button(buying, 'Back').click();
  await expect(buying.getByText('The seller is suspended')).toBeVisible();
  await review(buying, 'sale-suspended');
  await buying.goto('/chats');
  await expect(button(buying, /Selma Ortiz, Suspended/)).toBeVisible();
});

test('a picture waits in the outbox through Back, an outage and a reload, with its listing', async ({
  app,
}) => {
  const { seller, buyer, bike, id, chat } = await traders(app);
  const page = await buyer.open(`/listing/${bike.id}`);
  await button(page, 'Message seller').click();
  await page.route('**/api/photos', () => undefined);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Send a photo').click();
  await (await chooser).setFiles(await picture());
  await expect(thread(page).getByText('Sending…')).toBeVisible();
  await review(page, 'chat-uploading');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Chats');
  await expect(button(page, /Selma Ortiz, Sending: .?Photo/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(recovery(page)).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(button(page, /Selma Ortiz, Sending: .?Photo/)).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect
    .poll(async () => (await seller.api('listMessages', { params: { id }, query: {} })).items)
    .toMatchObject([{ kind: 'image', listingId: bike.id }]);

  const reader = await seller.open('/chats');
  await reader.route('**/photo/thumb', (route) => route.abort());
  await reader.goto(chat);
  await expect(thread(reader).getByText("The photo didn't load")).toBeVisible();
  await reader.unrouteAll();
  await expect(thread(reader).getByRole('img', { name: 'Photo' }).last()).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});

test('what arrives while the reader is scrolled up stays unread, and its links can be tapped', async ({
  app,
}) => {
  const { seller, buyer, bike, id, chat } = await traders(app);
  await say(
    app,
    seller,
    id,
    Array.from({ length: 25 }, (_, n) => `Note ${n}`),
  );
  const page = await buyer.open(chat);
  const unread = async () => (await buyer.api('countUnread')).count;
  await expect.poll(unread).toBe(0);
  const scrollTo = async (text: string, step: number) => {
    await thread(page).hover();
    await expect(async () => {
      await page.mouse.wheel(0, step);
      await expect(thread(page).getByText(text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });
  };
  await scrollTo('Note 0', -800);

  await say(app, seller, id, [`Map: ${app.server.url}/terms, bike: ${app.server.url}/listing/${bike.id}`]);
  await expect(thread(page).getByText('Map:')).toBeAttached();
  await caughtUp(page);
  expect(await unread()).toBe(1);
  await scrollTo('Map:', 2000);
  await expect.poll(unread).toBe(0);
  await review(page, 'chat-links');

  const opened = page.context().waitForEvent('page');
  await thread(page)
    .getByRole('link', { name: /terms$/ })
    .click();
  await expect(await opened).toHaveURL(/terms$/);
  await thread(page)
    .getByRole('link', { name: /listing/ })
    .click();
  await expect(page).toHaveURL(new RegExp(`/listing/${bike.id}`));
});

test('a message sent into a silent network shows Reconnecting, waits in Chats, and then arrives', async ({
  app,
}) => {
  const { seller, buyer, id } = await traders(app);
  await say(app, seller, id, ['Hello']);
  const page = await buyer.open('/chats');
  await button(page, /Selma Ortiz/).click();
  await field(page, 'Message').fill('Anyone there?');
  const restore = await goSilent(page);
  await button(page, /^Send$/).click();
  await expect(recovery(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Sending: .?Anyone there/)).toBeVisible();
  await restore();
  await expect(button(page, /You: .?Anyone there/)).toBeVisible();
});

test('without a payment adapter, Pay is not offered and a line says why', async ({ app }) => {
  const { seller, buyer, terms } = await traders(app);
  const { id } = await seller.api('requestPayment', { body: terms });
  const info = { ...(await buyer.api('getServerInfo')), mode: 'production', payments: false };
  const page = await buyer.open('/terms');
  await page.route('**/api/info', (route) => route.fulfill({ json: info }));
  await page.goto(`/escrow/${id}`);
  await expect(page.getByText("hasn't set up payments")).toBeVisible();
  await expect(button(page, 'Pay')).toBeHidden();
  await review(page, 'sale-no-payments');
});
