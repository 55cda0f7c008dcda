import {v4 as generateUuid} from 'uuid';
import {getAccountCacheKey, readCachedValue, writeCachedValue} from '../utils/cache';
import type {PushGateway, Services} from './types';

const TOKEN_CACHE_KEY = getAccountCacheKey('pushToken');

type Dependencies = Pick<Services, 'socket' | 'notifier' | 'cache'>;

/** The token is a random id. The server sends to the sockets of the session that registered it. */
export function createSocketPushGateway({socket, notifier, cache}: Dependencies): PushGateway {
  return {
    async getToken() {
      const token = (await readCachedValue<string>(cache, TOKEN_CACHE_KEY)) ?? generateUuid();
      await writeCachedValue(cache, TOKEN_CACHE_KEY, token);
      return token;
    },
    onMessage: listener =>
      socket.onMessage(({type, payload}) => {
        if (type === 'push' && payload) {
          listener(payload);
        }
      }),
    onOpen: notifier.onOpen,
  };
}
