import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { appendMessage } from '../../src/features/chat';
import { DAY, MINUTE, useServer } from '../support';
import { join, open, pair, sell } from './support';

const server = useServer();

test('a pair has one conversation, whoever opens it and however often', async () => {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben')];
  const opened = await Promise.all([open(ana, ben), open(ben, ana), open(ana, ben), open(ben, ana)]);
  expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
  expect(opened[0]).toMatchObject({ partner: { displayName: 'Ben' }, canMessage: true, lastMessage: null });
  expect((await ben.call('listConversations')).items).toEqual([]);
});

test('there is no conversation with oneself, nobody, or a member without a name', async () => {
  const [ana, newcomer] = [await server.member('Ana'), await server.signIn()];
  const attempt = (member, memberId) => member.attempt('openConversation', { body: { memberId } });
  expect(await attempt(ana, ana.id)).toBeRefused(400, 'own_chat');
  expect(await attempt(ana, randomUUID())).toBeRefused(404);
  expect(await attempt(ana, newcomer.id)).toBeRefused(403, 'cannot_message');
  expect(await attempt(newcomer, ana.id)).toBeRefused(403, 'setup_unfinished');
});

test('to an outsider a conversation does not exist', async () => {
  const { id, params, ana } = await pair(server);
  await ana.say('private');
  const eve = await join(await server.member('Eve'), id);
  for (const name of ['getConversation', 'listMessages', 'markConversationRead']) {
    expect(await eve.attempt(name, { params })).toBeRefused(404);
  }
  expect(await eve.say('hello')).toMatchObject({ type: 'error', code: 'not_found' });
  expect(await ana.bodies()).toEqual(['private']);
});

test("a listing attaches to a message, and the conversation's is the latest", async () => {
  const { params, ana, ben } = await pair(server);
  const [bike, lamp] = [await sell(ben), await sell(ben, 'Desk lamp')];
  expect((await open(ana, ben, bike.id)).listingId).toBe(bike.id);
  expect((await open(ana, ben)).listingId).toBe(bike.id);

  expect((await ana.say('And this?', { listingId: lamp.id })).message.listingId).toBe(lamp.id);
  await ben.say('Yes');
  expect((await ben.call('getConversation', { params })).listingId).toBe(lamp.id);
});

test("a third member's listing or a deleted one does not attach", async () => {
  const { ana, ben } = await pair(server);
  const [foreign, deleted] = [await sell(await server.member('Eve')), await sell(ben)];
  await ben.call('deleteListing', { params: { id: deleted.id } });
  for (const { id: listingId } of [foreign, deleted]) {
    expect(await ana.attempt('openConversation', { body: { memberId: ben.id, listingId } })).toBeRefused(404);
    expect((await ana.say('This', { listingId })).message).toBe('This listing is no longer available');
  }
  expect(await ana.bodies()).toEqual([]);
});

test('unread counts rise for the recipient, and reading spares later messages', async () => {
  const { id, params, ana, ben } = await pair(server);
  const first = await ana.say('one');
  await ana.say('two');
  await ben.say('crossed in the post');
  expect(await ben.socket.next('unread', ({ count }) => count === 2)).toMatchObject({ conversationId: id });
  expect((await ben.chats())[0].unread).toEqual({ [ana.id]: 1, [ben.id]: 2 });

  await ben.call('markConversationRead', { params, body: { upTo: first.message.seq } });
  expect(await ben.unread()).toBe(1);
  await ben.call('markConversationRead', { params });
  await ben.socket.next('unread', ({ count }) => count === 0);
  await ben.call('markConversationRead', { params, body: { upTo: 0 } });
  expect([await ana.unread(), await ben.unread()]).toEqual([1, 0]);
});

test('history pages neither repeat nor skip while messages arrive, and `after` gives what was missed', async () => {
  const { params, ana, ben } = await pair(server);
  for (const body of '12345') await ana.say(body);
  const seen = [];
  let cursor;
  do {
    const page = await ben.call('listMessages', { params, query: { limit: 2, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
    await ana.say('new');
  } while (cursor);
  expect(seen.map(({ body }) => body).join('')).toBe('54321');
  expect(await ben.bodies({ after: seen[0].seq })).toEqual(['new', 'new', 'new']);
});

test('the list is paged, latest first', async () => {
  const ana = await server.member('Ana');
  const ids = [];
  for (const name of ['Ben', 'Cai', 'Dee']) ids.push((await open(ana, await server.member(name))).id);
  for (const conversationId of [...ids, ids[0]]) {
    await server.advance(MINUTE);
    await appendMessage(server.ctx, { conversationId, senderId: ana.id, kind: 'text', body: 'hi' });
  }
  const first = await ana.call('listConversations', { query: { limit: 2 } });
  const rest = await ana.call('listConversations', { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ partner }) => partner.displayName)).toEqual([
    'Ben',
    'Dee',
    'Cai',
  ]);
  expect(rest.nextCursor).toBeNull();
  expect(await ana.attempt('listConversations', { query: { cursor: 'junk' } })).toBeRefused(400, 'cursor');
});

test('acceptance check 10: a block refuses sends and hides the chat, both ways, until it is lifted', async () => {
  const { params, ana, ben } = await pair(server);
  await ben.say('before');
  await ana.call('blockMember', { params: { memberId: ben.id } });

  for (const [member, partner] of [
    [ben, ana],
    [ana, ben],
  ]) {
    expect(await member.say('after')).toMatchObject({
      type: 'error',
      message: "You can't message this member",
    });
    expect(await member.attempt('openConversation', { body: { memberId: partner.id } })).toBeRefused(403);
    expect(await member.attempt('listMessages', { params })).toBeRefused(403, 'cannot_message');
    expect([await member.chats(), await member.unread()]).toEqual([[], 0]);
  }

  await ana.call('unblockMember', { params: { memberId: ben.id } });
  await ben.say('again');
  expect(await ana.bodies()).toEqual(['before', 'again']);
});

test('a partner who leaves loses their name at once and their words at the purge', async () => {
  const { id: conversationId, ana, ben } = await pair(server);
  await ana.say('mine');
  await ben.say('secret');
  const { photo } = (await ben.say((await ben.upload()).id, { kind: 'image' })).message;
  const request = { kind: 'paymentRequest', body: 'secret terms', escrowId: randomUUID() };
  await appendMessage(server.ctx, { conversationId, senderId: ben.id, ...request });

  await ben.call('requestDeletion');
  expect(await ana.chats()).toMatchObject([
    { canMessage: false, partner: { displayName: '', photoUrl: null } },
  ]);
  expect((await ana.say('still there?')).code).toBe('cannot_message');
  expect((await ben.say('wait')).type).toBe('error');

  await server.advance(30 * DAY);
  expect(await ana.history()).toMatchObject([{ body: 'mine' }, { ...request, body: '' }]);
  expect(await ana.request(photo.url)).toBeRefused(404);
  expect(await ana.unread()).toBe(0);
});
