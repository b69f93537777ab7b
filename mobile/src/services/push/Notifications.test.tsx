import { act, render } from '@testing-library/react-native';
import { showToast } from '@/shared/ui';
import { setPreferences } from '@/store/preferences';
import { useServerInfo } from '../api';
import { Notifications } from './Notifications';

jest.mock('../api', () => ({ useServerInfo: jest.fn() }));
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

test('production fires none', () => {
  start('production');
  expect(showToast).not.toHaveBeenCalled();
});
