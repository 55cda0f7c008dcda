import type {AppThunk} from '../../state/rootReducer';
import {sessionEnded} from '../../state/sessionSlice';
import {authApi} from './api';

/** Revokes the session. The device forgets the account even when the server is unreachable. */
export function signOut(): AppThunk {
  return async dispatch => {
    await dispatch(authApi.endpoints.deleteSession.initiate());
    dispatch(sessionEnded());
  };
}
