import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ManagedProfile} from '../../api/schema';
import {mdiChartBar} from '../../theme/icons.generated';
import {joinFacts} from '../../utils/text';
import {useProfileLink} from '../catalog/useProfileLink';
import {useProfileTools} from '../profiles/useProfileTools';

/** Returns the line under a profile's name, and the screens that its managers can open. */
export function useManagedProfile({profile, memberRole, followerCount, canEdit}: ManagedProfile) {
  const {t} = useTranslation(['profiles', 'navigation', 'common']);
  const navigation = useNavigation();
  const {roleLabel, openProfile} = useProfileLink(profile);
  const tools = useProfileTools({...profile, canEdit});

  const summaryParts = [
    roleLabel,
    memberRole && t(`common:memberRole.${memberRole}`),
    t('followers', {count: followerCount}),
  ];
  const statisticsAction = {
    label: t('navigation:screen.Statistics'),
    icon: mdiChartBar,
    onPress: () => navigation.navigate('Statistics', {profileId: profile.id}),
  };

  return {
    summary: joinFacts(summaryParts),
    openProfile,
    managerActions: canEdit ? [...tools, statisticsAction] : [],
  };
}
