import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Android may kill the app while Google's page is open, and starts it again with the answer. The attempt's
 * `state` is kept on the device, so that only the answer to this device's own question signs anyone in.
 */
const STATE_KEY = 'signIn.state';

export const awaitAnswerTo = (state: string) => AsyncStorage.setItem(STATE_KEY, state);

/** Google's answer in a return address, if this device was waiting for it. It is given once. */
export async function takeAwaitedAnswer(address: string): Promise<URLSearchParams | null> {
  const answer = new URLSearchParams(address.split(/[?#]/)[1]);
  const awaited = await AsyncStorage.getItem(STATE_KEY);
  if (!awaited || answer.get('state') !== awaited) return null;
  await stopAwaiting();
  return answer;
}

export const stopAwaiting = () => AsyncStorage.removeItem(STATE_KEY);
