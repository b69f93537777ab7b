import { request } from 'node:http';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support';

const server = useServer();

const statusWith = (headers) =>
  new Promise((resolve) =>
    request(`${server.url}/api/info`, { headers }, (response) => resolve(response.resume().statusCode)).end(),
  );

test('health is 204 while the database answers', async () => {
  expect((await server.as().attempt('health')).status).toBe(204);
});

describe('refusals', () => {
  test('name each bad field in the language asked for', async () => {
    const member = await server.member();
    const answer = await member.attempt('updateMe', {
      body: { displayName: 'x', bio: 7 },
      headers: { 'accept-language': 'es-MX,en;q=0.8' },
    });
    expect(answer.body.error).toEqual({
      code: 'invalid',
      message: 'Usa al menos 2 caracteres',
      fields: { displayName: 'Usa al menos 2 caracteres', bio: 'Este valor no es válido' },
    });
  });

  test('have one shape for broken JSON, unknown addresses and oversized bodies', async () => {
    const member = await server.member();
    const broken = await fetch(`${server.url}/api/auth/google`, {
      method: 'POST',
      body: '{"idToken',
      headers: { 'content-type': 'application/json' },
    });
    expect({ status: broken.status, body: await broken.json() }).toBeRefused(400, 'malformed');
    expect(await member.request('/api/nothing')).toBeRefused(404, 'not_found');
    expect(await member.request('/api/photos/%E0%A4%A/full')).toBeRefused(400, 'malformed');
    expect(await member.attempt('updateMe', { body: { bio: 'x'.repeat(300_000) } })).toBeRefused(
      413,
      'too_large',
    );
  });

  test('a fault shows no internals, and its log line holds none of what was typed', async () => {
    const member = await server.member();
    await server.sql(`alter table users add constraint no_secret check (bio <> 'my secret') not valid`);
    const answer = await member.attempt('updateMe', {
      body: { bio: 'my secret' },
      query: { q: 'my secret' },
    });
    expect(answer.body).toEqual({
      error: { code: 'server_fault', message: expect.stringContaining('went wrong') },
    });
    const log = server.logLines.join('');
    expect(log).toContain('no_secret');
    expect(log).not.toMatch(/my.secret/);
    expect(log).not.toContain(member.token);
  });
});

test('local mode refuses other sites', async () => {
  expect(await statusWith({})).toBe(200);
  expect(await statusWith({ origin: server.url })).toBe(200);
  expect(await statusWith({ origin: 'https://elsewhere.example' })).toBe(403);
  expect(await statusWith({ host: 'elsewhere.example' })).toBe(403);
});

test('OpenAPI is made from the contract', async () => {
  const { body } = await server.as().request('/api/openapi.json');
  expect(
    body.paths['/api/me'].patch.requestBody.content['application/json'].schema.properties,
  ).toHaveProperty('bio');
  expect(body.paths['/api/photos'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
});

test('an uploaded photo is served back', async () => {
  const photo = await (await server.member()).upload();
  expect((await server.as().request(photo.thumbUrl)).headers.get('content-type')).toBe('image/webp');
});

describe('past the rate limit', () => {
  const strict = useServer({ env: { RATE_LIMIT_PER_MINUTE: '10' } });

  test('one member is refused and another is not', async () => {
    const [busy, calm] = [await strict.signIn(), await strict.signIn()];
    for (let call = 0; call < 10; call++) await busy.call('getMe');
    expect(await busy.attempt('getMe')).toBeRefused(429, 'too_fast');
    expect((await calm.attempt('getMe')).status).toBe(200);
  });
});
