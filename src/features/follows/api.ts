import {baseApi} from '../../api/baseApi';
import type {FollowInput} from '../../api/schema';
import type {AppDispatch} from '../../state/rootReducer';
import {updateCachedFollow} from './updateCachedFollow';

type FollowChange = FollowInput & {isFollowed: boolean};

export const followsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    setFollow: build.mutation<null, FollowChange>({
      query: ({isFollowed, ...target}) =>
        isFollowed
          ? {url: '/follows', method: 'POST', body: target}
          : {url: '/follows', method: 'DELETE', params: target},
      invalidatesTags: (_result, error, {targetType}) => {
        if (error) {
          return [];
        }
        return targetType === 'event' ? ['MyEvents'] : ['Follows', 'CurrentUser'];
      },
    }),
  }),
});

/** Shows `change` at once, then sends it. If the request fails, it rolls back and rejects. */
export function changeFollow(change: FollowChange) {
  return async (dispatch: AppDispatch) => {
    const {targetId, isFollowed} = change;
    dispatch(updateCachedFollow(targetId, isFollowed));
    try {
      await dispatch(followsApi.endpoints.setFollow.initiate(change, {track: false})).unwrap();
    } catch (error) {
      dispatch(updateCachedFollow(targetId, !isFollowed));
      throw error;
    }
    // A list that loaded while the request was running has the previous value.
    dispatch(updateCachedFollow(targetId, isFollowed));
  };
}
