import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session, User} from '../api/schema';

export type SessionState = {
  token: string | null;
  user: User | null;
  /**
   * The user whose data is in memory. It outlives an expired session, so that the same user can
   * sign in again and find an open form as they left it.
   */
  accountId: string | null;
};

const initialState: SessionState = {token: null, user: null, accountId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload: {token, user}}: PayloadAction<Session>) => ({
      token,
      user,
      accountId: user.id,
    }),
    userReceived(state, {payload: user}: PayloadAction<User>) {
      // A response can arrive after its session has ended.
      if (state.token && (state.accountId ?? user.id) === user.id) {
        state.user = user;
        state.accountId = user.id;
      }
    },
    sessionExpired(state, {payload: rejectedToken}: PayloadAction<string>) {
      if (state.token === rejectedToken) {
        state.token = null;
        state.user = null;
      }
    },
    /** Follows sign-out or account deletion, and drops all of the account's data. */
    sessionEnded: () => initialState,
  },
  selectors: {
    selectToken: state => state.token,
    selectCurrentUser: state => state.user,
    selectAccountId: state => state.accountId,
    /** A first sign-in is complete only once the user has chosen a display name. */
    selectIsSignInComplete: state => Boolean(state.user?.displayName),
  },
});

export const {sessionStarted, userReceived, sessionExpired, sessionEnded} = sessionSlice.actions;
export const {selectToken, selectCurrentUser, selectAccountId, selectIsSignInComplete} =
  sessionSlice.selectors;

/** True after sign-out or a switch of accounts, and false while a session is merely expired. */
export function hasAccountLeft(previous: SessionState, session: SessionState): boolean {
  return previous.accountId !== null && previous.accountId !== session.accountId;
}
