import { type Actions, button, fill, inDialog, listLamp, press, shown } from '../support/actions';

async function ownListing(app) {
  const seller = await app.member('Seller');
  await listLamp(seller);
  const page = await seller.open('/my-listings');
  await page.getByRole('link', { name: 'Lamp' }).click();
  return page;
}

export const actions: Actions = {
  async createListing(app) {
    const page = await (await app.member('Seller')).open('/listing/new');
    await fill(page, { Title: 'Lamp', Price: '50' });
    await page.getByRole('radio', { name: 'Home' }).click();
    return [button(page, 'Publish'), shown(page, 'Your listing is in Market')];
  },
  async 'updateListing: edit'(app) {
    const page = await ownListing(app);
    await press(page, 'Manage listing', 'Edit listing');
    await fill(page, { Title: 'Brass lamp' });
    return [button(page, 'Save'), page.getByRole('heading', { name: 'Brass lamp' })];
  },
  async 'updateListing: pause'(app) {
    const page = await ownListing(app);
    await press(page, 'Manage listing');
    return [inDialog(page, 'Pause'), shown(page, 'Listing paused')];
  },
  async deleteListing(app) {
    const page = await ownListing(app);
    await press(page, 'Manage listing', 'Delete listing');
    return [inDialog(page, 'Delete listing'), shown(page, 'Listing deleted')];
  },
  async grantPromotion(app) {
    const { id } = await listLamp(await app.member('Seller'));
    const page = await (await app.admin()).open(`/listing/${id}`);
    await press(page, 'Grant a promotion');
    return [inDialog(page, 'Grant a promotion'), shown(page, 'Promotion granted')];
  },
  addPromotionCredit: 'No tap of its own sends it, and the server counts each receipt once',
  async promoteListing(app) {
    const page = await ownListing(app);
    return [button(page, 'Promote for 7 days'), shown(page, 'Promoted until')];
  },
};
