export async function adBody(admin, changes) {
  return {
    advertiser: 'Corner Bakery',
    text: 'Warm bread at seven',
    altText: 'Loaves on a shelf',
    link: 'https://example.com/bread',
    photoId: changes?.photoId ?? (await admin.upload()).id,
    ...changes,
  };
}

export const createAd = async (admin, changes) =>
  admin.call('createAd', { body: await adBody(admin, changes) });

export const editAd = (admin, { id, version }, changes) =>
  admin.attempt('updateAd', { params: { id }, body: { version, ...changes } });

export const setState = (admin, { id }, state) =>
  admin.attempt('setAdState', { params: { id }, body: { state } });

export const servedIds = async (member) =>
  (await member.call('listAds', { query: { count: 20 } })).items.map(({ id }) => id);

/** The member meets the ad in Market, and views or clicks it. */
export async function meet(member, ad, kind = 'view') {
  const { items } = await member.call('listAds', { query: { count: 6 } });
  const { token } = items.find(({ id }) => id === ad.id);
  await member.call('sendAdEvents', { body: { events: [{ token, kind }] } });
}

export async function archiveAll(admin) {
  for (const ad of (await admin.call('listAdminAds', { query: { limit: 100 } })).items) {
    await setState(admin, ad, 'archived');
  }
}
