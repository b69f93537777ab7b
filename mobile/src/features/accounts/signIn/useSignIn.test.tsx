import { createHash } from 'node:crypto';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { exchangeCodeAsync } from 'expo-auth-session';
import { addEventListener, useLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { queryClient } from '@/services/api';
import { endSession, useSession } from '@/store/session';
import { member, refusal, serve } from '../../../../test/server';
import { androidReturnLink, isReturnAddress } from './returnAddress';
import { useSignIn } from './useSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  useLinkingURL: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { ios: { bundleIdentifier: 'org.example.market' } } },
  ExecutionEnvironment: {},
}));
jest.mock('@/shared/serverUrl', () => ({ serverUrl: (path) => `https://market.example${path}` }));
jest.mock('./deviceName', () => ({ deviceName: () => 'Test phone' }));

const CLIENTS = {
  issuer: 'https://accounts.google.com',
  webClientId: 'web-client',
  iosClientId: 'ios-client',
};
const SIGNED_IN = [200, { token: 'session', user: member(1) }];

async function openScreen({ google = CLIENTS, mode = 'production', signIn = () => SIGNED_IN } = {}) {
  let nonces = 0;
  const requests = serve(({ line }) => {
    if (line === 'GET /info') return [200, { mode, google }];
    if (line === 'POST /auth/nonce') return [200, { nonce: `nonce-${++nonces}`, expiresInSeconds: 600 }];
    return line === 'POST /auth/google' ? signIn() : [204];
  });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result, unmount } = renderHook(useSignIn, { wrapper });
  const settle = () => waitFor(() => expect(result.current.busyWith).toBeNull(), { timeout: 30_000 });
  const press = async (action = () => result.current.signIn('google')) => {
    act(action);
    await settle();
  };
  const sentTokens = () =>
    requests.filter(({ line }) => line === 'POST /auth/google').map(({ body }) => body.idToken);
  return { result, unmount, press, sentTokens };
}

const asked = (call = 0) =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.calls[call][0]).searchParams);
const stateOf = (url) => new URL(url).searchParams.get('state');
const googleAnswers = (answer) =>
  openAuthSessionAsync.mockImplementation(async (url, back) => ({
    type: 'success',
    url: `${back}${Platform.OS === 'ios' ? '?' : '#'}${new URLSearchParams({ state: stateOf(url), ...answer })}`,
  }));
const APPROVAL = Platform.OS === 'ios' ? { code: 'code' } : { id_token: 'id-token' };

notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(() => {
  jest.clearAllMocks();
  useLinkingURL.mockReturnValue(null);
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
});
afterEach(async () => {
  await act(() => endSession('signOut'));
  queryClient.clear();
});

