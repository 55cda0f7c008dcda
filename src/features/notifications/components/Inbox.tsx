import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';
import {flattenPages} from '../../../api/pagination';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/lists/PagedList';
import {useListNotificationsInfiniteQuery} from '../api';
import {groupByDay, type NotificationDay} from '../groupByDay';
import {useOpenNotification} from '../useOpenNotification';
import {InboxDay} from './InboxDay';
import {InboxSkeleton} from './InboxSkeleton';

export function Inbox() {
  const {t} = useTranslation(['notifications', 'events']);
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const query = useListNotificationsInfiniteQuery();
  const days = useMemo(() => groupByDay(flattenPages(query.currentData)), [query.currentData]);

  const listRef = useRef<FlatList<NotificationDay>>(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      ref={listRef}
      query={query}
      rows={days}
      renderRow={day => <InboxDay day={day} onOpen={openNotification} />}
      skeleton={<InboxSkeleton />}
      emptyState={
        <EmptyState
          title={t('empty.title')}
          description={t('empty.description')}
          action={{
            label: t('events:discoverEvents'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
          }}
        />
      }
    />
  );
}
