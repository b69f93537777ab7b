import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { endpoints } from '@marketplace/contract';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { accountChanged, DAY } from '../../src/platform';
import { useServer } from '../support';
import { adBody, archiveAll, createAd, editAd, meet, servedIds, setState } from './support';

const server = useServer();
const inDays = (days) => server.ctx.clock.after(days * DAY).toISOString();
let admin;
const tryCreate = async (changes) => admin.attempt('createAd', { body: await adBody(admin, changes) });
const reload = ({ id }) => admin.call('getAdminAd', { params: { id } });
const cityId = async (q) => (await admin.call('searchCities', { query: { q } })).items[0].id;

async function secondAdmin() {
  const other = await server.member('Second admin');
  await server.sql(`update users set role = 'admin' where id = '${other.id}'`);
  await server.ctx.transaction((ctx) => accountChanged(ctx, other.id));
  return other;
}

beforeEach(async () => {
  admin = await server.admin();
  await archiveAll(admin);
});

describe('creating', () => {
  it('makes a minimal ad live at once, unpaced and uncapped', async () => {
    const ad = await createAd(admin);
    expect(ad).toMatchObject({ status: 'running', paced: false, totalCap: null, dailyCap: null, weight: 1 });
    expect(await servedIds(await server.member())).toContain(ad.id);
  });

  it.each([
    ['link', { link: 'javascript:alert(1)' }],
    ['link', { link: 'http://example.com' }],
    ['link', { link: `/listing/${randomUUID()}` }],
    ['photoId', { photoId: randomUUID() }],
    ['advertiser', { advertiser: '\u200b' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['weekdays', { weekdays: [] }],
    ['toMinute', { fromMinute: 600, toMinute: 600 }],
    ['endsAt', { startsAt: '2030-02-02T00:00:00Z', endsAt: '2030-02-01T00:00:00Z' }],
    ['endsAt', { endsAt: '2030-01-01T00:00:00Z' }],
    ['colour', { colour: 'reddish' }],
    ['currency', { price: 0 }],
    ['paced', { paced: true, totalCap: 100 }],
    ['totalCap', { totalCap: 3e9 }],
    ['cityId', { radiusKm: 25 }],
    ['cityId', { cityId: 1, radiusKm: 25 }],
    ['interests.0', { interests: ['something a member made up'] }],
    ['totalViews', { totalViews: 5 }],
  ])('blames %s for %j, and makes nothing', async (field, changes) => {
    expect(await tryCreate(changes)).toBeRefused(400, field);
    expect((await admin.call('listAdminAds')).items).toEqual([]);
  });

  it('refuses a member every admin call', async () => {
    const [member, ad] = [await server.member(), await createAd(admin)];
    const names = Object.keys(endpoints).filter((name) =>
      /^\/admin\/(ad|reported-ads)/.test(endpoints[name].path),
    );
    expect(names.length).toBeGreaterThan(10);
    for (const name of names) expect(await member.attempt(name, { params: { id: ad.id } })).toBeRefused(403);
  });
});

describe('links', () => {
  it('stay unchanged over three saves, and a bare one gets https://', async () => {
    const link = 'https://example.com/sale?a=1&b=2#c';
    let ad = await createAd(admin, { link });
    for (let save = 0; save < 3; save++) ad = (await editAd(admin, ad, { link: ad.link })).body;
    expect(ad).toMatchObject({ link, version: 4 });
    expect((await createAd(admin, { link: 'example.com/sale' })).link).toBe('https://example.com/sale');
  });

  it('open inside the app when our own web address is pasted, until the target goes', async () => {
    const seller = await server.member('Seller');
    const listing = await seller.call('createListing', {
      body: { title: 'Oak desk', type: 'product', category: 'home', price: 9000, currency: 'EUR' },
    });
    const ad = await createAd(admin, { link: `${server.url}/listing/${listing.id}` });
    expect(ad).toMatchObject({
      link: `/listing/${listing.id}`,
      target: { kind: 'listing', title: 'Oak desk' },
    });

    await seller.call('deleteListing', { params: { id: listing.id } });
    expect((await editAd(admin, ad, { weight: 2 })).body.status).toBe('targetGone');
  });

  it('are never requested by the server', async () => {
    let connections = 0;
    const site = createServer((socket) => (connections++, socket.destroy())).listen(0, '127.0.0.1');
    onTestFinished(() => void site.close());
    await once(site, 'listening');
    const ad = await createAd(admin, { link: `https://shop.localhost:${site.address().port}/sale` });
    await meet(await server.member(), ad, 'click');
    expect((await reload(ad)).totalClicks).toBe(1);
    expect(connections).toBe(0);
  });
});

describe('editing', () => {
  it('lets exactly one of two saves from the same version through', async () => {
    const ad = await createAd(admin);
    const answers = await Promise.all(['One', 'Two'].map((text) => editAd(admin, ad, { text })));
    const [saved, refused] = answers.sort((a, b) => a.status - b.status);
    expect(refused).toBeRefused(409, 'stale_ad');
    expect((await reload(ad)).text).toBe(saved.body.text);
  });

  it('keeps what a change leaves out, a pause made meanwhile included', async () => {
    const ad = await createAd(admin, {
      dailyCap: 50,
      paced: true,
      cityId: await cityId('Vienna'),
      radiusKm: 25,
    });
    await setState(admin, ad, 'paused');
    expect((await editAd(admin, ad, { text: 'New' })).body).toMatchObject({
      state: 'paused',
      dailyCap: 50,
      cityName: 'Vienna',
    });
    expect(await editAd(admin, await reload(ad), { dailyCap: null })).toBeRefused(400, 'paced');
  });

  it("keeps the picture when its admin's account is purged, for another admin to reuse", async () => {
    const author = await secondAdmin();
    const avatar = await author.upload();
    await author.call('updateMe', { body: { photoId: avatar.id } });
    const ads = [await createAd(author), await createAd(author, { photoId: avatar.id })];
    await server.ctx.transaction((ctx) => ctx.announce('memberPurged', { memberId: author.id }));
    await server.advance(3 * DAY);

    expect(ads[1].photoId).not.toBe(avatar.id);
    for (const ad of ads) {
      expect((await editAd(admin, ad, { photoId: ad.photoId })).status).toBe(200);
      expect((await admin.request(ad.imageUrl)).status).toBe(200);
    }
  });

  it("refuses a member's own upload", async () => {
    const { id } = await (await server.member()).upload();
    expect(await tryCreate({ photoId: id })).toBeRefused(400, 'photoId');
  });

  it('corrects a name with its reach, but never moves views to another advertiser or time zone', async () => {
    const [ad, other] = [
      await createAd(admin, { advertiser: 'Flowr Shop' }),
      await createAd(admin, { advertiser: 'Rival' }),
    ];
    const member = await server.member();
    await meet(member, ad);
    await meet(member, other);
    expect(await editAd(admin, ad, { advertiser: 'rival' })).toBeRefused(400, 'advertiser');
    expect(await editAd(admin, ad, { timeZone: 'Asia/Tokyo' })).toBeRefused(400, 'timeZone');
    await editAd(admin, ad, { advertiser: 'Flower Shop' });
    const { totals } = await admin.call('getAdvertiserReport', { query: { name: 'Flower Shop' } });
    expect(totals).toMatchObject({ views: 1, reach: 1 });
  });
});

describe('states', () => {
  it('serves an ad only while it is live', async () => {
    const [member, ad] = [await server.member(), await createAd(admin, { state: 'draft' })];
    expect(await servedIds(member)).toEqual([]);
    expect(await setState(admin, ad, 'paused')).toBeRefused(409, 'ad_state');
    for (const state of ['live', 'paused', 'paused', 'live', 'archived']) {
      expect((await setState(admin, ad, state)).body.state).toBe(state);
      expect((await servedIds(member)).includes(ad.id)).toBe(state === 'live');
    }
    expect(await setState(admin, ad, 'live')).toBeRefused(409, 'ad_archived');
    expect(await editAd(admin, ad, { text: 'Late' })).toBeRefused(409, 'ad_archived');
  });

  it('publishes and resumes nothing whose end has passed', async () => {
    const ad = await createAd(admin, { state: 'draft', endsAt: inDays(-1) });
    expect(await setState(admin, ad, 'live')).toBeRefused(409, 'ad_ended');
    await editAd(admin, ad, { endsAt: inDays(1) });
    expect((await setState(admin, ad, 'live')).body.status).toBe('running');
  });

  it('duplicates into a draft with no figures, which keeps the picture when the original drops it', async () => {
    const ad = await createAd(admin, { totalCap: 1, interests: ['yoga'] });
    await meet(await server.member('Yogi', { interests: ['Yoga'] }), ad);
    const copy = await admin.call('duplicateAd', { params: { id: ad.id } });
    expect(copy).toMatchObject({ status: 'draft', totalViews: 0, totalCap: 1, interests: ['yoga'] });
    await editAd(admin, ad, { photoId: (await admin.upload()).id });
    await server.advance(3 * DAY);
    expect((await admin.request(copy.imageUrl)).status).toBe(200);
  });
});

describe('the list', () => {
  it('says why an ad is not running, page after page', async () => {
    const member = await server.member();
    await meet(member, await createAd(admin, { text: 'totalCapReached', totalCap: 1 }));
    await meet(
      member,
      await createAd(admin, { text: 'dailyCapReached', dailyCap: 1, timeZone: 'Pacific/Pago_Pago' }),
    );
    await createAd(admin, { text: 'notStarted', startsAt: inDays(1) });
    await editAd(admin, await createAd(admin, { text: 'ended' }), { endsAt: inDays(-1) });
    await createAd(admin, { text: 'offHours', fromMinute: 60, toMinute: 120 });

    const first = await admin.call('listAdminAds', { query: { limit: 3 } });
    const second = await admin.call('listAdminAds', { query: { cursor: first.nextCursor } });
    const ads = [...first.items, ...second.items];
    expect(ads).toHaveLength(5);
    expect(ads.map(({ status }) => status)).toEqual(ads.map(({ text }) => text));
  });

  it('searches blind to case and accents, with % as a plain sign', async () => {
    const ad = await createAd(admin, { advertiser: 'Café Zoë', text: '20% off' });
    await createAd(admin);
    for (const q of ['CAFE zoe', '%']) {
      expect((await admin.call('listAdminAds', { query: { q } })).items.map(({ id }) => id)).toEqual([ad.id]);
    }
  });
});

it.each([
  ['Kyiv', 'Europe/Kyiv'],
  ['kiev', 'Europe/Kyiv'],
  ['Kolkata', 'Asia/Kolkata'],
  ['Delhi', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  [' são paulo', 'America/Sao_Paulo'],
  ['España', 'Europe/Madrid'],
  ['Graz', 'Europe/Vienna'],
  ['Shenzhen', 'Asia/Shanghai'],
  ['Pekín', 'Asia/Shanghai'],
  ['Lviv', 'Europe/Kyiv'],
  ['Arrecife', 'Atlantic/Canary'],
  ['Portland, Maine', 'America/New_York'],
  ['utc', 'UTC'],
])('finds a time zone searched as %j', async (q, zone) => {
  expect((await admin.call('listTimeZones', { query: { q } })).items.slice(0, 3)).toContain(zone);
});

describe('the audience estimate', () => {
  const estimate = (query) => admin.call('estimateAdAudience', { query });

  it('counts those whom the ad would be served to', async () => {
    const [vienna, graz] = [await cityId('Vienna'), await cityId('Graz')];
    await server.member('Fits', { cityId: vienna, interests: ['Cocina'] });
    await server.member('Other interest', { cityId: vienna, interests: ['Cars'] });
    await server.member('Far', { cityId: graz, interests: ['cooking'] });
    const shy = await server.member('Opted out', { cityId: vienna, interests: ['Cooking'] });
    await server.sql(`update users set personalised_ads = false where id = '${shy.id}'`);

    expect(await estimate({ interests: 'cooking' })).toMatchObject({ members: 2, exact: true });
    expect((await estimate({ cityId: vienna, radiusKm: 25 })).members).toBe(2);
    expect((await estimate({ cityId: vienna, radiusKm: 25, interests: 'cooking,film' })).members).toBe(1);
    const everyone = await estimate({});
    expect(everyone.members).toBe(everyone.allMembers);
  });

  it('samples a large community', async () => {
    await server.sql(`insert into users (id, display_name, interests, created_at)
      select md5(n::text)::uuid, 'Member', case when n % 4 = 0 then '{Hiking}' else '{}' end::text[], now()
      from generate_series(1, 8000) n`);
    const { members, exact } = await estimate({ interests: 'hiking' });
    expect(exact).toBe(false);
    expect(Math.abs(members - 2000)).toBeLessThan(250);
  });
});
