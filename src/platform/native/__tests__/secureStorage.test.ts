import AsyncStorage from '@react-native-async-storage/async-storage';

import { replaceNativeModules } from '../../../../dev/testing/nativeModules';

const keychain = new Map<string, string>();
replaceNativeModules({
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  },
});

const { nativeSecureStorage } =
  jest.requireActual<typeof import('../secureStorage')>('../secureStorage');

it('reads a value that this installation stored', async () => {
  await nativeSecureStorage.setItem('session', 'token');

  expect(await nativeSecureStorage.getItem('session')).toBe('token');
});

it('removes a value that an earlier installation left in the keychain', async () => {
  await nativeSecureStorage.setItem('session', 'token');
  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
  expect(keychain.size).toBe(0);
});
