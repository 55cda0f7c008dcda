import {addListener, removeListener, type UnknownAction} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useServices} from '../../services/ServicesProvider';
import type {Services} from '../../services/types';
import {useAppDispatch} from '../../state/hooks';
import {readCachedValue, writeCachedValue} from '../../utils/cache';
import {followsApi} from '../follows/api';
import {registrationsApi} from '../registrations/api';

// A browser's prompt can be dismissed, which leaves the permission undetermined.
const HAS_REQUESTED_CACHE_KEY = 'hasRequestedNotificationPermission';

function isFollowOrRegistration(action: UnknownAction): boolean {
  return followsApi.endpoints.setFollow.matchFulfilled(action)
    ? action.meta.arg.originalArgs.isFollowed
    : registrationsApi.endpoints.createRegistrations.matchFulfilled(action);
}

async function requestPermissionOnce({cache, notifier}: Services) {
  const hasRequested = await readCachedValue<boolean>(cache, HAS_REQUESTED_CACHE_KEY);
  if (!hasRequested && (await notifier.getPermission()) === 'undetermined') {
    await writeCachedValue(cache, HAS_REQUESTED_CACHE_KEY, true);
    await notifier.requestPermission();
  }
}

/** Asks for permission after the first follow or registration, when there is something to notify of. */
export function usePermissionPrompt() {
  const services = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const listener = {
      predicate: isFollowOrRegistration,
      effect: () => requestPermissionOnce(services),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, services]);
}
