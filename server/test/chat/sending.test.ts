import { MAX_MESSAGE_LENGTH } from '@marketplace/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { appendMessage } from '../../src/features/chat';
import { SendQueue } from '../../src/features/chat/sendQueue';
import { storeMessages } from '../../src/features/chat/store';
import { DAY, onPostgres, useServer } from '../support';
import { join, pair } from './support';

const server = useServer();

test('a message reaches both members as it was stored', async () => {
  const { id, ana, ben } = await pair(server);
  const body = `Héllo "Ben" 👨‍👩‍👧 <b>\\ '); --\nsecond line`;
  const { message } = await ana.say(`  ${body}\u0000 `, { clientId: 'c1' });
  expect(message).toMatchObject({ conversationId: id, senderId: ana.id, clientId: 'c1', kind: 'text', body });
  expect((await ben.socket.next('message')).message).toEqual(message);
  expect(await ben.history()).toEqual([message]);
});

test('the same clientId a week later is one message, acknowledged again', async () => {
  const { id, ana, ben } = await pair(server);
  const first = await ana.say('once', { clientId: 'c1' });
  await server.advance(7 * DAY);
  expect(await (await join(ana, id)).say('changed', { clientId: 'c1' })).toEqual(first);
  expect(await ben.unread()).toBe(1);

  await ben.say('my own c1', { clientId: 'c1' });
  expect(await ben.bodies()).toEqual(['once', 'my own c1']);
  expect(ben.socket.frames.filter(({ message }) => message?.body === 'once')).toHaveLength(1);
});

test('a repeat is acknowledged even after a block', async () => {
  const { ana, ben } = await pair(server);
  const { id: photoId } = await ana.upload();
  const sendBoth = async () => [
    await ana.say('hi', { clientId: 'text' }),
    await ana.say(photoId, { clientId: 'image', kind: 'image' }),
  ];
  const first = await sendBoth();
  await ben.call('blockMember', { params: { memberId: ana.id } });
  expect(await sendBoth()).toEqual(first);
});

test.each([
  ['a blank body', { body: ' \u200b ' }],
  ['a body that is too long', { body: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) }],
  ['a body that is not text', { body: { a: 1 } }],
  ['a payment request', { kind: 'paymentRequest' }],
  ['an image without a photo id', { kind: 'image' }],
  ['a malformed conversation id', { conversationId: 'nope' }],
  ['a control character in the clientId', { clientId: 'a\u0000' }],
])('%s is refused, and the socket goes on', async (_, fault) => {
  const { ana } = await pair(server);
  expect(await ana.say('hi', fault)).toMatchObject({ type: 'error', code: 'invalid' });
  await ana.say('x'.repeat(MAX_MESSAGE_LENGTH));
  expect(await ana.history()).toHaveLength(1);
});

test('a picture is served to the pair and to nobody else', async () => {
  const { ana, ben } = await pair(server);
  const [uploaded, eve] = [await ana.upload(), await server.member('Eve')];
  const { message } = await ana.say(uploaded.id, { kind: 'image' });
  expect(await ben.history()).toEqual([message]);
  for (const url of [message.photo.url, message.photo.thumbUrl]) {
    expect((await ben.request(url)).headers.get('content-type')).toBe('image/webp');
    expect(await eve.request(url)).toBeRefused(404);
    expect(await server.as().request(url)).toBeRefused(401);
  }
  expect(await eve.request(uploaded.url)).toBeRefused(404);
  expect((await ben.say(uploaded.id, { kind: 'image' })).message).toBe('Upload this photo again');
});

test('a block hides pictures with the rest of the chat', async () => {
  const { ana, ben } = await pair(server);
  const { photo } = (await ana.say((await ana.upload()).id, { kind: 'image' })).message;
  await ana.call('blockMember', { params: { memberId: ben.id } });
  expect(await ben.request(photo.url)).toBeRefused(403, 'cannot_message');
});

