import type {Profile} from '../../../api/schema';
import {ActionSheet} from '../../../components/ActionSheet';
import {useProfileFeed} from '../../calendar/useProfileFeed';
import {useProfileModeration} from '../../moderation/useProfileModeration';
import {useProfileTools} from '../useProfileTools';

interface Props {
  profile: Profile;
  isOpen: boolean;
  onClose: () => void;
}

export function ProfileMenu({profile, ...sheetProps}: Props) {
  const toolActions = useProfileTools(profile);
  const {feedAction, feedSheet} = useProfileFeed(profile);
  const {actions: moderationActions, reportSheet} = useProfileModeration(profile);

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={profile.name}
        actions={[...toolActions, feedAction, ...moderationActions]}
      />
      {feedSheet}
      {reportSheet}
    </>
  );
}
