import {StyleSheet, View} from 'react-native';
import type {Notification} from '../../../api/schema';
import {DaySeparator} from '../../../components/DaySeparator';
import {ListGroup} from '../../../components/ListGroup';
import {useNow} from '../../../hooks/useNow';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import {getLocalDate, getTimeOfDay, getWallClockAt} from '../../../utils/wallClock';
import type {NotificationDay} from '../groupByDay';
import {NotificationRow} from './NotificationRow';

interface Props {
  day: NotificationDay;
  onOpen: (notification: Notification) => void;
}

export function InboxDay({day: {date, items}, onOpen}: Props) {
  const {formatRelativeDay, formatRelativeTime} = useFormatters();
  const isToday = date === getLocalDate(getWallClockAt(useNow()));

  function formatCreationTime({createdAt}: Notification) {
    return isToday ? formatRelativeTime(createdAt) : getTimeOfDay(getWallClockAt(createdAt));
  }

  return (
    <View style={styles.day}>
      <DaySeparator label={formatRelativeDay(date)} />
      <ListGroup>
        {items.map(item => (
          <NotificationRow
            key={item.id}
            notification={item}
            timeLabel={formatCreationTime(item)}
            onPress={() => onOpen(item)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm},
});
