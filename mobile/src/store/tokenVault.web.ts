import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session.token';

/** Browsers have no keychain. The server's content policy keeps foreign script away from `localStorage`. */
export const tokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  erase: () => AsyncStorage.removeItem(KEY),
};
