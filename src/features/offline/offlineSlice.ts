import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {baseApi} from '../../api/baseApi';
import {rootReducer, type RootState} from '../../state/rootReducer';

type OfflineState = {savedAtByQuery: Record<string, number>};

declare module '../../state/rootReducer' {
  interface InjectedSlices {
    offline: OfflineState;
  }
}

const initialState: OfflineState = {savedAtByQuery: {}};

const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    responseRestored(state, {payload}: PayloadAction<{queryCacheKey: string; savedAt: number}>) {
      state.savedAtByQuery[payload.queryCacheKey] = payload.savedAt;
    },
  },
}).injectInto(rootReducer);

export const {responseRestored} = offlineSlice.actions;

export function selectQueries(state: RootState) {
  return state[baseApi.reducerPath].queries;
}

/** Returns when the server sent the data that a query holds, or undefined while it holds none. */
export function selectSavedAt(state: RootState, queryCacheKey: string): number | undefined {
  const query = selectQueries(state)[queryCacheKey];
  if (!query?.data) {
    return undefined;
  }
  return query.fulfilledTimeStamp ?? offlineSlice.selectSlice(state).savedAtByQuery[queryCacheKey];
}
