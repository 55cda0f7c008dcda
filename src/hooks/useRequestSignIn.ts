import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {baseApi} from '../api/baseApi';
import {useAppDispatch, useAppStore} from '../state/hooks';
import {usePendingActionRef, type ActionSummary} from '../state/PendingActionProvider';
import {selectAccountId, selectIsSignInComplete} from '../state/sessionSlice';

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
      const previousAccountId = selectAccountId(store.getState());
      await new Promise<void>(resolve => {
        pendingActionRef.current = {summary, onSignInClosed: resolve};
        navigation.dispatch(CommonActions.navigate('SignIn'));
      });

      const state = store.getState();
      const isOtherAccount =
        previousAccountId !== null && previousAccountId !== selectAccountId(state);
      if (!selectIsSignInComplete(state) || isOtherAccount) {
        return false;
      }
      // The refetches that sign-in started would otherwise overwrite an optimistic update.
      await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
      return true;
    },
    [dispatch, navigation, pendingActionRef, store],
  );
}
