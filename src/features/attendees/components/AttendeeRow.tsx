import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Registration} from '../../../api/schema';
import {Avatar} from '../../../components/Avatar';
import {CARD_PADDING} from '../../../components/Card';
import {CardSegment, type SegmentPosition} from '../../../components/lists/CardSegment';
import {TableRow} from '../../../components/lists/TableRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {joinFacts} from '../../../utils/text';
import {getWallClockAt} from '../../../utils/wallClock';
import {AttendeeControls, type AttendeeControlsProps} from './AttendeeControls';

/** With less room than this for the avatar and name, the controls move under them. */
const MIN_IDENTITY_WIDTH = 150;

export const ATTENDEE_COLUMNS = [
  {name: 'name', style: {flex: 5}},
  {name: 'role', style: {flex: 2}},
  {name: 'partner', style: {flex: 3}},
  {name: 'registeredAt', style: {width: 164}},
  {name: 'controls', style: {width: 144, alignItems: 'flex-end'}},
] as const;

function AttendeeIdentity({
  registration,
  details,
}: {
  registration: Registration;
  details: (string | undefined)[];
}) {
  const {attendeeName, waitlistPosition} = registration;
  const subtitle = joinFacts(details);
  return (
    <View style={styles.identity}>
      <Avatar
        name={attendeeName}
        text={waitlistPosition?.toString()}
        family={waitlistPosition ? 'world' : undefined}
        size={38}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{attendeeName}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </View>
  );
}

function AttendeeRowContent({
  isFirst,
  isLast,
  ...controlProps
}: AttendeeControlsProps & SegmentPosition) {
  const {t} = useTranslation(['attendees', 'common']);
  const {formatDate, formatTime} = useFormatters();
  const isDesktop = useIsDesktop();
  const flexBasis = MIN_IDENTITY_WIDTH * useWindowDimensions().fontScale;
  const {registration} = controlProps;
  const {status, danceRole, partnerName} = registration;
  const registeredAt = getWallClockAt(registration.createdAt);
  const registrationDate = formatDate(registeredAt, 'short');
  const role = danceRole === 'none' ? undefined : t(`role.${danceRole}`);
  const cancellation =
    status === 'confirmed' || status === 'waitlisted' ? undefined : t(`status.${status}`);

  if (isDesktop) {
    const cells = {
      name: <AttendeeIdentity registration={registration} details={[cancellation]} />,
      role: <Text>{role ?? '—'}</Text>,
      partner: <Text>{partnerName ?? '—'}</Text>,
      registeredAt: (
        <Text tone="secondary">{`${registrationDate}, ${formatTime(registeredAt)}`}</Text>
      ),
      controls: <AttendeeControls {...controlProps} />,
    };
    return (
      <CardSegment isLast={isLast}>
        <TableRow columns={ATTENDEE_COLUMNS} cells={cells} />
      </CardSegment>
    );
  }

  const waitingSince =
    status === 'waitlisted' ? t('waitingSince', {date: registrationDate}) : undefined;
  const details = [
    cancellation ?? role,
    partnerName ? t('withPartner', {name: partnerName}) : waitingSince,
  ];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <View style={[styles.identityColumn, {flexBasis}]}>
          <AttendeeIdentity registration={registration} details={details} />
        </View>
        <AttendeeControls {...controlProps} />
      </View>
    </CardSegment>
  );
}

/** Every prop keeps its identity, so that a check-in renders only its own row. */
export const AttendeeRow = memo(AttendeeRowContent);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  identityColumn: {flexGrow: 1, flexShrink: 1},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 3},
  text: {flex: 1},
});
