import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';
import type {MyEventsPeriod} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {EventList} from '../../events/components/EventList';
import type {EventRow} from '../../events/eventRows';
import {useListMyEventsInfiniteQuery} from '../api';
import {useMyEventBadge} from '../useMyEventBadge';

export function MyEventList({period}: {period: MyEventsPeriod}) {
  const {t} = useTranslation('myEvents');
  const navigation = useNavigation();
  const query = useListMyEventsInfiniteQuery(period, {refetchOnMountOrArgChange: true});
  const getBadge = useMyEventBadge();
  const listRef = useRef<FlatList<EventRow>>(null);
  useScrollToTop(listRef);

  const emptyState = (
    <EmptyState
      title={t(`empty.${period}`)}
      action={{
        label: t('discoverEvents'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
      }}
    />
  );

  return <EventList ref={listRef} query={query} emptyState={emptyState} getBadge={getBadge} />;
}
