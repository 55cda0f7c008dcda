import type {Place} from '../../src/api/schema';

export const ljubljanaCoordinates = {lat: 46.0511, lng: 14.5051};

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    name: 'Ljubljana',
    countryCode: 'SI',
    ...ljubljanaCoordinates,
    timeZone: 'Europe/Ljubljana',
    ...overrides,
  };
}
