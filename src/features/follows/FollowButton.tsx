import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useIsOnline} from '../../hooks/useIsOnline';
import {mdiStar, mdiStarOutline} from '../../theme/icons.generated';
import {useToggleFollow, type FollowTarget} from './useToggleFollow';

/** The labelled follow control, for a screen whose main action is following. */
export function FollowButton({isCompact, ...target}: FollowTarget & {isCompact?: boolean}) {
  const {t} = useTranslation('follows');
  const isOnline = useIsOnline();
  const toggleFollow = useToggleFollow(target);

  return (
    <Button
      label={t(target.isFollowed ? 'following' : 'follow')}
      icon={target.isFollowed ? mdiStar : mdiStarOutline}
      iconTone={target.isFollowed ? 'highlight' : undefined}
      variant={target.isFollowed ? 'secondary' : 'primary'}
      isCompact={isCompact}
      isDimmed={!isOnline}
      onPress={toggleFollow}
    />
  );
}
