export const LISBON = { lat: 38.72, lng: -9.14 };
export const SINTRA = { lat: 38.8, lng: -9.38 };
export const PORTO = { lat: 41.15, lng: -8.61 };

export const BIKE = { title: 'Bike', type: 'product', category: 'sports', price: 5000, currency: 'EUR' };

export const list = (member, fields = {}) => member.call('createListing', { body: { ...BIKE, ...fields } });

export const edit = (member, { id }, body) => member.call('updateListing', { params: { id }, body });

export const promote = (member, { id }, receipt = crypto.randomUUID()) =>
  member.attempt('promoteListing', { params: { id }, body: { receipt } });

/** Every title, page after page. `betweenPages` runs before each page but the first. */
export async function titles(member, query = {}, betweenPages = async () => {}) {
  const all = [];
  let cursor;
  do {
    if (cursor) await betweenPages();
    const page = await member.call('listListings', { query: { ...query, cursor } });
    all.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}
