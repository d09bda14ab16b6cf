import * as SecureStore from 'expo-secure-store';

// A refresh token rotates, so a copy restored on another phone would end the session.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** @type {import('./ServicesContext').SecureStorage} */
export const secureStorage = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
