import {useCallback} from 'react';
import {hasErrorCode} from '../api/apiError';
import {useAppStore} from '../state/hooks';
import type {ActionSummary} from '../state/PendingActionProvider';
import {selectIsSignInComplete} from '../state/sessionSlice';
import {useEnsureOnline} from './useEnsureOnline';
import {useErrorToast} from './useErrorToast';
import {useRequestSignIn} from './useRequestSignIn';

export type GuardOptions = {
  summary?: ActionSummary;
  /** Replaces the error toast. */
  onError?: (error: unknown) => void;
};

/**
 * Returns the gate for every write. Offline, it shows the toast and runs nothing. For a guest, or
 * when `action` rejects with a 401, it opens sign-in and then runs `action` from its start. It
 * resolves to whether `action` completed, and never rejects.
 *
 * @example
 * const runGuardedAction = useGuardedAction();
 * const isPublished = await runGuardedAction(() => publishEvent(id).unwrap());
 */
export function useGuardedAction() {
  // Reading the store on demand keeps every card with a star from subscribing to the session.
  const store = useAppStore();
  const requestSignIn = useRequestSignIn();
  const ensureOnline = useEnsureOnline();
  const showErrorToast = useErrorToast();

  return useCallback(
    async function runGuardedAction(
      action: () => unknown,
      options: GuardOptions = {},
    ): Promise<boolean> {
      const {summary, onError = showErrorToast} = options;
      if (!ensureOnline()) {
        return false;
      }
      if (!selectIsSignInComplete(store.getState())) {
        return (await requestSignIn(summary)) && runGuardedAction(action, options);
      }
      try {
        await action();
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'unauthenticated')) {
          // The 401 has expired the session, so this call opens sign-in.
          return runGuardedAction(action, options);
        }
        onError(error);
        return false;
      }
    },
    [ensureOnline, requestSignIn, showErrorToast, store],
  );
}
