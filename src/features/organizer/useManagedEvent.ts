import {useNavigation} from '@react-navigation/native';
import type {EventCard} from '../../api/schema';
import {useFormatters} from '../../i18n/formatters';

/** Returns the start as `Today, 19:00`, and the press handler of a row: a draft opens in the editor. */
export function useManagedEvent({id: eventId, status, startAt, endAt}: EventCard) {
  const navigation = useNavigation();
  const {formatRelativeDay, formatStartTime} = useFormatters();

  return {
    startLabel: `${formatRelativeDay(startAt)}, ${formatStartTime(startAt, endAt)}`,
    openEvent: () =>
      navigation.navigate(status === 'draft' ? 'EditEvent' : 'EventDetail', {eventId}),
  };
}
