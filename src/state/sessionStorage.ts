import type {User} from '../api/schema';
import type {Services} from '../services/types';
import {
  clearAccountCache,
  getAccountCacheKey,
  readCachedValue,
  writeCachedValue,
} from '../utils/cache';
import {hasAccountLeft, type SessionState} from './sessionSlice';

// The cached user lets the app start signed in without a network.
const USER_CACHE_KEY = getAccountCacheKey('user');

type Storage = Pick<Services, 'tokenStore' | 'cache'>;

export async function loadSession({tokenStore, cache}: Storage): Promise<SessionState> {
  // A keystore entry restored from another device's backup cannot be decrypted.
  const token = await tokenStore.getToken().catch(() => null);
  const user = token ? await readCachedValue<User>(cache, USER_CACHE_KEY) : null;
  return {token, user, accountId: user?.id ?? null};
}

export async function saveUser({cache}: Storage, user: User): Promise<void> {
  await writeCachedValue(cache, USER_CACHE_KEY, user);
}

export async function clearSession({tokenStore, cache}: Storage): Promise<void> {
  await Promise.all([tokenStore.clearToken(), clearAccountCache(cache)]);
}

export async function saveSession(
  storage: Storage,
  previous: SessionState,
  session: SessionState,
): Promise<void> {
  if (!session.token) {
    // Another browser tab may have stored a newer session, which must survive.
    const storedToken = await storage.tokenStore.getToken();
    if (storedToken === null || storedToken === previous.token) {
      await clearSession(storage);
    }
    return;
  }
  if (hasAccountLeft(previous, session)) {
    await clearAccountCache(storage.cache);
  }
  if (session.token !== previous.token) {
    await storage.tokenStore.setToken(session.token);
  }
  if (session.user) {
    await saveUser(storage, session.user);
  }
}
