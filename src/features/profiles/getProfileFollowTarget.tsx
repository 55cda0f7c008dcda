import type {ProfileCard} from '../../api/schema';
import {ProfileAvatar} from '../catalog/ProfileAvatar';
import type {FollowTarget} from '../follows/useToggleFollow';

export function getProfileFollowTarget(profile: ProfileCard): FollowTarget {
  return {
    targetType: profile.kind,
    targetId: profile.id,
    name: profile.name,
    isFollowed: profile.isFollowed,
    artwork: <ProfileAvatar profile={profile} />,
  };
}
