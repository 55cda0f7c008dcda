import {createListenerMiddleware} from '@reduxjs/toolkit';
import {currentUserApi} from '../../api/currentUserApi';
import type {AppDispatch, RootState} from '../../state/rootReducer';
import {selectToken} from '../../state/sessionSlice';
import {catalogApi} from '../catalog/api';
import {myEventsApi} from '../myEvents/api';
import {selectQueries} from './offlineSlice';
import {syncQuery} from './syncQuery';

/** Saves the responses that must survive a start without a network, and restores them on demand. */
export function createOfflineMiddleware() {
  const {middleware, startListening} = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    predicate: (_action, state, previous) => selectQueries(state) !== selectQueries(previous),
    effect: async (_action, {dispatch, getState, getOriginalState}) => {
      const queries = selectQueries(getState());
      const previousQueries = selectQueries(getOriginalState());
      const changedKeys = Object.keys(queries).filter(key => queries[key] !== previousQueries[key]);
      await Promise.all(changedKeys.map(key => dispatch(syncQuery(key))));
    },
  });

  // Once a session, loads what My events shows, so that it is saved even if it is never opened.
  startListening({
    matcher: currentUserApi.endpoints.getCurrentUser.matchFulfilled,
    effect: async (_action, {dispatch, getState, condition, subscribe, unsubscribe}) => {
      const token = selectToken(getState());
      if (!token) {
        return;
      }
      unsubscribe();
      dispatch(catalogApi.endpoints.listStyles.initiate(undefined, {subscribe: false}));
      dispatch(myEventsApi.endpoints.listMyEvents.initiate('past', {subscribe: false}));
      // It lasts for the session, so that each new follow or registration is fetched and saved.
      const subscription = dispatch(myEventsApi.endpoints.listMyEvents.initiate('upcoming'));
      await condition((_nextAction, state) => selectToken(state) !== token);
      subscription.unsubscribe();
      subscribe();
    },
  });

  return middleware;
}
