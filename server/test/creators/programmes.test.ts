import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/platform';
import { useServer } from '../support';

const server = useServer();
const inDays = (days) => server.ctx.clock.after(days * DAY).toISOString();
const fields = (changes) => ({
  title: 'Spring makers',
  description: 'Show what you make',
  rules: 'One post a week',
  startsAt: inDays(-1),
  endsAt: inDays(30),
  status: 'open',
  ...changes,
});
const create = async (changes) => (await server.admin()).call('createProgramme', { body: fields(changes) });
const join = (member, { id }) => member.attempt('joinProgramme', { params: { id } });
const metrics = { views: 1200, sales: 7, referrals: 3 };
const makeEligible = (member) =>
  server.sql(`update users set creator_eligible = true where id = '${member.id}'`);

async function enter(member, { id }, earnings, currency) {
  const admin = await server.admin();
  return admin.attempt('setCreatorRecord', {
    params: { id, memberId: member.id },
    body: { metrics, earnings, currency },
  });
}

async function everyPage(client, name, params) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(name, { params, query: { limit: 2, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

describe('programmes', () => {
  it('hides drafts from members, and pages without repeats', async () => {
    const member = await server.member();
    const endsAt = inDays(9);
    const open = [await create({ endsAt }), await create({ endsAt }), await create({ endsAt })];
    const draft = await create({ status: 'draft' });

    const listed = await everyPage(member, 'listProgrammes');
    expect(listed.map(({ id }) => id).sort()).toEqual(open.map(({ id }) => id).sort());
    expect(await member.attempt('getProgramme', { params: { id: draft.id } })).toBeRefused(404);
    expect(await join(member, draft)).toBeRefused(404);
    expect(await everyPage(await server.admin(), 'listAdminProgrammes')).toHaveLength(4);
  });

  it('gives 10 points once, however often Join is pressed', async () => {
    const [member, programme] = [await server.member(), await create()];
    const answers = await Promise.all([1, 2, 3, 4].map(() => join(member, programme)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(answers[0].body.joinedAt).not.toBeNull();
    expect((await member.call('getMe')).points).toBe(10);
  });

  it.each([
    ['closed', () => ({ status: 'closed' })],
    ['upcoming', () => ({ startsAt: inDays(1) })],
    ['closed', () => ({ startsAt: inDays(-3), endsAt: inDays(-2) })],
  ])('refuses to join one that is %s', async (phase, changes) => {
    const [member, programme] = [await server.member(), await create(changes())];
    expect(await join(member, programme)).toBeRefused(409, 'programme_not_open');
    expect(await member.call('getProgramme', { params: { id: programme.id } })).toMatchObject({
      phase,
      joinedAt: null,
    });
  });

  it('refuses an end before the start, and a return to draft once someone has joined', async () => {
    const [admin, { id }] = [await server.admin(), await create()];
    const update = (changes) => admin.attempt('updateProgramme', { params: { id }, body: fields(changes) });
    expect(await update({ endsAt: inDays(-5) })).toBeRefused(400, 'endsAt');
    await join(await server.member(), { id });
    expect(await update({ status: 'draft' })).toBeRefused(409, 'programme_has_participants');
    expect((await admin.call('getAdminProgramme', { params: { id } })).status).toBe('open');
  });
});

describe('metrics and earnings', () => {
  it('are withheld until the member is eligible', async () => {
    const [member, programme] = [await server.member(), await create()];
    await join(member, programme);
    await enter(member, programme, 4200, 'eur');
    const read = () => member.call('getProgramme', { params: { id: programme.id } });

    expect((await read()).record).toBeNull();
    expect((await everyPage(member, 'listProgrammes')).filter(({ record }) => record)).toEqual([]);
    expect(await member.attempt('getCreatorEarnings')).toBeRefused(403, 'not_eligible');
    await makeEligible(member);
    expect((await read()).record).toEqual({ metrics, earnings: 4200, currency: 'EUR' });
  });

  it('are entered by only one of two admins who saw the same figures', async () => {
    const [admin, member, programme] = [await server.admin(), await server.member(), await create()];
    await join(member, programme);
    const params = { id: programme.id, memberId: member.id };
    const replace = (record, earnings) =>
      admin.attempt('setCreatorRecord', {
        params,
        body: { metrics, earnings, currency: 'EUR', ifUnchanged: { record } },
      });

    const answers = await Promise.all([replace(null, 100), replace(null, 100)]);
    const [saved, refused] = answers.sort((a, b) => a.status - b.status);
    expect(saved.status).toBe(204);
    expect(refused).toBeRefused(409, 'edit_clash');
    expect((await replace({ metrics, earnings: 100, currency: 'EUR' }, 200)).status).toBe(204);
  });

  it('are summed for each currency apart', async () => {
    const member = await server.member();
    await makeEligible(member);
    await join(member, await create());
    expect(await member.call('getCreatorEarnings')).toEqual({ totals: [] });
    for (const [earnings, currency] of [
      [2e9, 'EUR'],
      [2e9, 'EUR'],
      [500, 'JPY'],
    ]) {
      const programme = await create();
      await join(member, programme);
      await enter(member, programme, earnings, currency);
    }
    expect((await member.call('getCreatorEarnings')).totals).toEqual([
      { currency: 'EUR', amount: 4e9 },
      { currency: 'JPY', amount: 500 },
    ]);
  });

  it('can be entered only for a participant, and go when the member is purged', async () => {
    const programme = await create();
    const [ana, bo, cy] = [await server.member('Ana'), await server.member('Bo'), await server.member('Cy')];
    expect(await enter(ana, programme, 100, 'EUR')).toBeRefused(404);
    for (const member of [ana, bo, cy]) await join(member, programme);
    const names = async () =>
      (await everyPage(await server.admin(), 'listProgrammeParticipants', { id: programme.id }))
        .map(({ member }) => member.displayName)
        .sort();

    expect(await names()).toEqual(['Ana', 'Bo', 'Cy']);
    await server.ctx.transaction((ctx) => ctx.announce('memberPurged', { memberId: bo.id }));
    expect(await names()).toEqual(['Ana', 'Cy']);
  });
});
