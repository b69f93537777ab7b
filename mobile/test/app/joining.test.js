import { File } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { closeApp, openApp, press, setLanguage, settle } from './device';
import { startServer } from './realServer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let server, admin;

beforeAll(async () => {
  server = await startServer();
  admin = await server.signIn('admin');
  await admin.api('updateCommunity', { body: { name: 'Riverside', joining: 'approval' } });
  await setLanguage('en');
});

afterAll(() => server.stop());
afterEach(closeApp);

test('an invite link opens sign-in, and admits whoever signs in next', async () => {
  const { id, code } = await admin.api('createInvite', { body: {} });
  await openApp(`/invite/${code}`);
  expect(screen.getByText('Riverside')).toBeOnTheScreen();
  expect(screen.getByText("You're invited. Sign in to join.")).toBeOnTheScreen();
  await press('Continue with Google');
  await press('Save');
  expect(screen.getByText('Next steps')).toBeOnTheScreen();
  expect((await admin.api('getInvite', { params: { id } })).uses).toBe(1);
});

test('an applicant can take their archive, and gets in by themselves once approved', async () => {
  const applicant = await server.signIn('applicant', { displayName: 'Ana' });
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file);
  await openApp('/market', applicant);
  await press('Download my data');
  const [url, file, { headers }] = download.mock.lastCall;
  expect(url).toMatch(/\/api\/me\/export$/);
  expect(headers).toEqual({ authorization: `Bearer ${applicant.token}` });
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'application/zip' }));

  await admin.api('approveApplication', { params: { id: (await applicant.api('getMe')).id } });
  await settle(2900);
  await settle();
  expect(screen).toHavePathname('/market');
});

test('Discover stops waiting for Next steps once the server is out of reach, and for good', async () => {
  const { id } = await (await server.signIn('neighbour', { displayName: 'Nadia' })).api('getMe');
  await admin.api('approveApplication', { params: { id } });
  const requests = require('@/services/api/http').http.interceptors.request;
  const silence = requests.use((call) => (call.url.endsWith('/invites') ? new Promise(() => {}) : call));
  await openApp('/', admin);
  expect(screen.queryByText('Nadia')).toBeNull();

  for (const online of [false, true]) {
    act(() => require('@/store/connection').useConnection.setState({ online }));
    await settle();
    expect(screen.getByText('Nadia')).toBeOnTheScreen();
  }
  requests.eject(silence);
});
