import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {flattenPagesBy} from '../../../api/pagination';
import type {ManagedEvent, ManagedEventsPeriod} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {QueryErrorState} from '../../../components/QueryErrorState';
import {useContentStyle} from '../../../components/useContentStyle';
import {useAppDispatch} from '../../../state/hooks';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {PageFooter} from '../../events/components/PageFooter';
import {useRefreshControl} from '../../events/useRefreshControl';
import {organizerApi, useListManagedEventsInfiniteQuery} from '../api';
import {useItemMenu} from '../useItemMenu';
import {CardListSkeleton} from './CardListSkeleton';
import {EventMenu} from './EventMenu';
import {ManagedEventCard} from './ManagedEventCard';

// A series keeps its key, and so stays expanded, when another occurrence comes to represent it.
const getItemKey = ({event}: ManagedEvent) => event.seriesId ?? event.id;

interface Props {
  period: ManagedEventsPeriod;
  header: ReactElement;
}

export function ManagedEventList({period, header}: Props) {
  const dispatch = useAppDispatch();
  const contentStyle = useContentStyle();
  const query = useListManagedEventsInfiniteQuery(period, {refetchOnMountOrArgChange: true});
  const {currentData, error, isFetching, hasNextPage} = query;
  const items = useMemo(() => flattenPagesBy(currentData, getItemKey), [currentData]);
  const {openMenu, menuProps} = useItemMenu<ManagedEvent>();
  const refreshControl = useRefreshControl(query, () =>
    dispatch(organizerApi.util.invalidateTags(['ManagedProfiles', 'ManagedEvents'])),
  );

  function renderEmptyList() {
    if (currentData) {
      return <EmptyPeriod period={period} />;
    }
    return error && !isFetching ? (
      <QueryErrorState error={error} onRetry={() => query.refetch()} />
    ) : (
      <CardListSkeleton />
    );
  }

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={item => `${period}:${getItemKey(item)}`}
        renderItem={({item}) => (
          <ManagedEventCard item={item} period={period} onOpenMenu={openMenu} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={items.length > 0 ? <PageFooter query={query} /> : undefined}
        onEndReached={
          hasNextPage && !isFetching && !error ? () => query.fetchNextPage() : undefined
        }
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.content]}
      />
      {menuProps && <EventMenu {...menuProps} period={period} />}
    </>
  );
}

function EmptyPeriod({period}: {period: ManagedEventsPeriod}) {
  const {t} = useTranslation('organizer');
  const navigation = useNavigation();
  // On a phone the action bar is already under the message.
  const hasAction = useIsDesktop() && period !== 'past';

  return (
    <EmptyState
      title={t(`empty.${period}.title`)}
      description={t(`empty.${period}.description`)}
      action={
        hasAction
          ? {label: t('empty.action'), onPress: () => navigation.navigate('NewEvent')}
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.md},
});
