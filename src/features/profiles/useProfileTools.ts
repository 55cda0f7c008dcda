import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../api/schema';
import type {SheetAction} from '../../components/ActionSheet';
import {mdiAccountGroupOutline, mdiPencilOutline, mdiPlus} from '../../theme/icons.generated';

/** Returns the actions of a user who can edit `profile`, and none for anyone else. */
export function useProfileTools({
  id,
  kind,
  canEdit,
}: Pick<Profile, 'id' | 'kind' | 'canEdit'>): SheetAction[] {
  const {t} = useTranslation('profiles');
  const {navigate} = useNavigation();

  if (!canEdit) {
    return [];
  }
  const editAction = {
    label: t('tools.edit'),
    icon: mdiPencilOutline,
    onPress: () => navigate('EditProfile', {kind, profileId: id}),
  };
  const teamAction = {
    label: t('tools.team'),
    icon: mdiAccountGroupOutline,
    onPress: () => navigate('Team', {schoolId: id}),
  };
  const newEventAction = {
    label: t('tools.newEvent'),
    icon: mdiPlus,
    onPress: () => navigate('NewEvent', {hostId: id}),
  };

  return kind === 'school'
    ? [editAction, teamAction, newEventAction]
    : [editAction, newEventAction];
}
