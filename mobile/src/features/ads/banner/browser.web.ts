import { Linking } from 'react-native';

/** A new tab with no opener. expo-web-browser's pop-up would let the advertiser's page redirect ours. */
export const openInBrowser = (url: string): Promise<unknown> => Linking.openURL(url);
