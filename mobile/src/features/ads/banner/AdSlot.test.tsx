import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router, useIsFocused } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Linking } from 'react-native';
import { ApiError, call } from '@/services/api';
import { useConnection } from '@/store/connection';
import { AdEventSender } from '../counting/AdEventSender';
import { queueAdEvent, useAdEvents } from '../counting/eventQueue';
import { AdFeed } from '../feed/AdFeed';
import { AdSlot } from './AdSlot';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'dismiss' })) }));
jest.mock('@/services/api', () => ({ ...jest.requireActual('@/services/api'), call: jest.fn() }));

const BAKERY = {
  id: 'bakery',
  versionId: 'first',
  token: 'one',
  advertiser: 'Corner Bakery',
  text: 'Warm bread',
  altText: 'A loaf',
  imageUrl: '/api/photos/loaf/full',
  link: 'https://bakery.example/?a=1&b=2#c',
  reasons: [],
  showForMs: 600_000,
};

const appStateListeners = new Set();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const waiting = () => useAdEvents.getState().waiting.map(({ kind }) => kind);
const batches = () =>
  call.mock.calls.filter(([name]) => name === 'sendAdEvents').map(([, { body }]) => body.events);
const loadPicture = () => act(() => screen.UNSAFE_getByType(Image).props.onLoad());

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

async function showBanner(ad = BAKERY) {
  call.mockResolvedValueOnce({ items: [ad] });
  const feed = new AdFeed();
  feed.want({ near: null, lastSlot: 1 });
  await wait(0);
  feed.moveTo({ firstBelow: 2, inView: [1] });
  render(<AdSlot feed={feed} slot={1} />);
  return feed;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  call.mockReset();
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = 'active';
  useIsFocused.mockReturnValue(true);
  useAdEvents.setState({ waiting: [] });
  useConnection.setState({ online: true });
});

describe('a view', () => {
  it('needs the picture and a whole second', async () => {
    await showBanner();
    await wait(5000);
    loadPicture();
    await wait(999);
    expect(waiting()).toEqual([]);
    await wait(1);
    expect(waiting()).toEqual(['view']);
  });

  it.each(['background', 'inactive'])('starts its second again after the app was %s', async (state) => {
    await showBanner();
    loadPicture();
    await wait(900);
    setAppState(state);
    await wait(5000);
    setAppState('active');
    await wait(900);
    expect(waiting()).toEqual([]);
    await wait(100);
    expect(waiting()).toEqual(['view']);
  });

  it('is not counted for an ad that ends first, whose place is kept', async () => {
    await showBanner({ ...BAKERY, showForMs: 500 });
    loadPicture();
    await wait(500);
    await wait(5000);
    expect(waiting()).toEqual([]);
    expect(screen.getByText('This ad is no longer available')).toBeTruthy();
  });
});

describe('a recall', () => {
  it('is asked about until the server answers', async () => {
    const feed = await showBanner();
    call.mockRejectedValueOnce(new ApiError(503, 'unavailable', '')).mockResolvedValueOnce({ items: [] });
    feed.check();
    await wait(3000);
    expect(screen.getByText('This ad is no longer available')).toBeTruthy();
  });

  it('reaches an ad that was on its way to the device', async () => {
    call.mockResolvedValueOnce({ items: [BAKERY] }).mockResolvedValue({ items: [] });
    const feed = new AdFeed();
    feed.want({ near: null, lastSlot: 1 });
    feed.check();
    await wait(0);
    expect(call.mock.calls[1].slice(0, 2)).toEqual(['checkBanners', { body: { versionIds: ['first'] } }]);
    expect(feed.board.getState().placements.size).toBe(0);
  });
});

describe('a tap', () => {
  it.each(['tel:+431234567', 'mailto:shop@example.org'])('hands %s to the system', async (link) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await showBanner({ ...BAKERY, link });
    fireEvent.press(screen.getByRole('link'));
    expect([openURL.mock.calls, waiting()]).toEqual([[[link]], ['click']]);
  });

  it('opens an https link unchanged in the in-app browser, once for a double tap', async () => {
    await showBanner();
    loadPicture();
    fireEvent.press(screen.getByRole('link'));
    fireEvent.press(screen.getByRole('link'));
    await wait(5000);
    expect(openBrowserAsync.mock.calls).toEqual([[BAKERY.link]]);
    expect(waiting()).toEqual(['click']);
  });

  it('opens a listing in the app', async () => {
    await showBanner({ ...BAKERY, link: '/listing/1' });
    fireEvent.press(screen.getByRole('link'));
    expect(router.push).toHaveBeenCalledWith('/listing/1');
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });
});

describe('waiting events', () => {
  it('go in batches of 100, at once when the app leaves the front', async () => {
    for (let n = 0; n < 130; n++) queueAdEvent(`token${n}`, 'view');
    render(<AdEventSender />);
    setAppState('background');
    await wait(0);
    expect(batches().map((batch) => batch.length)).toEqual([100]);
    await wait(2000);
    expect(batches().map((batch) => batch.length)).toEqual([100, 30]);
    expect(waiting()).toEqual([]);
  });

  it('are all sent, however many waited', async () => {
    for (let n = 0; n < 1200; n++) queueAdEvent(`token${n}`, 'view');
    render(<AdEventSender />);
    await wait(30_000);
    expect(new Set(batches().flatMap((batch) => batch.map(({ token }) => token))).size).toBe(1200);
  });

  it('outlast an outage and say how old they are', async () => {
    call.mockRejectedValueOnce(new ApiError(0, 'unreachable', ''));
    queueAdEvent('one', 'view');
    render(<AdEventSender />);
    await wait(2000);
    act(() => useConnection.setState({ online: false }));
    await wait(60_000);
    act(() => useConnection.setState({ online: true }));
    await wait(2000);
    expect(batches().map(([{ ageMs }]) => ageMs)).toEqual([2000, 64_000]);
    expect(waiting()).toEqual([]);
  });

  it('are dropped only when malformed, so that they block nothing', async () => {
    call.mockRejectedValueOnce(new ApiError(400, 'invalid', ''));
    queueAdEvent('one', 'click');
    render(<AdEventSender />);
    await wait(0);
    expect([batches().length, waiting()]).toEqual([1, []]);
  });
});
