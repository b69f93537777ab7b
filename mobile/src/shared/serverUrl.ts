import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web' && !(__DEV__ && configured)) return window.location.origin;
  if (configured) return new URL(configured).origin;
  if (!__DEV__) throw new Error('This build has no server. Build it with EXPO_PUBLIC_API_URL set.');
  const [metroHost] = (Constants.expoConfig?.hostUri ?? '127.0.0.1').split(':');
  return `http://${metroHost}:${DEVELOPMENT_PORT}`;
}

const origin = findServer();

/** Makes a path on the server, such as a photo's, a whole address. Whole addresses pass unchanged. */
export const serverUrl = (path: string) => (path.startsWith('/') ? origin + path : path);
