import { picture } from '../support';
import { type Actions, button, fill, inDialog, listLamp, press, shown } from '../support/actions';
import { gridOf } from '../support/banners';

const BANNER = { width: 1200, height: 400 };

async function liveAd(app) {
  const admin = await app.admin();
  const photoId = (await admin.upload(await picture(BANNER))).id;
  const body = { advertiser: 'Bakery', text: 'Warm bread', altText: 'A loaf', link: 'example.com', photoId };
  return { admin, id: (await admin.api('createAd', { body })).id };
}

async function adScreen(app) {
  const { admin, id } = await liveAd(app);
  return admin.open(`/admin/ads/${id}`);
}

async function bannerMenu(app) {
  await liveAd(app);
  const seller = await app.member('Seller');
  if ((await seller.api('listListings', { query: { q: 'Item' } })).items.length === 0)
    for (let n = 20; n > 0; n--) await listLamp(seller, `Item ${n}`);
  const page = await (await app.member('Viewer')).open('/market');
  await (await gridOf(page)).showBanner();
  await page.getByRole('button', { name: 'Options for this ad' }).first().click();
  return page;
}

export const actions: Actions = {
  async createAd(app) {
    const page = await (await app.admin()).open('/admin/ads/new');
    const chooser = page.waitForEvent('filechooser');
    await press(page, /picture$/);
    await (await chooser).setFiles(await picture(BANNER));
    const uploaded = page.waitForResponse('**/api/photos');
    await inDialog(page, /^Use/).click();
    await uploaded;
    await fill(page, {
      Advertiser: 'Cycles',
      Text: 'Quick repairs',
      'Address or number': 'example.com',
    });
    return [button(page, 'Publish'), shown(page, 'Ad published')];
  },
  async updateAd(app) {
    const page = await adScreen(app);
    await press(page, 'Edit');
    await fill(page, { Text: 'Warm cake' });
    return [button(page, 'Save'), page.getByRole('heading', { name: 'Report' })];
  },
  async setAdState(app) {
    const page = await adScreen(app);
    return [button(page, 'Pause'), shown(page, 'Ad paused')];
  },
  async duplicateAd(app) {
    const page = await adScreen(app);
    await press(page, 'More');
    return [inDialog(page, 'Duplicate'), shown(page, 'Copied to a new draft')];
  },
  async settleReportedAd(app) {
    const member = await app.member('Reporter');
    for (const { id } of [await liveAd(app), await liveAd(app)])
      await member.api('reportAd', { params: { id }, body: { reason: 'scam' } });
    const page = await (await app.admin()).open('/admin');
    await press(page, /^Reported ads/);
    return [page.getByRole('button', { name: 'Dismiss reports' }).first(), shown(page, 'Reports dismissed')];
  },
  async hideAd(app) {
    const page = await bannerMenu(app);
    return [inDialog(page, 'Hide this ad'), button(page, 'Undo')];
  },
  async unhideAd(app) {
    const page = await bannerMenu(app);
    await Promise.all([page.waitForResponse('**/hidden'), press(page, 'Hide this ad')]);
    return [button(page, 'Undo'), page.getByRole('link', { name: /^Ad from/ }).first()];
  },
  async reportAd(app) {
    const page = await bannerMenu(app);
    await press(page, 'Report this ad');
    return [inDialog(page, 'It looks like a scam'), shown(page, 'Thanks for your report')];
  },
};
