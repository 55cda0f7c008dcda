import type {TokenStore} from '../../src/services/types';

const STORAGE_KEY = 'korak.token';

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(STORAGE_KEY),
  setToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEY),
};
