import type {Place} from '../../api/schema';
import type {Coordinates} from '../../services/types';

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50] as const;

export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];

export type SearchOrigin = Coordinates & ({kind: 'city'; name: string} | {kind: 'device'});

/** Without an origin the area is unlimited. */
export type SearchArea = {origin: SearchOrigin | null; radiusKm: RadiusKm};

export const DEFAULT_SEARCH_AREA: SearchArea = {origin: null, radiusKm: 50};

/** Rounds to about 100 m, so that the exact position is neither stored nor sent. */
export function createDeviceOrigin({lat, lng}: Coordinates): SearchOrigin {
  return {kind: 'device', lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}

export function createCityOrigin({name, lat, lng}: Place): SearchOrigin {
  return {kind: 'city', name, lat, lng};
}

/** Returns the query parameters that limit a list to `area`. */
export function getAreaParams({origin, radiusKm}: SearchArea) {
  return origin ? {lat: origin.lat, lng: origin.lng, radiusKm} : {};
}
