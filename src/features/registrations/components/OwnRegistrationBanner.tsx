import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {STATUS_APPEARANCES} from '../statusAppearances';
import {useDescribeRegistration} from '../useDescribeRegistration';

export function OwnRegistrationBanner({event}: {event: EventDetail}) {
  const {t} = useTranslation('registrations');
  const describeRegistration = useDescribeRegistration();
  const {registration, registrationState} = event;

  if (!registration || registrationState === 'cancelled' || registrationState === 'ended') {
    return null;
  }
  return (
    <Banner
      {...STATUS_APPEARANCES[registration.status]}
      title={describeRegistration(registration)}
      message={t(`statusMessage.${registration.status}`)}
    />
  );
}