test('a message in a transaction that rolls back is neither stored nor sent', async () => {
  const { id: conversationId, ana, ben } = await pair(server);
  const failing = server.ctx.transaction(async (ctx) => {
    await appendMessage(ctx, { conversationId, senderId: ana.id, kind: 'text', body: 'lost' });
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await ana.say('kept');
  expect((await ben.socket.next('message')).message.body).toBe('kept');
  expect(await ben.unread()).toBe(1);
});

test('a message that the database rejects does not fail those grouped with it', async () => {
  const { id: conversationId, ana } = await pair(server);
  const queue = new SendQueue(server.ctx);
  const outcomes = await Promise.allSettled(
    ['a', 'b', '\u0000', 'c'].map((body, n) =>
      queue.add({ conversationId, senderId: ana.id, kind: 'text', body, clientId: `c${n}` }),
    ),
  );
  expect(outcomes.map(({ value }) => value)).toEqual([true, true, undefined, true]);
  expect(await ana.bodies()).toEqual(['a', 'b', 'c']);
});

/** Bursts from both sides, with repeats, pictures and refusals mixed in. */
function checkBursts(otherServer) {
  const step = fc.record({
    side: fc.nat(1),
    id: fc.nat(25),
    kind: fc.constantFrom('text', 'text', 'image', 'bad'),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 90 }), async (steps) => {
    const { ana, ben } = await pair(server, otherServer);
    const sides = [ana, ben];
    const photos = [await ana.upload(), await ben.upload()];
    await Promise.all(
      steps.map(({ side, id, kind }) =>
        kind === 'text'
          ? sides[side].say('hi', { clientId: `${side}-${id}` })
          : sides[side].say(photos[kind === 'bad' ? 1 - side : side].id, {
              clientId: `${side}-${id}`,
              kind: 'image',
            }),
      ),
    );
    await Promise.all(sides.map((member, side) => member.say('end', { clientId: `${side}-end` })));

    const history = await ana.history();
    for (const [side, member] of sides.entries()) {
      const accepted = steps.filter((each) => each.side === side && each.kind !== 'bad');
      const expected = [...new Set(accepted.map(({ id }) => `${side}-${id}`)), `${side}-end`];
      expect(
        history.filter(({ senderId }) => senderId === member.id).map(({ clientId }) => clientId),
      ).toEqual(expected);
      expect(await sides[1 - side].unread()).toBe(expected.length);
      for (const clientId of expected)
        await sides[1 - side].socket.next('message', (frame) => frame.clientId === clientId);
    }
  });
  return fc.assert(property, { seed: 8, numRuns: 5 });
}

test("any burst is stored once, in each sender's order, and counted", () => checkBursts(server));

test.runIf(onPostgres)('the same holds with the two members on different processes', async () => {
  const sibling = await server.sibling();
  onTestFinished(() => sibling.close());
  await checkBursts(sibling);
});

test.runIf(onPostgres)('a commit too large for one notification reaches another process whole', async () => {
  const sibling = await server.sibling();
  onTestFinished(() => sibling.close());
  const { id: conversationId, ana, ben } = await pair(server, sibling);
  const draft = { conversationId, senderId: ana.id, kind: 'text' };
  const drafts = Array.from({ length: 400 }, (_, n) => ({
    ...draft,
    clientId: `c${n}`,
    body: n % 100 === 0 ? '100% ñ\n😀'.repeat(1000) : 'hi',
  }));
  const stored = await storeMessages(server.ctx, [...drafts, { ...draft, clientId: 'c0', body: 'a repeat' }]);
  await ana.say('last', { clientId: 'last' });
  await ben.socket.next('message', ({ clientId }) => clientId === 'last');

  expect(stored.map((message) => message?.body)).toEqual([...drafts.map(({ body }) => body), undefined]);
  const heard = ben.socket.frames.filter(({ type }) => type === 'message').map(({ message }) => message);
  expect(heard.slice(0, -1)).toEqual(stored.slice(0, -1));
  expect(ben.socket.frames.find(({ type }) => type === 'unread').count).toBe(400);
});
