import { expect, test } from 'vitest';
import { useServer } from '../support';
import { BIKE, edit, list } from './support';

const server = useServer();

test('a new listing takes a currency in use, and no fund or withdrawn one', async () => {
  const ana = await server.member();
  expect(await list(ana, { currency: 'XCG' })).toMatchObject({ currency: 'XCG' });
  for (const currency of ['BGN', 'USN']) {
    const refusal = await ana.attempt('createListing', { body: { ...BIKE, currency } });
    expect(refusal.body.error.fields.currency).toContain(currency);
  }
});

test('a stored listing keeps its withdrawn currency through an edit', async () => {
  const ana = await server.member();
  const listing = await list(ana);
  await server.sql(`update listings set currency = 'BGN' where id = '${listing.id}'`);
  expect(await edit(ana, listing, { price: 4000, currency: 'BGN' })).toMatchObject({
    price: 4000,
    currency: 'BGN',
  });
  expect((await ana.call('listListings', { query: { currency: 'BGN', minPrice: 1 } })).items).toHaveLength(1);
});
