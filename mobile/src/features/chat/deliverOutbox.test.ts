import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { keepSocketOpen } from '@/services/socket/client';
import { dropMessage, queueMessage, retryMessage, useOutbox } from '@/store/outbox';
import { endSession, startSession } from '@/store/session';
import { installEchoSocket } from '../../../test/echoSocket';
import { member, refusal, serve } from '../../../test/server';
import { deliverOutbox } from './deliverOutbox';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const queue = (...bodies) =>
  bodies.forEach((body) => queueMessage({ conversationId: 'c', kind: 'text', body }));
const fault = ({ clientId }, code) => ({ type: 'error', clientId, code, message: `Why: ${code}` });
const stored = () => server.stored.map(({ body }) => body);
const onRefused = jest.fn();
let server, stops;

async function launch(number = 1) {
  await startSession(`token-${number}`, member(number));
  stops = [keepSocketOpen(`token-${number}`, 'en'), deliverOutbox(onRefused)];
}

async function quit(by) {
  stops.forEach((stop) => stop());
  await endSession(by);
}

beforeEach(async () => {
  jest.useFakeTimers();
  onRefused.mockClear();
  serve(() => [204]);
  server = installEchoSocket(member(1).id);
  await launch();
});

afterEach(async () => {
  await quit('signOut');
  jest.useRealTimers();
});

test('through any run of losses, drops and passing faults, each message is stored once and in order', () => {
  const mishaps = fc.array(fc.constantFrom('none', 'lost', 'dropped', 'unavailable', 'too_fast'), {
    maxLength: 12,
  });
  const property = fc.asyncProperty(mishaps, async (script) => {
    const left = [...script];
    server.stored.length = 0;
    server.answer = (frame) => {
      const mishap = frame.type === 'send' ? (left.shift() ?? 'none') : 'none';
      if (mishap === 'dropped') return void server.sockets.at(-1).close(1006);
      return mishap === 'none' ? undefined : mishap === 'lost' ? null : fault(frame, mishap);
    };
    queue('a', 'b', 'c', 'd');
    await pass(400_000);
    expect(stored()).toEqual(['a', 'b', 'c', 'd']);
    expect(useOutbox.getState().messages).toEqual([]);
    expect(onRefused).not.toHaveBeenCalled();
  });
  return fc.assert(property, { seed: 9, numRuns: 25 });
});

test.each(['cannot_message', 'server_fault'])(
  '%s fails one message visibly, and the rest go on',
  async (code) => {
    server.answer = (frame) => (frame.body === 'b' ? fault(frame, code) : undefined);
    queue('a', 'b', 'c');
    await pass(60_000);
    expect(stored()).toEqual(['a', 'c']);
    const [failed] = useOutbox.getState().messages;
    expect(failed).toMatchObject({ body: 'b', refusal: `Why: ${code}` });
    expect(onRefused).toHaveBeenCalledTimes(1);

    server.answer = () => undefined;
    retryMessage(failed.clientId);
    await pass(10);
    expect(server.stored.at(-1)).toMatchObject({ body: 'b', clientId: failed.clientId });
  },
);

test("an outbox waits for its own account, and never leaves under another's name", async () => {
  server.answer = () => null;
  queue('mine');
  await pass(10);
  await quit('expiry');

  server.answer = () => undefined;
  await launch(2);
  await pass(60_000);
  expect(stored()).toEqual([]);
  await quit('signOut');

  await launch(1);
  await pass(10);
  expect(server.stored).toMatchObject([{ body: 'mine', clientId: server.received[0].clientId }]);
});

test('the outbox of the first release, whose pictures were uploaded already, is still sent', async () => {
  await quit('expiry');
  const picture = {
    conversationId: 'c',
    kind: 'image',
    body: 'old-photo',
    photo: { id: 'old-photo' },
    clientId: 'a',
  };
  const messages = [picture, { conversationId: 'c', kind: 'text', body: 'old text', clientId: 'b' }];
  await AsyncStorage.setItem(
    `account.${member(1).id}.outbox`,
    JSON.stringify({ state: { messages }, version: 0 }),
  );
  await launch();
  await pass(10);
  expect(stored()).toEqual(['old-photo', 'old text']);
});

describe('a picture', () => {
  const file = { uri: 'file:///cache/picked.jpg' };
  const queuePicture = () =>
    queueMessage({ conversationId: 'c', kind: 'image', body: '', file, listingId: 'bike' });
  const serveUploads = (answer) => serve(({ line }) => (line === 'POST /photos' ? answer() : [204]));
  const uploaded = () => [201, { id: 'photo-1' }];

  afterEach(() => (AppState.currentState = 'active'));

  test('outlasts going to the background during its upload, and keeps its place and its listing', async () => {
    let cut;
    serveUploads(() => new Promise((resolve) => (cut = resolve)));
    queuePicture();
    queue('after');
    await pass(1_000);

    AppState.currentState = 'background';
    serve(() => undefined);
    cut();
    await pass(120_000);
    expect([stored(), onRefused.mock.calls]).toEqual([[], []]);

    AppState.currentState = 'active';
    serveUploads(uploaded);
    await pass(5_000);
    expect(server.stored).toMatchObject([{ body: 'photo-1', listingId: 'bike' }, { body: 'after' }]);
    expect(server.stored[0]).not.toHaveProperty('file');
  });

  test('waits out an outage, and a restart', async () => {
    serve(() => undefined);
    queuePicture();
    await pass(120_000);
    await quit('expiry');
    serveUploads(uploaded);
    useConnection.setState({ online: true });
    await launch();
    await pass(5_000);
    expect([stored(), onRefused.mock.calls]).toEqual([['photo-1'], []]);
  });

  test.each([
    ['is refused', () => refusal(413, 'Too large')],
    ['is gone from the device', () => undefined],
  ])('that %s fails visibly, and holds nothing up', async (_, answer) => {
    serveUploads(answer);
    queuePicture();
    queue('after');
    await pass(20_000);
    expect(stored()).toEqual(['after']);
    expect(onRefused).toHaveBeenCalledTimes(1);

    serveUploads(uploaded);
    retryMessage(useOutbox.getState().messages[0].clientId);
    await pass(10);
    expect(stored()).toEqual(['after', 'photo-1']);
  });

  test('that is discarded during its upload is never sent', async () => {
    let finish;
    serveUploads(() => new Promise((resolve) => (finish = resolve)));
    queuePicture();
    await pass(10);
    dropMessage(useOutbox.getState().messages[0].clientId);
    finish(uploaded());
    await pass(20_000);
    expect([stored(), onRefused.mock.calls]).toEqual([[], []]);
  });
});
