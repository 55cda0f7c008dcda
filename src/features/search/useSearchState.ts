import {MAX_SEARCH_LENGTH} from '../../api/limits';
import type {TabScreenProps} from '../../navigation/routes';
import {useListStylesQuery} from '../catalog/api';
import {useSavedArea} from '../location/useSavedArea';
import {EMPTY_FILTERS, SEGMENTS, type SearchFilters, type Segment} from './searchFilters';
import {NEAR_DEVICE, normalizeParams, parseFilters, serializeFilters} from './searchParams';
import {buildSearchQueries} from './searchQueries';
import {useDeviceOrigin} from './useDeviceOrigin';

/** Keeps the segment, text and filters in the route, so that a search has a URL. */
export function useSearchState({navigation, route}: TabScreenProps<'Search'>) {
  const params = normalizeParams(route.params);
  const {data: catalog = [], isLoading: isCatalogLoading} = useListStylesQuery();
  const {area: savedArea, isRestored} = useSavedArea();
  const {deviceOrigin, setDeviceOrigin, isLocating} = useDeviceOrigin(
    params.near === NEAR_DEVICE,
    () => changeFilters({area: EMPTY_FILTERS.area}),
  );
  const text = (params.q ?? '').slice(0, MAX_SEARCH_LENGTH);
  const filters = parseFilters(params, catalog, deviceOrigin);
  const needsCatalog = isCatalogLoading && filters.styles.length > 0;
  const isReady = isRestored && !isLocating && !needsCatalog;

  function changeFilters(change: Partial<SearchFilters>) {
    if (change.area?.origin?.kind === 'device') {
      setDeviceOrigin(change.area.origin);
    }
    navigation.setParams(serializeFilters({...filters, ...change}));
  }

  return {
    segment: SEGMENTS.find(segment => segment === params.segment) ?? 'events',
    text,
    filters,
    /** Undefined until everything that the queries depend on is known. */
    queries: isReady
      ? buildSearchQueries({text, filters, catalog, savedOrigin: savedArea.origin})
      : undefined,
    setSegment: (segment: Segment) => navigation.setParams({segment}),
    setText: (nextText: string) => navigation.setParams({q: nextText || undefined}),
    changeFilters,
    clearFilters: () => changeFilters(EMPTY_FILTERS),
  };
}

export type SearchState = ReturnType<typeof useSearchState>;
