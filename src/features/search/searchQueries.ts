import type {Style} from '../../api/schema';
import {getToday} from '../../utils/wallClock';
import type {EventQuery} from '../events/api';
import {getWeekendFilter} from '../events/dateFilters';
import {getAreaParams, type SearchOrigin} from '../location/searchArea';
import type {ProfileSearch} from '../profiles/api';
import type {DateFilter, SearchFilters} from './searchFilters';
import {expandFamilies} from './styleFamilies';

type SearchQueries = {events: EventQuery; schools: ProfileSearch; teachers: ProfileSearch};

interface SearchInput {
  text: string;
  filters: SearchFilters;
  catalog: readonly Style[];
  /** Without a location filter, distances are measured from here and do not limit the results. */
  savedOrigin: SearchOrigin | null;
}

function getDateParams(date: DateFilter | undefined): EventQuery | undefined {
  switch (date) {
    case 'today':
      return {startDate: getToday(), endDate: getToday()};
    case 'weekend':
      return getWeekendFilter();
    default:
      return date;
  }
}

/** Returns the API query of each segment, with only the filters that apply to it. */
export function buildSearchQueries({
  text,
  filters,
  catalog,
  savedOrigin,
}: SearchInput): SearchQueries {
  const sharedParams = {
    q: text || undefined,
    style: expandFamilies(filters.styles, catalog),
    lat: savedOrigin?.lat,
    lng: savedOrigin?.lng,
    ...getAreaParams(filters.area),
  };

  return {
    events: {
      ...sharedParams,
      ...getDateParams(filters.date),
      type: filters.types,
      level: filters.levels,
      teacherId: filters.teacherIds,
    },
    schools: {...sharedParams, kind: 'school'},
    teachers: {...sharedParams, kind: 'teacher', role: filters.roles},
  };
}
