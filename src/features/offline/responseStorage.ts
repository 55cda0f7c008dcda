import type {KeyValueCache} from '../../services/types';
import {getAccountCacheKey, readCachedValue, writeCachedValue} from '../../utils/cache';
import {catalogApi} from '../catalog/api';
import {eventsApi} from '../events/api';
import {myEventsApi} from '../myEvents/api';
import {profilesApi} from '../profiles/api';

/** Increase it when a screen can no longer render a response that an earlier release saved. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 90 * 24 * 3_600_000;
const MAX_DETAIL_COUNT = 50;

const DETAIL_KEY_PREFIX = getAccountCacheKey('detail:');

const KEY_PREFIXES_BY_ENDPOINT: Record<string, string | undefined> = {
  [eventsApi.endpoints.getEvent.name]: DETAIL_KEY_PREFIX,
  [profilesApi.endpoints.getProfile.name]: DETAIL_KEY_PREFIX,
  [myEventsApi.endpoints.listMyEvents.name]: getAccountCacheKey('list:'),
  [catalogApi.endpoints.listStyles.name]: 'catalog:',
};

type SavedResponse = {
  data: unknown;
  /** When the server sent `data`, as a Unix timestamp in milliseconds. */
  savedAt: number;
  /** The account that received `data`, or null for a guest. */
  accountId: string | null;
};

/** Returns undefined for an endpoint whose responses are not saved. */
export function getStorageKey(endpointName: string, queryCacheKey: string): string | undefined {
  const prefix = KEY_PREFIXES_BY_ENDPOINT[endpointName];
  return prefix && prefix + queryCacheKey;
}

/** Resolves to null for a response that is missing, corrupt, too old or in another format. */
export async function loadResponse(cache: KeyValueCache, key: string) {
  const response = await readCachedValue<SavedResponse & {version: number}>(cache, key);
  const isUsable =
    response?.version === FORMAT_VERSION && Date.now() - response.savedAt < MAX_AGE_MS;
  return isUsable ? response : null;
}

export async function saveResponse(cache: KeyValueCache, key: string, response: SavedResponse) {
  await writeCachedValue(cache, key, {...response, version: FORMAT_VERSION});
  if (key.startsWith(DETAIL_KEY_PREFIX)) {
    await evictOldestDetails(cache);
  }
}

async function evictOldestDetails(cache: KeyValueCache) {
  const keys = (await cache.getAllKeys()).filter(key => key.startsWith(DETAIL_KEY_PREFIX));
  if (keys.length <= MAX_DETAIL_COUNT) {
    return;
  }
  const details = await Promise.all(
    keys.map(async key => ({key, savedAt: (await loadResponse(cache, key))?.savedAt ?? 0})),
  );
  details.sort((first, second) => second.savedAt - first.savedAt);
  await Promise.all(details.slice(MAX_DETAIL_COUNT).map(({key}) => cache.removeItem(key)));
}
