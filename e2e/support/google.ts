import { createPrivateKey, type JsonWebKey, sign } from 'node:crypto';
import { type MutableRedirectUri, OAuth2Server } from 'oauth2-mock-server';

const CLIENT_ID = 'web-client';

type Verdict = { claims: Record<string, unknown> } | { error: string } | 'undecided';

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** A real OpenID server on loopback, in Google's place. Set `verdict` to what the member does there. */
export async function startGoogle() {
  const server = new OAuth2Server();
  const key = await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const issuer = (server.issuer.url = `http://127.0.0.1:${server.address().port}`);

  const google = {
    verdict: 'undecided' as Verdict,
    /** The query of each visit. */
    asked: [] as Record<string, string>[],
    env: { GOOGLE_ISSUER: issuer, GOOGLE_WEB_CLIENT_ID: CLIENT_ID },
    stop: () => server.stop(),
  };

  // The library has no implicit flow and its hook cannot wait, so the token is signed here, with its key.
  function idToken(claims: object) {
    const iat = Math.floor(Date.now() / 1000);
    const payload = { iss: issuer, aud: CLIENT_ID, iat, exp: iat + 3600, ...claims };
    const content = `${encode({ alg: 'RS256', kid: key.kid })}.${encode(payload)}`;
    const privateKey = createPrivateKey({ key: key as JsonWebKey, format: 'jwk' });
    return `${content}.${sign('sha256', Buffer.from(content), privateKey).toString('base64url')}`;
  }

  server.service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: { url: string }) => {
    const query = Object.fromEntries(new URL(request.url, issuer).searchParams);
    const { verdict } = google;
    google.asked.push(query);
    if (verdict === 'undecided') {
      url.href = `${issuer}/jwks`;
      return;
    }
    const answer =
      'error' in verdict ? verdict : { id_token: idToken({ nonce: query.nonce, ...verdict.claims }) };
    url.search = '';
    url.hash = new URLSearchParams({ state: query.state ?? '', ...answer }).toString();
  });

  return google;
}
