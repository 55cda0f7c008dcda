import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import {EditorPlaceholder} from '../../forms/EditorPlaceholder';
import {useInitialData} from '../../forms/useInitialData';
import type {ScreenProps} from '../../navigation/routes';
import {mdiLockOutline} from '../../theme/icons.generated';
import {OrganizerGate} from '../organizer/OrganizerGate';
import {useGetProfileQuery, type ProfileKey} from '../profiles/api';
import {ProfileEditor} from './ProfileEditor';
import {toProfileValues} from './profileForm';

export function EditProfileScreen({route}: ScreenProps<'EditProfile'>) {
  const {kind, profileId} = route.params;
  return (
    <OrganizerGate>
      <SavedProfileEditor key={profileId} kind={kind} id={profileId} />
    </OrganizerGate>
  );
}

function SavedProfileEditor({kind, id}: ProfileKey) {
  const {t} = useTranslation('profileEditor');
  const query = useGetProfileQuery({kind, id}, {refetchOnMountOrArgChange: true});
  const profile = useInitialData(query);
  const title = t('editTitle');

  if (!profile) {
    return <EditorPlaceholder title={title} query={query} />;
  }
  if (!profile.canEdit) {
    return (
      <EditorPlaceholder title={title}>
        <ErrorState
          icon={mdiLockOutline}
          message={t('forbidden.title')}
          description={t(`forbidden.${kind}`)}
        />
      </EditorPlaceholder>
    );
  }
  return (
    <ProfileEditor
      title={title}
      kind={kind}
      profileId={id}
      defaultValues={toProfileValues(profile)}
    />
  );
}
