import * as SecureStore from 'expo-secure-store';

const vault = (key: string) => ({
  // After a restore from an Android backup the entry is there and its key is not, which throws.
  read: () => SecureStore.getItemAsync(key).catch(() => null),
  write: (token: string) =>
    SecureStore.setItemAsync(key, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(key),
});

export const tokenVault = vault('session.token');
/** Sessions that were signed out here, until the server has been told. */
export const signOutVault = vault('session.unended');
