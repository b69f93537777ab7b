import { type Actions, button, fill, inDialog, press, shown } from '../support/actions';

const switchOf = (page, name, checked) => page.getByRole('switch', { name, checked, disabled: false });

async function visitor(app) {
  const other = await app.member('Other');
  return (await app.member('Visitor')).open(`/people/${other.id}`);
}

export const actions: Actions = {
  async 'updateMe: setup'(app) {
    const page = await (await app.newcomer()).open();
    await fill(page, { name: 'Nora New' });
    return [button(page, 'Save'), page.getByRole('tab', { name: 'Discover' })];
  },
  async 'updateMe: edit'(app) {
    const page = await (await app.member('Edith')).open('/me');
    await press(page, 'Edit profile');
    await fill(page, { bio: 'I mend lamps' });
    return [button(page, 'Save'), button(page, 'Preferences')];
  },
  async 'updateMe: hide'(app) {
    const page = await (await app.member('Shy')).open('/preferences');
    return [switchOf(page, 'Hide me', false), switchOf(page, 'Hide me', true)];
  },
  async updatePreferences(app) {
    const page = await (await app.member('Private')).open('/preferences');
    return [switchOf(page, 'Personalised ads', true), switchOf(page, 'Personalised ads', false)];
  },
  async signOutDevice(app) {
    const member = await app.member('Traveller');
    for (let device = 0; device < 2; device++) await app.secondDevice(member);
    const page = await member.open('/devices');
    await press(page, /^Sign out ./);
    return [inDialog(page, 'Sign out'), shown(page, 'Device signed out')];
  },
  async blockMember(app) {
    const page = await visitor(app);
    await press(page, 'More', 'Block');
    return [inDialog(page, 'Block'), shown(page, 'is blocked')];
  },
  async unblockMember(app) {
    const member = await app.member('Forgiver');
    for (const name of ['First', 'Second'])
      await member.api('blockMember', { params: { memberId: (await app.member(name)).id } });
    const page = await member.open('/blocked');
    return [page.getByRole('button', { name: /^Unblock/ }).first(), shown(page, 'is unblocked')];
  },
  async createReport(app) {
    const page = await visitor(app);
    await press(page, 'More', 'Report');
    await fill(page, { "What's wrong?": 'Sends the same advert every day' });
    return [button(page, 'Send report'), shown(page, 'An admin will look at it')];
  },
  async openConversation(app) {
    const page = await visitor(app);
    return [button(page, 'Message'), page.getByRole('textbox')];
  },
  async requestDeletion(app) {
    const page = await (await app.member('Leaver')).open('/delete-account');
    await press(page, 'Delete my data');
    return [inDialog(page, 'Request deletion'), button(page, 'Restore my account')];
  },
  async withdrawDeletion(app) {
    const member = await app.member('Returner');
    await member.api('requestDeletion');
    const page = await member.open();
    return [button(page, 'Restore my account'), page.getByRole('tab', { name: 'Discover' })];
  },
};
