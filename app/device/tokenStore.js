import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
// The background task must be able to read the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  readToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
