import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Motion } from './Motion';

const sliding = (progress) => ({ x: 20 * progress, opacity: 1 - progress / 2 });
const slider = (props) => <Motion testID="view" pose={sliding} ms={200} {...props} />;
const shown = () => getAnimatedStyle(screen.getByTestId('view'));
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('moves through its poses, and back when asked', () => {
  render(slider());
  pass(100);
  expect(shown().transform[0].translateX).toBeGreaterThan(5);
  expect(shown().transform[0].translateX).toBeLessThan(15);
  pass(200);
  expect(shown()).toMatchObject({ opacity: 0.5, transform: [{ translateX: 20 }, {}, {}, { scale: 1 }] });

  screen.rerender(slider({ to: 0 }));
  pass(300);
  expect(shown().transform[0].translateX).toBe(0);
});
