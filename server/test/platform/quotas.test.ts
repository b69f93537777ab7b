import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, onPostgres, startServer, useServer } from '../support';

const env = {
  LISTINGS_PER_DAY: '3',
  NEW_CHATS_PER_DAY: '2',
  MESSAGES_PER_DAY: '250',
  PHOTO_MB_PER_DAY: '2',
  PHOTO_MB_PER_MEMBER: '3',
};
const server = useServer({ env });
const body = { type: 'product', category: 'home', title: 'Lamp', price: 5, currency: 'EUR' };
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const accepted = (answers) => answers.filter(({ status }) => status < 400);

function expectLimit(answer, message) {
  expect(answer).toBeRefused(429, 'quota_reached');
  expect(answer.body.error.message).toMatch(message);
}

test('listings are counted exactly, deleted ones too, until the next UTC day', async () => {
  const member = await server.member();
  const lostPhoto = { ...body, photoIds: [crypto.randomUUID()] };
  expect(await member.attempt('createListing', { body: lostPhoto })).toBeRefused(400);
  const made = accepted(await times(8, () => member.attempt('createListing', { body })));
  expect(made).toHaveLength(3);
  await member.call('deleteListing', { params: { id: made[0].body.id } });

  const refusal = await member.attempt('createListing', { body });
  expectLimit(refusal, "You've reached the daily limit of 3 new listings. It lifts in 12 hours");
  const inSpanish = await member.attempt('createListing', { body, headers: { 'accept-language': 'es' } });
  expectLimit(inSpanish, /3 publicaciones nuevas.*dentro de 12 horas/);
  await (await server.member()).call('createListing', { body });

  await server.advance(refusal.headers.get('retry-after') * 1000 - 600_000);
  expectLimit(await member.attempt('createListing', { body }), /lifts in \d+ minutes/);
  await server.advance(600_000);
  expect(accepted(await times(4, () => member.attempt('createListing', { body })))).toHaveLength(3);
});

test('only the member who opens a new chat spends a first contact', async () => {
  const [member, caller, ...strangers] = await times(6, () => server.member());
  const open = (from, to) => from.attempt('openConversation', { body: { memberId: to.id } });
  await open(caller, member);
  const answers = await times(4, (index) => open(member, strangers[index]));
  expect(accepted(answers)).toHaveLength(2);
  expectLimit(
    answers.find(({ status }) => status >= 400),
    /2 new chats\. It lifts in/,
  );
  for (const partner of [caller, strangers[answers.findIndex(({ status }) => status < 400)]])
    expect((await open(member, partner)).status).toBe(201);
  expect(
    await server.sql(`select from conversations where '${member.id}' in (low_id, high_id)`),
  ).toHaveLength(3);
});

async function chatOn(site) {
  const [sender, reader] = await times(2, () => site.member());
  const { id: conversationId } = await sender.call('openConversation', { body: { memberId: reader.id } });
  /** Sends at once on a new socket, and gives the answer to each. */
  return async function send(through, clientIds) {
    const socket = await through.as(sender.token).connect();
    for (const clientId of clientIds)
      socket.send({ type: 'send', conversationId, kind: 'text', body: 'Hi', clientId });
    const answers = () => socket.frames.filter(({ clientId }) => clientIds.includes(clientId));
    await vi.waitFor(() => expect(answers()).toHaveLength(clientIds.length), { timeout: 60_000 });
    socket.socket.close();
    return answers();
  };
}
const names = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const stored = (frames) => frames.filter(({ type }) => type === 'message');

test('messages keep their order up to the quota, and a repeat costs nothing and is acknowledged past it', async () => {
  const send = await chatOn(server);
  const first = await send(server, names('a', 200));
  expect(first.sort((a, b) => a.message.seq - b.message.seq).map(({ clientId }) => clientId)).toEqual(
    names('a', 200),
  );
  expect(stored(await send(server, names('a', 20)))).toHaveLength(20);
  expect(stored(await send(server, names('b', 60)))).toHaveLength(50);
  expect(await send(server, ['c'])).toMatchObject([
    { type: 'error', code: 'quota_reached', message: expect.stringMatching(/250 messages\. It lifts in/) },
  ]);
  expect(stored(await send(server, ['a0']))).toHaveLength(1);
  await server.advance(DAY);
  expect(stored(await send(server, ['c']))).toHaveLength(1);
});

test('another process gives no more messages', async () => {
  const first = await startServer({ env });
  onTestFinished(first.close);
  const send = await chatOn(first);
  await send(first, names('a', 150));
  if (!onPostgres) await first.stop();
  const second = await first.sibling();
  onTestFinished(second.close);
  const answers = await Promise.all([
    send(second, names('b', 90)),
    send(onPostgres ? first : second, names('c', 90)),
  ]);
  expect(stored(answers.flat())).toHaveLength(100);
});

test('photos are limited by the day and in all, and swept ones make room', async () => {
  const member = await server.member();
  // About 0.8 MB once stored.
  const noise = await sharp(randomBytes(1050 * 1050 * 3), { raw: { width: 1050, height: 1050, channels: 3 } })
    .png()
    .toBuffer();
  const upload = (count) => times(count, () => member.attemptUpload(noise));
  expect(accepted(await upload(3))).toHaveLength(2);
  expectLimit(await member.attemptUpload(noise), /daily limit of 2 MB of photos\. It lifts in/);
  await server.advance(DAY);
  expect(accepted(await upload(2))).toHaveLength(1);
  expectLimit(await member.attemptUpload(noise), /limit of 3 MB\. Delete listings/);
  await server.advance(DAY);
  expect(accepted(await upload(1))).toHaveLength(1);
});
