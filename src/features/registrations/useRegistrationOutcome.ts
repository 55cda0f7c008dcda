import {useTranslation} from 'react-i18next';
import type {EventDetail, Registration, RegistrationStatus} from '../../api/schema';
import {getActiveRegistration} from './registrationState';
import {useDescribeRegistration} from './useDescribeRegistration';

export interface RegistrationOutcome {
  /** For several dates, `waitlisted` if any of them is. */
  status: RegistrationStatus;
  title: string;
  summary: string;
}

/**
 * Describes `createdRegistrations`, or else a registration that the user already has: from another
 * device, or from an attempt that timed out. Returns undefined while the user is not registered.
 */
export function useRegistrationOutcome(
  event: EventDetail,
  createdRegistrations: Registration[],
): RegistrationOutcome | undefined {
  const {t} = useTranslation(['registrations', 'common']);
  const describeRegistration = useDescribeRegistration();
  const registration = createdRegistrations[0] ?? getActiveRegistration(event);

  if (!registration) {
    return undefined;
  }
  const countStatus = (status: RegistrationStatus) =>
    createdRegistrations.filter(created => created.status === status).length;
  const counts = {
    confirmedCount: countStatus('confirmed'),
    waitlistCount: countStatus('waitlisted'),
  };
  if (counts.confirmedCount > 0 && counts.waitlistCount > 0) {
    return {
      status: 'waitlisted',
      title: t('result.mixedTitle'),
      summary: t('result.mixed', counts),
    };
  }

  const {status} = registration;
  const dateCount = createdRegistrations.length;
  const summary =
    dateCount > 1
      ? `${t(`statusTitle.${status}`)} · ${t('dateCount', {count: dateCount})}`
      : describeRegistration(registration);
  return {status, title: t(`common:registrationStatus.${status}`), summary};
}
