import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, ScrollView } from 'react-native';
import { closeApp, openApp, press, settle, type } from './device';
import { startServer } from './realServer';
import { listForSale, openProgramme, PICTURE, runAd } from './scene';

const mockPhoto = { uri: `file://${PICTURE}`, width: 1024, height: 1024 };

jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-web-browser');
jest.mock('expo-image-manipulator', () => {
  const release = () => undefined;
  const image = { saveAsync: async () => mockPhoto, release };
  const edits = { resize: () => edits, crop: () => edits, renderAsync: async () => image, release };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => edits } };
});

let server, admin;

beforeAll(async () => {
  server = await startServer();
  admin = await server.signIn('admin');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
});

afterAll(() => server.stop());
afterEach(closeApp);

const shownList = () => screen.UNSAFE_getAllByType(ScrollView).findLast(({ props }) => props.refreshControl);

const LIST_SIZE = { x: 0, y: 0, width: 390, height: 700 };

function measureList() {
  for (let view = shownList(); view; view = view.parent) {
    if (view.type === 'View') act(() => view.props.onLayout?.({ nativeEvent: { layout: LIST_SIZE } }));
  }
}

async function scrollTo(y) {
  const contentSize = { width: 390, height: 3000 };
  fireEvent.scroll(shownList(), {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: LIST_SIZE, contentSize },
  });
  await settle();
}

test('a newcomer signs in, and sets up with a picked photo and location denied', async () => {
  const app = await openApp('/');
  expect(app).toHavePathname('/sign-in');
  await press('Continue with Google');
  expect(app).toHavePathname('/setup');

  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [mockPhoto] });
  await press('Add a photo');
  await press('Choose from library');
  await press('Use photo');

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(screen.getByText(/rounded/)).toBeOnTheScreen();
  await press('Use my location');
  expect(screen.getByText(/Location is not allowed/)).toBeOnTheScreen();

  await type('Display name', 'Inês Simões');
  await type('Profession', 'Potter');
  await type('Interests', 'ceramics,');
  await type('City', 'Porto, Portugal');
  await press('Save');
  await settle(5000);
  expect(app).toHavePathname('/');

  const { api } = await server.signIn('member');
  expect(await api('getMe')).toMatchObject({
    displayName: 'Inês Simões',
    photo: { id: expect.any(String) },
    geoFromDevice: false,
    points: 20,
  });
});

test('a banner in Market is counted once it is seen, and again when it is tapped', async () => {
  const ad = await runAd(admin);
  for (let number = 1; number <= 14; number++) await listForSale(admin, `Chair ${number}`);
  const totals = async () => (await admin.api('getAdReport', { params: { id: ad.id } })).totals;

  await openApp('/market', await server.signIn('shopper', { displayName: 'Shopper' }));
  measureList();
  await scrollTo(500);
  const name = new RegExp(ad.advertiser);
  act(() => within(screen.getByRole('link', { name })).UNSAFE_getByType(Image).props.onLoad());
  await settle(4000);
  expect((await totals()).views).toBe(0);

  await scrollTo(1000);
  await settle(4000);
  expect(await totals()).toMatchObject({ views: 1, clicks: 0 });

  openBrowserAsync.mockResolvedValue({ type: 'dismiss' });
  await press(name, 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith(ad.link);
  expect(await totals()).toMatchObject({ views: 1, clicks: 1 });
});

test('a pull on Market brings in what was listed meanwhile', async () => {
  await openApp('/market', await server.signIn('buyer', { displayName: 'Buyer' }));
  await listForSale(admin, 'Walnut stool');
  await settle();
  expect(screen.queryByText(/Walnut stool/)).toBeNull();

  const pull = () => shownList().props.refreshControl.props;
  act(() => void pull().onRefresh());
  expect(pull().refreshing).toBe(true);
  await settle();
  expect(pull().refreshing).toBe(false);
  expect(screen.getByText(/Walnut stool/)).toBeOnTheScreen();
});

test("the system's date picker sets when a programme ends", async () => {
  await openApp('/admin/programmes/new', admin);
  for (const label of ['Title', 'Description', 'Terms']) await type(label, 'Winter makers');

  const end = new Date(new Date().getFullYear() + 1, 5, 15, 18, 30);
  await press(/^End,/);
  if (Platform.OS === 'android') {
    for (const mode of ['date', 'time']) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog.mode).toBe(mode);
      act(() => dialog.onValueChange({}, end));
    }
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, end);
    await press('Done');
  }
  await press('Save');

  const { items } = await admin.api('listAdminProgrammes');
  expect(items.find(({ title }) => title === 'Winter makers').endsAt).toBe(end.toISOString());
});

test("a creator's figures merge with another admin's, and ask before they replace one", async () => {
  const params = { id: (await openProgramme(admin)).id };
  const maker = await server.signIn('maker', { displayName: 'Maker' });
  await maker.api('joinProgramme', { params });
  const memberId = (await maker.api('getMe')).id;
  await openApp(`/admin/programmes/${params.id}`, admin);
  await press(/^Enter figures/);
  await type('Views', '1200');

  const theirs = { metrics: { views: 900, sales: 7, referrals: 0 }, earnings: 4200, currency: 'EUR' };
  await admin.api('setCreatorRecord', { params: { ...params, memberId }, body: theirs });
  const saved = async () => (await admin.api('listProgrammeParticipants', { params })).items[0].record;
  await press('Save');
  expect(await saved()).toEqual(theirs);
  await press('Replace it with mine');
  expect(await saved()).toEqual({ ...theirs, metrics: { ...theirs.metrics, views: 1200 } });
});
