import type {ReactNode} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import type {EventCard, EventDetail} from '../../../api/schema';
import {CoverScreen} from '../../../components/CoverScreen';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {AvailabilityCard} from '../../registrations/components/AvailabilityCard';
import {OwnRegistrationBanner} from '../../registrations/components/OwnRegistrationBanner';
import {useEventArtwork} from '../useEventArtwork';
import {EventAbout} from './EventAbout';
import {EventActionBar, EventActionCard} from './EventActions';
import {EventFacts} from './EventFacts';
import {EventHeaderActions} from './EventHeaderActions';
import {EventHeading} from './EventHeading';
import {EventStatusBanner} from './EventStatusBanner';
import {OrganizerTools} from './OrganizerTools';
import {OtherDates} from './OtherDates';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  /** The card that was pressed, and `detail` once that has loaded. */
  event: EventCard;
  detail?: EventDetail;
  /** Shown without `detail`, in place of the sections that need it. */
  fallback: ReactNode;
  onBack: () => void;
}

export function EventDetailLayout({event, detail, fallback, ...screenProps}: Props) {
  const isDesktop = useIsDesktop();
  const cover = useEventArtwork(event, 'full');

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
  const about = detail ? <EventAbout event={detail} /> : fallback;

  return (
    <CoverScreen
      {...screenProps}
      cover={cover}
      title={event.title}
      width={isDesktop ? 'wide' : 'regular'}
      actions={<EventHeaderActions event={event} detail={detail} />}
      footer={!isDesktop && <EventActionBar event={event} detail={detail} />}
    >
      {isDesktop ? (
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
      ) : (
        <>
          {overview}
          {availability}
          {about}
          <OtherDates event={event} />
        </>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.md},
  mainColumn: {flex: 1, gap: spacing.lg},
  sideColumn: {width: '36%', minWidth: 300, gap: spacing.md},
});
