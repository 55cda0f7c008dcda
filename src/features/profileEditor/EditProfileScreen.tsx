import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import type {ScreenProps} from '../../navigation/routes';
import {mdiLockOutline} from '../../theme/icons.generated';
import {useGetProfileQuery, type ProfileKey} from '../profiles/api';
import {EditorGate} from './components/EditorGate';
import {EditorPlaceholder} from './components/EditorPlaceholder';
import {ProfileEditor} from './ProfileEditor';
import {toProfileValues} from './profileForm';
import {useInitialData} from './useInitialData';

export function EditProfileScreen({route}: ScreenProps<'EditProfile'>) {
  const {kind, profileId} = route.params;
  return (
    <EditorGate>
      <SavedProfileEditor key={profileId} kind={kind} id={profileId} />
    </EditorGate>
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
