import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { createScene, fund, picture, useServer } from '../support';

const server = useServer({ env: { CONTACT_EMAIL: 'operator@example.org' } });
const get = (path, headers) => fetch(server.url + path, { headers });

test("an admin's settings show signed out: in the API, the page, the manifest and the icon", async () => {
  const admin = await server.admin();
  expect(await server.as().call('getCommunity')).toMatchObject({
    name: 'Community Marketplace',
    contact: 'operator@example.org',
    joining: 'open',
  });
  expect((await get('/community-icon/192.png')).status).toBe(200);

  const logo = await admin.upload(await picture(300, 300, '#00ff00'));
  const [town] = (await admin.call('searchCities', { query: { q: 'Sevilla' } })).items;
  const name = 'Tom & Ana’s <b> $& market';
  await admin.call('updateCommunity', {
    body: {
      name: ` ${name} `,
      logoId: logo.id,
      contact: 'www.example.org/help',
      homeTownId: town.id,
      currency: 'eur',
    },
  });
  await admin.call('updateCommunity', { body: { welcome: 'Say "hola"' } });
  expect(await server.as().call('getCommunity')).toMatchObject({
    name,
    logo: { id: logo.id },
    welcome: 'Say "hola"',
    contact: 'https://www.example.org/help',
    homeTown: { id: town.id },
    currency: 'EUR',
  });

  const escaped = 'Tom &#38; Ana’s &#60;b&#62; $&#38; market';
  for (const path of ['/', '/market', '/invite/ABCD', '/terms', '/privacy', '/data-deletion'])
    expect(await (await get(path)).text(), path).toContain(`${escaped}</title>`);
  const manifest = await (await get('/manifest.webmanifest')).json();
  expect(manifest.name).toBe(name);
  const icon = sharp(await (await get(manifest.icons[1].src)).arrayBuffer());
  expect(await icon.metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
  expect((await icon.stats()).dominant.g).toBeGreaterThan(240);
  expect(await admin.attempt('updateCommunity', { body: { homeTownId: 1 } })).toBeRefused(400, 'homeTownId');
});

test('a business shows its details, and only while it is one', async () => {
  const details = {
    website: 'Panaderia.example/Pan',
    phone: '+34 912 345 678',
    openingHours: 'Mon–Sat\n7–14',
  };
  const [bakery, visitor] = [
    await server.member('Bakery', { isBusiness: true, ...details }),
    await server.member(),
  ];
  const seen = async () => (await visitor.call('getPerson', { params: { id: bakery.id } })).business;
  expect(await seen()).toEqual({
    ...details,
    website: 'https://panaderia.example/Pan',
    openingHours: 'Mon–Sat 7–14',
  });
  expect(await bakery.attempt('updateMe', { body: { website: 'javascript:alert(1)' } })).toBeRefused(
    400,
    'website',
  );
  await bakery.call('updateMe', { body: { isBusiness: false } });
  expect(await seen()).toBeNull();
});

test('Verified comes from an admin, for the name they saw, and lapses when it changes', async () => {
  const [admin, shop] = [await server.admin(), await server.member('Casa Pepe')];
  const verify = (verifiedName) =>
    admin.attempt('updateMemberStanding', {
      params: { id: shop.id },
      body: { verified: true, verifiedName },
    });
  const save = async (body) => (await shop.call('updateMe', { body })).verified;
  expect(await shop.attempt('updateMe', { body: { verified: true } })).toBeRefused(400, 'verified');
  expect((await verify('Casa Pepe')).body.verified).toBe(true);
  expect(await admin.call('getPerson', { params: { id: shop.id } })).toMatchObject({
    verified: true,
    admin: false,
  });
  expect(await shop.call('getPerson', { params: { id: admin.id } })).toMatchObject({
    verified: false,
    admin: true,
  });
  expect(await save({ displayName: ' Casa  Pepe ', bio: 'Tapas' })).toBe(true);
  expect(await save({ displayName: 'Town Bank' })).toBe(false);
  expect(await verify('Casa Pepe')).toBeRefused(409, 'renamed');
  expect(await save({ displayName: 'Casa Pepe' })).toBe(false);
});

test('a name cannot pass for a badge', async () => {
  await server.admin();
  const member = await server.signIn();
  const rename = (displayName) => member.attempt('updateMe', { body: { displayName } });
  for (const name of [
    'ADMIN',
    'Аdmin',
    'Adm1n',
    '𝐀𝐝𝐦𝐢𝐧',
    'Ana ✅',
    'Ana ✔️',
    'Ana (Verified)',
    'Ana · Administradora',
  ])
    expect(await rename(name), name).toBeRefused(400, 'displayName');
  for (const name of ['Badminton Club', 'Admin Services Ltd', 'Smith-Jones', 'Ana 🌻'])
    expect((await rename(name)).status, name).toBe(200);
});

async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, {});
  const entries = [];
  await new Promise((resolve) => zip.on('entry', (entry) => entries.push(entry)).on('end', resolve));
  const read = async (entry) => buffer(await promisify(zip.openReadStream.bind(zip))(entry));
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.fileName, await read(entry)])),
  );
}

test('a profile counts completed sales, and the archive holds what is the member’s own and nothing of others', async () => {
  const { owner, partner, escrow, conversation, photos } = await createScene(server, 'Qwxyz');
  const socket = await partner.connect();
  socket.send({
    type: 'send',
    conversationId: conversation.id,
    kind: 'text',
    body: 'Their secret',
    clientId: 'p',
  });
  await socket.next('message');
  const params = { id: escrow.id };
  await fund(partner, escrow.id);
  await owner.call('deliverEscrow', { params });
  await partner.call('releaseEscrow', { params });
  expect((await partner.call('getPerson', { params: { id: owner.id } })).completedSales).toBe(1);
  expect((await owner.call('getPerson', { params: { id: partner.id } })).completedSales).toBe(0);

  const answer = await get('/api/me/export', { authorization: `Bearer ${owner.token}` });
  expect(answer.headers.get('content-type')).toBe('application/zip');
  const files = await unzip(Buffer.from(await answer.arrayBuffer()));
  const json = (name) => JSON.parse(files[`${name}.json`]);
  expect(json('profile')).toMatchObject({ displayName: 'Qwxyz name', bio: 'Qwxyz bio' });
  expect(json('listings')).toMatchObject([{ title: 'Qwxyz lamp', price: 5000, photos: [photos[1].id] }]);
  expect(json('messages').map(({ body }) => body)).toContain('Qwxyz whisper');
  expect(json('transactions')).toMatchObject([{ description: 'Qwxyz terms', state: 'released' }]);
  expect(json('points').map(({ reason }) => reason)).toContain('sale_completed');
  expect(json('reports')).toMatchObject([{ reason: 'Qwxyz complaint' }]);
  expect(json('ads').proposed).toMatchObject([{ text: 'Qwxyz offer', note: 'Qwxyz wish' }]);
  for (const { id } of photos) expect((await sharp(files[`photos/${id}.webp`]).metadata()).width).toBe(64);
  expect(Object.values(files).join('')).not.toMatch(/Their secret|tokenHash/);
});
