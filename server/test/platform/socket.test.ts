import { once } from 'node:events';
import { CLOSE_SIGNED_OUT, MAX_FRAME_BYTES } from '@marketplace/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { sendFrames } from '../../src/platform';
import { onPostgres, useServer } from '../support';

const server = useServer();

test('a stranger cannot connect, and a browser can through the subprotocol', async () => {
  await expect(server.as('wrong').connect()).rejects.toThrow('401');
  const { token } = await server.member();
  const browser = new WebSocket(`${server.url.replace('http', 'ws')}/api/ws`, ['bearer', token]);
  await once(browser, 'open');
  expect(browser.protocol).toBe('bearer');
});

test('a frame that cannot be read is answered, and one that is too large closes the socket', async () => {
  const socket = await (await server.member()).connect();
  socket.socket.send('{"type');
  socket.send({ type: 'constructor', clientId: 'c1' });
  expect(await socket.next('error')).toMatchObject({ code: 'malformed' });
  expect(await socket.next('error')).toMatchObject({ code: 'malformed', clientId: 'c1' });
  socket.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await socket.closed).toBe(1009);
});

test('frames go out on commit, and not on rollback', async () => {
  const member = await server.member();
  const socket = await member.connect();
  const send = (ctx, text) => sendFrames(ctx, [{ to: [member.id], frame: { type: 'note', text } }]);
  await expect(
    server.ctx.transaction(async (ctx) => {
      await send(ctx, 'rolled back');
      throw new Error('no');
    }),
  ).rejects.toThrow('no');
  await server.ctx.transaction((ctx) => send(ctx, 'kept'));
  expect((await socket.next('note')).text).toBe('kept');
});

test('a reader that falls far behind is cut off', async () => {
  const member = await server.member();
  const reader = await member.connect();
  reader.socket.pause();
  const frame = { type: 'note', text: 'x'.repeat(500_000) };
  for (let sent = 0; sent < 60; sent++) await sendFrames(server.ctx, [{ to: [member.id], frame }]);
  reader.socket.resume();
  expect(await reader.closed).toBe(1006);
  expect(reader.frames.length).toBeLessThan(60);
});

describe.runIf(onPostgres)('with two processes', () => {
  async function connectElsewhere() {
    const other = await server.sibling();
    onTestFinished(() => other.close());
    const member = await server.member();
    return { member, other, socket: await other.as(member.token).connect() };
  }

  test('a long frame arrives whole', async () => {
    const { member, socket } = await connectElsewhere();
    const text = '李明👩‍👩‍👧 "'.repeat(3000);
    await sendFrames(server.ctx, [{ to: [member.id], frame: { type: 'note', text } }]);
    expect((await socket.next('note')).text).toBe(text);
  });

  test('signing out on one ends the session and closes its socket on the other', async () => {
    const { member, other, socket } = await connectElsewhere();
    await member.call('signOut');
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await other.as(member.token).attempt('getMe')).toBeRefused(401);
  });

  test('after the listening connection drops, sockets are told to catch up and events flow again', async () => {
    const { member, socket } = await connectElsewhere();
    await server.sql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'marketplace listener'`);
    await socket.next('resync');
    await sendFrames(server.ctx, [{ to: [member.id], frame: { type: 'note', text: 'again' } }]);
    expect((await socket.next('note')).text).toBe('again');
  });
});
