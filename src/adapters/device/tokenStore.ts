import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/adapters/tokenStore';

const STORAGE_KEY = 'marquee.credentials';

// Background fetch reads the token while the device is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORE_OPTIONS);
    return json ? JSON.parse(json) : null;
  },
  save: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), STORE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS),
};
