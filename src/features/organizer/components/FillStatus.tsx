import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ManagedEvent} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Meter} from '../../../components/Meter';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';

/** On desktop the statuses of all rows line up in a column of this width. */
export const STATUS_COLUMN_WIDTH = '32%';

export function isWithoutRegistration({event, counts}: ManagedEvent): boolean {
  return event.status === 'published' && !event.registrationOpen && counts.confirmedCount === 0;
}

interface Props {
  item: ManagedEvent;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** How full a published event is, or else its status. */
export function FillStatus({item, trailing, style}: Props) {
  const {t} = useTranslation(['organizer', 'common']);
  const {status} = item.event;
  const {waitlistCount} = item.counts;

  return (
    <View style={[styles.row, style]}>
      <View style={styles.main}>
        {status === 'published' ? (
          <ConfirmedCount item={item} />
        ) : (
          <Badge
            label={t(`common:eventStatus.${status}`)}
            tone={status === 'cancelled' ? 'danger' : 'secondary'}
          />
        )}
      </View>
      {waitlistCount > 0 && (
        <Badge tone="warning" label={t('waitlistCount', {count: waitlistCount})} />
      )}
      {trailing}
    </View>
  );
}

function ConfirmedCount({item}: {item: ManagedEvent}) {
  const {t} = useTranslation(['organizer', 'eventEditor']);
  const isDesktop = useIsDesktop();
  const {capacity} = item;
  const {confirmedCount} = item.counts;

  if (isWithoutRegistration(item)) {
    return (
      <Text variant="secondary" style={styles.label}>
        {t('eventEditor:review.noRegistration')}
      </Text>
    );
  }
  if (capacity === undefined) {
    return (
      <Text variant="secondary" style={styles.label}>
        {t('registeredCount', {count: confirmedCount})}
      </Text>
    );
  }
  return (
    <>
      {/* The text beside the meter says the same to a screen reader. */}
      <View aria-hidden style={isDesktop ? styles.desktopMeter : styles.meter}>
        <Meter label={t('fillRate')} segments={[{value: confirmedCount}]} max={capacity} />
      </View>
      <Text variant="secondary" style={styles.label}>
        {t('fill', {confirmedCount, capacity})}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 22,
  },
  meter: {flexGrow: 1, minWidth: 32},
  desktopMeter: {width: 140, flexShrink: 1},
  label: {flexShrink: 1},
});
