import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {getActionSummary} from '../getActionSummary';
import {acceptsRegistrations, getActiveRegistration} from '../registrationState';
import {CancelRegistrationButton} from './CancelRegistrationButton';

export function RegistrationButton({event}: {event: EventDetail}) {
  const {t} = useTranslation('registrations');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runGuardedAction = useGuardedAction();
  const registration = getActiveRegistration(event);

  function openSheet() {
    return runGuardedAction(() => navigation.navigate('Registration', {eventId: event.id}), {
      summary: getActionSummary(event, t('pendingRegistration')),
    });
  }

  if (registration && event.registrationState !== 'ended') {
    return <CancelRegistrationButton event={event} registration={registration} />;
  }
  return (
    <Button
      label={t(`action.${event.registrationState}`)}
      variant={acceptsRegistrations(event) ? 'primary' : 'secondary'}
      isDisabled={!acceptsRegistrations(event)}
      isDimmed={!isOnline}
      onPress={openSheet}
    />
  );
}
