import {baseApi} from '../../api/baseApi';
import type {AppThunk} from '../../state/rootReducer';
import {findFollowables, FOLLOWABLE_TAGS} from './findFollowables';

function setFollowState(response: unknown, targetId: string, isFollowed: boolean) {
  for (const target of findFollowables(response, targetId)) {
    if (target.isFollowed !== isFollowed && target.followerCount !== undefined) {
      target.followerCount += isFollowed ? 1 : -1;
    }
    target.isFollowed = isFollowed;
  }
}

/** Updates every cached response. Other items keep their identity, so their cards do not render. */
export function updateCachedFollow(targetId: string, isFollowed: boolean): AppThunk<void> {
  return (dispatch, getState) => {
    const queries = baseApi.util.selectInvalidatedBy(getState(), FOLLOWABLE_TAGS);
    for (const {endpointName, originalArgs} of queries) {
      // The type of `baseApi` has none of the endpoints that features inject.
      dispatch(
        baseApi.util.updateQueryData(endpointName as never, originalArgs as never, response =>
          setFollowState(response, targetId, isFollowed),
        ),
      );
    }
  };
}
