import {useAppSelector} from '../../state/hooks';
import {selectCurrentUser} from '../../state/sessionSlice';
import {notificationsApi} from './api';

const selectInbox = notificationsApi.endpoints.listNotifications.select(undefined);

/** Reads the inbox that NotificationListener keeps loaded. Returns 0 for a guest. */
export function useUnreadCount(): number {
  return useAppSelector(state =>
    selectCurrentUser(state) ? (selectInbox(state).data?.pages[0]?.unreadCount ?? 0) : 0,
  );
}
