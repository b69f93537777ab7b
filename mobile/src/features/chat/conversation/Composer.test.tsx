import { MAX_MESSAGE_LENGTH } from '@marketplace/contract';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Overlays } from '@/shared/ui';
import { useOutbox } from '@/store/outbox';
import { Composer } from './Composer';

jest.mock('expo-image-picker');
// As in a browser, where a picture is kept as its own bytes.
jest.mock('@/shared/photos/keepAcrossReload', () => ({
  keepAcrossReload: async (photo) => ({ ...photo, uri: 'data:'.padEnd(2_000_000, 'A') }),
}));

const show = () =>
  render(
    <>
      <Composer conversationId="c" />
      <Overlays />
    </>,
  );

test('a message that is too long stays in the field, with the reason', async () => {
  show();
  const text = 'x'.repeat(MAX_MESSAGE_LENGTH + 1);
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('Use at most 4000 characters')).toBeTruthy();
  expect(screen.getByLabelText('Message').props.value).toBe(text);
  expect(useOutbox.getState().messages).toEqual([]);
});

test('with the camera denied, the member is pointed to Settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  show();
  fireEvent.press(screen.getByLabelText('Send a photo'));
  fireEvent.press(await screen.findByText('Take a photo', {}, { timeout: 20_000 }));
  expect(await screen.findByText('Open Settings', {}, { timeout: 20_000 })).toBeTruthy();
});

test('large pictures all wait in the outbox, which stays small enough for a browser to save', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'blob:1', width: 9, height: 9 }] });
  for (const count of [1, 2, 3]) {
    const { unmount } = show();
    fireEvent.press(screen.getByLabelText('Send a photo'));
    fireEvent.press(await screen.findByText('Take a photo', {}, { timeout: 20_000 }));
    await waitFor(() => expect(useOutbox.getState().messages.length).toBe(count), { timeout: 20_000 });
    unmount();
  }
  const { messages } = useOutbox.getState();
  expect(messages.map(({ file }) => file.uri.startsWith('data:'))).toEqual([true, false, false]);
});
