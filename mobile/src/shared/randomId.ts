import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from plain-http pages, such as local mode on a LAN. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(30));
  let next = 0;
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => ((bytes[next++] ?? 0) % 16).toString(16));
}
