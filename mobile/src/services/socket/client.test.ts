import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { endSession, startSession, useSession } from '@/store/session';
import { installEchoSocket } from '../../../test/echoSocket';
import { member, refusal, serve } from '../../../test/server';
import { keepSocketOpen, sendOverSocket } from './client';
import { onSocketFrame } from './frames';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
let server, stop, onAppStateChange;

beforeEach(async () => {
  jest.useFakeTimers();
  serve(({ line }) => (line === 'GET /health' ? [204] : [200, member(1)]));
  useConnection.setState({ online: true });
  await startSession('secret', member(1));
  server = installEchoSocket(member(1).id);
  stop = keepSocketOpen('secret', 'es');
  [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  await pass(10);
});

afterEach(async () => {
  stop();
  await endSession('signOut');
  jest.useRealTimers();
});

test('the token goes in a header and the language in the address', () => {
  expect(server.sockets[0].url).toMatch(/^ws:\/\/.+\/api\/ws\?language=es$/);
  expect(server.sockets[0].headers).toEqual({ authorization: 'Bearer secret' });
});

test('a socket that answers pings stays, and a silent one is replaced and caught up', async () => {
  const resync = jest.fn();
  const stopListening = onSocketFrame('resync', resync);
  await pass(120_000);
  expect(server.sockets).toHaveLength(1);

  server.answer = () => null;
  await pass(20_000);
  expect(server.sockets).toHaveLength(2);
  expect(resync).toHaveBeenCalledTimes(1);
  stopListening();
});

test.each([
  ['a send', 2_000, () => sendOverSocket({ type: 'send', clientId: 'c' })],
  ['nothing', 10_000, () => undefined],
])('after %s, a silent network is found out within %d ms', async (_, withinMs, act) => {
  serve(() => undefined);
  server.answer = () => null;
  act();
  await pass(withinMs);
  expect(useConnection.getState().online).toBe(false);
});

test('attempts grow further apart, but the network or the app coming back brings one at once', async () => {
  server.accepting = false;
  server.sockets[0].close(1006);
  await pass(60_000);
  const attempts = server.sockets.length - 1;
  expect(attempts).toBeGreaterThanOrEqual(6);
  expect(attempts).toBeLessThanOrEqual(8);

  useConnection.setState({ online: false });
  useConnection.setState({ online: true });
  expect(server.sockets).toHaveLength(attempts + 2);
  onAppStateChange('active');
  expect(server.sockets).toHaveLength(attempts + 3);
});

test.each([
  ['close code 4401', 4401],
  ['a refused handshake', 1006],
])('%s ends the session only when REST agrees', async (_, code) => {
  server.accepting = code === 4401;
  server.sockets.at(-1).close(code);
  await pass(2_000);
  expect(useSession.getState().token).toBe('secret');

  serve(({ line }) => (line === 'GET /health' ? [204] : refusal(401, 'Sign in to continue')));
  server.sockets.at(-1).close(code);
  await pass(code === 4401 ? 0 : 30_000);
  expect(useSession.getState().token).toBeNull();
});

test('once stopped it opens nothing more', async () => {
  stop();
  useConnection.setState({ online: true });
  await pass(120_000);
  expect(server.sockets.map(({ readyState }) => readyState)).toEqual([3]);
});

test('a socket that is given up while it connects does not stay open', async () => {
  stop();
  keepSocketOpen('secret', 'en')();
  await pass(10);
  expect(server.sockets.map(({ readyState }) => readyState)).toEqual([3, 3]);
});
