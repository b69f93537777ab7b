import { describe, expect, it } from 'vitest';
import { removeListing } from '../../src/features/market';
import { useServer } from '../support';
import { BIKE, edit, list, titles } from './support';

const server = useServer();
const uses = async ({ id }) => (await server.sql(`select uses from photos where id = '${id}'`))[0].uses;
const mine = async (member) => (await member.call('listMyListings')).items.map(({ status }) => status);

describe('creating', () => {
  it('keeps the photos in order, with the first as the cover', async () => {
    const ana = await server.member('Ana');
    const [front, back] = [await ana.upload(), await ana.upload()];
    const listing = await list(ana, {
      title: '  Road   bike ',
      currency: 'eur',
      photoIds: [back.id, front.id],
    });
    expect(listing).toMatchObject({
      title: 'Road bike',
      currency: 'EUR',
      status: 'active',
      photos: [back.url, front.url],
      thumbUrl: back.thumbUrl,
      promotedUntil: null,
      seller: { id: ana.id, displayName: 'Ana' },
    });
  });

  it('earns 5 points for each of the first five in a day', async () => {
    const ana = await server.member();
    await Promise.all(Array.from({ length: 7 }, () => list(ana)));
    expect((await ana.call('getMe')).points).toBe(25);
    expect(await mine(ana)).toHaveLength(7);
  });

  it('makes one listing of a repeated request', async () => {
    const ana = await server.member();
    const request = { body: BIKE, headers: { 'idempotency-key': crypto.randomUUID() } };
    const first = await ana.call('createListing', request);
    expect((await ana.call('createListing', request)).id).toBe(first.id);
  });

  it.each([
    ['title', { title: ' \u200b ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['price', { price: -1 }],
    ['price', { price: 12.5 }],
    ['price', { price: 1e15 }],
    ['currency', { currency: 'EURO' }],
    ['category', { category: 'weapons' }],
    ['photoIds', { photoIds: Array.from({ length: 7 }, () => crypto.randomUUID()) }],
    ['promotedUntil', { promotedUntil: '2040-01-01T00:00:00Z' }],
  ])('refuses a bad %s', async (field, fields) => {
    const ana = await server.member();
    expect(await ana.attempt('createListing', { body: { ...BIKE, ...fields } })).toBeRefused(400, field);
  });

  it("refuses another member's photo", async () => {
    const [ana, ben] = [await server.member(), await server.member()];
    const body = { ...BIKE, photoIds: [(await ben.upload()).id] };
    expect(await ana.attempt('createListing', { body })).toBeRefused(400, 'photoIds');
    expect(await mine(ana)).toEqual([]);
  });
});

describe('editing', () => {
  it('changes only what is sent, and is found by its new words', async () => {
    const ana = await server.member();
    const [kept, dropped] = [await ana.upload(), await ana.upload()];
    const listing = await list(ana, { description: 'Steel frame', photoIds: [dropped.id, kept.id] });
    await edit(ana, listing, { title: 'Tandem' });
    const edited = await edit(ana, listing, { photoIds: [kept.id] });
    expect(edited).toMatchObject({ description: 'Steel frame', photos: [kept.url], thumbUrl: kept.thumbUrl });
    expect([await uses(kept), await uses(dropped)]).toEqual([1, 0]);
    expect(await titles(ana, { q: 'tandem steel' })).toEqual(['Tandem']);
  });

  it('needs the price again when the currency changes', async () => {
    const ana = await server.member();
    const request = { params: await list(ana), body: { currency: 'JPY' } };
    expect(await ana.attempt('updateListing', request)).toBeRefused(400, 'price');
  });

  it.each([
    ['paused', 404],
    ['sold', 200],
  ])('takes a %s listing off Market until it is relisted', async (status, seenByOthers) => {
    const [ana, ben] = [await server.member(), await server.member()];
    const listing = await list(ana);
    await edit(ana, listing, { status });
    expect(await titles(ben, { ownerId: ana.id })).toEqual([]);
    expect((await ben.attempt('getListing', { params: listing })).status).toBe(seenByOthers);
    expect(await mine(ana)).toEqual([status]);
    await edit(ana, listing, { status: 'active' });
    expect(await titles(ben, { ownerId: ana.id })).toEqual(['Bike']);
  });

  it('is for the owner alone', async () => {
    const [ana, ben] = [await server.member(), await server.member()];
    const params = await list(ana);
    expect(await ben.attempt('updateListing', { params, body: { title: 'Mine' } })).toBeRefused(404);
    expect(await ben.attempt('deleteListing', { params })).toBeRefused(404);
    expect(await ben.attempt('promoteListing', { params, body: { receipt: 'paid' } })).toBeRefused(404);
  });
});

describe('erasing', () => {
  it.each([
    ['its owner', (ana, listing) => ana.call('deleteListing', { params: listing })],
    ['a moderator', (_, listing) => removeListing(server.ctx, listing.id)],
    [
      'the purge',
      (ana) => server.ctx.transaction((ctx) => ctx.announce('memberPurged', { memberId: ana.id })),
    ],
  ])('by %s leaves nothing typed or uploaded', async (_, erase) => {
    const ana = await server.member();
    const photo = await ana.upload();
    const listing = await list(ana, { title: 'Secret', description: 'Secret', photoIds: [photo.id] });
    await erase(ana, listing);

    const [row] = await server.sql(`select * from listings where id = '${listing.id}'`);
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`secret|${photo.id}`, 'i'));
    expect(await server.sql(`select 1 from photos where id = '${photo.id}' and uses > 0`)).toEqual([]);
    expect(row.status).toBe('deleted');
  });

  it('cannot be undone by relisting', async () => {
    const ana = await server.member();
    const params = await list(ana);
    await ana.call('deleteListing', { params });
    expect(await ana.attempt('updateListing', { params, body: { status: 'active' } })).toBeRefused(404);
    expect(await mine(ana)).toEqual([]);
  });
});
