import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import type {Style} from '../../api/schema';
import type {SearchParams} from '../../navigation/routes';
import {TEACHER_ROLES} from '../catalog/teacherRoles';
import {DEFAULT_SEARCH_AREA, RADIUS_OPTIONS_KM, type SearchOrigin} from '../location/searchArea';
import {
  DATE_PRESETS,
  EVENT_TYPES,
  LEVELS,
  type DateFilter,
  type SearchFilters,
} from './searchFilters';

/** The `near` value for "Near me". A link never holds the position of the device. */
export const NEAR_DEVICE = 'me';

export const MAX_TEACHER_COUNT = 20;
const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/;
const DATE_RANGE_PATTERN = /^(\d{4}-\d\d-\d\d)\.\.(\d{4}-\d\d-\d\d)$/;

/** A link gives an array for a repeated parameter, and null for one without a value. */
export function normalizeParams(params: SearchParams = {}): SearchParams {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, String(value ?? '')]),
  );
}

function parseList(text = ''): string[] {
  return [...new Set(text.split(','))].filter(Boolean);
}

function parseOptions<Option extends string>(text: string | undefined, options: Option[]) {
  return parseList(text).flatMap(value => options.filter(option => option === value));
}

function parseDateFilter(text = ''): DateFilter | undefined {
  const [, startDate = '', endDate = ''] = DATE_RANGE_PATTERN.exec(text) ?? [];
  if (isValid(parseISO(startDate)) && isValid(parseISO(endDate)) && startDate <= endDate) {
    return {startDate, endDate};
  }
  return DATE_PRESETS.find(preset => preset === text);
}

function parseCityOrigin({city, near = ''}: SearchParams): SearchOrigin | null {
  const match = COORDINATES_PATTERN.exec(near);
  if (!city || !match) {
    return null;
  }
  const lat = Number(match[1]);
  const lng = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {kind: 'city', name: city, lat, lng} : null;
}

/** Ignores each value that the server would reject. An empty `catalog` accepts every style. */
export function parseFilters(
  params: SearchParams,
  catalog: readonly Style[],
  deviceOrigin: SearchOrigin | null,
): SearchFilters {
  const knownSlugs = catalog.map(style => style.slug);
  const radiusKm = RADIUS_OPTIONS_KM.find(option => String(option) === params.radius);

  return {
    styles: catalog.length > 0 ? parseOptions(params.style, knownSlugs) : parseList(params.style),
    area: {
      origin: params.near === NEAR_DEVICE ? deviceOrigin : parseCityOrigin(params),
      radiusKm: radiusKm ?? DEFAULT_SEARCH_AREA.radiusKm,
    },
    date: parseDateFilter(params.date),
    types: parseOptions(params.type, EVENT_TYPES),
    levels: parseOptions(params.level, LEVELS),
    teacherIds: parseList(params.teacher).slice(0, MAX_TEACHER_COUNT),
    roles: parseOptions(params.role, TEACHER_ROLES),
  };
}

function serializeList(values: string[]): string | undefined {
  return values.join(',') || undefined;
}

function serializeArea({origin, radiusKm}: SearchFilters['area']): SearchParams {
  if (!origin) {
    return {city: undefined, near: undefined, radius: undefined};
  }
  return origin.kind === 'city'
    ? {city: origin.name, near: `${origin.lat},${origin.lng}`, radius: String(radiusKm)}
    : {city: undefined, near: NEAR_DEVICE, radius: String(radiusKm)};
}

/** An unset filter gives an undefined parameter, which `setParams` removes from the URL. */
export function serializeFilters({date, ...filters}: SearchFilters): SearchParams {
  return {
    style: serializeList(filters.styles),
    ...serializeArea(filters.area),
    date: typeof date === 'object' ? `${date.startDate}..${date.endDate}` : date,
    type: serializeList(filters.types),
    level: serializeList(filters.levels),
    teacher: serializeList(filters.teacherIds),
    role: serializeList(filters.roles),
  };
}
