import { beforeEach, expect, it } from 'vitest';
import { DAY } from '../../src/platform';
import { send, slotsFor } from '../ads/campaigns';
import { useServer } from '../support';
import { adBody, archiveAll, createAd, editAd, meet } from './support';

const server = useServer();
let admin;
const report = ({ id }, query) => admin.call('getAdReport', { params: { id }, query });

beforeEach(async () => {
  admin = await server.admin();
  await archiveAll(admin);
});

it('serves a logo with its colour, button and phone number, and keeps the price', async () => {
  const terms = { colour: ' f80', button: 'Call us', link: '+43 1 234567', price: 12_000, currency: 'eur' };
  const ad = await createAd(admin, { ...terms, altText: undefined });
  expect(ad).toMatchObject({ price: 12_000, currency: 'EUR' });
  const [slot] = await slotsFor(await server.member());
  expect(slot).toMatchObject({
    colour: '#FF8800',
    button: 'Call us',
    link: 'tel:+431234567',
    altText: 'Corner Bakery',
  });
  expect(slot.placeholder).not.toBe('');
  expect(slot).not.toHaveProperty('price');
});

it('shares one cap among three versions, with figures for each, and refuses a fourth', async () => {
  const { id: photoId } = await admin.upload();
  const otherVersions = ['Two', 'Three'].map((text) => ({ text, photoId }));
  const ad = await createAd(admin, { text: 'One', photoId, otherVersions, totalCap: 70 });
  const member = await server.member();
  const slots = (await Promise.all([1, 2, 3, 4].map(() => slotsFor(member, { count: 20 })))).flat();
  await send(member, 'view', slots);
  await send(member, 'click', [slots.find(({ text }) => text === 'Two')]);

  const { totals, versions } = await report(ad);
  const seen = (text) => slots.slice(0, 70).filter((slot) => slot.text === text).length;
  expect(totals).toMatchObject({ views: 70, clicks: 1 });
  expect(versions).toMatchObject(
    ['One', 'Two', 'Three'].map((text, at) => ({ text, number: at + 1, views: seen(text), clicks: at % 2 })),
  );
  expect(await admin.call('getAdReportCsv', { params: { id: ad.id } })).toContain(
    `Two,Version 2,,${seen('Two')},1,`,
  );

  const body = await adBody(admin, { otherVersions: [...otherVersions, { text: 'Four', photoId }] });
  expect(await admin.attempt('createAd', { body })).toBeRefused(400, 'otherVersions');
});

it.each([
  ['text', () => 'Cold bread'],
  ['link', () => 'https://example.com/cake'],
  ['photoId', async () => (await admin.upload()).id],
])('keeps what was seen when the %s changes, late views included', async (field, valueOf) => {
  const [ad, member] = [await createAd(admin), await server.member()];
  await meet(member, ad);
  const late = await slotsFor(member);
  const changed = (await editAd(admin, ad, { [field]: await valueOf() })).body;
  await send(member, 'view', late);
  const { to: firstDay } = await report(ad);
  await server.advance(3 * DAY);
  await meet(member, ad, 'click');

  const shown = ({ text, link, imageUrl }) => ({ text, link, imageUrl });
  expect((await report(ad)).versions).toMatchObject([
    { ...shown(ad), views: 2, clicks: 0, current: false },
    { ...shown(changed), views: 1, clicks: 1, current: true },
  ]);
  expect((await report(ad, { to: firstDay })).ads[0].text).toBe(ad.text);
  expect((await admin.request(ad.imageUrl)).status).toBe(200);
});

it('starts no version for other edits, and forgets one that nobody saw', async () => {
  const first = await createAd(admin);
  const ad = (await editAd(admin, first, { photoId: (await admin.upload()).id })).body;
  await meet(await server.member(), ad);
  await editAd(admin, ad, { text: ad.text, weight: 3 });
  await server.advance(3 * DAY);
  await server.advance(DAY);
  expect((await report(ad)).versions).toMatchObject([{ number: 1, views: 1, current: true }]);
  expect((await admin.request(first.imageUrl)).status).toBe(404);
});
