import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DaySeparator} from '../../../components/DaySeparator';
import {TableHeader} from '../../../components/lists/TableRow';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import type {AttendeeGroup} from '../attendeeRows';
import {ATTENDEE_COLUMNS} from './AttendeeRow';

export function GroupHeading({group, count}: {group: AttendeeGroup; count: number}) {
  const {t} = useTranslation('attendees');
  const isDesktop = useIsDesktop();
  const controlsLabel = group === 'confirmed' ? t('column.checkIn') : '';
  return (
    <>
      <DaySeparator label={t(`group.${group}`, {count})} style={styles.separator} />
      {isDesktop && (
        <TableHeader
          columns={ATTENDEE_COLUMNS}
          getLabel={name => (name === 'controls' ? controlsLabel : t(`column.${name}`))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  separator: {marginVertical: spacing.md},
});
