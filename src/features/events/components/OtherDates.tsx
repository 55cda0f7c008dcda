import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EventCard} from '../../../api/schema';
import {ExpandableSection} from '../../../components/ExpandableSection';
import {ListGroup} from '../../../components/ListGroup';
import {useNow} from '../../../hooks/useNow';
import {useStatusBadge} from '../useEventBadge';
import {useOccurrences} from '../useOccurrences';
import {OccurrenceRow} from './OccurrenceRow';

function OccurrenceLink({occurrence}: {occurrence: EventCard}) {
  const navigation = useNavigation();
  const badge = useStatusBadge(occurrence);
  const openOccurrence = () =>
    navigation.dispatch(StackActions.push('EventDetail', {eventId: occurrence.id}));

  return <OccurrenceRow occurrence={occurrence} badge={badge} onPress={openOccurrence} />;
}

export function OtherDates({event}: {event: EventCard}) {
  const {t} = useTranslation('events');
  const now = useNow();
  const otherOccurrences = useOccurrences(event).filter(
    ({id, endAt}) => id !== event.id && Date.parse(endAt) > now,
  );

  return (
    <ExpandableSection
      title={t('otherDates')}
      items={otherOccurrences}
      collapsedCount={4}
      renderItems={occurrences => (
        <ListGroup>
          {occurrences.map(occurrence => (
            <OccurrenceLink key={occurrence.id} occurrence={occurrence} />
          ))}
        </ListGroup>
      )}
    />
  );
}
