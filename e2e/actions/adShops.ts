import { picture } from '../support';
import { type Actions, button, fill, inDialog, press, shown } from '../support/actions';

async function proposal(app) {
  const member = await app.member('Ana');
  const photoId = (await member.upload(await picture())).id;
  const { id } = await member.api('requestAd', { body: { advertiser: 'Ana', text: 'Lamps', photoId } });
  return { member, id };
}

async function advertiserScreen(app, advertiser) {
  const admin = await app.admin();
  const photoId = (await admin.upload(await picture())).id;
  await admin.api('createAd', { body: { advertiser, text: 'Warm bread', link: 'example.com', photoId } });
  return admin.open(`/admin/advertiser?name=${advertiser}`);
}

export const actions: Actions = {
  async requestAd(app) {
    const page = await (await app.member('Ana')).open('/advertise/new');
    await page.getByRole('radio', { name: 'Logo on a colour' }).click();
    const [chooser, uploaded] = [page.waitForEvent('filechooser'), page.waitForResponse('**/api/photos')];
    await press(page, /logo$/);
    await (await chooser).setFiles(await picture());
    await uploaded;
    await fill(page, { Text: 'Old lamps' });
    return [button(page, 'Send request'), shown(page, 'Waiting for an answer')];
  },
  async withdrawAdRequest(app) {
    const { member, id } = await proposal(app);
    const page = await member.open(`/advertise/${id}`);
    await press(page, 'Withdraw request');
    return [inDialog(page, 'Withdraw'), shown(page, 'Request withdrawn')];
  },
  async declineAdRequest(app) {
    await proposal(app);
    const page = await (await app.admin()).open('/admin/ad-requests');
    await press(page, 'Decline');
    await fill(page, { Reason: 'Too blurry' });
    return [inDialog(page, 'Decline'), shown(page, 'Request declined')];
  },
  async createAdReportLink(app) {
    const page = await advertiserScreen(app, 'Linked');
    return [button(page, 'Create link'), button(page, 'Copy link')];
  },
  async revokeAdReportLink(app) {
    const page = await advertiserScreen(app, 'Unlinked');
    await press(page, 'Create link', 'Revoke link');
    return [inDialog(page, 'Revoke'), shown(page, 'Link revoked')];
  },
};
