import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Notification} from '../../api/schema';
import {useMarkNotificationReadMutation} from './api';

/** Returns a function that marks a notification read and opens its event or school. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const [markNotificationRead] = useMarkNotificationReadMutation();

  return useCallback(
    ({
      id,
      eventId,
      schoolId,
      readAt,
    }: Pick<Notification, 'id' | 'eventId' | 'schoolId' | 'readAt'>) => {
      if (!readAt) {
        void markNotificationRead(id);
      }
      if (eventId) {
        navigation.navigate('EventDetail', {eventId});
      } else if (schoolId) {
        navigation.navigate('SchoolDetail', {profileId: schoolId});
      }
    },
    [markNotificationRead, navigation],
  );
}
