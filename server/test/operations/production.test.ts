import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request as plainRequest } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { freePort } from '../../../scripts/freePort';
import { ServerProcess } from '../../../scripts/serverProcess';
import { admit } from '../../src/features/accounts/signIn/admit';
import { createStorage, startServer } from '../support';
import { cli, scratchFolder } from './support';

function productionSettings() {
  const text = join(scratchFolder(), 'legal.txt');
  writeFileSync(text, 'Be kind.');
  return {
    PUBLIC_URL: 'https://market.example.org',
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    CONTACT_EMAIL: 'operator@example.org',
    TERMS_FILE: text,
    PRIVACY_FILE: text,
  };
}

async function startProduction(env) {
  const server = await startServer({ mode: 'production', env: { ...productionSettings(), ...env } });
  onTestFinished(() => server.close());
  return server;
}

test('every missing setting is named at once', async () => {
  const { code, output } = await cli({ PORT: 'eighty', PUBLIC_URL: 'http://market.example.org' }, 'serve');
  expect(code).toBe(1);
  for (const name of [
    'PORT',
    'DATA_DIR',
    'DATABASE_URL',
    'PUBLIC_URL',
    'GOOGLE_WEB_CLIENT_ID',
    'CONTACT_EMAIL',
    'TERMS_FILE',
    'PRIVACY_FILE',
    'TLS_CERT_FILE',
  ]) {
    expect(output).toContain(`\n  ${name} `);
  }
  expect(output).not.toContain('    at ');
});

test('behind a declared proxy, only https is served and no stand-in is reachable', async () => {
  const server = await startProduction({ TRUSTED_PROXIES: '127.0.0.1', DEMO_DATA: 'on' });
  const headers = { 'x-forwarded-proto': 'https' };
  const stranger = server.as();
  expect(await stranger.attempt('getServerInfo')).toBeRefused(403, 'https_only');
  expect((await stranger.attempt('health')).status).toBe(204);

  const info = await stranger.attempt('getServerInfo', { headers });
  expect(info.body).toMatchObject({ mode: 'production', demoCommunity: false });
  expect(info.headers.get('strict-transport-security')).toContain('max-age=63072000');
  expect(info.headers.get('content-security-policy')).toMatch(/^default-src 'self';(?!.*script-src)/);
  expect(await stranger.attempt('signIn', { headers, body: { idToken: 'local:admin' } })).toBeRefused(401);
  expect(await stranger.attempt('advanceClock', { headers, body: { advanceMs: 1 } })).toBeRefused(404);
  expect(
    (await stranger.request('/api/webhooks/payment', { method: 'POST', headers, body: {} })).status,
  ).toBe(404);
});

test('the addresses of one IPv6 network share a rate limit', async () => {
  const server = await startProduction({ TRUSTED_PROXIES: '127.0.0.1', RATE_LIMIT_PER_MINUTE: '10' });
  const from = (address) =>
    server
      .as()
      .attempt('getServerInfo', { headers: { 'x-forwarded-proto': 'https', 'x-forwarded-for': address } });
  for (let host = 0; host < 10; host++) await from(`2001:db8:0:1::${host}`);
  expect(await from('2001:db8:0:1::ff')).toBeRefused(429, 'too_fast');
  expect((await from('2001:db8:0:2::1')).status).toBe(200);
});

test('a caller that is not the declared proxy cannot claim https', async () => {
  const server = await startProduction({ TRUSTED_PROXIES: '127.0.0.9' });
  expect(
    await server.as().attempt('getServerInfo', { headers: { 'x-forwarded-proto': 'https' } }),
  ).toBeRefused(403, 'https_only');
});

test('with certificate files it serves https and wss', async () => {
  const folder = scratchFolder();
  const [TLS_CERT_FILE, TLS_KEY_FILE] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...selfSigned, '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {
    stdio: 'ignore',
  });
  const server = await startProduction({ TLS_CERT_FILE, TLS_KEY_FILE });
  const { token, user } = await admit(
    server.ctx,
    { googleSub: '1', suggestedName: null, suggestedPhotoUrl: null },
    '',
  );
  const options = {
    ca: readFileSync(TLS_CERT_FILE),
    headers: { authorization: `Bearer ${token}` },
  };

  const [response] = await once(get(`${server.url}/api/me`, options), 'response');
  expect(await json(response)).toMatchObject({ id: user.id });
  const socket = new WebSocket(`${server.url.replace('https', 'wss')}/api/ws`, options);
  await once(socket, 'open');
  socket.send('{"type":"ping"}');
  expect(String((await once(socket, 'message'))[0])).toBe('{"type":"pong"}');
});

test('a database made in one mode is refused by the other', async () => {
  const server = await startProduction({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await cli(server.storage, 'demo')).toEqual({
    code: 1,
    output: expect.stringContaining('made in production mode'),
  });
});

test('processes that start together migrate once', async () => {
  const storage = await createStorage();
  const servers = await Promise.all([1, 2, 3].map(() => startServer({ storage })));
  const counts = await servers[0].sql(
    'select count(*) as runs, count(distinct hash) as migrations from drizzle.__drizzle_migrations',
  );
  await Promise.all(servers.map((server) => server.close()));
  expect(counts[0].runs).toBe(counts[0].migrations);
});

test('shutdown finishes the request in hand and tells sockets to come back', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const { token } = await server.member();
  const running = new ServerProcess({ ...server.storage, PORT: await freePort(), DEMO_DATA: 'off' });
  await running.start();
  const authorization = `Bearer ${token}`;
  const socket = new WebSocket(`${running.url.replace('http', 'ws')}/api/ws`, { headers: { authorization } });
  await once(socket, 'open');
  const slow = plainRequest(`${running.url}/api/me`, {
    method: 'PATCH',
    headers: { authorization, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const stopped = running.stop();
  expect((await once(socket, 'close'))[0]).toBe(1012);
  const [response] = await once(slow.end('{"bio":"Saved on the way out"}'), 'response');
  expect(await json(response)).toMatchObject({ bio: 'Saved on the way out' });
  expect(await stopped).toBe(0);
});
