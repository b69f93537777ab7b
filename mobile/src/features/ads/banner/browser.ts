import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

/** The in-app browser takes only web addresses, so the system dials and writes. */
export const openInBrowser = (url: string): Promise<unknown> =>
  url.startsWith('https:') ? openBrowserAsync(url) : Linking.openURL(url);
