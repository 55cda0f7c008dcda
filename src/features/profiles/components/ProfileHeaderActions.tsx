import type {Profile, ProfileCard} from '../../../api/schema';
import {CoverActions} from '../../../components/CoverActions';
import {useExternalLinks} from '../../../hooks/useExternalLinks';
import {getProfilePath} from '../api';
import {ProfileMenu} from './ProfileMenu';

export function ProfileHeaderActions({profile, detail}: {profile: ProfileCard; detail?: Profile}) {
  const {sharePublicLink} = useExternalLinks();

  return (
    <CoverActions
      onShare={() => sharePublicLink(profile.name, getProfilePath(profile))}
      renderMenu={detail && (sheetProps => <ProfileMenu {...sheetProps} profile={detail} />)}
    />
  );
}
