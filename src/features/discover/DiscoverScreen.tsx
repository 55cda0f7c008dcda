import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type FlatList} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import type {TabScreenProps} from '../../navigation/routes';
import {mdiMapMarker} from '../../theme/icons.generated';
import {catalogApi} from '../catalog/api';
import {useSearchEventsInfiniteQuery} from '../events/api';
import {EventList} from '../events/components/EventList';
import type {EventRow} from '../events/eventRows';
import {getAreaParams} from '../location/searchArea';
import {useAreaLabel} from '../location/useAreaLabel';
import {useSavedArea} from '../location/useSavedArea';
import {useListNewProfilesQuery} from './api';
import {FilterChips} from './components/FilterChips';
import {LocationPrompt} from './components/LocationPrompt';
import {NewProfiles} from './components/NewProfiles';
import {getFilterParams, type DiscoverFilter} from './discoverFilters';

export function DiscoverScreen({navigation}: TabScreenProps<'Discover'>) {
  const {t} = useTranslation(['discover', 'location']);
  const listRef = useRef<FlatList<EventRow>>(null);
  const [filter, setFilter] = useState<DiscoverFilter>('all');
  const {area, isRestored} = useSavedArea();
  const areaLabel = useAreaLabel(area);
  const areaParams = getAreaParams(area);

  // The cards need the catalog for their colors, so it loads in parallel with the events.
  catalogApi.endpoints.listStyles.useQuerySubscription();
  const eventParams = {...areaParams, ...getFilterParams(filter)};
  const eventsQuery = useSearchEventsInfiniteQuery(eventParams, {skip: !isRestored});
  const profilesQuery = useListNewProfilesQuery(areaParams, {skip: !isRestored});
  const profiles = profilesQuery.currentData ?? [];
  const isAreaEmpty = filter === 'all' && eventsQuery.currentData?.pages[0]?.items.length === 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [areaLabel, filter]);

  const openLocationSheet = () => navigation.navigate('DiscoverLocation');
  const changeCityAction = {
    label: t(area.origin ? 'changeCity' : 'location:chooseCity'),
    onPress: openLocationSheet,
  };
  const newProfiles =
    profiles.length > 0 && filter === 'all' ? <NewProfiles profiles={profiles} /> : undefined;

  const emptyState = isAreaEmpty ? (
    <View style={styles.emptyArea}>
      <EmptyState
        title={t('empty')}
        action={{label: t('openSearch'), onPress: () => navigation.navigate('Search')}}
        secondaryAction={changeCityAction}
      />
      {newProfiles}
    </View>
  ) : (
    <EmptyState
      title={t(
        filter === 'tonight' || filter === 'weekend' ? `noMatches.${filter}` : 'noMatches.type',
      )}
      action={{label: t('showAllEvents'), onPress: () => setFilter('all')}}
      secondaryAction={area.origin ? changeCityAction : undefined}
    />
  );

  return (
    <Screen>
      <ScreenTitle
        title={t('title')}
        overline={{
          label: isRestored ? areaLabel : '',
          icon: mdiMapMarker,
          onPress: openLocationSheet,
        }}
      />
      {!isAreaEmpty && <FilterChips value={filter} onChange={setFilter} />}
      <EventList
        ref={listRef}
        query={eventsQuery}
        header={isRestored && !area.origin && !isAreaEmpty ? <LocationPrompt /> : undefined}
        insertedSection={newProfiles}
        emptyState={emptyState}
        onRefresh={profilesQuery.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyArea: {flexGrow: 1},
});
