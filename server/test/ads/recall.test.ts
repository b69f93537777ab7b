import { beforeEach, expect, it } from 'vitest';
import { MINUTE } from '../../src/platform';
import { archiveAll, createAd, editAd, setState } from '../adAdmin/support';
import { useServer } from '../support';
import { slotsFor } from './campaigns';

const server = useServer();
let admin;

beforeEach(async () => {
  admin = await server.admin();
  await archiveAll(admin);
});

/** What a device that holds the ad is left with once it has heard of the change. */
async function heldThrough(change, fields) {
  const ad = await createAd(admin, fields);
  const member = await server.member();
  const socket = await member.connect();
  const versionIds = (await slotsFor(member)).map(({ versionId }) => versionId);
  expect(versionIds).toHaveLength(1);
  await change(ad);
  await socket.next('adsChanged');
  return (await member.call('checkBanners', { body: { versionIds } })).items;
}

it.each(
  Object.entries({
    paused: (ad) => setState(admin, ad, 'paused'),
    archived: (ad) => setState(admin, ad, 'archived'),
    'stopped for its reports': ({ id }) =>
      admin.call('settleReportedAd', { params: { id }, body: { pause: true } }),
    'given another link': (ad) => editAd(admin, ad, { link: 'example.org' }),
    'ended early': (ad) => editAd(admin, ad, { endsAt: server.ctx.clock.now().toISOString() }),
  }),
)('recalls an ad that is %s', async (_, change) => {
  expect(await heldThrough(change)).toEqual([]);
});

it('recalls an ad whose listing is sold', async () => {
  const seller = await server.member();
  const body = { title: 'Lamp', type: 'product', category: 'home', price: 900, currency: 'EUR' };
  const { id } = await seller.call('createListing', { body });
  const sell = () =>
    seller
      .call('updateListing', { params: { id }, body: { status: 'sold' } })
      .then(() => server.advance(5000));
  expect(await heldThrough(sell, { link: `/listing/${id}` })).toEqual([]);
});

it('keeps a banner whose end is only brought forward, until that end', async () => {
  const endsAt = server.ctx.clock.after(5 * MINUTE).toISOString();
  const [{ showForMs }] = await heldThrough((ad) => editAd(admin, ad, { endsAt }));
  expect(showForMs).toBeLessThanOrEqual(5 * MINUTE);
});
