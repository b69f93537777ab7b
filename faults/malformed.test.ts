import { endpoints, sendFrame } from '@marketplace/contract';
import { expect, test } from 'vitest';
import { picture } from '../server/test/support/client';
import { createScene, paramsIn } from '../server/test/support/scene';
import { useInstallation } from './support/installation';
import { generator } from './support/malformed';
import { seeded } from '../scripts/random';

const REQUESTS = 10_000;
const FRAMES = 2000;
/** Some calls succeed and use the scene up, so it is made afresh. */
const CASES_PER_SCENE = 500;

const site = useInstallation(1);
const random = seeded(Number(process.env.SEED ?? 7));
let scene;
let slot;

const make = generator(random, {
  conversationId: () => scene.conversation.id,
  listingId: () => scene.listing.id,
  memberId: () => scene.partner.id,
  targetId: () => random.pick([scene.partner.id, scene.listing.id]),
  photoId: () => random.pick([scene.photos[0].id, scene.ad.photoId]),
  photoIds: () => scene.photos[1].id,
  clientId: () => `c${random.below(1e9)}`,
  token: () => slot.token,
  currency: () => 'EUR',
  link: () => 'example.org/sale',
  timeZone: () => 'Europe/Vienna',
  version: () => scene.ad.version,
  cityId: () => 3117735,
});

async function renewScene(round) {
  // A request that was fair after all may have closed the community to new members.
  await scene?.admin.call('updateCommunity', { body: { joining: 'open' } });
  scene = await createScene(site, `Round${round}`);
  [slot] = (await scene.partner.call('listAds', { query: { count: 1 } })).items;
}

const inUrl = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed(),
  ).slice(0, 6000);
const HEADERS = ['x-near', 'accept-language', 'idempotency-key', 'content-type', 'range'];
// These would end the session or the account that the rest of the round needs, when they succeed.
const ENDS_THE_SCENE =
  /^(signOut|requestDeletion|purgeMemberNow|advanceClock|updateMemberStanding|blockMember|resolveReport)/;

function malformedRequest([name, { method, path, access, query, body, upload }], photo) {
  const parts = [
    'headers',
    path.includes(':') && 'params',
    ...Array(3).fill(query && 'query'),
    ...Array(5).fill(body && 'body'),
    body && 'bytes',
  ];
  const broken = random.pick(parts.filter(Boolean));
  const params = paramsIn(scene, path);
  if (broken === 'params') params[random.pick([...path.matchAll(/:(\w+)/g)])[1]] = make.odd();
  const search = Object.entries({
    ...(query && (broken === 'query' ? make.spoiled(query) : make.fitting(query))),
  })
    .slice(0, 20)
    .flatMap(([key, value]) =>
      [value]
        .flat()
        .slice(0, 2)
        .map((item) => `${inUrl(key)}=${inUrl(item)}`),
    );

  const caller =
    ENDS_THE_SCENE.test(name) && broken === 'headers'
      ? undefined
      : access === 'admin'
        ? scene.admin
        : random.pick([scene.owner, scene.partner]);
  const headers = {
    ...(caller && { authorization: `Bearer ${caller.token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  if (broken === 'headers' && !upload) headers[random.pick(HEADERS)] = inUrl(make.odd());

  let payload = body && JSON.stringify(broken === 'body' ? make.spoiled(body) : make.fitting(body));
  if (broken === 'bytes') payload = make.garble(payload);
  if (upload) {
    const head = `--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n`;
    payload = make.garble(Buffer.concat([Buffer.from(head), photo, Buffer.from('\r\n--b--\r\n')]));
    headers['content-type'] = 'multipart/form-data; boundary=b';
  }
  const address = `/api${path.replace(/:(\w+)/g, (_, key) => inUrl(params[key]))}?${search.join('&')}`;
  return { address, method, headers, body: payload };
}

test(`${REQUESTS} malformed requests get no 5xx`, async () => {
  const table = Object.entries(endpoints).filter(
    ([, { params, query, body, upload }]) => params || query || body || upload,
  );
  const photo = await picture();
  const statuses = {};
  const breaches = [];
  // A spoiled request is sometimes still a fair one. Those are checked too, but not counted.
  for (let sent = 0, refused = 0; refused < REQUESTS && sent < REQUESTS * 2; sent++) {
    if (sent % CASES_PER_SCENE === 0) await renewScene(sent);
    const { address, ...request } = malformedRequest(random.pick(table), photo);
    const response = await fetch(site.servers[0].url + address, {
      ...request,
      signal: AbortSignal.timeout(15_000),
    });
    await response.arrayBuffer();
    statuses[response.status] = (statuses[response.status] ?? 0) + 1;
    if (response.status >= 400) refused++;
    if (response.status >= 500)
      breaches.push(`${request.method} ${address.slice(0, 200)} ${String(request.body).slice(0, 200)}`);
  }
  console.log('Answers by status:', statuses);
  expect({ breaches, logged: site.loggedFaults() }).toEqual({ breaches: [], logged: [] });
});

test(`${FRAMES} malformed frames are each answered, with no fault`, async () => {
  await renewScene('frames');
  const connection = await scene.owner.connect();
  for (let sent = 0; sent < FRAMES; sent++) {
    const text = JSON.stringify(make.spoiled(sendFrame));
    connection.socket.send(random.chance(0.2) ? make.garble(text) : text);
  }
  await expect
    .poll(() => connection.frames.filter(({ type }) => type !== 'unread').length, { timeout: 60_000 })
    .toBe(FRAMES);
  expect(connection.frames.filter(({ code }) => code === 'server_fault')).toEqual([]);
  expect(site.loggedFaults()).toEqual([]);
  expect((await site.as().attempt('health')).status).toBe(204);
});
