import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {mdiAccountStarOutline, mdiDomain} from '../../theme/icons.generated';

const KINDS = [
  {kind: 'school', icon: mdiDomain},
  {kind: 'teacher', icon: mdiAccountStarOutline},
] as const;

export function useNewProfileActions() {
  const {t} = useTranslation(['organizer', 'eventEditor']);
  const navigation = useNavigation();

  return KINDS.map(({kind, icon}) => ({
    label: t(`eventEditor:noHost.${kind}`),
    subtitle: t(`newProfile.${kind}`),
    icon,
    onPress: () => navigation.navigate('NewProfile', {kind}),
  }));
}
