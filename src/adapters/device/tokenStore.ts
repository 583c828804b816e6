import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/adapters/tokenStore';

const STORAGE_KEY = 'marquee.credentials';
// The iOS keychain outlives the app and AsyncStorage does not, so a reinstall starts signed out.
const HAS_SIGNED_IN_KEY = 'marquee.hasSignedIn';

// Background fetch reads the token while the device is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async load() {
    if (!(await AsyncStorage.getItem(HAS_SIGNED_IN_KEY))) return null;
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORE_OPTIONS);
    return json ? JSON.parse(json) : null;
  },
  async save(credentials) {
    await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), STORE_OPTIONS);
    await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS),
};
