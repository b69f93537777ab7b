import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { Overlays } from '../ui';
import { choosePhotos } from './pickPhotos';

jest.mock('expo-image-picker');
jest.mock('./localPhoto', () => ({ downscale: async ({ uri }) => ({ uri }) }));

function choose(source) {
  const onPicked = jest.fn();
  render(<Overlays />);
  act(() => choosePhotos({ onPicked }));
  fireEvent.press(screen.getByText(source));
  return onPicked;
}

test("a photo comes from the system's picker without the library's permission", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///chosen.jpg' }] });
  const onPicked = choose('Choose from library');
  await waitFor(() => expect(onPicked).toHaveBeenCalledWith([{ uri: 'file:///chosen.jpg' }]));
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("an older Android's refusal to store a photo points to Settings", async () => {
  const refusal = Object.assign(new Error('User rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(refusal);
  const onPicked = choose('Take a photo');
  fireEvent.press(await screen.findByText('Open Settings', {}, { timeout: 20_000 }));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(onPicked).not.toHaveBeenCalled();
});
