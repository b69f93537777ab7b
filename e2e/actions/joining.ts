import { type Actions, button, fill, inDialog, press, shown } from '../support/actions';

/** The server is shared, so it is opened again. A refusal outlasts that. */
async function refusedApplicant(app, name) {
  const admin = await app.admin();
  await admin.api('updateCommunity', { body: { joining: 'approval' } });
  const applicant = await app.member(name);
  await admin.api('refuseApplication', { params: { id: applicant.id }, body: { reason: 'Which street?' } });
  await admin.api('updateCommunity', { body: { joining: 'open' } });
  return { admin, applicant };
}

export const actions: Actions = {
  async updateCommunity(app) {
    const page = await (await app.admin()).open('/admin');
    await press(page, 'Community settings');
    await fill(page, { Welcome: 'Come in' });
    return [button(page, 'Save'), shown(page, 'Community saved')];
  },
  async applyAgain(app) {
    const page = await (await refusedApplicant(app, 'Asks Again')).applicant.open();
    return [button(page, 'Ask again'), shown(page, "You're in")];
  },
  async approveApplication(app) {
    const page = await (await refusedApplicant(app, 'Second Chance')).admin.open('/admin/applications');
    await page.getByText('Refused', { exact: true }).click();
    return [
      button(page.getByRole('group', { name: 'Second Chance' }), 'Approve'),
      shown(page, /Second Chance.* is in/),
    ];
  },
  // Nobody waits in an open community, which the shared server has to stay.
  async refuseApplication(_shared, freshApp) {
    const app = await freshApp();
    const admin = await app.admin();
    await admin.api('updateCommunity', { body: { joining: 'approval' } });
    await app.member('Stranger');
    const page = await admin.open('/admin/applications');
    await press(page, 'Refuse');
    await fill(page, { Reason: 'Which street?' });
    return [inDialog(page, 'Refuse'), shown(page, /Stranger.* was refused/)];
  },
  async createInvite(app) {
    const page = await (await app.admin()).open('/admin/invites');
    await press(page, 'New invite');
    return [inDialog(page, 'Create invite'), shown(page, 'Who came by it')];
  },
  async revokeInvite(app) {
    const admin = await app.admin();
    const page = await admin.open(`/admin/invites/${(await admin.api('createInvite', { body: {} })).id}`);
    await press(page, 'Revoke invite');
    return [inDialog(page, 'Revoke invite'), shown(page, 'Invite revoked')];
  },
  async acceptInvite(app) {
    const { admin, applicant } = await refusedApplicant(app, 'Has A Code');
    const { code } = await admin.api('createInvite', { body: {} });
    const page = await applicant.open();
    await press(page, 'I have an invite');
    await fill(page, { 'Invite link or code': code.toLowerCase() });
    return [inDialog(page, 'Join'), shown(page, "You're in")];
  },
};
