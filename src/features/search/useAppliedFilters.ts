import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../api/schema';
import {useFormatters} from '../../i18n/formatters';
import {mdiCrosshairsGps} from '../../theme/icons.generated';
import {useStyleCatalog} from '../catalog/useStyleCatalog';
import {useAreaLabel} from '../location/useAreaLabel';
import {EMPTY_FILTERS, toggleValue, type DateFilter, type SearchFilters} from './searchFilters';
import type {SearchState} from './useSearchState';

/** `removal` is the change of filters that removes this value. */
export type AppliedFilter = {
  key: string;
  label: string;
  icon?: string;
  removal: Partial<SearchFilters>;
};

type ListFilterName = 'styles' | 'types' | 'levels' | 'teacherIds' | 'roles';

/** Lists each filter value that applies to the current segment. */
export function useAppliedFilters(
  {segment, filters}: SearchState,
  teachers: ProfileCard[],
): AppliedFilter[] {
  const {t} = useTranslation(['search', 'common']);
  const {getStyleName} = useStyleCatalog();
  const {formatDateRange, formatDistance} = useFormatters();
  const {area, date} = filters;
  const areaLabel = useAreaLabel(area);

  function listValues<Name extends ListFilterName>(
    name: Name,
    getLabel: (value: SearchFilters[Name][number]) => string,
  ): AppliedFilter[] {
    return filters[name].map(value => ({
      key: `${name}-${value}`,
      label: getLabel(value),
      removal: {[name]: toggleValue(filters[name], value)},
    }));
  }

  function getDateLabel(value: DateFilter) {
    return typeof value === 'object'
      ? formatDateRange(value.startDate, value.endDate)
      : t(`date.${value}`);
  }

  function getTeacherName(teacherId: string) {
    return teachers.find(({id}) => id === teacherId)?.name ?? t('field.teacher');
  }

  const areaFilter = {
    key: 'area',
    removal: {area: EMPTY_FILTERS.area},
    ...(area.origin?.kind === 'device'
      ? {label: formatDistance(area.radiusKm), icon: mdiCrosshairsGps}
      : {label: areaLabel}),
  };
  const sharedFilters = [
    ...listValues('styles', getStyleName),
    ...(area.origin ? [areaFilter] : []),
  ];

  switch (segment) {
    case 'schools':
      return sharedFilters;
    case 'teachers':
      return [...sharedFilters, ...listValues('roles', role => t(`common:teacherRole.${role}`))];
    case 'events':
      return [
        ...sharedFilters,
        ...(date ? [{key: 'date', label: getDateLabel(date), removal: {date: undefined}}] : []),
        ...listValues('types', type => t(`common:eventTypePlural.${type}`)),
        ...listValues('levels', level => t(`common:level.${level}`)),
        ...listValues('teacherIds', getTeacherName),
      ];
  }
}
