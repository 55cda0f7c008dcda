import {useTranslation} from 'react-i18next';
import type {EventCard as EventCardData, RecurrenceRule} from '../../../api/schema';
import {FormField} from '../../../components/FormField';
import {Skeleton} from '../../../components/Skeleton';
import {radius} from '../../../theme/tokens';
import {EventCard} from '../../events/components/EventCard';
import {isCompleteTime} from '../form/schedule';
import {useEventValues} from '../form/useEventValues';

const CARD_HEIGHT = 122;

interface Props {
  artworkSeed: string;
  publishedRule?: RecurrenceRule;
}

/** The card that dancers will see, drawn from the form's current values. */
export function EventPreview({artworkSeed, publishedRule}: Props) {
  const {t} = useTranslation('eventEditor');
  const values = useEventValues();
  const {startAt, endAt, recurrence} = values;
  const event: EventCardData = {
    ...values,
    id: artworkSeed,
    status: 'published',
    title: values.title.trim() || t('preview.untitled'),
    venue: values.venue.trim() || t('where.venue'),
    city: values.city?.name ?? '',
    timeZone: values.city?.timeZone ?? '',
    endAt: isCompleteTime(endAt) ? endAt : startAt,
    seriesRule: recurrence.rule === 'never' ? publishedRule : recurrence.rule,
    isFollowed: false,
  };

  return (
    <FormField label={t('preview.label')}>
      {isCompleteTime(startAt) ? (
        <EventCard event={event} showsDate isPreview />
      ) : (
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
      )}
    </FormField>
  );
}
