import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform } from 'react-native';
import { confirm, Overlays, Sheet, showMenu } from '..';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
beforeEach(() => jest.useFakeTimers());

/** One finger, as React Native's responders are told of it. */
function swipe(distance, ms) {
  const touch = (y, at) => ({
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: at,
      touchBank: [{ touchActive: true, currentTimeStamp: at, currentPageY: y, previousPageY: 0 }],
    },
  });
  const { onResponderGrant, onResponderMove, onResponderRelease } = screen.getByTestId('sheet-grip').props;
  act(() => {
    onResponderGrant(touch(0, 0));
    onResponderMove(touch(distance, ms));
    onResponderRelease(touch(distance, ms));
  });
}

test.each([
  ['a long pull closes', 150, 900, 1],
  ['a flick closes', 40, 30, 1],
  ['a short, slow pull does not close', 40, 900, 0],
  ['a push upwards does not close', -150, 30, 0],
])('%s a sheet', (_, distance, ms, closings) => {
  const onClose = jest.fn();
  render(<Sheet title="Filters" onClose={onClose} />);
  swipe(distance, ms);
  expect(onClose).toHaveBeenCalledTimes(closings);
});

test("Android's Back and VoiceOver's escape close a dialog, a menu and a sheet from the top down", async () => {
  const onClose = jest.fn();
  render(
    <>
      <Sheet title="Filters" onClose={onClose} />
      <Overlays />
    </>,
  );
  act(() => showMenu({ title: 'More', actions: [] }));
  let agreed;
  act(() => void (agreed = confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  const shown = () => ['Filters', 'More', 'Sure?'].filter((title) => screen.queryByText(title));
  // Each layer is a window of its own on Android, and the system gives Back to the newest.
  const back = () =>
    Platform.OS === 'android'
      ? fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose')
      : fireEvent(screen.getByText(shown().at(-1)), 'accessibilityEscape');

  back();
  expect(await agreed).toBe(false);
  expect(shown()).toEqual(['Filters', 'More']);
  back();
  expect(shown()).toEqual(['Filters']);
  expect(onClose).not.toHaveBeenCalled();
  back();
  expect(onClose).toHaveBeenCalledTimes(1);
});
