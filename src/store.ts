import {configureStore} from '@reduxjs/toolkit';
import {baseApi} from './api/baseApi';
import {currentUserApi} from './api/currentUserApi';
import {createOfflineMiddleware} from './features/offline/offlineMiddleware';
import type {Services} from './services/types';
import {restoreLanguage} from './state/language';
import {rootReducer} from './state/rootReducer';
import {createSessionMiddleware} from './state/sessionMiddleware';
import type {SessionState} from './state/sessionSlice';
import {loadSession} from './state/sessionStorage';

export function createStore(services: Services, session?: SessionState) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {session},
    devTools: __DEV__,
    middleware: getDefaultMiddleware =>
      // Both checks walk the whole state on every action, which stalls long lists in debug builds.
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSessionMiddleware(services), createOfflineMiddleware(), baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;

/** Restores the session and the language from the device, and returns the store to render with. */
export async function bootstrapStore(services: Services): Promise<AppStore> {
  const [session] = await Promise.all([loadSession(services), restoreLanguage(services)]);
  const store = createStore(services, session);
  if (session.token && !session.user) {
    const {getCurrentUser} = currentUserApi.endpoints;
    await store.dispatch(getCurrentUser.initiate(undefined, {subscribe: false}));
  }
  return store;
}
