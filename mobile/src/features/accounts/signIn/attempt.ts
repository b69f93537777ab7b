import { OAUTH_RETURN_PATH, type ServerInfo } from '@marketplace/contract';
import {
  AuthRequest,
  type AuthSessionResult,
  type DiscoveryDocument,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  ResponseType,
} from 'expo-auth-session';
import Constants from 'expo-constants';
import { addEventListener } from 'expo-linking';
import { Platform } from 'react-native';
import { call } from '@/services/api';
import { randomId } from '@/shared/randomId';
import { serverUrl } from '@/shared/serverUrl';
import { usePreferences } from '@/store/preferences';
import { awaitAnswerTo, stopAwaiting } from './interrupted';
import { ANDROID_STATE, isReturnAddress } from './returnAddress';

const GOOGLE_ISSUER = 'https://accounts.google.com';
const GOOGLE_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const LATE_LINK_MS = 1_000;

/** Google's own verdict, under its OAuth error code. */
export class GoogleRefusal extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

/** One try at signing in, with its own nonce and state. */
export interface Attempt {
  /** Until then, enough of the nonce's life is left for a slow visit to Google. */
  freshUntil: number;
  /** Opens Google's window. Resolves with the ID token, or with null when the member closes it. */
  askGoogle: () => Promise<string | null>;
}

/** Google no longer returns to an Android app's own scheme, so Android signs in as the web does. */
export const clientIdFor = ({ google }: ServerInfo) =>
  Platform.OS === 'ios' ? google.iosClientId : google.webClientId;

/**
 * Android says "dismissed" as soon as the app is in front again, which can be before the link that brought
 * it there arrives. The library also misses the link from the return page's button.
 */
async function promptOnAndroid(request: AuthRequest, endpoints: DiscoveryDocument) {
  let arrive: (url: string | null) => void = () => undefined;
  const link = new Promise<string | null>((resolve) => (arrive = resolve));
  const listening = addEventListener('url', ({ url }) => isReturnAddress(url) && arrive(url));
  try {
    await awaitAnswerTo(request.state);
    let result = await request.promptAsync(endpoints);
    if (result.type === 'dismiss') {
      setTimeout(() => arrive(null), LATE_LINK_MS);
      const url = await link;
      if (!url) return result;
      result = request.parseReturnUrl(url);
    }
    await stopAwaiting();
    return result;
  } finally {
    listening.remove();
  }
}

async function idTokenFrom(result: AuthSessionResult, request: AuthRequest, endpoints: DiscoveryDocument) {
  if (result.type === 'error') throw new GoogleRefusal(result.error?.code ?? 'unknown');
  if (result.type !== 'success') return null;
  const { code, id_token: returned } = result.params;
  const { clientId, redirectUri, codeVerifier } = request;
  const exchange = code &&
    codeVerifier && { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } };
  const idToken = exchange ? (await exchangeCodeAsync(exchange, endpoints)).idToken : returned;
  if (!idToken) throw new GoogleRefusal('no_id_token');
  return idToken;
}

/** The ID token in an answer that came after its attempt had ended. */
export function idTokenIn(answer: URLSearchParams): string {
  const idToken = answer.get('id_token');
  if (!idToken) throw new GoogleRefusal(answer.get('error') ?? 'no_id_token');
  return idToken;
}

/** Does all the waiting beforehand, because a browser only opens a window straight from a tap. */
export async function prepareAttempt(info: ServerInfo, clientId: string): Promise<Attempt> {
  const { issuer } = info.google;
  const [{ nonce, expiresInSeconds }, endpoints] = await Promise.all([
    call('createNonce', {}, { quiet: true }),
    issuer === GOOGLE_ISSUER ? GOOGLE_ENDPOINTS : fetchDiscoveryAsync(issuer),
  ]);
  const onIos = Platform.OS === 'ios';
  const request = new AuthRequest({
    clientId,
    redirectUri: onIos
      ? `${Constants.expoConfig?.ios?.bundleIdentifier}:${OAUTH_RETURN_PATH}`
      : serverUrl(OAUTH_RETURN_PATH),
    responseType: onIos ? ResponseType.Code : ResponseType.IdToken,
    state: (Platform.OS === 'android' ? ANDROID_STATE : '') + randomId(),
    usePKCE: onIos,
    // The name and picture start the profile. The email address is never asked for.
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce, hl: usePreferences.getState().language },
  });
  await request.makeAuthUrlAsync(endpoints);

  const prompt = () =>
    Platform.OS === 'android' ? promptOnAndroid(request, endpoints) : request.promptAsync(endpoints);
  return {
    freshUntil: Date.now() + (expiresInSeconds * 1000) / 3,
    askGoogle: async () => idTokenFrom(await prompt(), request, endpoints),
  };
}
