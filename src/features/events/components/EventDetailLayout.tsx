import type {ScrollViewProps} from 'react-native';
import {CoverScreen} from '../../../components/CoverScreen';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {useEventArtwork} from '../useEventArtwork';
import {EventActionBar} from './EventActions';
import {EventDetailContent, type EventDetailContentProps} from './EventDetailContent';
import {EventHeaderActions} from './EventHeaderActions';

interface Props extends EventDetailContentProps, Pick<ScrollViewProps, 'refreshControl'> {
  onBack: () => void;
}

export function EventDetailLayout({event, detail, errorState, ...screenProps}: Props) {
  const isDesktop = useIsDesktop();
  const cover = useEventArtwork(event, 'full');

  return (
    <CoverScreen
      {...screenProps}
      cover={cover}
      title={event.title}
      width={isDesktop ? 'wide' : 'regular'}
      actions={<EventHeaderActions event={event} detail={detail} />}
      footer={!isDesktop && <EventActionBar event={event} detail={detail} />}
    >
      <EventDetailContent event={event} detail={detail} errorState={errorState} />
    </CoverScreen>
  );
}
