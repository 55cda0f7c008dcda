import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TargetType} from '../../api/schema';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useAppDispatch} from '../../state/hooks';
import {changeFollow} from './api';

export interface FollowTarget {
  targetType: TargetType;
  targetId: string;
  name: string;
  isFollowed: boolean;
  /** Shown beside `name` while a guest signs in. */
  artwork?: ReactNode;
}

/** Returns the press handler of a follow control, for an event, a school or a teacher. */
export function useToggleFollow({name, artwork, isFollowed, targetType, targetId}: FollowTarget) {
  const {t} = useTranslation('follows');
  const dispatch = useAppDispatch();
  const runGuardedAction = useGuardedAction();

  return function toggleFollow() {
    const change = {targetType, targetId, isFollowed: !isFollowed};
    const reason = t(isFollowed ? 'pendingUnfollow' : 'pendingFollow');
    return runGuardedAction(() => dispatch(changeFollow(change)), {
      summary: {title: name, reason, artwork},
    });
  };
}
