import type {PhotoSize} from './schema';

export const API_BASE_PATH = '/api/v1';

/** Resolves a `path` that is relative to the server origin, such as `/events/{id}`. */
export function resolveServerUrl(serverUrl: string, path: string): string {
  return serverUrl + path;
}

export function resolvePhotoUrl(
  serverUrl: string,
  path: string | null | undefined,
  size: PhotoSize,
): string | undefined {
  return path ? resolveServerUrl(serverUrl, `${path}?size=${size}`) : undefined;
}
