import * as SecureStore from 'expo-secure-store';

export const secretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Only a browser has other tabs. */
export function onStoredElsewhere() {}
