import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import {OrganizerGate} from '../organizer/OrganizerGate';
import {ProfileEditor} from './ProfileEditor';
import {emptyProfileValues} from './profileForm';

export function NewProfileScreen({route}: ScreenProps<'NewProfile'>) {
  const {kind} = route.params;
  const {t} = useTranslation('profileEditor');
  const user = useCurrentUser();
  const name = kind === 'teacher' && user ? user.displayName : '';

  return (
    <OrganizerGate>
      <ProfileEditor
        key={kind}
        title={t(`newTitle.${kind}`)}
        kind={kind}
        defaultValues={{...emptyProfileValues, name}}
      />
    </OrganizerGate>
  );
}
