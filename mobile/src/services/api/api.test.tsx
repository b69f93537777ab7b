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
  useApiMutation,
  useApiPages,
} from '.';

const SAVED_KEY = `account.${member(1).id}.queries`;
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

/** A server that loses the first `losses` answers to a change, and says `done` when asked about its key. */
function serveLosing(losses, done, isUp = () => true) {
  const requests = serve(({ line }) => {
    if (!isUp()) return undefined;
    if (line === 'GET /health') return [204];
    if (line === 'POST /attempts/settle') return [200, { done }];
    return losses-- > 0 ? undefined : [201, { id: 'made' }];
  });
  return () => requests.map(({ headers }) => headers['idempotency-key']).filter(Boolean);
}
const create = (options) => call('createListing', { body: {} }, options);

test('a lost answer is fetched again with the same key, and the next call gets a new one', async () => {
  const keys = serveLosing(2, true);
  expect(await create()).toEqual({ id: 'made' });
  await create();
  expect(keys().map((key) => keys().indexOf(key))).toEqual([0, 0, 0, 3]);
});

test('a change waits out an outage to learn its outcome, and is never made late', async () => {
  let up = false;
  const keys = serveLosing(0, false, () => up);
  const failure = failureOf(call('releaseEscrow', { params: { id: 'e' } }));
  await waitFor(() => expect(useConnection.getState().online).toBe(false), PATIENT);
  up = true;
  await checkConnection();
  expect((await failure).code).toBe('not_done');
  expect(keys()).toHaveLength(1);
});

test('a change whose answers are all lost is still reported as done', async () => {
  serveLosing(Infinity, true);
  expect((await failureOf(create())).code).toBe('already_done');
});

test('a creating call of unknown outcome keeps its key, even into the next session', async () => {
  let up = false;
  const keys = serveLosing(0, true, () => up);
  expect((await failureOf(create({ quiet: true }))).code).toBe('unconfirmed');
  await endSession('expiry');
  await startSession('token-2', member(1));
  up = true;
  await create();
  expect(keys()).toEqual([keys()[0], keys()[0]]);
});

test('a mutation ignores a repeat of the request under way, and takes any other', async () => {
  const requests = serve(() => [204]);
  const onSuccess = jest.fn();
  const { result } = renderHook(() => useApiMutation('hideAd', { onSuccess }), { wrapper });
  act(() => ['a', 'a', 'b'].forEach((id) => result.current.mutate({ params: { id } })));
  await waitFor(() => expect(result.current.isSuccess).toBe(true), PATIENT);
  expect(requests.map(({ line }) => line)).toEqual(['PUT /ads/a/hidden', 'PUT /ads/b/hidden']);
  expect(onSuccess).toHaveBeenCalledTimes(2);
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
  await waitFor(async () => expect(await AsyncStorage.getItem(SAVED_KEY)).toContain('listListings'), PATIENT);

  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await endSession('expiry');
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('queries');

  await AsyncStorage.multiSet(saved);
  await startSession('token-2', member(2));
  expect(queryClient.getQueryCache().getAll()).toEqual([]);

  await endSession('signOut');
  await startSession('token-1', member(1));
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => state),
  ).toMatchObject([{ data: { pages: [page(1), page(2)] } }]);
});

test.each([3, 90])('a cold start after %i days still has the saved lists', async (days) => {
  const list = { pages: [{ items: [{ id: 'lamp' }], nextCursor: null }], pageParams: [null] };
  queryClient.setQueryData(pagesKey('listListings'), list);
  await waitFor(async () => expect(await AsyncStorage.getItem(SAVED_KEY)).toContain('lamp'), PATIENT);
  const saved = await AsyncStorage.getItem(SAVED_KEY);
  await endSession('expiry');
  await AsyncStorage.setItem(SAVED_KEY, saved);

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + days * 86_400_000);
  await startSession('token-1', member(1));
  later.mockRestore();
  serve(() => undefined);
  const { result, unmount } = renderHook(() => useApiPages('listListings'), { wrapper });
  expect(result.current.items).toEqual([{ id: 'lamp' }]);
  unmount();
});

test.each(['{"appVersion":"0.1.0","queries":[{"queryKey":["listPeople"]}]}', '{"cut sho'])(
  'the saved answers %s are cleaned away, and the member gets in',
  async (saved) => {
    await endSession('signOut');
    await AsyncStorage.setItem(SAVED_KEY, saved);
    await startSession('token-1', member(1));
    expect(useSession.getState().token).toBe('token-1');
    expect(await AsyncStorage.getItem(SAVED_KEY)).toBeNull();
  },
);

test('Sign out erases drafts even when the server has already ended the session', async () => {
  const useDraft = createAccountStore('draft', () => ({ text: '' }));
  useDraft.setState({ text: 'half a listing' });
  serve(() => refusal(401, 'Sign in again'));
  await signOut();
  expect(useSession.getState()).toMatchObject({ me: null, ended: { by: 'signOut' } });

  await startSession('token-2', member(1));
  expect(useDraft.getState().text).toBe('');
});
