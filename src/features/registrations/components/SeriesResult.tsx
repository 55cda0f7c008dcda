import {useTranslation} from 'react-i18next';
import type {EventCard, Registration} from '../../../api/schema';
import type {BadgeProps} from '../../../components/Badge';
import {ListGroup} from '../../../components/ListGroup';
import {OccurrenceRow} from '../../events/components/OccurrenceRow';
import {useFollowingOccurrences} from '../../events/useOccurrences';
import {getActiveRegistration} from '../registrationState';
import {STATUS_APPEARANCES} from '../statusAppearances';

interface Props {
  event: EventCard;
  registrations: Registration[];
}

/** The status of each date from `event` on, including dates whose registration was not open. */
export function SeriesResult({event, registrations}: Props) {
  const {t} = useTranslation(['registrations', 'common']);
  const occurrences = [event, ...useFollowingOccurrences(event)];

  function getBadge(occurrence: EventCard): BadgeProps {
    const registration =
      registrations.find(({eventId}) => eventId === occurrence.id) ??
      getActiveRegistration(occurrence);
    if (!registration) {
      return {label: t('result.notOpen')};
    }
    const {status} = registration;
    return {label: t(`common:registrationStatus.${status}`), tone: STATUS_APPEARANCES[status].tone};
  }

  return (
    <ListGroup>
      {occurrences.map(occurrence => (
        <OccurrenceRow key={occurrence.id} occurrence={occurrence} badge={getBadge(occurrence)} />
      ))}
    </ListGroup>
  );
}
