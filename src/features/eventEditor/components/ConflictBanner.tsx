import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {mdiAlertOutline} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import type {FieldGroup, MergeResult} from '../form/mergeValues';

interface Props {
  conflict: MergeResult;
  onAcceptTheirs: () => void;
}

export function ConflictBanner({
  conflict: {adoptedGroups, conflictingGroups},
  onAcceptTheirs,
}: Props) {
  const {t} = useTranslation(['eventEditor', 'errors']);
  const formatGroups = (groups: FieldGroup[]) =>
    groups.map(group => t(`conflict.fields.${group}`)).join(', ');
  const hasOverlap = conflictingGroups.length > 0;
  const sentences = [
    adoptedGroups.length > 0 && t('conflict.adopted', {fields: formatGroups(adoptedGroups)}),
    hasOverlap && t('conflict.overlapping', {fields: formatGroups(conflictingGroups)}),
    t('conflict.saveAgain'),
  ];

  return (
    <View role="alert" style={styles.container}>
      <Banner
        tone="warning"
        icon={mdiAlertOutline}
        title={t('errors:code.version_conflict')}
        message={sentences.filter(Boolean).join('\n')}
      />
      {hasOverlap && (
        <Button
          variant="secondary"
          isCompact
          label={t('conflict.acceptTheirs')}
          onPress={onAcceptTheirs}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
