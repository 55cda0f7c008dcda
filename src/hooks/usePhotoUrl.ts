import type {PhotoSize} from '../api/schema';
import {resolvePhotoUrl} from '../api/urls';
import {useServices} from '../services/ServicesProvider';

/** Returns the absolute URL of an API `photoUrl` or `coverUrl`. */
export function usePhotoUrl(path: string | null | undefined, size: PhotoSize): string | undefined {
  return resolvePhotoUrl(useServices().serverUrl, path, size);
}
