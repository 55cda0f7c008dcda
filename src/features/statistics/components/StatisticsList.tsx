import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flattenPagesBy} from '../../../api/pagination';
import type {Statistics} from '../../../api/schema';
import type {DateRange} from '../../../components/DateRangeChip';
import {CardSegment} from '../../../components/lists/CardSegment';
import {PagedList} from '../../../components/lists/PagedList';
import type {PagedQuery} from '../../../components/lists/pagedQuery';
import {TableHeader} from '../../../components/lists/TableRow';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {EVENT_COLUMNS, EventFiguresRow} from './EventFiguresRow';
import {StatisticsSkeleton} from './StatisticsSkeleton';
import {TotalCards} from './TotalCards';
import {ViewsCard} from './ViewsCard';

interface Props {
  query: PagedQuery & {currentData?: {pages: Statistics[]}};
  range: Partial<DateRange>;
  emptyState: ReactElement;
}

export function StatisticsList({query, range, emptyState}: Props) {
  const {t} = useTranslation('statistics');
  const isDesktop = useIsDesktop();
  const firstPage = query.currentData?.pages[0];
  const events = flattenPagesBy(query.currentData, event => event.eventId);

  const header =
    firstPage && events.length > 0 ? (
      <>
        <View style={styles.overview}>
          <TotalCards total={firstPage.total} />
          {range.startDate !== undefined && <Text variant="secondary">{t('presentFigures')}</Text>}
          <ViewsCard dailyViews={firstPage.dailyViews} range={range} />
        </View>
        {isDesktop && (
          <TableHeader columns={EVENT_COLUMNS} getLabel={name => t(`column.${name}`)} />
        )}
      </>
    ) : undefined;

  return (
    <PagedList
      query={query}
      rows={events.map((event, index) => ({key: event.eventId, event, index}))}
      renderRow={({event, index}) => (
        <CardSegment isFirst={index === 0 && !isDesktop} isLast={index === events.length - 1}>
          <EventFiguresRow event={event} />
        </CardSegment>
      )}
      header={header}
      emptyState={emptyState}
      skeleton={<StatisticsSkeleton />}
    />
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.md, marginBottom: spacing.md},
});
