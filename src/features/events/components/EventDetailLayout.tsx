import {useDeferredValue} from 'react';
import type {ScrollViewProps} from 'react-native';
import {CoverScreen} from '../../../components/CoverScreen';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {useEventArtwork} from '../useEventArtwork';
import {EventActionBar} from './EventActions';
import {EventDetailContent, type EventDetailContentProps} from './EventDetailContent';
import {EventHeaderActions} from './EventHeaderActions';
import {EventHeading} from './EventHeading';

interface Props extends EventDetailContentProps, Pick<ScrollViewProps, 'refreshControl'> {
  onBack: () => void;
}

export function EventDetailLayout({event, detail, errorState, ...screenProps}: Props) {
  const isDesktop = useIsDesktop();
  const cover = useEventArtwork(event, 'full');
  // In the phone layout the first frame has only the cover and heading, to follow the tap sooner.
  const isComplete = useDeferredValue(true, isDesktop);

  return (
    <CoverScreen
      {...screenProps}
      cover={cover}
      title={event.title}
      width={isDesktop ? 'wide' : 'regular'}
      actions={<EventHeaderActions event={event} detail={detail} />}
      footer={isComplete && !isDesktop && <EventActionBar event={event} detail={detail} />}
    >
      {isComplete ? (
        <EventDetailContent event={event} detail={detail} errorState={errorState} />
      ) : (
        <EventHeading event={event} host={detail?.host} />
      )}
    </CoverScreen>
  );
}
