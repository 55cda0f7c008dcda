import {baseApi} from '../../api/baseApi';
import type {AppThunk} from '../../state/rootReducer';

const TAGS_WITH_FOLLOW_STATE = ['Event', 'MyEvents', 'Profile', 'Follows'] as const;

type Followable = {id: string; isFollowed: boolean; followerCount?: number};

function isFollowable(value: object): value is Followable {
  return 'id' in value && 'isFollowed' in value;
}

/** Updates each copy of the target in `response`, at any depth: a list item, a host, a teacher. */
function setFollowState(response: unknown, targetId: string, isFollowed: boolean) {
  if (typeof response !== 'object' || response === null) {
    return;
  }
  if (isFollowable(response) && response.id === targetId && response.isFollowed !== isFollowed) {
    response.isFollowed = isFollowed;
    if (response.followerCount !== undefined) {
      response.followerCount += isFollowed ? 1 : -1;
    }
  }
  Object.values(response).forEach(child => setFollowState(child, targetId, isFollowed));
}

/** Updates every cached response. Other items keep their identity, so their cards do not render. */
export function updateCachedFollow(targetId: string, isFollowed: boolean): AppThunk<void> {
  return (dispatch, getState) => {
    const queries = baseApi.util.selectInvalidatedBy(getState(), TAGS_WITH_FOLLOW_STATE);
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
