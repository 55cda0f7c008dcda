import {useMemo, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {flattenPages} from '../../../api/pagination';
import type {EventCard as EventCardData, EventCardList} from '../../../api/schema';
import type {BadgeProps} from '../../../components/Badge';
import {DaySeparator} from '../../../components/DaySeparator';
import {QueryErrorState} from '../../../components/QueryErrorState';
import {useContentStyle} from '../../../components/useContentStyle';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import {buildEventRows, type EventRow} from '../eventRows';
import {useNow} from '../useNow';
import {useRefreshControl} from '../useRefreshControl';
import {CardRow, useCardColumnCount} from './CardRow';
import {EventCard} from './EventCard';
import {EventListSkeleton} from './EventListSkeleton';
import {PageFooter, type PagedQuery} from './PageFooter';

interface Props {
  /** The result of an infinite query hook. A skipped query shows as loading. */
  query: PagedQuery & {currentData?: {pages: EventCardList[]}};
  emptyState: ReactElement;
  header?: ReactElement;
  /** Shown after the first few events. */
  insertedSection?: ReactElement;
  hasDaySeparators?: boolean;
  /** Returns a badge that replaces the card's own. */
  getBadge?: (event: EventCardData) => BadgeProps | undefined;
  /** Called on pull to refresh, to reload what `header` and `insertedSection` show. */
  onRefresh?: () => void;
  contentContainerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<FlatList<EventRow>>;
}

export function EventList({
  query,
  emptyState,
  header,
  insertedSection,
  hasDaySeparators = true,
  getBadge,
  onRefresh,
  contentContainerStyle,
  ref,
}: Props) {
  const {t} = useTranslation('events');
  const {formatDayHeading} = useFormatters();
  const contentStyle = useContentStyle();
  const columnCount = useCardColumnCount();
  const now = useNow();
  const refreshControl = useRefreshControl(query, onRefresh);
  const {currentData, error, isFetching} = query;
  const hasInsertedSection = insertedSection !== undefined;

  const rows = useMemo(() => {
    const options = {columnCount, hasDaySeparators, hasInsertedSection, now};
    return buildEventRows(flattenPages(currentData), options);
  }, [columnCount, currentData, hasDaySeparators, hasInsertedSection, now]);

  function loadNextPage() {
    if (query.hasNextPage && !isFetching && !error) {
      query.fetchNextPage();
    }
  }

  function renderRow({item: row}: {item: EventRow}) {
    switch (row.kind) {
      case 'inProgressSeparator':
        return <DaySeparator label={t('happeningNow')} style={styles.separator} />;
      case 'daySeparator':
        return <DaySeparator label={formatDayHeading(row.startAt)} style={styles.separator} />;
      case 'insertedSection':
        return insertedSection ?? null;
      case 'cards':
        return (
          <CardRow columnCount={columnCount}>
            {row.events.map(event => (
              <EventCard
                key={event.id}
                event={event}
                showsDate={!hasDaySeparators}
                badge={getBadge?.(event)}
              />
            ))}
          </CardRow>
        );
    }
  }

  function renderEmptyList() {
    if (currentData) {
      return emptyState;
    }
    if (error && !isFetching) {
      return <QueryErrorState error={error} onRetry={() => query.refetch()} />;
    }
    return <EventListSkeleton hasDaySeparator={hasDaySeparators} />;
  }

  return (
    <FlatList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={rows.length > 0 ? <PageFooter query={query} /> : undefined}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.md},
  separator: {marginBottom: spacing.sm},
});
