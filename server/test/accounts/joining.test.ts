import { endpoints, spacedInviteCode } from '@marketplace/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createScene, DAY, paramsIn, useServer } from '../support';

const setJoining = (admin, joining) => admin.call('updateCommunity', { body: { joining } });
const accept = (member, code) => member.attempt('acceptInvite', { body: { code } });
const admissionOf = async (member) => (await member.call('getMe')).admission;

describe('joining by approval', () => {
  const server = useServer();
  let scene, admin;
  const newInvite = (body = {}) => admin.call('createInvite', { body });
  const queue = async (admission) =>
    (await admin.call('listApplications', { query: { admission, limit: 100 } })).items;

  beforeAll(async () => {
    scene = await createScene(server);
    admin = scene.admin;
    await setJoining(admin, 'approval');
  });

  const OPEN_TO_APPLICANTS =
    `signOut getMe updateMe uploadPhoto copyGooglePhoto searchCities findNearestCity getCity
    settleAttempt suggestTags getProfileReward applyAgain acceptInvite exportMyData requestDeletion withdrawDeletion`.split(
      /\s+/,
    );

  test.each(['waiting', 'refused'])(
    'a %s applicant reaches nothing but their own account',
    async (admission) => {
      const applicant = await server.member('Outside');
      if (admission === 'refused')
        await admin.call('refuseApplication', { params: { id: applicant.id }, body: { reason: 'No' } });
      const closed = Object.entries(endpoints).filter(
        ([name, { access }]) => access !== 'public' && !OPEN_TO_APPLICANTS.includes(name),
      );
      for (const [name, { path, body }] of closed) {
        const answer = await applicant.attempt(name, { params: paramsIn(scene, path), body: body && {} });
        expect(answer, name).toBeRefused(403, 'not_admitted');
      }
      await expect(applicant.connect()).rejects.toThrow('403');
    },
  );

  test('an applicant is a 404 to members until an admin approves, and then counts like anyone', async () => {
    const profile = {
      profession: 'Potter',
      city: 'Madrid',
      interests: ['Clay'],
      applicationNote: ' I live here ',
    };
    const ana = await server.member('Ana Applicant', profile);
    const { owner } = scene;
    const asSeenByMembers = async () => [
      (await owner.attempt('getPerson', { params: { id: ana.id } })).status === 200,
      (await owner.attempt('openConversation', { body: { memberId: ana.id } })).status < 300,
      JSON.stringify(await owner.call('listPeople')).includes(ana.id),
      JSON.stringify(await owner.call('getLeaderboard', { query: { period: 'all' } })).includes(ana.id),
      JSON.stringify(await admin.call('listManagedMembers')).includes(ana.id),
    ];
    expect(await asSeenByMembers()).not.toContain(true);
    expect(await owner.attempt('openConversation', { body: { memberId: ana.id } })).toBeRefused(404);
    expect(await owner.attempt('blockMember', { params: { memberId: ana.id } })).toBeRefused(404);
    const report = { targetType: 'member', targetId: ana.id, reason: 'Who is this?' };
    expect(await owner.attempt('createReport', { body: report })).toBeRefused(404);
    expect(await queue()).toContainEqual(expect.objectContaining({ id: ana.id, note: 'I live here' }));

    await admin.call('approveApplication', { params: { id: ana.id } });
    expect(await asSeenByMembers()).not.toContain(false);
    (await ana.connect()).socket.close();
    const lateRefusal = { params: { id: ana.id }, body: { reason: 'From a stale list' } };
    expect(await admin.attempt('refuseApplication', lateRefusal)).toBeRefused(409, 'already_admitted');
  });

  test('a refused applicant reads why, and can ask again', async () => {
    const bo = await server.member('Bo');
    await admin.call('refuseApplication', { params: { id: bo.id }, body: { reason: 'Which street?' } });
    expect(await bo.call('getMe')).toMatchObject({ admission: 'refused', refusalReason: 'Which street?' });
    expect((await queue('refused')).map(({ id }) => id)).toContain(bo.id);
    expect(await bo.call('applyAgain')).toMatchObject({ admission: 'waiting', refusalReason: '' });
    expect(await bo.attempt('updateMe', { body: { admission: 'admitted' } })).toBeRefused(400);
  });

  test('twelve people racing for an invite of three admit three, and it records who', async () => {
    const { id, code } = await newInvite({ maxUses: 3 });
    const racers = await Promise.all(Array.from({ length: 12 }, (_, n) => server.member(`Racer ${n}`)));
    const answers = await Promise.all(racers.map((racer) => accept(racer, code)));
    const winners = racers.filter((_, n) => answers[n].status === 200);
    expect(winners).toHaveLength(3);
    for (const [n, racer] of racers.entries()) {
      if (!winners.includes(racer)) expect(answers[n]).toBeRefused(410, 'invite_used_up');
      expect(await admissionOf(racer)).toBe(winners.includes(racer) ? 'admitted' : 'waiting');
    }
    const { items } = await admin.call('listInvited', { params: { id } });
    expect(items.map((member) => member.id).sort()).toEqual(winners.map((member) => member.id).sort());
    expect((await accept(winners[0], code)).status, 'a retry after a lost answer').toBe(200);
    expect(await admin.call('getInvite', { params: { id } })).toMatchObject({ uses: 3, state: 'used_up' });
  });

  test('an invite that no longer works says why and admits nobody', async () => {
    const expired = await newInvite({ expiresAt: server.ctx.clock.after(DAY).toISOString() });
    const revoked = await newInvite();
    await admin.call('revokeInvite', { params: { id: revoked.id } });
    await server.advance(DAY);
    const late = await server.member('Late');
    expect(await accept(late, expired.code)).toBeRefused(410, 'invite_expired');
    expect(await accept(late, revoked.code)).toBeRefused(410, 'invite_revoked');
    expect(await accept(late, 'nonsense')).toBeRefused(404, 'invite_unknown');
    expect(await admissionOf(late)).toBe('waiting');
    expect(await server.as().call('checkInvite', { params: { code: revoked.code } })).toEqual({
      state: 'revoked',
    });
    expect(await admin.attempt('createInvite', { body: { expiresAt: '2020-01-01T00:00:00Z' } })).toBeRefused(
      400,
      'expiresAt',
    );
  });

  test('a code works as people pass it on, and a member who opens it spends no use', async () => {
    const { id, code } = await newInvite();
    const typings = [
      ` ${spacedInviteCode(code).toLowerCase()} `,
      code.replaceAll('0', 'O').replaceAll('1', 'l'),
      `Join us! https://example.org/invite/${code}?fbclid=1.`,
    ];
    for (const typed of typings)
      expect((await accept(await server.signIn(), typed)).body.admission).toBe('admitted');
    expect((await accept(scene.owner, code)).status).toBe(200);
    expect((await admin.call('getInvite', { params: { id } })).uses).toBe(typings.length);
    const qr = await fetch(`${server.url}/api/invites/${code}/qr`);
    expect(await sharp(await qr.arrayBuffer()).metadata()).toMatchObject({ format: 'png' });
  });
});

