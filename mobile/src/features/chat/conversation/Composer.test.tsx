import { MAX_MESSAGE_LENGTH } from '@marketplace/contract';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Overlays } from '@/shared/ui';
import { useOutbox } from '@/store/outbox';
import { Composer } from './Composer';

jest.mock('expo-image-picker');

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
