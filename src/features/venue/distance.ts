import type {Coordinates} from '../../services/types';

const EARTH_RADIUS_KM = 6371;

/** A pin beyond this distance from a city's centre is probably not in that city. */
export const CITY_RADIUS_KM = 20;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
