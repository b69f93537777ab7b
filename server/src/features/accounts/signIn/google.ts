import { cleanLine, firstCharacters, PROFILE_LIMITS, profileFields } from '@marketplace/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { GOOGLE_ISSUER, Refusal, SECOND, type Context } from '../../../platform';
import { isGooglePicture } from '../googlePhoto';
import { accountRefusals } from '../refusals';
import type { Identity } from './admit';

const GOOGLE_KEYS = 'https://www.googleapis.com/oauth2/v3/certs';
const TIMEOUT_MS = 5 * SECOND;
/** A token with an unknown key makes us fetch the keys again, but no more often than this. */
const KEY_REFETCH_MS = SECOND;
const CLOCK_TOLERANCE_S = 30;

const claimsSchema = z.object({
  sub: z.string().regex(/^[\x21-\x7e]{1,255}$/),
  azp: z.string().optional(),
  nonce: z.string().regex(/^[\w-]{1,100}$/),
  name: z.string().catch(''),
  picture: z.string().refine(isGooglePicture).nullable().catch(null),
});

/** A name that the profile form will accept as it is, or none. */
export const toSuggestedName = (name: string) =>
  profileFields.shape.displayName.safeParse(firstCharacters(cleanLine(name), PROFILE_LIMITS.name.max)).data ??
  null;

async function keysAddress(issuer: string): Promise<URL> {
  if (issuer === GOOGLE_ISSUER) return new URL(GOOGLE_KEYS);
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return new URL(z.object({ jwks_uri: z.url() }).parse(await response.json()).jwks_uri);
}

/** Failing to get the keys is no fault of the token, so it is told apart from a bad one. */
function issuerKeys({ config, log }: Context): JWTVerifyGetKey {
  let keys: JWTVerifyGetKey | undefined;
  return async (header, token) => {
    try {
      keys ??= createRemoteJWKSet(await keysAddress(config.GOOGLE_ISSUER), {
        timeoutDuration: TIMEOUT_MS,
        cooldownDuration: KEY_REFETCH_MS,
      });
      return await keys(header, token);
    } catch (err) {
      if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys)
        throw err;
      log.warn({ err }, "Google's signing keys are unreachable");
      throw new Refusal(accountRefusals.googleUnreachable);
    }
  };
}

export const googleClientIds = ({ config }: Context) =>
  [config.GOOGLE_WEB_CLIENT_ID, config.GOOGLE_IOS_CLIENT_ID].filter((id) => id !== undefined);

/** Checks an ID token, all but its nonce. Expiry is judged by real time, since Google's clock cannot be moved. */
export function googleVerifier(ctx: Context): (idToken: string) => Promise<Identity> {
  const keys = issuerKeys(ctx);
  const audience = googleClientIds(ctx);
  const issuer = ctx.config.GOOGLE_ISSUER;

  return async (idToken) => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer: [issuer, issuer.replace('https://', '')],
      audience,
      requiredClaims: ['exp', 'iat'],
      clockTolerance: CLOCK_TOLERANCE_S,
    }).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      throw new Refusal(
        error instanceof errors.JWTExpired ? accountRefusals.staleSignIn : accountRefusals.badToken,
      );
    });

    const claims = claimsSchema.safeParse(payload).data;
    if (!claims || (claims.azp && !audience.includes(claims.azp)))
      throw new Refusal(accountRefusals.badToken);
    return {
      googleSub: claims.sub,
      nonce: claims.nonce,
      suggestedName: toSuggestedName(claims.name),
      suggestedPhotoUrl: claims.picture,
    };
  };
}
