import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { promptSettings } from '@/shared/ui';
import { requestLocation, useDeviceLocation } from './location';

jest.mock('@/shared/ui', () => ({ promptSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const permission = (status, canAskAgain = true) => ({ status, granted: status === 'granted', canAskAgain });
const PORTO = { coords: { latitude: 41.157944, longitude: -8.629105 } };
const ROUNDED = { lat: 41.16, lng: -8.63 };

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(PORTO);
});
afterEach(() => jest.useRealTimers());

test("the button leads straight to the system's prompt, which may be refused", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission('undetermined'));
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce(permission('denied'))
    .mockResolvedValueOnce(permission('granted'));

  expect(await requestLocation()).toEqual({ position: null, failure: 'denied' });
  expect(await requestLocation()).toEqual({ position: ROUNDED });
});

test('a recent position spares a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(PORTO);
  expect(await requestLocation()).toEqual({ position: ROUNDED });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a permission denied for good points to Settings', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission('denied', false));
  expect((await requestLocation()).failure).toBe('denied');
  expect(promptSettings).toHaveBeenCalledWith('location');
});

test('location switched off is told apart from a fix that fails', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect((await requestLocation()).failure).toBe('off');
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unavailable'));
  expect((await requestLocation()).failure).toBe('noFix');
});

test('a fix that hangs is given up', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const request = requestLocation();
  await jest.runAllTimersAsync();
  expect((await request).failure).toBe('noFix');
});

test('a list never prompts, and gets the position once the member allows it elsewhere', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission('undetermined'));
  const { result } = renderHook(useDeviceLocation);
  await waitFor(() => expect(result.current).toEqual({ near: null, failure: 'unasked' }));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await act(requestLocation);
  expect(result.current.near).toEqual(ROUNDED);
});
