import type { TokenStore } from '@/adapters/tokenStore';

import { CREDENTIALS_STORAGE_KEY } from '../settings';

export const tokenStore: TokenStore = {
  load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_STORAGE_KEY) ?? 'null'),
  save: async (credentials) =>
    localStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(CREDENTIALS_STORAGE_KEY),
};
