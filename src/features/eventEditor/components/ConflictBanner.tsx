import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {mdiAlertOutline} from '../../../theme/icons.generated';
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
    <View role="alert">
      <Banner
        tone="warning"
        icon={mdiAlertOutline}
        title={t('errors:code.version_conflict')}
        message={sentences.filter(Boolean).join(' ')}
        action={
          hasOverlap ? {label: t('conflict.acceptTheirs'), onPress: onAcceptTheirs} : undefined
        }
      />
    </View>
  );
}
