import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import PagerView from 'react-native-pager-view';
import { serverUrl } from '@/shared/serverUrl';
import { Overlays } from '@/shared/ui';
import { PhotoPager } from './PhotoPager';
import { shareListing } from './shareListing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn(async () => ({ uri: 'file:///cover.webp' })) }),
}));

const listing = { id: 'abc', title: 'Bike', price: 5000, currency: 'EUR', photos: ['/cover'] };

async function share(choice) {
  render(<Overlays />);
  act(() => shareListing(listing));
  await act(async () => fireEvent.press(screen.getByText(choice)));
}

it('shares a link with the price', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await share('Share link');
  expect(sheet).toHaveBeenCalledWith({
    message: expect.stringContaining(`€50.00\n${serverUrl('/listing/abc')}`),
  });
});

it('shares the cover as a file on the device', async () => {
  await share('Share photo');
  expect(File.downloadFileAsync.mock.calls[0][0]).toBe(serverUrl('/cover'));
  expect(Sharing.shareAsync.mock.calls[0][0]).toBe('file:///cover.webp');
});

it('turns to the photo after the one that was swiped to', () => {
  const photos = ['a', 'b', 'c'].map((id) => ({
    id,
    url: `/${id}`,
    thumbUrl: `/${id}`,
    width: 4,
    height: 3,
  }));
  render(<PhotoPager photos={photos} />);
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPage').mockImplementation();
  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 1 } });
  fireEvent.press(screen.getByLabelText('Next photo'));
  expect(setPage).toHaveBeenCalledWith(2);
});
