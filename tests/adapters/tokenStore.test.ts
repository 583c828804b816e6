import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '@/adapters/device/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

const CREDENTIALS = { token: 'secret', userId: 'maya' };

beforeEach(() => tokenStore.save(CREDENTIALS));

it('loads the saved credentials', async () => {
  expect(await tokenStore.load()).toEqual(CREDENTIALS);
});

it('loads nothing after clear', async () => {
  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

it('ignores a keychain entry left by an earlier installation', async () => {
  await AsyncStorage.clear();

  expect(await tokenStore.load()).toBeNull();
});

it('saves an entry that is readable while the device is locked and stays on this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
