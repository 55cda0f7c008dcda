import {useCallback, useRef, useState} from 'react';
import type {Registration} from '../../api/schema';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useSaveCheckInMutation} from './api';

/**
 * Shows a check-in before the server has stored it. The pending value is kept outside the query
 * cache, where a refetch caused by another device would revert it.
 */
export function useCheckIns() {
  const runGuardedAction = useGuardedAction();
  const [saveCheckIn] = useSaveCheckInMutation();
  const [pendingValues, setPendingValues] = useState<Partial<Record<string, boolean>>>({});
  const latestRequestsRef = useRef(new Map<string, Promise<unknown>>());

  const setCheckIn = useCallback(
    ({id, eventId}: Registration, isCheckedIn: boolean) =>
      runGuardedAction(async () => {
        setPendingValues(values => ({...values, [id]: isCheckedIn}));
        // Requests for one attendee run in sequence, so that an undo cannot overtake its check-in.
        const previousRequest = latestRequestsRef.current.get(id) ?? Promise.resolve();
        const request = previousRequest.then(() => saveCheckIn({id, eventId, isCheckedIn}));
        latestRequestsRef.current.set(id, request);

        const {error} = await request;
        if (latestRequestsRef.current.get(id) === request) {
          setPendingValues(values => ({...values, [id]: undefined}));
        }
        if (error) {
          throw error;
        }
      }),
    [runGuardedAction, saveCheckIn],
  );

  function hasCheckedIn({id, status, checkedInAt}: Registration): boolean {
    return status === 'confirmed' && (pendingValues[id] ?? checkedInAt !== undefined);
  }

  return {hasCheckedIn, setCheckIn};
}
