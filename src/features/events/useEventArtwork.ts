import type {EventCard, PhotoSize} from '../../api/schema';
import type {ArtworkSource} from '../../components/Artwork';
import {usePhotoUrl} from '../../hooks/usePhotoUrl';
import {useStyleCatalog} from '../catalog/useStyleCatalog';

export type EventArtworkFields = Pick<EventCard, 'id' | 'seriesId' | 'styles' | 'coverUrl'>;

/** Every occurrence of a series gets the same artwork. */
export function useEventArtwork(event: EventArtworkFields, photoSize: PhotoSize): ArtworkSource {
  const family = useStyleCatalog().getFamily(event.styles);
  const photoUrl = usePhotoUrl(event.coverUrl, photoSize);

  return {seed: event.seriesId ?? event.id, family, photoUrl};
}
