import {useTranslation} from 'react-i18next';
import type {ManagedProfile} from '../../../api/schema';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {useExternalLinks} from '../../../hooks/useExternalLinks';
import type {ItemMenuProps} from '../../../hooks/useItemMenu';
import {mdiExportVariant, mdiEyeOutline, mdiLogout} from '../../../theme/icons.generated';
import {getProfilePath} from '../../profiles/api';
import {useMemberChanges} from '../../team/useMemberChanges';
import {useManagedProfile} from '../useManagedProfile';

export function ManagedProfileMenu({item, ...sheetProps}: ItemMenuProps<ManagedProfile>) {
  const {profile, memberId} = item;
  const {t} = useTranslation(['organizer', 'common', 'team']);
  const {summary, openProfile, managerActions} = useManagedProfile(item);
  const {sharePublicLink} = useExternalLinks();
  const {applyChange} = useMemberChanges(profile);

  const actions: SheetAction[] = [
    {label: t('viewProfile'), icon: mdiEyeOutline, onPress: openProfile},
    ...managerActions,
    {
      label: t('common:share'),
      icon: mdiExportVariant,
      onPress: () => sharePublicLink(profile.name, getProfilePath(profile)),
    },
  ];
  if (memberId) {
    actions.push({
      label: t('team:leave.action'),
      icon: mdiLogout,
      isDanger: true,
      onPress: () => applyChange('leave', {id: memberId}),
    });
  }

  return <ActionSheet {...sheetProps} title={profile.name} subtitle={summary} actions={actions} />;
}