describe('changing how people join', () => {
  const server = useServer();

  test('closing keeps members and not bystanders; opening admits who waits and not who was refused', async () => {
    const admin = await server.admin();
    expect((await admin.call('getCommunitySettings')).joining).toBe('open');
    const [member, bystander] = [await server.member('Member'), await server.signIn()];
    const socket = await bystander.connect();
    await setJoining(admin, 'approval');
    await socket.closed;
    expect([await admissionOf(member), await admissionOf(bystander)]).toEqual(['admitted', 'waiting']);

    const [waiting, refused] = [await server.member('Waiting'), await server.member('Refused')];
    await admin.call('refuseApplication', { params: { id: refused.id }, body: { reason: 'No' } });
    expect((await admin.call('getCommunitySettings')).waiting).toBe(1);
    await setJoining(admin, 'open');
    expect([await admissionOf(waiting), await admissionOf(refused)]).toEqual(['admitted', 'refused']);
  });

  test('in an open community an invite records newcomers only', async () => {
    const [admin, old] = [await server.admin(), await server.member('Old hand')];
    await server.advance(1000);
    const { id, code } = await admin.call('createInvite', { body: {} });
    const newcomer = await server.signIn();
    await Promise.all([accept(old, code), accept(newcomer, code), accept(newcomer, code)]);
    expect((await admin.call('listInvited', { params: { id } })).items).toMatchObject([{ id: newcomer.id }]);
    expect((await admin.call('getInvite', { params: { id } })).uses).toBe(1);
  });
});
