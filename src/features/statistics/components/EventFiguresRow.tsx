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
import {EventThumbnail} from '../../events/components/EventThumbnail';
import {useFigures} from '../useFigures';

export const EVENT_COLUMNS = [
  {name: 'event', style: {flexBasis: 180, flexGrow: 8, flexShrink: 1}},
  {name: 'viewCount', style: {flexBasis: 56, flexGrow: 1}},
  {name: 'followCount', style: {flexBasis: 92, flexGrow: 1}},
  {name: 'registrationCount', style: {flexBasis: 104, flexGrow: 1}},
  {name: 'waitlistCount', style: {flexBasis: 68, flexGrow: 1}},
  {name: 'fillRate', style: {flexBasis: 92, flexGrow: 4}},
] as const;

function EventFiguresRowContent({event}: {event: EventStatistics}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const {fillRate, ...counts} = useFigures(event);
  const {eventId, title} = event;
  const startTime = formatDateTime(event.startAt);
  const isCancelled = event.status === 'cancelled';
  const subtitle = isCancelled ? `${t('eventStatus.cancelled')} · ${startTime}` : startTime;
  const descriptions = [...Object.values(counts), fillRate].map(figure => figure.description);

  const phoneCounts = Object.values(counts).filter(
    figure => figure !== counts.waitlistCount || event.waitlistCount > 0,
  );

  const summary = (
    <View style={styles.summary}>
      <EventThumbnail event={{...event, id: eventId}} size={44} borderRadius={10} />
      <View style={styles.flexible}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" tone={isCancelled ? 'danger' : 'secondary'}>
          {subtitle}
        </Text>
        {!isDesktop && (
          <View style={styles.counts}>
            {phoneCounts.map(({label, icon, text}) => (
              <View key={label} style={styles.count}>
                <Icon path={icon} size={14} tone="secondary" />
                <Text variant="label" tone="default">
                  {text}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {!isDesktop && <Text variant="bodyStrong">{fillRate.text}</Text>}
    </View>
  );
  const cells = {
    event: summary,
    viewCount: <Text>{counts.viewCount.text}</Text>,
    followCount: <Text>{counts.followCount.text}</Text>,
    registrationCount: <Text>{counts.registrationCount.text}</Text>,
    waitlistCount: <Text>{counts.waitlistCount.text}</Text>,
    fillRate: (
      <View style={styles.count}>
        <View style={styles.flexible}>
          {event.fillRate !== undefined && (
            <Meter
              label={fillRate.label}
              segments={[{value: event.fillRate, color: 'success'}]}
              max={100}
            />
          )}
        </View>
        <Text variant="bodyStrong" align="right" style={styles.percentage}>
          {fillRate.text}
        </Text>
      </View>
    ),
  };

  return (
    <Touchable
      aria-label={[title, subtitle, ...descriptions].join(', ')}
      onPress={() => navigation.navigate('EventDetail', {eventId})}
      style={[styles.row, !isDesktop && styles.phoneRow]}
    >
      {isDesktop ? <TableRow columns={EVENT_COLUMNS} cells={cells} /> : summary}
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
