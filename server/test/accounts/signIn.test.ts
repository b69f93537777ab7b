import { CLOSE_SIGNED_OUT } from '@marketplace/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { endSessionsOf } from '../../src/features/accounts';
import { DAY, HOUR, onPostgres, useServer } from '../support';

const signInTo = (server, idToken, deviceName) =>
  server.as().attempt('signIn', { body: { idToken, deviceName } });
const deviceOn = async (server, handle, name) =>
  server.as((await signInTo(server, `local:${handle}`, name)).body.token);

describe('the stand-in', () => {
  const server = useServer();

  test('any token is one fixed member, and a handle is its own', async () => {
    const tokens = ['anything', 'a.b.c', 'local:', 'local:ana', 'local: ANA '];
    const ids = [];
    for (const token of tokens) ids.push((await signInTo(server, token)).body.user.id);
    expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 0, 3, 3]);
    expect(await server.sql(`select google_sub from users where id = '${ids[3]}'`)).toEqual([
      { google_sub: 'local:ana' },
    ]);
  });

  test('a first sign-in needs setup and offers a name', async () => {
    const { body } = await signInTo(server, 'local:bea');
    expect(body.user).toMatchObject({
      setupDone: false,
      displayName: '',
      suggestedName: 'Bea',
      role: 'member',
    });
    expect(await server.as(body.token).call('getMe')).toEqual(body.user);
  });

  test('odd handles sign in, and an empty token is refused', async () => {
    for (const handle of ['a\u0000b', '\ud83d', 'é'.repeat(5000), "'; --"])
      expect((await signInTo(server, `local:${handle}`)).status).toBe(200);
    expect(await signInTo(server, '')).toBeRefused(400, 'idToken');
  });

  test('the admin needs no setup, and signs in from loopback only', async () => {
    expect((await signInTo(server, 'local:admin')).body.user).toMatchObject({
      role: 'admin',
      displayName: 'Admin',
      setupDone: true,
    });
    const fromLan = (idToken) =>
      server.app.inject({
        method: 'POST',
        url: '/api/auth/google',
        remoteAddress: '192.168.1.7',
        payload: { idToken },
      });
    expect((await fromLan('local:admin')).statusCode).toBe(403);
    expect((await fromLan('local: Admin')).statusCode).toBe(403);
    expect((await fromLan('local:ana')).statusCode).toBe(200);
  });

  test('ten first sign-ins at once make one member, and all succeed', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, () => signInTo(server, 'local:crowd')));
    const members = await Promise.all(answers.map(({ body }) => server.as(body.token).call('getMe')));
    expect(new Set(members.map(({ id }) => id)).size).toBe(1);
    expect(new Set(answers.map(({ body }) => body.token)).size).toBe(10);
  });
});

describe('sessions', () => {
  const server = useServer();

  test('the token is neither stored nor logged', async () => {
    const { token } = await server.signIn();
    expect(JSON.stringify([await server.sql('select * from sessions'), server.logLines])).not.toContain(
      token,
    );
  });

  test('signing out ends this session only', async () => {
    const [phone, laptop] = [await server.signIn('out'), await server.signIn('out')];
    await phone.call('signOut');
    expect(await phone.attempt('getMe')).toBeRefused(401, 'session_revoked');
    expect((await laptop.attempt('getMe')).status).toBe(200);
  });

  test('a member lists their devices, and signing one out closes its socket', async () => {
    const phone = await deviceOn(server, 'devices', 'Phone');
    const laptop = await deviceOn(server, 'devices', 'Laptop');
    const { items } = await phone.call('listDevices');
    expect(items).toMatchObject([
      { name: 'Phone', current: true },
      { name: 'Laptop', current: false },
    ]);

    const params = { id: items[1].id };
    expect(await (await server.signIn()).attempt('signOutDevice', { params })).toBeRefused(404);
    const socket = await laptop.connect();
    await phone.call('signOutDevice', { params });
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await laptop.attempt('getMe')).toBeRefused(401);
  });

  test.runIf(onPostgres)('a sign-out closes the socket on another process', async () => {
    const other = await server.sibling();
    const member = await server.member();
    const socket = await other.as(member.token).connect();
    await member.call('signOut');
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    await other.close();
  });

  test('a session lasts 90 days from its last use, and is then swept', async () => {
    const [active, idle] = [await server.signIn(), await server.signIn()];
    await server.advance(90 * DAY - HOUR);
    await active.call('getMe');
    await server.advance(2 * HOUR);
    expect(await idle.attempt('getMe')).toBeRefused(401);
    expect(await server.sql(`select from sessions where member_id = '${idle.id}'`)).toEqual([]);
    await server.advance(89 * DAY);
    expect((await active.attempt('getMe')).status).toBe(200);
  });

  test('an expired session is refused before any sweep', async () => {
    const member = await server.signIn();
    await server.sql(
      `update sessions set last_used_at = last_used_at - interval '91 days' where member_id = '${member.id}'`,
    );
    expect(await member.attempt('getMe')).toBeRefused(401);
  });

  test('past 100 sessions, the least used one ends', async () => {
    const first = await server.signIn('many');
    await first.call('getMe');
    let last;
    for (let count = 0; count < 100; count++) last = await server.signIn('many');
    expect(await first.attempt('getMe')).toBeRefused(401);
    expect((await last.call('listDevices')).items).toHaveLength(100);
  });

  test('a suspended account has no valid session, and is told why it cannot sign in', async () => {
    const [used, unused] = [await server.signIn('rogue'), await server.signIn('rogue')];
    await used.call('getMe');
    await server.sql(`update users set suspended_at = created_at where id = '${used.id}'`);
    expect(await unused.attempt('getMe')).toBeRefused(401);
    await endSessionsOf(server.ctx, used.id);
    expect(await used.attempt('getMe')).toBeRefused(401);
    expect(await signInTo(server, 'local:rogue')).toBeRefused(403, 'account_suspended');
    expect(await server.sql(`select from sessions where member_id = '${used.id}'`)).toEqual([]);
  });
});

describe('rate limits', () => {
  const server = useServer({ env: { RATE_LIMIT_PER_MINUTE: '1000' } });

  test('100 people behind one address sign up, and a flood gets 429', async () => {
    await Promise.all(Array.from({ length: 100 }, (_, index) => server.member(`Guest ${index}`)));
    // Refused bodies count too, and are quick enough to fill one window on a slow machine.
    const flood = await Promise.all(
      Array.from({ length: 700 }, () => server.app.inject({ method: 'POST', url: '/api/auth/google' })),
    );
    expect(flood.at(-1).statusCode).toBe(429);
    expect(await signInTo(server, 'local:late')).toBeRefused(429, 'too_fast');
  });
});

describe('rate limits with a session sent along', () => {
  const server = useServer({ env: { RATE_LIMIT_PER_MINUTE: '1000' } });
  let members;
  beforeAll(async () => void (members = [await server.signIn(), await server.signIn()]));

  test.each(['/api/auth/google', '/api/auth/nonce'])('%s still counts by address', async (url) => {
    const post = ({ token }) =>
      server.app.inject({ method: 'POST', url, headers: { authorization: `Bearer ${token}` } });
    await Promise.all(Array.from({ length: 300 }, () => post(members[0])));
    expect((await post(members[1])).statusCode).toBe(429);
    expect((await members[1].attempt('getMe')).status).toBe(200);
  });
});
