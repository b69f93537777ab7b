import { describe, expect, it } from 'vitest';
import { createAd } from '../adAdmin/support';
import { list } from '../market/support';
import { useServer } from '../support';

const server = useServer();
const PROGRAMME = {
  title: 'Spring makers',
  description: '',
  rules: '',
  startsAt: '2030-01-01T00:00:00Z',
  endsAt: '2030-02-01T00:00:00Z',
  status: 'open',
};
const createProgramme = (admin) => admin.call('createProgramme', { body: PROGRAMME });
const texts = (n) => `Text ${n}`;

describe.each([
  { edit: 'updateMe', read: 'getMe', fields: ['bio', 'profession'] },
  { edit: 'updateCommunity', read: 'getCommunity', fields: ['name', 'welcome'] },
  { edit: 'updateWordFilter', read: 'getWordFilter', fields: ['words'] },
  { edit: 'updateListing', read: 'getListing', create: list, fields: ['title', 'description'] },
  { edit: 'updateAd', read: 'getAdminAd', create: createAd, fields: ['text', 'altText'] },
  { edit: 'editProgramme', read: 'getAdminProgramme', create: createProgramme, fields: ['title', 'rules'] },
  {
    edit: 'updatePointValues',
    read: 'getPointValues',
    fields: ['saleBuyer', 'saleSeller'],
    value: (n) => 100 + n,
  },
])('$edit', ({ edit, read, create, fields: [field, other], value = texts }) => {
  let written = 0;

  async function open() {
    const admin = await server.admin();
    const params = create && { id: (await create(admin)).id };
    const seen = await admin.call(read, { params });
    const send = (body) => admin.attempt(edit, { params, body });
    const change = (name) => send({ [name]: value(++written), ifUnchanged: { [name]: seen[name] } });
    return { seen, send, change, reread: () => admin.call(read, { params }) };
  }

  it('lets exactly one of several edits of a field through', async () => {
    const { change, reread } = await open();
    const answers = await Promise.all([field, field, field, field].map(change));
    const [saved, ...refused] = answers.sort((a, b) => a.status - b.status);
    expect(saved.status).toBe(200);
    for (const answer of refused) expect(answer).toBeRefused(409, 'edit_clash');
    expect((await reread())[field]).toBe(saved.body[field]);
  });

  it.runIf(other)('merges edits of different fields', async () => {
    const { change, reread } = await open();
    await Promise.all([field, other].map(change));
    expect(await reread()).toMatchObject({ [field]: value(written - 1), [other]: value(written) });
  });

  it('takes a whole answer back, and asks nothing of a caller that sends no condition', async () => {
    const { seen, send } = await open();
    expect((await send({ [field]: value(++written), ifUnchanged: seen })).status).toBe(200);
    expect((await send({ [field]: value(++written) })).body[field]).toBe(value(written));
    expect(await send({ ifUnchanged: { misspelt: 1 } })).toBeRefused(400, 'invalid');
  });
});

it("refuses a programme's new end that falls before its saved start", async () => {
  const admin = await server.admin();
  const { id } = await createProgramme(admin);
  const body = { endsAt: '2029-01-01T00:00:00Z' };
  expect(await admin.attempt('editProgramme', { params: { id }, body })).toBeRefused(400, 'endsAt');
});
