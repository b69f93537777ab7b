import type { Page } from '@playwright/test';
import { type App, expect, expectAccessible, openTab, picture, screenshot, test } from './support';

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const sendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });
const thread = (page: Page) => page.getByRole('region', { name: 'Messages' });
const recovery = (page: Page) => page.getByRole('region', { name: 'Connection recovery' });

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await sendButton(page).click();
}

async function say(page: Page, text: string) {
  await write(page, text);
  await expect(thread(page).getByText(text, { exact: true })).toBeVisible();
  await expect(thread(page).getByText('Sending…')).toHaveCount(0);
}

async function pair(app: App) {
  const [ana, ben] = [await app.member('Ana Ruiz'), await app.member('Ben Okafor')];
  const { id } = await ana.api('openConversation', { body: { memberId: ben.id } });
  const stored = async () =>
    (await ana.api('listMessages', { params: { id }, query: {} })).items.map(({ body }) => body).reverse();
  return { ana, ben, id, path: `/chat/${id}`, stored };
}

/** Puts a lossy network between the page and its socket, and opens `path` through it. */
async function openLossy(page: Page, path: string) {
  const network = { losing: undefined as 'sends' | 'answers' | undefined, cut: () => Promise.resolve() };
  await page.routeWebSocket(/\/api\/ws/, (app) => {
    const server = app.connectToServer();
    app.onMessage((frame) => network.losing !== 'sends' && server.send(frame));
    server.onMessage((frame) => network.losing !== 'answers' && app.send(frame));
    network.cut = () => app.close();
  });
  await page.goto(path);
  await expect(field(page)).toBeVisible();
  return network;
}

