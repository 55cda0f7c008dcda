import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventStatistics} from '../../../api/schema';
import {CARD_PADDING} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {TableRow} from '../../../components/lists/TableRow';
import {Meter} from '../../../components/Meter';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../i18n/formatters';
import {radius, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {joinFacts} from '../../../utils/text';
import {EventThumbnail} from '../../events/components/EventThumbnail';
import {useFigures, type Figure} from '../useFigures';
import {FigureText} from './FigureText';

export const EVENT_COLUMNS = [
  {name: 'event', style: {flexBasis: 180, flexGrow: 8, flexShrink: 1}},
  {name: 'viewCount', style: {flexBasis: 56, flexGrow: 1}},
  {name: 'followCount', style: {flexBasis: 92, flexGrow: 1}},
  {name: 'registrationCount', style: {flexBasis: 104, flexGrow: 1}},
  {name: 'waitlistCount', style: {flexBasis: 68, flexGrow: 1}},
  {name: 'fillRate', style: {flexBasis: 92, flexGrow: 4}},
] as const;

interface Props {
  event: EventStatistics;
}

function EventSummary({event, subtitle}: Props & {subtitle: string}) {
  const isDesktop = useIsDesktop();
  const {viewCount, followCount, registrationCount, waitlistCount, fillRate} = useFigures(event);
  const counts = [viewCount, followCount, registrationCount];
  if (event.waitlistCount > 0) {
    counts.push(waitlistCount);
  }

  return (
    <View style={styles.summary}>
      <EventThumbnail event={{...event, id: event.eventId}} size={44} borderRadius={10} />
      <View style={styles.flexible}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="secondary" tone={event.status === 'cancelled' ? 'danger' : 'secondary'}>
          {subtitle}
        </Text>
        {!isDesktop && <InlineCounts figures={counts} />}
      </View>
      {!isDesktop && <FigureText figure={fillRate} variant="bodyStrong" />}
    </View>
  );
}

function InlineCounts({figures}: {figures: Figure[]}) {
  return (
    <View style={styles.counts}>
      {figures.map(figure => (
        <View key={figure.label} style={styles.count}>
          <Icon path={figure.icon} size={14} tone="secondary" />
          <FigureText figure={figure} variant="label" tone="default" />
        </View>
      ))}
    </View>
  );
}

function FillRateCell({percent, figure}: {percent?: number; figure: Figure}) {
  return (
    <View style={styles.count}>
      <View aria-hidden style={styles.flexible}>
        {percent !== undefined && (
          <Meter label={figure.label} segments={[{value: percent, color: 'success'}]} max={100} />
        )}
      </View>
      <FigureText figure={figure} variant="bodyStrong" align="right" style={styles.percentage} />
    </View>
  );
}

function EventFiguresRowContent({event}: Props) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const figures = useFigures(event);
  const {eventId, status, startAt} = event;
  const subtitle = joinFacts([
    status === 'cancelled' && t('eventStatus.cancelled'),
    formatDateTime(startAt),
  ]);

  const cells = {
    event: <EventSummary event={event} subtitle={subtitle} />,
    viewCount: <FigureText figure={figures.viewCount} />,
    followCount: <FigureText figure={figures.followCount} />,
    registrationCount: <FigureText figure={figures.registrationCount} />,
    waitlistCount: <FigureText figure={figures.waitlistCount} />,
    fillRate: <FillRateCell percent={event.fillRate} figure={figures.fillRate} />,
  };

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', {eventId})}
      style={[styles.row, !isDesktop && styles.phoneRow]}
    >
      {isDesktop ? <TableRow columns={EVENT_COLUMNS} cells={cells} /> : cells.event}
    </Touchable>
  );
}

export const EventFiguresRow = memo(EventFiguresRowContent);

const styles = StyleSheet.create({
  row: {borderRadius: radius.card},
  phoneRow: {paddingHorizontal: CARD_PADDING, paddingVertical: 10},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  flexible: {flex: 1},
  counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: 2},
  count: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  percentage: {minWidth: 50},
});
