import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { queryClient } from '@/services/api';
import { requestLocation } from '@/services/location';
import { Overlays } from '@/shared/ui';
import { endSession, restoreSession, startSession, useSession } from '@/store/session';
import { member, refusal, serve } from '../../../test/server';
import { SetupScreen } from './SetupScreen';

jest.mock('@/services/location');
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///cache/edited.jpg', width: 640, height: 640 });
  const release = () => undefined;
  const edits = {
    resize: () => edits,
    crop: () => edits,
    renderAsync: async () => ({ saveAsync, release }),
    release,
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => edits } };
});

const NEWCOMER = member(1, {
  displayName: '',
  setupDone: false,
  suggestedName: 'Ana María',
  suggestedPhotoUrl: 'https://lh3.googleusercontent.com/a/ana',
});
const NAME_ALONE = { displayName: 'Ana María', ifUnchanged: { displayName: '' } };
const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/picked.heic', width: 4032, height: 3024 }] };
const photo = (id) => [
  200,
  { id, url: `/${id}`, thumbUrl: `/${id}`, width: 640, height: 640, placeholder: '' },
];

let answers;
let requests;
const sent = (line) => requests.filter((request) => request.line === line);
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function press(name) {
  await settle();
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

const open = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <SetupScreen />
      <Overlays />
    </QueryClientProvider>,
  );

async function save() {
  await press('Save');
  await waitFor(() => expect(useSession.getState().me.setupDone).toBe(true));
  return sent('PATCH /me').at(-1).body;
}

async function pickAndCrop() {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  await press('Add a photo');
  await press('Choose from library');
  await press('Use photo');
  await screen.findByRole('button', { name: 'Change photo' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  answers = {
    'PATCH /me': ({ body }) => [200, { ...NEWCOMER, ...body, setupDone: true }],
    'POST /photos': () => photo('uploaded'),
    'POST /me/google-photo': () => photo('from-google'),
    'GET /me/profile-reward': () => [200, { points: 20 }],
  };
  requests = serve((request) => (answers[request.line] ?? (() => [200, { items: [] }]))(request));
  await startSession('token', NEWCOMER);
});

afterEach(async () => {
  queryClient.clear();
  await endSession('signOut');
  await AsyncStorage.clear();
});

test('Save alone finishes setup with the name from Google, and copies no picture', async () => {
  open();
  expect(await save()).toEqual(NAME_ALONE);
  expect(sent('POST /me/google-photo')).toEqual([]);
});

test('the Google picture is copied once chosen, and Save waits for the copy', async () => {
  open();
  await press('Use my Google photo');
  expect((await save()).photoId).toBe('from-google');
});

test('killed while the picker is open, setup resumes with the text and the picked photo', async () => {
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => undefined));
  open();
  fireEvent.changeText(screen.getByLabelText('Bio'), 'Typed before the picker');
  await press('Add a photo');
  await press('Choose from library');
  screen.unmount();

  await restoreSession();
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKED);
  open();
  await press('Use photo');
  await screen.findByRole('button', { name: 'Change photo' });
  expect(await save()).toMatchObject({ bio: 'Typed before the picker', photoId: 'uploaded' });
});

test('a denied camera points to Settings', async () => {
  open();
  await press('Add a photo');
  await press('Take a photo');
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('an upload that hangs holds Save for a moment only', async () => {
  answers['POST /photos'] = () => new Promise(() => undefined);
  open();
  await pickAndCrop();
  await press('Save');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(sent('PATCH /me').map(({ body }) => body)).toEqual([NAME_ALONE]);
});

test('a photo that the server has swept is sent again', async () => {
  const accept = answers['PATCH /me'];
  answers['PATCH /me'] = () => refusal(400, 'Check the fields', { photoId: 'Upload this photo again' });
  open();
  await pickAndCrop();
  await press('Save');
  await screen.findByText(/being sent again/);

  answers['PATCH /me'] = accept;
  expect((await save()).photoId).toBe('uploaded');
  expect(sent('POST /photos')).toHaveLength(2);
});

test("the server's refusal stands beside its field, and the text stays", async () => {
  answers['PATCH /me'] = () => refusal(400, 'Check the fields', { bio: 'Not this bio' });
  open();
  fireEvent.changeText(screen.getByLabelText('Bio'), 'Kept');
  await press('Save');
  expect(await screen.findByHintText('Not this bio')).toHaveDisplayValue('Kept');
});

test.each([
  ['denied', /not allowed for this app/],
  ['off', /switched off/],
  ['noFix', /couldn't find where you are/],
])('location that is %s falls back to the typed city', async (failure, message) => {
  requestLocation.mockResolvedValue({ position: null, failure });
  open();
  fireEvent.changeText(screen.getByLabelText('City'), 'Porto');
  await press('Use my location');
  await screen.findByText(message);
  expect(await save()).toMatchObject({ city: 'Porto', geo: null });
});

test('a late fix does not overwrite a city typed meanwhile', async () => {
  let arrive;
  requestLocation.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  open();
  await press('Use my location');
  fireEvent.changeText(screen.getByLabelText('City'), 'Braga');
  await act(async () => arrive({ position: { lat: 41.16, lng: -8.63 } }));
  expect(await save()).toMatchObject({ city: 'Braga', geo: null });
});
