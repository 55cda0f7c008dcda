import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../api/schema';
import type {Action} from '../../components/Button';
import {
  mdiAccountGroupOutline,
  mdiBullhornOutline,
  mdiPencilOutline,
} from '../../theme/icons.generated';

/** Returns the organizer screens that the user may open for `event`. */
export function useOrganizerActions(
  event: Pick<EventDetail, 'id' | 'status' | 'canEdit' | 'canViewAttendees'>,
): (Action & {icon: string})[] {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {id: eventId, status, canEdit, canViewAttendees} = event;
  const isDraft = status === 'draft';

  const screens = [
    {name: 'EditEvent', icon: mdiPencilOutline, isAllowed: canEdit && status !== 'cancelled'},
    {name: 'Attendees', icon: mdiAccountGroupOutline, isAllowed: canViewAttendees && !isDraft},
    {name: 'NotifyAttendees', icon: mdiBullhornOutline, isAllowed: canEdit && !isDraft},
  ] as const;

  return screens
    .filter(screen => screen.isAllowed)
    .map(({name, icon}) => ({
      label: t(`organizer.${name}`),
      icon,
      onPress: () => navigation.navigate(name, {eventId}),
    }));
}
