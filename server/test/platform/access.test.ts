import { endpoints } from '@marketplace/contract';
import { beforeAll, expect, test } from 'vitest';
import { createScene, paramsIn, useServer } from '../support';

const server = useServer();
const table = Object.entries(endpoints).map(([name, endpoint]) => ({ name, access: 'session', ...endpoint }));
let scene;

beforeAll(async () => (scene = await createScene(server)));

const OPEN_TO_STRANGERS = [
  'health',
  'getServerInfo',
  'getPhoto',
  'createNonce',
  'signIn',
  'getCommunity',
  'checkInvite',
  'getInviteQr',
  'previewListing',
];
/** Addresses of things that every member may see or act on. Any other `:id` is private to its owners. */
const OPEN_TO_MEMBERS = [
  'getPerson',
  'getListing',
  'previewListing',
  'getProgramme',
  'joinProgramme',
  'hideAd',
  'unhideAd',
  'reportAd',
];
const BODIES = {
  addStatement: { text: 'Not my dispute' },
  updateListing: { title: 'Taken over' },
  promoteListing: { receipt: 'receipt' },
  disputeEscrow: { reason: 'Not mine' },
  reportAd: { reason: 'other' },
  addStatement: { text: 'Not mine' },
};

const attemptAs = (client, { name, path, body }) =>
  client.attempt(name, { params: paramsIn(scene, path), body: body && (BODIES[name] ?? {}) });

test('only the expected routes are public, and everything under /admin is for admins', () => {
  expect(
    table
      .filter(({ access }) => access === 'public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(OPEN_TO_STRANGERS.sort());
  expect(table.filter(({ path, access }) => path.startsWith('/admin') && access !== 'admin')).toEqual([]);
});

test('every endpoint of the contract is served', () => {
  const unserved = table.filter(({ method, path }) => !server.app.hasRoute({ method, url: `/api${path}` }));
  expect(unserved.map(({ name }) => name)).toEqual([]);
});

test.each(table.filter(({ access }) => access !== 'public'))(
  '$method $path refuses a stranger',
  async (endpoint) => {
    expect(await attemptAs(server.as(), endpoint)).toBeRefused(401, 'signed_out');
    expect(await attemptAs(server.as('not-a-session'), endpoint)).toBeRefused(401, 'signed_out');
  },
);

test.each(table.filter(({ access }) => access === 'admin'))(
  '$method $path refuses a member',
  async (endpoint) => {
    expect(await attemptAs(scene.owner, endpoint)).toBeRefused(403, 'admins_only');
  },
);

test.each(table.filter(({ access }) => access !== 'admin'))(
  "$method $path keeps the owner's things from another member",
  async (endpoint) => {
    const answer = await attemptAs(
      await server.member('Outsider', { geo: { lat: 47.64, lng: 13.2 } }),
      endpoint,
    );
    if (OPEN_TO_MEMBERS.includes(endpoint.name)) expect(answer.status).toBeLessThan(300);
    else if (endpoint.path.includes('/:id')) expect(answer).toBeRefused(404);
    else expect(answer.status).toBeLessThan(500);
    expect(JSON.stringify(answer.body)).not.toMatch(
      /-subject|whisper|Zyxwv terms|complaint|[:[]47\.77|[:,]13\.33/,
    );
  },
);

test("another member cannot reach the owner's things through a request's body", async () => {
  const outsider = await server.member('Outsider');
  const terms = { conversationId: scene.conversation.id, listingId: scene.listing.id, amount: 5000 };
  expect(await outsider.attempt('requestPayment', { body: terms })).toBeRefused(404);
  for (const photo of scene.photos) {
    expect(await outsider.attempt('updateMe', { body: { photoId: photo.id } })).toBeRefused(400, 'photoId');
  }
  const socket = await outsider.connect();
  socket.send({
    type: 'send',
    conversationId: scene.conversation.id,
    kind: 'text',
    body: 'Hi',
    clientId: 'c',
  });
  expect(await socket.next('error')).toMatchObject({ clientId: 'c', code: 'not_found' });
});