if (Platform.OS === 'ios') {
  test('iOS asks for a code with PKCE, and trades it with the matching verifier', async () => {
    googleAnswers(APPROVAL);
    const screen = await openScreen();
    await screen.press();
    expect(asked()).toMatchObject({
      client_id: 'ios-client',
      response_type: 'code',
      redirect_uri: 'org.example.market:/oauthredirect',
      nonce: expect.stringMatching(/^nonce-/),
      scope: 'openid profile',
    });
    const verifier = exchangeCodeAsync.mock.calls[0][0].extraParams.code_verifier;
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(asked().code_challenge);
    expect(screen.sentTokens()).toEqual(['id-token']);
    expect(useSession.getState().token).toBe('session');
  });

  test('a failed exchange is shown', async () => {
    googleAnswers(APPROVAL);
    exchangeCodeAsync.mockRejectedValue(new TypeError('Network request failed'));
    const screen = await openScreen();
    await screen.press();
    expect(screen.result.current.failure.cause).toMatch(/didn't finish/);
  });
} else {
  test('Android asks the web client for an ID token, returned to the App Link', async () => {
    googleAnswers(APPROVAL);
    const screen = await openScreen();
    await screen.press();
    expect(asked()).toMatchObject({
      client_id: 'web-client',
      response_type: 'id_token',
      state: expect.stringMatching(/^android\./),
      redirect_uri: 'https://market.example/oauthredirect',
      nonce: expect.stringMatching(/^nonce-/),
    });
    expect(asked().code_challenge).toBeUndefined();
    expect(screen.sentTokens()).toEqual(['id-token']);
  });

  test.each(['https://market.example/oauthredirect#', 'communitymarketplace://oauthredirect?'])(
    'a dismissal does not hide the success that %s brings just after it',
    async (address) => {
      openAuthSessionAsync.mockImplementation(async (url) => {
        const [, listener] = addEventListener.mock.lastCall;
        setTimeout(() => listener({ url: `${address}state=${stateOf(url)}&id_token=late-token` }));
        return { type: 'dismiss' };
      });
      const screen = await openScreen();
      await screen.press();
      expect(screen.sentTokens()).toEqual(['late-token']);
    },
  );

  // The library allows one prompt at a time, and here it outlives the app.
  let releaseLibrary;
  afterEach(() => releaseLibrary?.(new Error('Killed')));

  /** Opens Google's page, loses the app, and starts it again with the address that `answer` makes of the state. */
  async function killedAtGoogle(answer) {
    openAuthSessionAsync.mockReturnValue(new Promise((_, reject) => (releaseLibrary = reject)));
    const killed = await openScreen();
    act(() => killed.result.current.signIn('google'));
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    killed.unmount();
    useLinkingURL.mockReturnValue(answer(asked().state));
    return relaunch();
  }

  async function relaunch() {
    const screen = await openScreen();
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
    return screen;
  }

  test.each(['https://market.example/oauthredirect#', 'communitymarketplace://oauthredirect?'])(
    'an answer that %s brings to a killed app signs in, once',
    async (address) => {
      const screen = await killedAtGoogle((state) => `${address}state=${state}&id_token=kept-token`);
      await waitFor(() => expect(useSession.getState().token).toBe('session'));
      expect(screen.sentTokens()).toEqual(['kept-token']);
      screen.unmount();
      expect((await relaunch()).sentTokens()).toEqual([]);
    },
  );

  test('a killed app shows a refusal with its cause', async () => {
    const { result } = await killedAtGoogle((state) => `/oauthredirect#state=${state}&error=access_denied`);
    await waitFor(() => expect(result.current.failure.cause).toMatch(/didn't allow/));
  });

  test('an answer that this device did not ask for signs nobody in', async () => {
    const screen = await killedAtGoogle(() => '/oauthredirect#state=android.other&id_token=theirs');
    expect(screen.sentTokens()).toEqual([]);
  });
}

test('closing the window is not an error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: Platform.OS === 'ios' ? 'cancel' : 'dismiss' });
  const screen = await openScreen();
  await screen.press();
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
  expect(screen.result.current.failure).toBeNull();
  expect(screen.sentTokens()).toEqual([]);
});

test.each([
  [{ error: 'access_denied' }, /didn't allow/],
  [{ error: 'admin_policy_enforced' }, /admin_policy_enforced/],
  [{ ...APPROVAL, state: 'another attempt' }, /state_mismatch/],
])('the answer %j is shown with its cause and never reaches the server', async (answer, cause) => {
  googleAnswers(answer);
  const screen = await openScreen();
  await screen.press();
  expect(screen.result.current.failure.cause).toMatch(cause);
  expect(screen.sentTokens()).toEqual([]);
});

test("the server's refusal is shown, and Retry starts over with a new nonce and state", async () => {
  googleAnswers(APPROVAL);
  const screen = await openScreen({
    signIn: jest.fn(() => SIGNED_IN).mockReturnValueOnce(refusal(401, 'That sign-in has expired')),
  });
  await screen.press();
  expect(screen.result.current.failure.cause).toBe('That sign-in has expired');
  await screen.press(screen.result.current.failure.retry);
  expect(asked(1).nonce).not.toBe(asked(0).nonce);
  expect(asked(1).state).not.toBe(asked(0).state);
  expect(useSession.getState().token).toBe('session');
});

test('production without a client ID says so, and never tries the stand-in', async () => {
  const screen = await openScreen({ google: { ...CLIENTS, webClientId: null, iosClientId: null } });
  await screen.press();
  expect(screen.result.current.failure.cause).toMatch(/isn't set up/);
  expect(screen.sentTokens()).toEqual([]);
});

test('only the return address is kept from the router', () => {
  expect(['org.example.market:/oauthredirect?code=1', '/oauthredirect'].every(isReturnAddress)).toBe(true);
  expect(
    ['https://market.example/listing/oauthredirect', '/market?q=/oauthredirect'].some(isReturnAddress),
  ).toBe(false);
});

test("nothing in Google's answer can point the return link at another app", () => {
  expect(androidReturnLink('state=1#Intent;package=evil;end', 'org.example.market')).toBe(
    'intent://oauthredirect?state=1%23Intent%3Bpackage%3Devil%3Bend#Intent;scheme=communitymarketplace;package=org.example.market;end',
  );
});
