import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Registration} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {mdiCheckCircle, mdiCircleOutline, mdiDotsVertical} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';

export interface AttendeeControlsProps {
  registration: Registration;
  isCheckedIn: boolean;
  isConfirming: boolean;
  isOnline: boolean;
  onSetCheckIn: (registration: Registration, isCheckedIn: boolean) => void;
  /** Absent once the event has ended. */
  onConfirm?: (registration: Registration) => void;
  onOpenMenu: (registration: Registration) => void;
}

export function AttendeeControls({
  registration,
  isCheckedIn,
  isConfirming,
  isOnline,
  onSetCheckIn,
  onConfirm,
  onOpenMenu,
}: AttendeeControlsProps) {
  const {t} = useTranslation(['attendees', 'common']);
  const {status, attendeeName: name} = registration;
  if (status !== 'confirmed' && status !== 'waitlisted') {
    return null;
  }

  return (
    <View style={styles.controls}>
      {status === 'confirmed' && (
        <IconButton
          role="checkbox"
          aria-checked={isCheckedIn}
          label={t('checkIn', {name})}
          icon={isCheckedIn ? mdiCheckCircle : mdiCircleOutline}
          variant="plain"
          tone={isCheckedIn ? 'success' : 'secondary'}
          isDimmed={!isOnline}
          onPress={() => onSetCheckIn(registration, !isCheckedIn)}
        />
      )}
      {status === 'waitlisted' && onConfirm && (
        <Button
          isCompact
          label={t('common:confirm')}
          aria-label={t('confirmAttendee', {name})}
          isLoading={isConfirming}
          isDimmed={!isOnline}
          onPress={() => onConfirm(registration)}
        />
      )}
      <IconButton
        label={t('openMenu', {name})}
        icon={mdiDotsVertical}
        variant="plain"
        tone="secondary"
        onPress={() => onOpenMenu(registration)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -spacing.md,
  },
});
