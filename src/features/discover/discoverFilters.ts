import type {EventQuery} from '../events/api';
import {getTonightFilter, getWeekendFilter} from '../events/dateFilters';

export const PERIOD_FILTERS = ['all', 'tonight', 'weekend'] as const;
export const TYPE_FILTERS = ['social', 'class', 'workshop', 'festival', 'performance'] as const;

export type DiscoverFilter = (typeof PERIOD_FILTERS | typeof TYPE_FILTERS)[number];

export function getFilterParams(filter: DiscoverFilter): EventQuery {
  switch (filter) {
    case 'all':
      return {};
    case 'tonight':
      return getTonightFilter();
    case 'weekend':
      return getWeekendFilter();
    default:
      return {type: [filter]};
  }
}
