import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {useEventLinks} from '../../events/useEventLinks';

export function NoAttendees({event}: {event: EventDetail}) {
  const {t} = useTranslation('attendees');
  const navigation = useNavigation();
  const {shareEvent} = useEventLinks(event, event);
  const {id: eventId, status, registrationState} = event;

  if (registrationState === 'ended' || registrationState === 'cancelled') {
    return <EmptyState title={t('empty.nobodyRegistered')} />;
  }
  if (status === 'draft' || registrationState === 'not_offered' || registrationState === 'closed') {
    return (
      <EmptyState
        title={t('empty.title')}
        description={t('empty.notOpen')}
        secondaryAction={{
          label: t('empty.edit'),
          onPress: () => navigation.navigate('EditEvent', {eventId, step: 'registration'}),
        }}
      />
    );
  }
  return (
    <EmptyState
      title={t('empty.title')}
      description={t('empty.description')}
      secondaryAction={shareEvent && {label: t('empty.share'), onPress: shareEvent}}
    />
  );
}
