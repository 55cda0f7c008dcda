import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useIsOnline} from './useIsOnline';
import type {RefreshableQuery} from './useRefreshControl';

const MAX_RESPONSE_AGE_MS = 30_000;

/**
 * Reloads an old response when its screen regains focus. A tab or a covered screen stays mounted,
 * and no cache tag reports that an event has ended or that another user has written.
 */
export function useRefetchOnReturn(
  query: RefreshableQuery & {fulfilledTimeStamp?: number},
  onRefetch?: () => void,
) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const refetchOldResponse = useEffectEvent(() => {
    const ageMs = Date.now() - (query.fulfilledTimeStamp ?? 0);
    if (isOnline && !query.isUninitialized && ageMs > MAX_RESPONSE_AGE_MS) {
      onRefetch?.();
      void query.refetch();
    }
  });

  useEffect(() => navigation.addListener('focus', () => refetchOldResponse()), [navigation]);
}
