import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportSkipReason} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {CARD_PADDING} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {CardSegment} from '../../../components/lists/CardSegment';
import {Text} from '../../../components/Text';
import {
  mdiAlertOutline,
  mdiCalendarArrowRight,
  mdiCalendarRemoveOutline,
  mdiCheck,
  mdiHistory,
  mdiLockOutline,
} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';

/** The reasons that need no fix. Any other is shown as a warning. */
const EXPECTED_REASON_ICONS: Partial<Record<ImportSkipReason, string>> = {
  already_imported: mdiCheck,
  cancelled: mdiCalendarRemoveOutline,
  private: mdiLockOutline,
  past: mdiHistory,
  too_far_ahead: mdiCalendarArrowRight,
};

export function SkipReasonRow({reason, count}: {reason: ImportSkipReason; count: number}) {
  const {t} = useTranslation('calendar');
  const expectedIcon = EXPECTED_REASON_ICONS[reason];
  const tone = expectedIcon ? 'secondary' : 'warning';

  return (
    <View style={styles.reason}>
      <CardSegment isFirst>
        <ListRow
          icon={expectedIcon ?? mdiAlertOutline}
          iconTone={tone}
          title={t(`skipReasons.${reason}.title`)}
          subtitle={t(`skipReasons.${reason}.hint`)}
          trailing={
            <Badge label={t('preview.total', {total: count})} tone={tone} style={styles.count} />
          }
        />
      </CardSegment>
    </View>
  );
}

interface EntryProps {
  title: string;
  isLast: boolean;
}

export const SkippedEntryRow = memo(function SkippedEntryRowView({title, isLast}: EntryProps) {
  const {t} = useTranslation('calendar');
  return (
    <CardSegment isLast={isLast}>
      <Text tone={title ? 'default' : 'secondary'} numberOfLines={2} style={styles.title}>
        {title || t('preview.untitled')}
      </Text>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  reason: {marginTop: spacing.md},
  count: {alignSelf: 'center'},
  title: {marginHorizontal: CARD_PADDING, marginVertical: spacing.md},
});
