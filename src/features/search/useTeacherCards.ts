import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import type {ProfileCard} from '../../api/schema';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectCachedProfile} from '../follows/cachedCards';
import {profilesApi} from '../profiles/api';

/** Returns the teachers of `teacherIds`, without those that are still loading or do not exist. */
export function useTeacherCards(teacherIds: string[]): ProfileCard[] {
  const dispatch = useAppDispatch();
  // The array is new on each render, so the effect depends on its text.
  const joinedIds = teacherIds.join(',');

  useEffect(() => {
    const subscriptions = joinedIds
      .split(',')
      .filter(Boolean)
      .map(id => dispatch(profilesApi.endpoints.getProfile.initiate({kind: 'teacher', id})));
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, joinedIds]);

  return useAppSelector(
    state => teacherIds.flatMap(id => selectCachedProfile(state, id) ?? []),
    shallowEqual,
  );
}
