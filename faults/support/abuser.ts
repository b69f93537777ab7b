// One member doing all the harm they can, in a process of their own so that it does not slow the test's clock.
import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '@marketplace/contract';
import { WebSocket } from 'ws';
import { apiClient } from '../../scripts/apiClient';
import { claiming, flat, stallUpload, tiledHeic } from '../../server/test/photos/pictures';

const [url, token, conversationId] = process.argv.slice(2);
const client = apiClient(url, token);
const HUGE_TEXTS = [`a${'\u0301\u0316'.repeat(15_999)}`, '👨‍👩‍👧‍👦'.repeat(4000)];
const pictures = [
  claiming(8000, 8000, await flat(64, 64).avif().toBuffer()),
  await flat(4032, 3024).avif({ effort: 0 }).toBuffer(),
  await flat(8000, 6000).jpeg({ progressive: true }).toBuffer(),
  tiledHeic(8064, 6048),
];

let abusing = false;
/** How often each kind of abuse got each answer. */
const answers = {};
const note = (what) => (answers[what] = (answers[what] ?? 0) + 1);

async function keepDoing(kind, pauseMs, act) {
  for (let turn = 0; abusing; turn++) {
    note(`${kind} ${(await act(turn)).status}`);
    await sleep(pauseMs);
  }
}

async function sendHugeMessages() {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`, {
    headers: { authorization: `Bearer ${token}` },
  })
    .on('error', () => undefined)
    .on('message', (data) => note(`message ${JSON.parse(data).code}`));
  for (let turn = 0; abusing; turn++) {
    const frame = {
      type: 'send',
      conversationId,
      kind: 'text',
      body: HUGE_TEXTS[turn % 2],
      clientId: `${turn}`,
    };
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
    await sleep(100);
  }
  socket.terminate();
}

async function abuse() {
  const start = Buffer.alloc(24 * MEGABYTE);
  // Few enough that the member's own pictures still get a turn.
  const stalled = Array.from({ length: 6 }, () => stallUpload(url, token, start));
  const slowSearch = () => client.attempt('listListings', { query: { q: 'lamp '.repeat(20) } });
  await Promise.all([
    sendHugeMessages().then(() => stalled.forEach(({ upload }) => upload.destroy())),
    keepDoing('profile', 200, (turn) => client.attempt('updateMe', { body: { bio: HUGE_TEXTS[turn % 2] } })),
    ...pictures.map((picture) => keepDoing('picture', 500, () => client.attemptUpload(picture))),
    ...Array.from({ length: 30 }, () => keepDoing('search', 0, slowSearch)),
  ]);
  process.send(answers);
}

process.on('message', (order) => {
  abusing = order === 'start';
  if (abusing) void abuse();
});
process.send('ready');
