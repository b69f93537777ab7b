import { openBrowserAsync } from 'expo-web-browser';

export const openInBrowser = (url: string): Promise<unknown> => openBrowserAsync(url);
