import {useCallback, useEffect} from 'react';
import {baseApi} from '../../api/baseApi';
import type {PushPayload} from '../../api/schema';
import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch} from '../../state/hooks';
import {useLiveRefresh} from '../live/useLiveRefresh';
import {useListNotificationsInfiniteQuery} from './api';
import {showMissedNotifications, showPush} from './showNotifications';

const {invalidateTags} = baseApi.util;

function invalidateAffectedData({kind, eventId}: Pick<PushPayload, 'kind' | 'eventId'>) {
  switch (kind) {
    case 'school_invite':
      return invalidateTags(['CurrentUser', 'ManagedProfiles', 'ManagedEvents', 'Profile']);
    case 'teacher_listed':
      return invalidateTags(['ManagedEvents', {type: 'Event', id: eventId}]);
    default:
      return invalidateTags(['MyEvents', {type: 'Event', id: eventId}]);
  }
}

/** Keeps the inbox current, and shows each notification, whether a push or the inbox brings it. */
export function useIncomingNotifications() {
  const {pushGateway} = useServices();
  const dispatch = useAppDispatch();
  const newestItems = useListNotificationsInfiniteQuery().currentData?.pages[0]?.items;

  const refreshInbox = useCallback(() => dispatch(invalidateTags(['Notifications'])), [dispatch]);
  useLiveRefresh({type: 'inbox_updated'}, refreshInbox);

  const refreshMyEvents = useCallback(() => dispatch(invalidateTags(['MyEvents'])), [dispatch]);
  useLiveRefresh({type: 'ready'}, refreshMyEvents);

  useEffect(
    () =>
      pushGateway.onMessage(payload => {
        void dispatch(showPush(payload));
        dispatch(invalidateAffectedData(payload));
      }),
    [dispatch, pushGateway],
  );

  useEffect(() => {
    if (newestItems) {
      void dispatch(showMissedNotifications(newestItems));
    }
  }, [dispatch, newestItems]);
}
