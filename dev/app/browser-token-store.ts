import type { TokenStore } from '@/types/token-store';

const TOKEN_KEY = 'ferngate-dev:token';

/** A browser has no keychain for expo-secure-store to use. */
export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
