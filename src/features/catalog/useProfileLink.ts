import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../api/schema';

/** Returns what a link to a school or teacher needs: its role as text, and the press handler. */
export function useProfileLink({id: profileId, kind, role}: ProfileCard) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return {
    roleLabel: role ? t(`teacherRole.${role}`) : t(`profileKind.${kind}`),
    openProfile: () =>
      navigation.navigate(kind === 'school' ? 'SchoolDetail' : 'TeacherDetail', {profileId}),
  };
}