test('a buyer asks about a listing, and the seller answers live', async ({ app }) => {
  const [ana, ben] = [await app.member('Ana Ruiz'), await app.member('Ben Okafor')];
  const photoIds = [(await ben.upload(await picture({ color: '#2f8f6b' }))).id];
  const listing = await ben.api('createListing', {
    body: {
      title: 'Green city bike',
      type: 'product',
      category: 'home',
      price: 5000,
      currency: 'USD',
      photoIds,
    },
  });
  const seller = await ben.open('/chats');
  await expect(seller.getByText('No chats yet')).toBeVisible();
  await screenshot(seller, 'chats-empty');

  const buyer = await ana.open(`/listing/${listing.id}`);
  await buyer.getByRole('button', { name: 'Request to buy' }).click();
  await expect(field(buyer)).toHaveValue("I'd like to buy this");
  await screenshot(buyer, 'chat-to-buy');
  await sendButton(buyer).click();
  await field(buyer).fill('Is Saturday fine?');
  await field(buyer).press('Enter');
  await expect(field(buyer)).toHaveValue('');

  const row = seller.getByRole('button', { name: /Ana Ruiz, 2 unread messages, Is Saturday fine/ });
  await expect(row).toBeVisible();
  await expect(seller.getByRole('tab', { name: /Chats.*2/ })).toBeVisible();
  await expectAccessible(seller);
  await screenshot(seller, 'chats');

  await row.click();
  await expect(thread(seller).getByRole('button', { name: /Green city bike/ })).toBeVisible();
  await say(seller, 'Saturday works. The <b>lights</b> and the lock come with it.');
  await expect(thread(buyer).getByText('The <b>lights</b>')).toBeVisible();

  await expect(buyer.getByRole('button', { name: 'Request payment' })).toHaveCount(0);
  await seller.getByRole('button', { name: 'Request payment' }).click();
  await seller.getByRole('dialog').getByRole('button', { name: /^Send/ }).click();
  await expect(thread(buyer).getByRole('button', { name: /Payment request.*\$50/ })).toBeVisible();
  await expectAccessible(buyer);
  await expectAccessible(seller);
  await screenshot(seller, 'chat-seller');

  await seller.getByRole('button', { name: 'Back' }).click();
  await expect(seller.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a picture reaches the other member', async ({ app }) => {
  const { ana, ben, path } = await pair(app);
  const [sender, reader] = [await ana.open(path), await ben.open(path)];
  const chooser = sender.waitForEvent('filechooser');
  await sender.getByRole('button', { name: 'Send a photo' }).click();
  await (await chooser).setFiles(await picture());

  for (const page of [sender, reader]) {
    await expect(thread(page).getByRole('img', { name: 'Photo' }).last()).toHaveJSProperty(
      'naturalWidth',
      480,
    );
  }
  await expectAccessible(reader);
  await screenshot(reader, 'chat-photo');
  await reader.getByRole('button', { name: 'View photo' }).click();
  await expect(reader.getByRole('dialog').getByRole('img').last()).toHaveJSProperty('naturalWidth', 800);
  await screenshot(reader, 'chat-photo-open');
});

test('older messages load on scrolling up', async ({ app }) => {
  const { ana, id, path } = await pair(app);
  const page = await ana.open('/chats');
  await page.evaluate(
    ([conversationId, token]) =>
      new Promise((done) => {
        const socket = new WebSocket(`${location.origin.replace('http', 'ws')}/api/ws`, ['bearer', token]);
        const frame = (n: number) => ({
          type: 'send',
          kind: 'text',
          conversationId,
          clientId: `c${n}`,
          body: `Note ${n}`,
        });
        socket.onopen = () => Array.from({ length: 75 }, (_, n) => socket.send(JSON.stringify(frame(n))));
        socket.onmessage = ({ data }) => String(data).includes('Note 74') && done(null);
      }),
    [id, ana.token] as const,
  );
  await page.goto(path);
  await expect(thread(page).getByText('Note 74')).toBeInViewport();
  await thread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(thread(page).getByText('Note 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await say(page, 'Back at the end');
  await expect(thread(page).getByText('Back at the end')).toBeInViewport();
});

test('the outbox and the draft outlast going offline and a reload, and nothing is doubled', async ({
  app,
}) => {
  const { ana, path, stored } = await pair(app);
  const page = await ana.open('/chats');
  const network = await openLossy(page, path);
  await say(page, 'zero');

  network.losing = 'answers';
  await write(page, 'one');
  await write(page, 'two');
  await expect.poll(stored).toEqual(['zero', 'one']);
  await field(page).fill('still typing');
  await page.context().setOffline(true);
  await expect(recovery(page)).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await expect(thread(page).getByText('Sending…')).toHaveCount(2);
  await screenshot(page, 'chat-offline');

  network.losing = 'sends';
  await page.context().setOffline(false);
  await page.reload();
  await expect(thread(page).getByText('two')).toBeVisible();
  await expect(field(page)).toHaveValue('still typing');

  network.losing = undefined;
  await network.cut();
  await expect(thread(page).getByText('Sending…')).toHaveCount(0);
  expect(await stored()).toEqual(['zero', 'one', 'two']);
  await expect(thread(page).getByText('one', { exact: true })).toHaveCount(1);
});

test('what was missed while the socket was down appears when it returns', async ({ app }) => {
  const { ana, ben, path } = await pair(app);
  const [sender, reader] = [await ana.open(path), await ben.open('/chats')];
  const network = await openLossy(reader, path);
  await say(reader, 'Hello');
  network.losing = 'answers';
  await say(sender, 'Missed this');
  network.losing = undefined;
  await network.cut();
  await expect(thread(reader).getByText('Missed this')).toBeVisible();
});

test("acceptance check 10: a blocked member gets “You can't message this member”", async ({ app }) => {
  const { ana, ben, path } = await pair(app);
  const blocked = await ben.open(path);
  await say(blocked, 'Hello');

  const blocker = await ana.open(path);
  await blocker.getByRole('button', { name: 'More' }).click();
  await blocker.getByRole('button', { name: 'View profile' }).click();
  await expect(blocker).toHaveURL(/people/);
  await blocker.getByRole('button', { name: 'More' }).click();
  await blocker.getByRole('button', { name: /^Block/ }).click();
  await blocker
    .getByRole('dialog', { name: /^Block/ })
    .getByRole('button', { name: /^Block/ })
    .click();
  await expect.poll(async () => (await ana.api('listConversations')).items).toEqual([]);

  await write(blocked, 'Are you there?');
  await expect(thread(blocked).getByText("You can't message this member")).toBeVisible();
  await expectAccessible(blocked);
  await screenshot(blocked, 'chat-refused');
  await blocked.getByRole('button', { name: 'Back' }).click();
  await openTab(blocked, 'Chats');
  await expect(blocked.getByText('No chats yet')).toBeVisible();
});

test('a queued message refused by a block fails visibly, and the rest of the queue goes on', async ({
  app,
}) => {
  const { ana, ben, path, stored } = await pair(app);
  const cai = await app.member('Cai Lin');
  const other = await ana.api('openConversation', { body: { memberId: cai.id } });
  const page = await ana.open('/chats');
  const network = await openLossy(page, path);
  network.losing = 'sends';
  await write(page, 'For Ben');
  await write(page, 'Never mind');
  await page.goto(`/chat/${other.id}`);
  await write(page, 'For Cai');

  await ben.api('blockMember', { params: { memberId: ana.id } });
  network.losing = undefined;
  await network.cut();
  await page.getByRole('button', { name: /Message not sent.*You can't message this member/ }).click();
  await expect.poll(async () => (await cai.api('countUnread')).count).toBe(1);
  await expect(thread(page).getByText('Message not sent')).toHaveCount(2);
  await expect(field(page)).toHaveCount(0);
  await screenshot(page, 'chat-blocked');

  await ben.api('unblockMember', { params: { memberId: ana.id } });
  await page.getByRole('button', { name: 'Discard' }).first().click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(stored).toEqual(['For Ben']);
  await expect(field(page)).toBeVisible();
});

test('a free listing is called free in a chat, as it is in Market', async ({ app }) => {
  const { ana, ben } = await pair(app);
  const { id } = await ben.api('createListing', {
    body: { title: 'Spare jam jars', type: 'product', category: 'home', price: 0, currency: 'USD' },
  });
  const page = await ana.open(`/listing/${id}`);
  await page.getByRole('button', { name: 'Message seller' }).click();
  await expect(page.getByRole('button', { name: /Spare jam jars/ })).toContainText('Free');
});
