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
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { call } from '@/services/api';
import { randomId } from '@/shared/randomId';
import { serverUrl } from '@/shared/serverUrl';
import { withTimeout } from '@/shared/withTimeout';
import { usePreferences } from '@/store/preferences';
import { awaitAnswerTo, stopAwaiting } from './interrupted';
import { ANDROID_STATE, isReturnAddress } from './returnAddress';
import { watchGoogle } from './watchGoogle';

const GOOGLE_ISSUER = 'https://accounts.google.com';
const GOOGLE_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const LATE_LINK_MS = 1_000;
/** The longest that one step may keep the member waiting. Their own time on Google's page is not limited. */
export const STEP_MS = 14_000;

/** Google's own verdict, under its OAuth error code. */
export class GoogleRefusal extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

interface Visit {
  /** Closes Google's window. */
  signal: AbortSignal;
  onSilence: () => void;
}

/** One try at signing in, with its own nonce and state. */
export interface Attempt {
  /** Until then, enough of the nonce's life is left for a slow visit to Google. */
  freshUntil: number;
  /** Opens Google's window. Resolves with the ID token, or with null when the member closes it. */
  askGoogle: (visit: Visit) => Promise<string | null>;
}

/** Google no longer returns to an Android app's own scheme, so Android signs in as the web does. */
export const clientIdFor = ({ google }: ServerInfo) =>
  Platform.OS === 'ios' ? google.iosClientId : google.webClientId;

/** Not the request's own `promptAsync`, whose lock is never released once a browser's window is closed from here. */
async function openGoogle(request: AuthRequest, url: string): Promise<AuthSessionResult> {
  const result = await openAuthSessionAsync(url, request.redirectUri);
  return result.type === 'success' ? request.parseReturnUrl(result.url) : { type: result.type };
}

/**
 * Android says "dismissed" as soon as the app is in front again, which can be before the link that brought
 * it there arrives. The library also misses the link from the return page's button.
 */
async function promptOnAndroid(request: AuthRequest, page: string) {
  let arrive: (url: string | null) => void = () => undefined;
  const link = new Promise<string | null>((resolve) => (arrive = resolve));
  const listening = addEventListener('url', ({ url }) => isReturnAddress(url) && arrive(url));
  try {
    await awaitAnswerTo(request.state);
    let result = await openGoogle(request, page);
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
  const idToken = exchange
    ? (await withTimeout(STEP_MS, exchangeCodeAsync(exchange, endpoints))).idToken
    : returned;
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
  const page = await request.makeAuthUrlAsync(endpoints);

  async function prompt({ signal, onSilence }: Visit) {
    // Android's tab covers the app, and cannot be closed from here.
    if (Platform.OS === 'android') return promptOnAndroid(request, page);
    const stopWatching = watchGoogle(issuer, endpoints.authorizationEndpoint ?? issuer, onSilence);
    function close() {
      stopWatching();
      dismissAuthSession();
    }
    signal.addEventListener('abort', close);
    try {
      return await openGoogle(request, page);
    } finally {
      stopWatching();
      signal.removeEventListener('abort', close);
    }
  }

  return {
    freshUntil: Date.now() + (expiresInSeconds * 1000) / 3,
    askGoogle: async (visit) => idTokenFrom(await prompt(visit), request, endpoints),
  };
}
