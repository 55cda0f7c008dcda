import type {EventLevel, EventType, TeacherRole} from '../../api/schema';
import type {DateRange} from '../../components/DateRangeChip';
import {DEFAULT_SEARCH_AREA, type SearchArea} from '../location/searchArea';

export const SEGMENTS = ['events', 'schools', 'teachers'] as const;
export const DATE_PRESETS = ['today', 'weekend'] as const;
export const EVENT_TYPES: EventType[] = ['class', 'workshop', 'festival', 'social', 'performance'];
/** Without `all`, because the server matches events of that level for any of these. */
export const LEVELS: EventLevel[] = ['beginner', 'intermediate', 'advanced'];

export type Segment = (typeof SEGMENTS)[number];
export type DateFilter = (typeof DATE_PRESETS)[number] | DateRange;

/** `styles` and `area` apply to every segment, `roles` to teachers, and the rest to events. */
export interface SearchFilters {
  /** A slug that names a family stands for all the styles of that family. */
  styles: string[];
  area: SearchArea;
  date: DateFilter | undefined;
  types: EventType[];
  levels: EventLevel[];
  teacherIds: string[];
  roles: TeacherRole[];
}

export const EMPTY_FILTERS: SearchFilters = {
  styles: [],
  area: DEFAULT_SEARCH_AREA,
  date: undefined,
  types: [],
  levels: [],
  teacherIds: [],
  roles: [],
};

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
