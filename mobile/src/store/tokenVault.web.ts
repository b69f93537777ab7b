import AsyncStorage from '@react-native-async-storage/async-storage';

/** Browsers have no keychain. The server's content policy keeps foreign script away from `localStorage`. */
const vault = (key: string) => ({
  read: () => AsyncStorage.getItem(key),
  write: (token: string) => AsyncStorage.setItem(key, token),
  erase: () => AsyncStorage.removeItem(key),
});

export const tokenVault = vault('session.token');
/** Sessions that were signed out here, until the server has been told. */
export const signOutVault = vault('session.unended');
