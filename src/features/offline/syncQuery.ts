import {hasErrorCode, isAccessError} from '../../api/apiError';
import {baseApi} from '../../api/baseApi';
import type {AppThunk} from '../../state/rootReducer';
import {selectAccountId} from '../../state/sessionSlice';
import {responseRestored, selectQueries} from './offlineSlice';
import {getStorageKey, loadResponse, saveResponse} from './responseStorage';

function isRefusal(error: unknown): boolean {
  return isAccessError(error) || hasErrorCode(error, 'unauthenticated');
}

function restoreResponse(queryCacheKey: string, storageKey: string): AppThunk {
  return async (dispatch, getState, {cache}) => {
    const response = await loadResponse(cache, storageKey);
    // The server may have answered, or the account changed, while storage was read.
    const query = selectQueries(getState())[queryCacheKey];
    if (!response || !query || query.data || isRefusal(query.error)) {
      return;
    }
    if (response.accountId !== null && response.accountId !== selectAccountId(getState())) {
      return;
    }
    const entry = {endpointName: query.endpointName, arg: query.originalArgs, value: response.data};
    // With its request state kept, the query does not count as loaded, so it still refetches.
    // The type of `baseApi` has none of the endpoints that features inject.
    dispatch(baseApi.util.upsertQueryEntries([entry as never], {keepRequestState: true}));
    dispatch(responseRestored({queryCacheKey, savedAt: response.savedAt}));
  };
}

/** Saves, deletes or restores the response of a query whose state has changed. */
export function syncQuery(queryCacheKey: string): AppThunk {
  return async (dispatch, getState, {cache}) => {
    const query = selectQueries(getState())[queryCacheKey];
    const storageKey = query?.endpointName && getStorageKey(query.endpointName, queryCacheKey);
    if (!storageKey) {
      return;
    }
    const {status, data, error, fulfilledTimeStamp: savedAt} = query;
    if (status === 'fulfilled' && savedAt) {
      await saveResponse(cache, storageKey, {
        data,
        savedAt,
        accountId: selectAccountId(getState()),
      });
    } else if (isRefusal(error)) {
      await cache.removeItem(storageKey);
    } else if (status === 'pending' && !data) {
      await dispatch(restoreResponse(queryCacheKey, storageKey));
    }
  };
}
