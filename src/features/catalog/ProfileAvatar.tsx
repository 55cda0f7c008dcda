import type {ProfileCard} from '../../api/schema';
import {Avatar} from '../../components/Avatar';
import {usePhotoUrl} from '../../hooks/usePhotoUrl';
import {useStyleCatalog} from './useStyleCatalog';

interface Props {
  profile: Pick<ProfileCard, 'kind' | 'name' | 'styles' | 'photoUrl'>;
  size?: number;
}

/** The photo of a school or teacher, or else their initials. */
export function ProfileAvatar({profile, size}: Props) {
  const family = useStyleCatalog().getAvatarFamily(profile);
  const photoUrl = usePhotoUrl(profile.photoUrl, 'card');

  return <Avatar name={profile.name} family={family} photoUrl={photoUrl} size={size} />;
}
