import {useCallback} from 'react';
import {getErrorMessage} from '../api/errorMessages';
import {useToast} from '../components/useToast';
import {mdiAlertCircleOutline} from '../theme/icons.generated';

/** Returns a function that shows the user's text for any thrown value in a toast. */
export function useErrorToast() {
  const showToast = useToast();
  return useCallback(
    (error: unknown) => showToast({message: getErrorMessage(error), icon: mdiAlertCircleOutline}),
    [showToast],
  );
}
