import { describe, expect, it } from 'vitest';
import { useServer } from '../support';
import { edit, list } from './support';

const server = useServer();

async function tagsOf(path, headers = {}) {
  const { body } = await server.app.inject({ url: path, headers: { host: '127.0.0.1:3000', ...headers } });
  const tags = [...body.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g)];
  const asText = (source) => source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  return { body, tags: Object.fromEntries(tags.map(([, name, content]) => [name, asText(content)])) };
}

const asVisitor = async ({ id }) => (await server.as().call('previewListing', { params: { id } })).listing;

describe("a listing's link", () => {
  it('previews with its title, price and cover, and never its seller', async () => {
    const ana = await server.member('Anastasia', { city: 'Sintra' });
    const photo = await ana.upload();
    const bike = await list(ana, { photoIds: [photo.id] });
    const { body, tags } = await tagsOf(`/listing/${bike.id}?from=chat`);
    expect(tags).toMatchObject({
      title: 'Bike',
      description: '€50.00',
      image: `http://127.0.0.1:3000${bike.thumbUrl}`,
    });
    expect((await server.as().request(bike.thumbUrl)).status).toBe(200);
    expect(body).not.toMatch(new RegExp(`Anastasia|Sintra|${ana.id}`));
    expect(await asVisitor(bike)).toEqual({
      title: 'Bike',
      price: 5000,
      currency: 'EUR',
      sold: false,
      thumbUrl: bike.thumbUrl,
    });
  });

  it("keeps a member's text as text, and says what is free or sold in the reader's language", async () => {
    const ana = await server.member();
    const title = `"><script>alert(1)</script> $& 'x'`;
    const thing = await list(ana, { title, price: 0 });
    await edit(ana, thing, { status: 'sold' });
    const { body, tags } = await tagsOf(`/listing/${thing.id}`, { 'accept-language': 'es' });
    expect(tags).toMatchObject({ title, description: 'Vendida · Gratis' });
    expect(body).not.toContain('<script>alert');
  });

  it.each([
    ['it is paused', (ana, bike) => edit(ana, bike, { status: 'paused' })],
    [
      'it is held for review',
      (_, bike) => server.sql(`update listings set status = 'held' where id = '${bike.id}'`),
    ],
    ['it is deleted', (ana, bike) => ana.call('deleteListing', { params: bike })],
    [
      'its seller is suspended',
      (ana) => server.sql(`update users set suspended_at = now() where id = '${ana.id}'`),
    ],
    ['joining needs approval', () => server.sql(`update community_settings set joining = 'approval'`)],
  ])("previews with the community's name alone when %s", async (_, hide) => {
    const ana = await server.member();
    const bike = await list(ana);
    await hide(ana, bike);
    const { name } = await server.as().call('getCommunity');
    for (const id of [bike.id, 'nonsense'])
      expect((await tagsOf(`/listing/${id}`)).tags).toEqual({ site_name: name, title: name });
    expect(await asVisitor(bike)).toBeNull();
  });
});
