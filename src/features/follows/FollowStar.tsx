import {useTranslation} from 'react-i18next';
import {IconButton, type IconButtonProps} from '../../components/IconButton';
import {useIsOnline} from '../../hooks/useIsOnline';
import {mdiStar, mdiStarOutline} from '../../theme/icons.generated';
import {useToggleFollow, type FollowTarget} from './useToggleFollow';

type Props = FollowTarget & Pick<IconButtonProps, 'variant' | 'style'>;

export function FollowStar({variant = 'plain', style, ...target}: Props) {
  const {t} = useTranslation('follows');
  const isOnline = useIsOnline();
  const toggleFollow = useToggleFollow(target);

  return (
    <IconButton
      role="checkbox"
      aria-checked={target.isFollowed}
      label={t('followName', {name: target.name})}
      icon={target.isFollowed ? mdiStar : mdiStarOutline}
      tone={target.isFollowed ? 'highlight' : 'secondary'}
      variant={variant}
      isDimmed={!isOnline}
      onPress={toggleFollow}
      style={style}
    />
  );
}
