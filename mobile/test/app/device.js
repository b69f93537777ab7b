import path from 'node:path';
import { router } from 'expo-router';
import { act, cleanupAsync, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions, Platform } from 'react-native';
import { answers, inFlight } from './network';
import { node } from './realServer';

export const ROUTES = path.join(__dirname, '../../app');
const STEP_MS = 100;
/** Longer than the app's debounces and animations. */
const QUIET_MS = 600;

// What the layout engine would measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 250 }),
}));
// The router's testing library replaces it with a mock that lacks half of it.
jest.dontMock('react-native-reanimated');
jest.mock('@/shell/coveredScreens.css', () => ({}));

jest.useFakeTimers();

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });
AppState.currentState = 'active';
Platform.constants.Model = 'Pixel';

/** Lets the app's time pass until it has stopped calling the server, and at least `ms`. */
export async function settle(ms = QUIET_MS) {
  for (let quiet = 0; quiet < ms; quiet += STEP_MS) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(STEP_MS);
      await new Promise(node.setImmediate);
      if (inFlight.size > 0) quiet = 0;
      await Promise.allSettled(inFlight);
    });
  }
}

/** Opens the whole app at an address, signed in as `account` or as nobody. */
export async function openApp(address, account) {
  // The app reads the server's address as it loads, so it loads once the server has one.
  if (account) await require('@/store/session').startSession(account.token, await account.api('getMe'));
  answers.length = 0;
  const app = renderRouter(ROUTES, { initialUrl: address });
  await settle();
  return app;
}

export async function closeApp() {
  await cleanupAsync();
  await settle(STEP_MS);
  await require('@/store/session').endSession('signOut');
  require('@/services/api').queryClient.clear();
  await require('@react-native-async-storage/async-storage').clear();
}

export async function go(address) {
  act(() => router.navigate(address));
  await settle();
}

export const setLanguage = (language) =>
  act(async () => require('@/store/preferences').setPreferences({ language }));

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

const consoleErrors = [];
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...words) => consoleErrors.push(words.join(' ')));
});
afterEach(() => expect(consoleErrors.splice(0)).toEqual([]));
