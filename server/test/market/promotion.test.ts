import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY } from '../../src/platform';
import { startServer, useServer } from '../support';
import { edit, list, promote, titles } from './support';

const server = useServer();
const daysLeft = ({ promotedUntil }) => Math.round((new Date(promotedUntil) - server.ctx.clock.now()) / DAY);

async function shop(...names) {
  const ana = await server.member();
  const made = {};
  for (const title of names) made[title] = await list(ana, { title });
  return { ana, ...made, shown: (between) => titles(ana, { ownerId: ana.id, limit: 1 }, between) };
}

describe('a promotion', () => {
  it('puts a listing first for 7 days and ends by itself', async () => {
    const { ana, a, shown } = await shop('a', 'b');
    expect(daysLeft((await promote(ana, a)).body)).toBe(7);
    await server.advance(6.9 * DAY);
    expect(await shown()).toEqual(['a', 'b']);
    await server.advance(0.2 * DAY);
    expect(await shown()).toEqual(['b', 'a']);
    expect((await ana.call('getListing', { params: a })).promotedUntil).toBeNull();
  });

  it('is extended by another purchase, and starts afresh once it has ended', async () => {
    const { ana, a, shown } = await shop('a', 'b');
    await promote(ana, a);
    expect(daysLeft((await promote(ana, a)).body)).toBe(14);
    await server.advance(30 * DAY);
    expect(daysLeft((await promote(ana, a)).body)).toBe(7);
    expect(await shown()).toEqual(['a', 'b']);
  });

  it('takes each receipt once, even when it arrives several times together', async () => {
    const { ana, a, b } = await shop('a', 'b');
    const answers = await Promise.all([a, a, b, b].map((listing) => promote(ana, listing, 'one receipt')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('leaves the receipt unspent when the listing is paused', async () => {
    const { ana, a, b } = await shop('a', 'b');
    await edit(ana, a, { status: 'paused' });
    expect(await promote(ana, a, 'kept')).toBeRefused(409, 'listing_not_active');
    expect((await promote(ana, b, 'kept')).status).toBe(200);
  });

  it('stays on the server as a credit until it is spent, from any device', async () => {
    const { ana, a, b } = await shop('a', 'b');
    const credits = async () => (await ana.call('getPromotionCredits')).credits;
    await ana.call('deleteListing', { params: a });
    expect(await promote(ana, a, 'refused')).toBeRefused(404, 'listing_gone');
    for (const receipt of ['refused', 'handed over', 'handed over'])
      await ana.call('addPromotionCredit', { body: { receipt } });
    expect(await credits()).toBe(2);

    const answers = await Promise.all([1, 2, 3].map(() => ana.attempt('promoteListing', { params: b })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409]);
    expect(daysLeft(await ana.call('getListing', { params: b }))).toBe(14);
    await ana.call('addPromotionCredit', { body: { receipt: 'refused' } });
    expect(await credits()).toBe(0);
  });

  it("cannot be paid with a receipt that another member's credit came from", async () => {
    const [{ ana }, { ana: ben, a }] = [await shop(), await shop('a')];
    await ana.call('addPromotionCredit', { body: { receipt: 'of Ana' } });
    expect(await promote(ben, a, 'of Ana')).toBeRefused(409, 'receipt_spent');
    expect(await ana.call('getPromotionCredits')).toEqual({ credits: 1 });
  });

  it('comes before those bought earlier, and so does one that is bought again', async () => {
    const { ana, a, b, c, shown } = await shop('a', 'b', 'c', 'd');
    for (const listing of [b, c, a]) await promote(ana, listing);
    expect(await shown()).toEqual(['a', 'c', 'b', 'd']);
    await promote(ana, b);
    expect(await shown()).toEqual(['b', 'a', 'c', 'd']);
  });

  it('can be granted by an admin alone, to a listing that is in Market', async () => {
    const { ana, a, b, c, shown } = await shop('a', 'b', 'c');
    const admin = await server.admin();
    expect((await ana.attempt('grantPromotion', { params: a })).status).toBe(403);
    await promote(ana, b);
    await admin.call('grantPromotion', { params: a });
    expect(await shown()).toEqual(['a', 'b', 'c']);
    expect(daysLeft(await ana.call('getListing', { params: a }))).toBe(7);
    expect(await ana.call('getPromotionCredits')).toEqual({ credits: 0 });
    await edit(ana, c, { status: 'sold' });
    expect(await admin.attempt('grantPromotion', { params: c })).toBeRefused(409, 'listing_not_active');
  });

  it('is not on sale until a billing adapter is set', async () => {
    const bare = await startServer({ adapters: () => ({}) });
    onTestFinished(() => bare.close());
    const ana = await bare.member();
    expect((await ana.call('getServerInfo')).billing).toBe(false);
    expect(await promote(ana, await list(ana))).toBeRefused(409, 'billing_not_set_up');
    expect((await server.as().call('getServerInfo')).billing).toBe(true);
  });
});

describe('paging neither repeats nor skips', () => {
  it('when promotions start and listings arrive between pages', async () => {
    const { ana, a, c, shown } = await shop('a', 'b', 'c');
    const changes = async () => Promise.all([promote(ana, a), promote(ana, c), list(ana)]);
    expect(await shown(changes)).toEqual(['c', 'b', 'a']);
  });

  it('when promotions on either side of the reader are bought again between pages', async () => {
    const { ana, a, b, c, shown } = await shop('a', 'b', 'c', 'd');
    for (const listing of [b, c, a]) await promote(ana, listing);
    const again = () => Promise.all([a, b, c].map((listing) => promote(ana, listing)));
    expect(await shown(again)).toEqual(['a', 'c', 'b', 'd']);
  });

  it('when promotions end between pages', async () => {
    const { ana, a, b, shown } = await shop('a', 'b', 'c');
    for (const listing of [a, b]) await promote(ana, listing);
    await server.advance(6 * DAY);
    expect(await shown(() => server.advance(2 * DAY))).toEqual(['b', 'a', 'c']);
  });

  it('when a promotion ends and is bought again between pages', async () => {
    const { ana, a, shown } = await shop('a', 'b');
    await promote(ana, a);
    expect(await shown(() => server.advance(8 * DAY).then(() => promote(ana, a)))).toEqual(['a', 'b']);
  });
});
