import {Artwork} from '../../../components/Artwork';
import {useEventArtwork, type EventArtworkFields} from '../useEventArtwork';

interface Props {
  event: EventArtworkFields;
  size?: number;
  borderRadius?: number;
}

export function EventThumbnail({event, ...artworkProps}: Props) {
  const artwork = useEventArtwork(event, 'card');

  return <Artwork {...artwork} {...artworkProps} />;
}
