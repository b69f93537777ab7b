import { me } from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import firstRelease from '../../../server/test/upgrade/format1/device.json';
import { member } from '../../test/server';
import { createAccountStore } from './accountStore';
import { endSession, restoreSession, setMe, startSession, useSession } from './session';

const useDraft = createAccountStore('draft', () => ({ text: '' }));
const relaunch = () => {
  useSession.setState(useSession.getInitialState());
  return restoreSession();
};

afterEach(async () => {
  await endSession('signOut');
  await AsyncStorage.clear();
});

test('the token lives in the keychain only, and a launch needs no server', async () => {
  await startSession('secret', member(1));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret',
  );
  await relaunch();
  expect(useSession.getState()).toMatchObject({ token: 'secret', me: member(1) });
});

test('a record saved by an older version of the app keeps the member signed in', async () => {
  await startSession('secret', member(1, { personalisedAds: undefined }));
  await relaunch();
  expect(useSession.getState().token).toBe('secret');
});

test("the first release's record opens with every field of today's, so that its profile can be saved", async () => {
  await startSession('secret', JSON.parse(firstRelease['session.me']));
  await relaunch();
  expect(me.parse(useSession.getState().me)).toMatchObject(JSON.parse(firstRelease['session.me']));
});

test('a token that outlived an uninstall is erased', async () => {
  await startSession('secret', member(1));
  await AsyncStorage.clear();
  await relaunch();
  expect(useSession.getState().token).toBeNull();
  expect(await SecureStore.getItemAsync('session.token')).toBeNull();
});

test('a keychain that cannot be read means signed out, not a crash', async () => {
  await startSession('secret', member(1));
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await relaunch();
  expect(useSession.getState().me).toBeNull();
});

test('a draft outlives an expired session, and the next account never sees it', async () => {
  await startSession('a', member(1));
  useDraft.setState({ text: 'half a listing' });
  await endSession('expiry');
  await startSession('b', member(2));
  expect(useDraft.getState().text).toBe('');
  await endSession('signOut');
  await startSession('a2', member(1));
  expect(useDraft.getState().text).toBe('half a listing');
});

test('Sign out leaves nothing on the device, even after a late write', async () => {
  await startSession('a', member(1));
  useDraft.setState({ text: 'private' });
  await endSession('signOut');
  useDraft.setState({ text: 'late' });
  setMe(member(1));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  await startSession('b', member(2));
  expect(useDraft.getState().text).toBe('');
});

test('a store whose module loads after sign-in has its saved state at once', async () => {
  await startSession('a', member(1));
  useDraft.setState({ text: 'saved' });
  expect(createAccountStore('draft', () => ({ text: '' })).getState().text).toBe('saved');
});
