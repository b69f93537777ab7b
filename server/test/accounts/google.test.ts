import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { HOUR, onPostgres, picture, startServer } from '../support';

const CLIENTS = { GOOGLE_WEB_CLIENT_ID: 'web-client', GOOGLE_IOS_CLIENT_ID: 'ios-client' };
const PICTURE = 'https://lh3.googleusercontent.com/a/portrait=s96-c';
const nowSeconds = () => Math.floor(Date.now() / 1000);

/** Answers every request that would leave this machine. */
function standInForTheInternet(answer) {
  const realFetch = globalThis.fetch;
  const outside = vi.fn(answer);
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) =>
    new URL(url).hostname === '127.0.0.1' ? realFetch(url, options) : outside(String(url), options),
  );
  return outside;
}
afterEach(() => vi.restoreAllMocks());

describe('with an OpenID server on loopback', () => {
  const provider = new OAuth2Server();
  let server, kid;

  beforeAll(async () => {
    ({ kid } = await provider.issuer.keys.generate('RS256'));
    await provider.start(0, '127.0.0.1');
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
    server = await startServer({ env: { ...CLIENTS, GOOGLE_ISSUER: provider.issuer.url } });
  });
  afterAll(() => Promise.all([server.close(), provider.stop()]));

  async function mint(claims = {}, key = kid) {
    const { nonce } = await server.as().call('createNonce');
    return provider.issuer.buildToken({
      kid: key,
      scopesOrTransform: (_, payload) =>
        Object.assign(payload, { sub: randomUUID(), aud: 'web-client', nonce }, claims),
    });
  }
  const signIn = async (idToken) => server.as().attempt('signIn', { body: { idToken: await idToken } });
  const memberWith = async (claims) => server.as((await signIn(mint(claims))).body.token);

  test('a good token signs in, from either client, with the name prefilled', async () => {
    const first = await signIn(mint({ sub: '1001', name: '  Ana   María ', picture: PICTURE }));
    expect(first.body.user).toMatchObject({
      suggestedName: 'Ana María',
      suggestedPhotoUrl: PICTURE,
      photo: null,
      setupDone: false,
    });
    const again = await signIn(mint({ sub: '1001', aud: 'ios-client', azp: 'ios-client' }));
    expect(again.body.user.id).toBe(first.body.user.id);
  });

  test.each([
    ['another audience', { aud: 'someone-else' }],
    ['another authorised party', { azp: 'someone-else' }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['an expiry in the past', { exp: nowSeconds() - 60 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['no nonce', { nonce: undefined }],
    ['a nonce that we never issued', { nonce: 'made-up' }],
  ])('a token with %s gets 401', async (_, claims) => {
    expect(await signIn(mint(claims))).toBeRefused(401);
  });

  test('a forged or unsigned token gets 401, and spends no nonce', async () => {
    const { nonce } = await server.as().call('createNonce');
    const claims = {
      iss: provider.issuer.url,
      sub: 'x',
      aud: 'web-client',
      nonce,
      iat: nowSeconds(),
      exp: nowSeconds() + 600,
    };
    const { privateKey } = await generateKeyPair('RS256');
    const forge = (header, key) => new SignJWT(claims).setProtectedHeader(header).sign(key);
    expect(await signIn(forge({ alg: 'RS256', kid }, privateKey))).toBeRefused(401, 'bad_token');
    expect(await signIn(forge({ alg: 'RS256', kid: 'unknown' }, privateKey))).toBeRefused(401, 'bad_token');
    expect(await signIn(forge({ alg: 'HS256', kid }, new Uint8Array(32)))).toBeRefused(401, 'bad_token');
    expect(await signIn(new UnsecuredJWT(claims).encode())).toBeRefused(401, 'bad_token');
    expect((await signIn(mint({ nonce }))).status).toBe(200);
  });

  test('a token works once, even when sent five times at once', async () => {
    const token = await mint();
    const answers = await Promise.all(Array.from({ length: 5 }, () => signIn(token)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  test("a returning member's token opens one session, even when sent five times at once", async () => {
    const member = await memberWith({ sub: '1004' });
    const token = await mint({ sub: '1004' });
    const answers = await Promise.all(Array.from({ length: 5 }, () => signIn(token)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(await signIn(token)).toBeRefused(401, 'stale_sign_in');
    expect(await signIn(mint({ sub: '1004', nonce: 'made-up' }))).toBeRefused(401, 'stale_sign_in');
    expect((await member.call('listDevices')).items).toHaveLength(2);
  });

  test('a token with a stale nonce makes no member', async () => {
    expect(await signIn(mint({ sub: '1005', nonce: 'made-up' }))).toBeRefused(401, 'stale_sign_in');
    expect(await server.sql(`select from users where google_sub = '1005'`)).toEqual([]);
  });

  test('a nonce expires and is swept', async () => {
    const token = await mint();
    await server.advance(HOUR);
    expect(await signIn(token)).toBeRefused(401, 'stale_sign_in');
    expect(await server.sql('select from nonces')).toEqual([]);
  });

  test('ten first sign-ins at once for one subject make one member', async () => {
    const tokens = await Promise.all(Array.from({ length: 10 }, () => mint({ sub: '1002' })));
    const answers = await Promise.all(tokens.map(signIn));
    expect(new Set(answers.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test('a new signing key is followed', async () => {
    await signIn(mint());
    const rotated = await provider.issuer.keys.generate('RS256');
    await vi.waitFor(async () => expect((await signIn(mint({}, rotated.kid))).status).toBe(200), {
      timeout: 30_000,
      interval: 300,
    });
  });

  test("Google's later name and picture never overwrite the profile", async () => {
    const member = await memberWith({ sub: '1003', name: 'Old name', picture: PICTURE });
    const photo = await member.upload();
    await member.call('updateMe', { body: { displayName: 'My own', photoId: photo.id } });
    const { body } = await signIn(mint({ sub: '1003', name: 'N'.repeat(50), picture: `${PICTURE}2` }));
    expect(body.user).toMatchObject({ displayName: 'My own', photo, suggestedName: 'N'.repeat(40) });
    expect(await member.call('getMe')).toEqual(body.user);
  });

  test('the Google picture is copied only when asked for, as an upload of the member', async () => {
    const outside = standInForTheInternet(async () => new Response(await picture(300, 300)));
    const member = await memberWith({ picture: PICTURE });
    expect(outside).not.toHaveBeenCalled();
    const photo = await member.call('copyGooglePhoto');
    expect(outside).toHaveBeenCalledExactlyOnceWith(
      PICTURE.replace('s96', 's800'),
      expect.objectContaining({ redirect: 'manual' }),
    );
    expect((await member.call('getMe')).photo).toBeNull();
    expect((await member.call('updateMe', { body: { photoId: photo.id } })).photo).toEqual(photo);
  });

  test('a picture on any other host is neither offered nor fetched', async () => {
    const outside = standInForTheInternet(() => new Response());
    for (const address of [
      'https://pictures.example/a',
      'http://lh3.googleusercontent.com/a',
      'https://lh3.googleusercontent.com.pictures.example/a',
      'https://lh3.googleusercontent.com@pictures.example/a',
    ]) {
      expect(await (await memberWith({ picture: address })).attempt('copyGooglePhoto')).toBeRefused(
        404,
        'no_google_photo',
      );
    }
    expect(outside).not.toHaveBeenCalled();
  });

  test('a picture that redirects, never ends or is unreachable is refused', async () => {
    const member = await memberWith({ picture: PICTURE });
    const endless = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1024 * 1024)) });
    standInForTheInternet(() => Promise.reject(new TypeError('fetch failed')))
      .mockResolvedValueOnce(Response.redirect('https://pictures.example/a'))
      .mockResolvedValueOnce(new Response(endless));
    expect(await member.attempt('copyGooglePhoto')).toBeRefused(404, 'no_google_photo');
    expect(await member.attempt('copyGooglePhoto')).toBeRefused(413);
    expect(await member.attempt('copyGooglePhoto')).toBeRefused(503, 'google_unreachable');
  });
});

describe.runIf(onPostgres)('in production', () => {
  const headers = { 'x-forwarded-proto': 'https' };
  const anyFile = fileURLToPath(import.meta.url);
  let server, keys;

  beforeAll(async () => {
    keys = await generateKeyPair('RS256');
    const env = {
      ...CLIENTS,
      PUBLIC_URL: 'https://market.example.org',
      TRUSTED_PROXIES: '127.0.0.1',
      CONTACT_EMAIL: 'help@example.org',
      TERMS_FILE: anyFile,
      PRIVACY_FILE: anyFile,
    };
    server = await startServer({ mode: 'production', env });
  });
  afterAll(() => server.close());

  const signIn = (idToken) => server.as().attempt('signIn', { body: { idToken }, headers });
  async function mint(iss) {
    const { nonce } = await server.as().call('createNonce', { headers });
    return new SignJWT({ iss, sub: '2001', aud: 'web-client', nonce })
      .setProtectedHeader({ alg: 'RS256', kid: 'one' })
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(keys.privateKey);
  }

  test('the stand-in is refused', async () => {
    const outside = standInForTheInternet(() => new Response());
    for (const token of ['anything', 'local:ana', 'local:admin', 'a.b.c'])
      expect(await signIn(token)).toBeRefused(401, 'bad_token');
    expect(outside).not.toHaveBeenCalled();
  });

  test('while Google is unreachable the answer is 503, and the same token works afterwards', async () => {
    const outside = standInForTheInternet(async () =>
      Response.json({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: 'one' }] }),
    )
      .mockRejectedValueOnce(new TypeError('fetch failed'))
      .mockResolvedValueOnce(new Response('', { status: 500 }));
    const token = await mint('https://accounts.google.com');
    expect(await signIn(token)).toBeRefused(503, 'google_unreachable');
    expect(await signIn(token)).toBeRefused(503, 'google_unreachable');
    expect((await signIn(token)).body.user.role).toBe('member');
    expect((await signIn(await mint('accounts.google.com'))).status).toBe(200);
    expect(outside).toHaveBeenLastCalledWith('https://www.googleapis.com/oauth2/v3/certs', expect.anything());
  });
});
