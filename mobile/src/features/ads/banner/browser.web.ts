import { Linking } from 'react-native';

/** A new tab with no opener. expo-web-browser's pop-up would let the advertiser's page redirect ours. */
export function openInBrowser(url: string): Promise<unknown> {
  if (url.startsWith('https:')) return Linking.openURL(url);
  // A new tab for the phone or the mail program would be left behind, blank.
  return Promise.resolve(window.open(url, '_self'));
}
