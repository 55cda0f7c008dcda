import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ManagedEvent, ManagedEventsPeriod} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Card, CARD_PADDING} from '../../../components/Card';
import {MenuButton} from '../../../components/MenuButton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {mdiChevronDown, mdiChevronUp} from '../../../theme/icons.generated';
import {radius, sizes, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {joinFacts, makeNonBreaking} from '../../../utils/text';
import {EventThumbnail} from '../../events/components/EventThumbnail';
import {useManagedEvent} from '../useManagedEvent';
import {FillStatus, STATUS_COLUMN_WIDTH} from './FillStatus';
import {OccurrenceList, THUMBNAIL_SIZE} from './OccurrenceList';

interface Props {
  item: ManagedEvent;
  period: ManagedEventsPeriod;
  onOpenMenu: (item: ManagedEvent) => void;
}

/** A press opens a single event, and expands a series to its occurrences. */
export const ManagedEventCard = memo(function ManagedEventCardView({
  item,
  period,
  onOpenMenu,
}: Props) {
  const {event, occurrenceCount} = item;
  const {t} = useTranslation(['common', 'eventEditor']);
  const isDesktop = useIsDesktop();
  const {startLabel, openEvent} = useManagedEvent(event);
  const [isExpanded, setIsExpanded] = useState(false);
  const seriesId = occurrenceCount > 1 ? event.seriesId : undefined;

  const subtitle = [
    startLabel,
    event.seriesRule && makeNonBreaking(t(`recurrenceRule.${event.seriesRule}`)),
    isDesktop && event.venue,
  ];
  const seriesBadge = seriesId !== undefined && (
    <Badge
      tone="accent"
      icon={isExpanded ? mdiChevronUp : mdiChevronDown}
      label={t('eventEditor:dateCount', {count: occurrenceCount})}
    />
  );

  return (
    <Card style={styles.card}>
      <View>
        <Touchable
          aria-expanded={seriesId ? isExpanded : undefined}
          onPress={seriesId ? () => setIsExpanded(!isExpanded) : openEvent}
          style={[styles.summary, isDesktop && styles.desktopSummary]}
        >
          <View style={[styles.heading, isDesktop && styles.desktopHeading]}>
            <EventThumbnail event={event} size={THUMBNAIL_SIZE} />
            <View style={styles.text}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {event.title}
              </Text>
              <Text variant="secondary" numberOfLines={2}>
                {joinFacts(subtitle)}
              </Text>
            </View>
            {isDesktop && seriesBadge}
          </View>
          <FillStatus
            item={item}
            trailing={!isDesktop && seriesBadge}
            style={isDesktop && styles.desktopStatus}
          />
        </Touchable>
        <MenuButton
          itemName={event.title}
          onPress={() => onOpenMenu(item)}
          style={[styles.menuButton, isDesktop && styles.desktopMenuButton]}
        />
      </View>
      {seriesId !== undefined && isExpanded && (
        <OccurrenceList period={period} seriesId={seriesId} onOpenMenu={onOpenMenu} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: 0, marginBottom: spacing.md},
  summary: {gap: spacing.sm, padding: CARD_PADDING, borderRadius: radius.card},
  desktopSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: sizes.touchTarget + spacing.sm,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xl},
  desktopHeading: {flex: 1, paddingRight: spacing.sm},
  desktopStatus: {width: STATUS_COLUMN_WIDTH},
  text: {flex: 1},
  // A sibling of the summary, because one button must not contain another.
  menuButton: {position: 'absolute', top: spacing.lg, right: 0},
  desktopMenuButton: {top: '50%', marginTop: -sizes.touchTarget / 2},
});
