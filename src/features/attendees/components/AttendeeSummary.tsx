import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import {joinFacts} from '../../../utils/text';
import {OccupancyMeter} from '../../registrations/components/OccupancyMeter';

export function AttendeeSummary({
  event,
  checkedInCount,
}: {
  event: EventDetail;
  checkedInCount: number;
}) {
  const {t} = useTranslation(['attendees', 'registrations', 'common']);
  const {formatEventStart} = useFormatters();
  const {capacity, roleRequired} = event;
  const {confirmedCount, leaderCount, followerCount} = event.counts;
  const countLabels = [
    roleRequired && t('registrations:leaderCount', {count: leaderCount}),
    roleRequired && t('registrations:followerCount', {count: followerCount}),
    t('checkedInCount', {count: checkedInCount}),
  ];
  const occupancy =
    capacity === undefined
      ? t('confirmedCount', {count: confirmedCount})
      : t('registrations:occupancy', {confirmedCount, capacity});

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="cardTitle" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="secondary">{formatEventStart(event.startAt, event.endAt)}</Text>
        </View>
        {event.status === 'cancelled' ? (
          <Badge tone="danger" label={t('common:eventStatus.cancelled')} />
        ) : (
          <Text tone="secondary">{occupancy}</Text>
        )}
      </View>
      <OccupancyMeter event={event} />
      <Text variant="secondary">{joinFacts(countLabels)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  title: {flex: 1},
});
