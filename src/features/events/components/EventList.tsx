import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {flattenPages} from '../../../api/pagination';
import type {EventCard as EventCardData} from '../../../api/schema';
import type {BadgeProps} from '../../../components/Badge';
import {DaySeparator} from '../../../components/DaySeparator';
import {CardRow, useCardColumnCount} from '../../../components/lists/CardRow';
import {getVisiblePages, PagedList, type PagedListProps} from '../../../components/lists/PagedList';
import {useNow} from '../../../hooks/useNow';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import {buildEventRows, type EventRow} from '../eventRows';
import {EventCard} from './EventCard';
import {EventListSkeleton} from './EventListSkeleton';

interface Props extends PagedListProps<EventCardData, EventRow> {
  /** Shown after the first few events. */
  insertedSection?: ReactElement;
  hasDaySeparators?: boolean;
  /** Returns a badge that replaces the card's own. */
  getBadge?: (event: EventCardData) => BadgeProps | undefined;
}

export function EventList({
  insertedSection,
  hasDaySeparators = true,
  getBadge,
  ...listProps
}: Props) {
  const {t} = useTranslation('events');
  const {formatDayHeading} = useFormatters();
  const columnCount = useCardColumnCount();
  const now = useNow();
  const pages = getVisiblePages(listProps);
  const hasInsertedSection = insertedSection !== undefined;

  const rows = useMemo(() => {
    const options = {columnCount, hasDaySeparators, hasInsertedSection, now};
    return buildEventRows(flattenPages(pages), options);
  }, [columnCount, pages, hasDaySeparators, hasInsertedSection, now]);

  function renderRow(row: EventRow) {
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

  return (
    <PagedList
      {...listProps}
      rows={rows}
      renderRow={renderRow}
      skeleton={<EventListSkeleton hasDaySeparator={hasDaySeparators} />}
    />
  );
}

const styles = StyleSheet.create({
  separator: {marginBottom: spacing.sm},
});
