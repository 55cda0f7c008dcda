import {useTranslation} from 'react-i18next';
import type {Profile} from '../../api/schema';
import type {SheetAction} from '../../components/ActionSheet';
import {mdiAccountCheckOutline, mdiCancel} from '../../theme/icons.generated';
import {useBlock} from './useBlock';
import {useReport} from './useReport';

/** Returns the menu actions for someone else's profile. Render `reportSheet` beside the menu. */
export function useProfileModeration(profile: Profile) {
  const {t} = useTranslation('moderation');
  const {blockProfile, unblockProfile} = useBlock(profile);
  const {reportAction, reportSheet} = useReport({
    type: profile.kind,
    id: profile.id,
    name: profile.name,
  });
  const blockAction: SheetAction = profile.isBlocked
    ? {label: t('unblock.action'), icon: mdiAccountCheckOutline, onPress: unblockProfile}
    : {label: t('block.action'), icon: mdiCancel, isDanger: true, onPress: blockProfile};

  return {actions: profile.canEdit ? [] : [reportAction, blockAction], reportSheet};
}
