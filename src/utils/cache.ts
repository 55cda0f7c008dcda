import type {KeyValueCache} from '../services/types';

const ACCOUNT_KEY_PREFIX = 'account:';

/** Returns a key whose entry is deleted when the session ends or expires. */
export function getAccountCacheKey(name: string): string {
  return ACCOUNT_KEY_PREFIX + name;
}

export async function clearAccountCache(cache: KeyValueCache): Promise<void> {
  const keys = await cache.getAllKeys();
  const accountKeys = keys.filter(key => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(accountKeys.map(key => cache.removeItem(key)));
}

/** Resolves to null for an entry that is missing or unreadable. */
export async function readCachedValue<Value>(
  cache: KeyValueCache,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await cache.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

/** Never rejects: with full or blocked storage the app keeps working from memory. */
export async function writeCachedValue(
  cache: KeyValueCache,
  key: string,
  value: unknown,
): Promise<void> {
  try {
    await cache.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Failed to write cache key "${key}"`, error);
  }
}
