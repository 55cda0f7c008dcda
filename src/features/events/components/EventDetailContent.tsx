import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventCard, EventDetail} from '../../../api/schema';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {AvailabilityCard} from '../../registrations/components/AvailabilityCard';
import {OwnRegistrationBanner} from '../../registrations/components/OwnRegistrationBanner';
import {EventAbout} from './EventAbout';
import {EventActionCard} from './EventActions';
import {EventDetailSkeleton} from './EventDetailSkeleton';
import {EventFacts} from './EventFacts';
import {EventHeading} from './EventHeading';
import {EventStatusBanner} from './EventStatusBanner';
import {OrganizerTools} from './OrganizerTools';
import {OtherDates} from './OtherDates';

export interface EventDetailContentProps {
  /** The card that was pressed, and `detail` once that has loaded. */
  event: EventCard;
  detail?: EventDetail;
  /** Replaces the skeleton of the sections that need `detail`. */
  errorState?: ReactElement;
}

/** Memoized, because the start of the query renders the screen again before its first frame. */
export const EventDetailContent = memo(function EventDetailContentView({
  event,
  detail,
  errorState,
}: EventDetailContentProps) {
  const isDesktop = useIsDesktop();

  const overview = (
    <>
      <EventHeading event={event} host={detail?.host} />
      <EventStatusBanner event={event} detail={detail} />
      {detail && <OwnRegistrationBanner event={detail} />}
      {detail && <OrganizerTools event={detail} />}
      <EventFacts event={event} detail={detail} />
    </>
  );
  const availability = detail && <AvailabilityCard event={detail} />;
  const about = detail ? <EventAbout event={detail} /> : (errorState ?? <EventDetailSkeleton />);

  if (isDesktop) {
    return (
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          {overview}
          {about}
        </View>
        <View style={styles.sideColumn}>
          <EventActionCard event={event} detail={detail} />
          {availability}
          <OtherDates event={event} />
        </View>
      </View>
    );
  }
  return (
    <>
      {overview}
      {availability}
      {about}
      <OtherDates event={event} />
    </>
  );
});

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.md},
  mainColumn: {flex: 1, gap: spacing.lg},
  sideColumn: {width: '36%', minWidth: 300, gap: spacing.md},
});
