import { act, render } from '@testing-library/react-native';
import { showToast } from '@/shared/ui';
import { setPreferences } from '@/store/preferences';
import { call, useServerInfo } from '../api';
import { emitFrame } from '../socket/frames';
import { Notifications } from './Notifications';

jest.mock('../api', () => ({ useServerInfo: jest.fn(), call: jest.fn(async () => undefined) }));
jest.mock('expo-router', () => ({ usePathname: () => '/chat/open' }));
jest.mock('@/shared/ui', () => ({ showToast: jest.fn() }));

const HOUR = 60 * 60 * 1000;

function start(mode) {
  jest.useFakeTimers();
  showToast.mockClear();
  useServerInfo.mockReturnValue({ mode });
  setPreferences({ notifications: true });
  render(<Notifications />);
  jest.advanceTimersByTime(HOUR);
}

test('local mode fires notifications marked as simulated, until the preference is turned off', () => {
  start('local');
  expect(showToast.mock.calls.map(([, { title }]) => title)).toEqual(Array(2).fill('Simulated notification'));
  act(() => setPreferences({ notifications: false }));
  jest.advanceTimersByTime(HOUR);
  expect(showToast).toHaveBeenCalledTimes(2);
});

test("the server's notices show on their own device alone, and switching off withdraws the token", () => {
  start('local');
  showToast.mockClear();
  const { token } = call.mock.lastCall[1].body;
  const push = (to, body, conversationId) =>
    emitFrame({ type: 'push', token: to, notice: { title: 'News', body, conversationId } });
  push(token, 'Shown', 'other');
  push(token, 'In the open chat', 'open');
  push('another device', 'Not ours');
  act(() => setPreferences({ notifications: false }));
  push(token, 'Too late');
  expect(showToast.mock.calls.map(([body]) => body)).toEqual(['Shown']);
  expect(call.mock.lastCall.slice(0, 2)).toEqual(['setPushToken', { body: { token: null } }]);
});

test('production fires none', () => {
  start('production');
  expect(showToast).not.toHaveBeenCalled();
});
