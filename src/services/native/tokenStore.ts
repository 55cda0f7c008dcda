import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../types';
import {cache} from './cache';

const KEYCHAIN_SERVICE = 'app.korak.session';
const INSTALLATION_CACHE_KEY = 'hasStoredToken';

export const tokenStore: TokenStore = {
  async getToken() {
    // iOS keeps keychain items after an uninstall, but not the cache.
    if (!(await cache.getItem(INSTALLATION_CACHE_KEY))) {
      await resetGenericPassword({service: KEYCHAIN_SERVICE});
      return null;
    }
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    // Background fetch reads the token while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, {service: KEYCHAIN_SERVICE, accessible});
    await cache.setItem(INSTALLATION_CACHE_KEY, 'true');
  },

  async clearToken() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
