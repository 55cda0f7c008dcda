import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {baseApi} from '../api/baseApi';
import {currentUserApi} from '../api/currentUserApi';
import {tagTypes} from '../api/tags';
import type {Services} from '../services/types';
import {syncLanguage} from './language';
import type {AppDispatch, RootState} from './rootReducer';
import {hasAccountLeft, sessionStarted, userReceived} from './sessionSlice';
import {saveSession} from './sessionStorage';

const {getCurrentUser, updateCurrentUser} = currentUserApi.endpoints;

/** Keeps the API cache, device storage and language consistent with the session. */
export function createSessionMiddleware(services: Services) {
  const {middleware, startListening} = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    predicate: (_action, state, previousState) => state.session !== previousState.session,
    effect: async (_action, {dispatch, getState, getOriginalState}) => {
      const previous = getOriginalState().session;
      const {session} = getState();

      if (hasAccountLeft(previous, session)) {
        dispatch(baseApi.util.resetApiState());
      } else if (previous.token !== session.token) {
        // Unlike a reset, this keeps data on screen during the refetch, so open forms stay mounted.
        dispatch(baseApi.util.invalidateTags([...tagTypes]));
      }

      await saveSession(services, previous, session);
    },
  });

  startListening({
    matcher: getCurrentUser.matchFulfilled,
    effect: ({payload}, {dispatch}) => {
      dispatch(userReceived(payload));
    },
  });

  startListening({
    matcher: updateCurrentUser.matchFulfilled,
    effect: ({payload}, {dispatch}) => {
      dispatch(userReceived(payload));
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, getCurrentUser.matchFulfilled),
    effect: (_action, {dispatch}) => dispatch(syncLanguage()),
  });

  return middleware;
}
