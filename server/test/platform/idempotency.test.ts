import { expect, test } from 'vitest';
import { useServer } from '../support';

const server = useServer();
const lamp = { title: 'Lamp', type: 'product', category: 'home', price: 5000, currency: 'EUR' };
const withKey = (body) => ({ body, headers: { 'idempotency-key': 'one' } });

test('a repeated creating call makes one thing and gives the same answer', async () => {
  const member = await server.member();
  const answers = await Promise.all([1, 2, 3, 4].map(() => member.call('createListing', withKey(lamp))));
  for (const answer of answers) expect(answer).toEqual(answers[0]);
  expect((await member.call('listMyListings')).items).toHaveLength(1);
});

test("a key is its member's own, and holds for one request", async () => {
  const [first, second] = [await server.member(), await server.member()];
  const { id } = await first.call('createListing', withKey(lamp));
  expect((await second.call('createListing', withKey(lamp))).id).not.toBe(id);
  expect(await first.attempt('createListing', withKey({ ...lamp, price: 1000 }))).toBeRefused(
    422,
    'key_reused',
  );
});

test('a refused call does not spend its key', async () => {
  const member = await server.member();
  const foreign = await (await server.member()).upload();
  expect(await member.attempt('createListing', withKey({ ...lamp, photoIds: [foreign.id] }))).toBeRefused(
    400,
    'photoIds',
  );
  expect((await member.attempt('createListing', withKey(lamp))).status).toBe(201);
});
