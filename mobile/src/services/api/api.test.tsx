import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createAccountStore } from '@/store/accountStore';
import { useConnection } from '@/store/connection';
import { setPreferences } from '@/store/preferences';
import { endSession, startSession, useSession } from '@/store/session';
import { member, refusal, serve } from '../../../test/server';
import {
  call,
  checkConnection,
  pagesKey,
  queryClient,
  queryKey,
  saveQueriesPerAccount,
  signOut,
  useApiPages,
} from '.';

const PATIENT = { timeout: 30_000 };
const failureOf = (promise) =>
  promise.then(
    () => Promise.reject(new Error('It did not fail')),
    (error) => error,
  );
const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

beforeAll(saveQueriesPerAccount);
beforeEach(() => startSession('token-1', member(1)));
afterEach(async () => {
  await act(() => endSession('signOut'));
  await AsyncStorage.clear();
  useConnection.setState({ online: true });
  setPreferences({ language: 'en' });
});

test('a call carries the token, the language and a rounded position; a public one has no token', async () => {
  const requests = serve(() => [200, {}]);
  setPreferences({ language: 'es' });
  await call('findNearestCity', {}, { near: { lat: 38.722252, lng: -9.139337 } });
  await call('getServerInfo');
  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer token-1',
    'accept-language': 'es',
    'x-near': '38.72,-9.14',
  });
  expect(requests[1].headers.authorization).toBeUndefined();
});

test("a refusal keeps the server's message and fields, and is no outage", async () => {
  serve(() => refusal(422, 'Check the form', { displayName: 'Too short' }));
  expect(await failureOf(call('updateMe', { body: {} }))).toMatchObject({
    message: 'Check the form',
    fields: { displayName: 'Too short' },
    unreachable: false,
  });
  expect(useConnection.getState().online).toBe(true);
});

test('a creating call keeps its key until it gets a definite answer', async () => {
  const answers = [undefined, [502, '<html>'], [201, {}], refusal(422, 'No'), [201, {}]];
  const requests = serve(() => answers.shift());
  for (let tries = 0; tries < 5; tries++)
    await call('createListing', { body: {} }, { quiet: true }).catch(() => {});
  const keys = requests.map(({ headers }) => headers['idempotency-key']);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 0, 3, 4]);
});

test('the app is offline only when the health check fails too, and never because of a quiet call', async () => {
  const requests = serve(() => undefined);
  await failureOf(call('getMe', {}, { quiet: true }));
  expect(requests).toHaveLength(1);

  serve(({ line }) => (line === 'GET /health' ? [204] : undefined));
  expect((await failureOf(call('getMe'))).unreachable).toBe(true);
  await checkConnection();
  expect(useConnection.getState().online).toBe(true);

  serve(({ line }) => (line === 'GET /health' ? [200, '<html>Log in to this Wi-Fi'] : undefined));
  await failureOf(call('getMe'));
  await waitFor(() => expect(useConnection.getState().online).toBe(false), PATIENT);
  expect(useSession.getState().token).toBe('token-1');
});

test('a 401 ends the session', async () => {
  serve(() => refusal(401, 'Sign in again'));
  await failureOf(call('getMe'));
  expect(useSession.getState()).toMatchObject({ token: null, ended: { by: 'expiry' } });
});

test.each([[[200, member(1)]], [refusal(401, 'Sign in again')]])(
  'a late answer for the previous account does nothing to the next',
  async (answer) => {
    serve(async () => {
      await endSession('signOut');
      await startSession('token-2', member(2));
      return answer;
    });
    expect((await failureOf(call('getMe'))).code).toBe('cancelled');
    expect(useSession.getState().token).toBe('token-2');
  },
);

test('a paged list follows its cursor, and starts over when the device moves', async () => {
  const requests = serve(({ query }) => [
    200,
    query.cursor ? { items: ['b'], nextCursor: null } : { items: ['a'], nextCursor: 'next' },
  ]);
  const { result, rerender, unmount } = renderHook(
    ({ near }) => useApiPages('listBlocked', { query: {} }, { near }),
    {
      wrapper,
      initialProps: { near: null },
    },
  );
  await waitFor(() => expect(result.current.items).toEqual(['a']), PATIENT);
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.items).toEqual(['a', 'b']), PATIENT);
  rerender({ near: { lat: 1, lng: 2 } });
  await waitFor(() => expect(requests[3]?.headers['x-near']).toBe('1,2'), PATIENT);
  unmount();
});

test('the first pages of allowed lists are saved for their own account, and nothing else is', async () => {
  const page = (number) => ({ items: [number], nextCursor: String(number) });
  queryClient.setQueryData(pagesKey('listListings'), {
    pages: [1, 2, 3].map(page),
    pageParams: [null, '1', '2'],
  });
  queryClient.setQueryData(queryKey('listDevices'), page(1));
  queryClient.setQueryData(queryKey('getListing'), 'x'.repeat(600_000));
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('queries'), PATIENT);

  await endSession('expiry');
  await startSession('token-2', member(2));
  expect(queryClient.getQueryCache().getAll()).toEqual([]);

  await endSession('signOut');
  await startSession('token-1', member(1));
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => state),
  ).toMatchObject([{ data: { pages: [page(1), page(2)] }, isInvalidated: true }]);
});

test('Sign out erases drafts even when the server has already ended the session', async () => {
  const useDraft = createAccountStore('draft', () => ({ text: '' }));
  useDraft.setState({ text: 'half a listing' });
  serve(() => refusal(401, 'Sign in again'));
  await signOut();
  expect(useSession.getState()).toMatchObject({ me: null, ended: { by: 'signOut' } });

  await startSession('token-2', member(1));
  expect(useDraft.getState().text).toBe('');
});
