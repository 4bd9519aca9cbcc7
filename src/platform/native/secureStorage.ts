import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from '../storage';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a value without its marker
// belongs to an earlier installation.
const getMarkerKey = (key: string): string => `secureStorageMarker/${key}`;

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
      await deleteItemAsync(key);
      return null;
    }
    return getItemAsync(key);
  },

  async setItem(key, value) {
    await setItemAsync(key, value);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: (key) => deleteItemAsync(key),
};
