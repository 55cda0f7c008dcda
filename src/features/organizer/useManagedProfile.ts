import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ManagedProfile} from '../../api/schema';
import {
  mdiAccountGroupOutline,
  mdiChartBar,
  mdiPencilOutline,
  mdiPlus,
} from '../../theme/icons.generated';
import {useProfileLink} from '../catalog/useProfileLink';

/** Returns the line under a profile's name, and the screens that its managers can open. */
export function useManagedProfile({profile, memberRole, followerCount, canEdit}: ManagedProfile) {
  const {t} = useTranslation(['organizer', 'navigation', 'common']);
  const navigation = useNavigation();
  const {roleLabel, openProfile} = useProfileLink(profile);
  const {id: profileId, kind} = profile;

  const summary = [
    roleLabel,
    memberRole && t(`common:memberRole.${memberRole}`),
    t('followerCount', {count: followerCount}),
  ]
    .filter(Boolean)
    .join(' · ');

  const managerActions = [
    {
      label: t('navigation:screen.EditProfile'),
      icon: mdiPencilOutline,
      onPress: () => navigation.navigate('EditProfile', {kind, profileId}),
    },
    kind === 'school' && {
      label: t('navigation:screen.Team'),
      icon: mdiAccountGroupOutline,
      onPress: () => navigation.navigate('Team', {schoolId: profileId}),
    },
    {
      label: t('navigation:screen.Statistics'),
      icon: mdiChartBar,
      onPress: () => navigation.navigate('Statistics', {profileId}),
    },
    {
      label: t('navigation:screen.NewEvent'),
      icon: mdiPlus,
      onPress: () => navigation.navigate('NewEvent', {hostId: profileId}),
    },
  ].filter(action => action !== false);

  return {summary, openProfile, managerActions: canEdit ? managerActions : []};
}
