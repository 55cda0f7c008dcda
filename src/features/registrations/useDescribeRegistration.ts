import {useTranslation} from 'react-i18next';
import type {RegistrationSummary} from '../../api/schema';
import {useFormatters} from '../../i18n/formatters';

/** Returns a function that gives `You're registered` or `You're 2nd on the waitlist`. */
export function useDescribeRegistration() {
  const {t} = useTranslation('registrations');
  const {formatOrdinal} = useFormatters();

  return function describeRegistration({status, waitlistPosition}: RegistrationSummary): string {
    return status === 'waitlisted' && waitlistPosition
      ? t('waitlistPosition', {position: formatOrdinal(waitlistPosition)})
      : t(`statusTitle.${status}`);
  };
}
