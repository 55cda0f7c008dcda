import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {baseApi} from '../api/baseApi';
import {useAppDispatch, useAppStore} from '../state/hooks';
import {usePendingActionRef, type ActionSummary} from '../state/PendingActionProvider';
import {hasAccountLeft, selectIsSignInComplete} from '../state/sessionSlice';

/**
 * Returns a function that opens sign-in and, once it closes, resolves to whether a pending action
 * may resume. It may not if the user left, or replaced an expired session with another account.
 */
export function useRequestSignIn() {
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const pendingActionRef = usePendingActionRef();

  return useCallback(
    async (summary?: ActionSummary): Promise<boolean> => {
      const previousSession = store.getState().session;
      await new Promise<void>(resolve => {
        pendingActionRef.current = {summary, onSignInClosed: resolve};
        navigation.navigate('SignIn');
      });

      const state = store.getState();
      if (!selectIsSignInComplete(state) || hasAccountLeft(previousSession, state.session)) {
        return false;
      }
      // The refetches that sign-in started would otherwise overwrite an optimistic update.
      await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
      return true;
    },
    [dispatch, navigation, pendingActionRef, store],
  );
}
