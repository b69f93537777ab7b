import * as SecureStore from 'expo-secure-store';

const KEY = 'session.token';

export const tokenVault = {
  // After a restore from an Android backup the entry is there and its key is not, which throws.
  read: () => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (token: string) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
