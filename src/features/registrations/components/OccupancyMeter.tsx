import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Meter, type MeterSegment} from '../../../components/Meter';

function getMeterSegments({roleRequired, counts}: EventDetail): MeterSegment[] {
  const {confirmedCount, leaderCount, followerCount} = counts;
  if (!roleRequired) {
    return [{value: confirmedCount}];
  }
  return [
    {value: leaderCount},
    {value: followerCount, color: 'success'},
    {value: confirmedCount - leaderCount - followerCount, color: 'textSecondary'},
  ];
}

/** The taken places, by role where the event asks for one. Without a capacity it renders nothing. */
export function OccupancyMeter({event}: {event: EventDetail}) {
  const {t} = useTranslation('registrations');

  if (event.capacity === undefined) {
    return null;
  }
  return <Meter label={t('takenPlaces')} segments={getMeterSegments(event)} max={event.capacity} />;
}
