import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import {mdiInformationOutline} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {joinFacts} from '../../../utils/text';
import {acceptsRegistrations} from '../registrationState';
import {OccupancyMeter} from './OccupancyMeter';

const STATE_TONES = {
  not_yet_open: 'accent',
  open: 'success',
  full: 'warning',
  closed: 'secondary',
} as const;

interface Props {
  event: EventDetail;
}

function Occupancy({event}: Props) {
  const {t} = useTranslation('registrations');
  const {capacity, counts, roleRequired} = event;
  const countSummary = joinFacts([
    roleRequired && t('leaderCount', {count: counts.leaderCount}),
    roleRequired && t('followerCount', {count: counts.followerCount}),
    counts.waitlistCount > 0 && t('waitlistCount', {count: counts.waitlistCount}),
  ]);
  const countsText = countSummary !== '' && <Text variant="secondary">{countSummary}</Text>;

  if (capacity === undefined) {
    return countsText;
  }
  return (
    <>
      <OccupancyMeter event={event} />
      <View style={styles.row}>
        {countsText || <Text variant="secondary">{t('takenPlaces')}</Text>}
        <Text variant="secondary">
          {t('occupancy', {confirmedCount: counts.confirmedCount, capacity})}
        </Text>
      </View>
    </>
  );
}

/** Places left and the state of registration, while the event is still to take place. */
export function AvailabilityCard({event}: Props) {
  const {t} = useTranslation(['registrations', 'events']);
  const {formatDateTime} = useFormatters();
  const {registrationState: state, remainingCapacity, counts, regOpensAt, regClosesAt} = event;

  function getTitle(): string {
    if (state === 'closed' || remainingCapacity === undefined) {
      const isEmpty = state !== 'closed' && counts.confirmedCount === 0;
      return isEmpty ? t('unlimitedPlaces') : t('goingCount', {count: counts.confirmedCount});
    }
    return remainingCapacity > 0
      ? t('events:placesLeft', {count: remainingCapacity})
      : t('noPlacesLeft');
  }

  if (state === 'cancelled' || state === 'ended' || event.status === 'draft') {
    return null;
  }
  if (state === 'not_offered') {
    return (
      <Banner
        tone="secondary"
        icon={mdiInformationOutline}
        title={t('state.not_offered')}
        message={t('notOfferedMessage')}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{getTitle()}</Text>
        <Badge tone={STATE_TONES[state]} label={t(`state.${state}`)} />
      </View>
      {state === 'not_yet_open' && regOpensAt ? (
        <Text variant="secondary">{t('opensAt', {time: formatDateTime(regOpensAt)})}</Text>
      ) : (
        <Occupancy event={event} />
      )}
      {acceptsRegistrations(event) && event.maxRoleImbalance !== undefined && (
        <Text variant="secondary">{t('balancesRoles')}</Text>
      )}
      {acceptsRegistrations(event) && regClosesAt !== undefined && (
        <Text variant="secondary">{t('closesAt', {time: formatDateTime(regClosesAt)})}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
