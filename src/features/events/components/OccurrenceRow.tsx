import {StyleSheet} from 'react-native';
import type {EventCard} from '../../../api/schema';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {useFormatters} from '../../../i18n/formatters';

interface Props {
  occurrence: EventCard;
  badge?: BadgeProps;
  onPress?: () => void;
}

export function OccurrenceRow({occurrence: {startAt, endAt}, badge, onPress}: Props) {
  const {formatDate, formatTimeRange} = useFormatters();

  return (
    <ListRow
      title={formatDate(startAt)}
      subtitle={formatTimeRange(startAt, endAt)}
      trailing={badge && <Badge {...badge} style={styles.badge} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: {maxWidth: '50%'},
});
