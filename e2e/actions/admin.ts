import { type Actions, button, fill, inDialog, press, shown } from '../support/actions';

const TERMS = {
  description: '',
  rules: '',
  startsAt: '2020-01-01T00:00:00Z',
  endsAt: '2099-01-01T00:00:00Z',
};

async function memberCard(app, name) {
  await app.member(name, { bio: 'Hello' });
  const page = await (await app.admin()).open('/admin/members');
  return [page, page.getByRole('group', { name })];
}

async function memberMenu(app, name, action) {
  const [page, card] = await memberCard(app, name);
  await button(card, /^Actions for/).click();
  await inDialog(page, action).click();
  return page;
}

async function programme(app) {
  const admin = await app.admin();
  const { id } = await admin.api('createProgramme', { body: { ...TERMS, title: 'Makers', status: 'open' } });
  return { admin, id };
}

export const actions: Actions = {
  async resolveReport(app) {
    const body = { targetType: 'member', targetId: (await app.member('Rude')).id, reason: 'Rude' } as const;
    const { id } = await (await app.member('Reporter')).api('createReport', { body });
    const page = await (await app.admin()).open(`/admin/reports/${id}`);
    return [button(page, 'Dismiss'), shown(page, 'Report dismissed')];
  },
  markNoticesRead: 'The app sends it by itself, and a repeat changes nothing',
  async removeFromProfile(app) {
    const page = await memberMenu(app, 'Bibi Bio', 'Remove bio');
    return [inDialog(page, 'Remove bio'), shown(page, 'Bio removed')];
  },
  async updateWordFilter(app) {
    const page = await (await app.admin()).open('/admin/words');
    await fill(page, { 'Words and phrases': 'blunderbuss' });
    return [button(page, 'Save'), shown(page, 'Word filter saved')];
  },
  async 'updateMemberStanding: eligible'(app) {
    const [page, card] = await memberCard(app, 'Elio Eligible');
    await button(card, /^Actions for/).click();
    return [inDialog(page, 'Make an eligible creator'), card.getByText('Creator', { exact: true })];
  },
  async 'updateMemberStanding: suspend'(app) {
    const page = await memberMenu(app, 'Susa Suspect', 'Suspend member');
    return [
      inDialog(page, 'Suspend member'),
      page.getByRole('group', { name: 'Susa' }).getByText('Suspended'),
    ];
  },
  async adjustPoints(app) {
    const page = await memberMenu(app, 'Pia Points', 'Adjust points');
    await fill(page, { 'Points to add': '30' });
    return [inDialog(page, 'Adjust points'), shown(page, 'Points adjusted')];
  },
  async requestDeletionFor(app) {
    const page = await memberMenu(app, 'Dela Deleted', 'Delete their data');
    return [
      inDialog(page, 'Delete their data'),
      page.getByRole('group', { name: 'Dela' }).getByText('Being deleted'),
    ];
  },
  async purgeMemberNow(app) {
    await (await app.member('Leaver')).api('requestDeletion');
    const page = await (await app.admin()).open('/admin/deletions');
    await press(page, 'Purge now');
    return [inDialog(page, 'Purge now'), shown(page, 'Account purged')];
  },
  async updatePointValues(app) {
    const page = await (await app.admin()).open('/admin/points');
    await fill(page, { 'Creating a listing': '7' });
    return [button(page, 'Save'), shown(page, 'Point values saved')];
  },
  async createProgramme(app) {
    const page = await (await app.admin()).open('/admin/programmes');
    await press(page, 'New programme');
    await fill(page, { Title: 'Repair stories', Description: 'Film a repair.', Terms: 'Your own work.' });
    return [button(page, 'Save'), page.getByRole('link', { name: /Repair stories/ })];
  },
  updateProgramme: 'The app does not call it',
  async editProgramme(app) {
    const { admin, id } = await programme(app);
    const page = await admin.open(`/admin/programmes/${id}/edit`);
    await fill(page, { Title: 'Menders' });
    return [button(page, 'Save'), shown(page, 'Programme saved')];
  },
  async joinProgramme(app) {
    const { id } = await programme(app);
    const page = await (await app.member('Maker')).open(`/programme/${id}`);
    return [button(page, /^Join/), shown(page, 'You joined')];
  },
  async setCreatorRecord(app) {
    const { admin, id } = await programme(app);
    await (await app.member('Maker')).api('joinProgramme', { params: { id } });
    const page = await admin.open(`/admin/programmes/${id}`);
    await press(page, /^Enter figures/);
    await fill(page, { Views: '1200' });
    return [inDialog(page, 'Save'), shown(page, 'Figures saved')];
  },
};
