import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { serve } from '../../../test/server';
import { checkConnection } from './reachability';

function moveTo(state) {
  AppState.currentState = state;
  for (const [, onChange] of AppState.addEventListener.mock.calls) onChange(state);
}

const changes = [];
useConnection.subscribe(({ online }) => changes.push(online));

beforeEach(() => {
  moveTo('active');
  useConnection.setState({ online: true });
  changes.length = 0;
});

test('silence while the app is in front is an outage', async () => {
  serve(() => undefined);
  await checkConnection();
  expect(changes).toEqual([false]);
});

test('silence while the app is in the background is none', async () => {
  serve(() => undefined);
  moveTo('background');
  await checkConnection();
  expect(changes).toEqual([]);
});

test.each([
  ['answers', [204], []],
  ['is down', undefined, [false]],
])(
  'a question cut off by a trip to the background is asked again, and the server %s',
  async (_, answer, seen) => {
    const trip = () => ['background', 'active'].forEach(moveTo);
    const requests = serve(jest.fn(() => answer).mockImplementationOnce(trip));
    await checkConnection();
    expect(requests).toHaveLength(2);
    expect(changes).toEqual(seen);
  },
);
