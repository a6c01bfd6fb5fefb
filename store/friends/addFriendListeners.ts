import { friendsApi } from '../../api/friends';
import type { FeedItem } from '../../api/generated';
import { isNotFound } from '../../model/friends/isNotFound';
import { syncSucceeded } from '../actions';
import { addAppListener } from '../listeners';
import type { AppDispatch, AppThunk } from '../types';
import { removeSavedFestivalFriends, removeSavedItems } from './savedLists';

const { blockUser, getProfile, getShow, unfollowUser } = friendsApi.endpoints;

function removeFeedItems(isRemoved: (item: FeedItem) => boolean): AppThunk {
  return async dispatch => {
    dispatch(
      friendsApi.util.updateQueryData('feed', undefined, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.filter(item => !isRemoved(item));
        }
      }),
    );
    await dispatch(removeSavedItems('feed', isRemoved));
  };
}

function hideShowsOfUser(userId: string): AppThunk {
  return async dispatch => {
    await dispatch(removeFeedItems(({ user }) => user.id === userId));
    await dispatch(removeSavedFestivalFriends());
  };
}

function hideUser(userId: string): AppThunk {
  return async dispatch => {
    dispatch(
      friendsApi.util.updateQueryData('listFriends', undefined, friends => {
        friends.items = friends.items.filter(({ id }) => id !== userId);
      }),
    );
    await Promise.all([
      dispatch(hideShowsOfUser(userId)),
      dispatch(
        removeSavedItems('notifications', ({ actor }) => actor.id === userId),
      ),
      dispatch(removeSavedItems('taggableFriends', ({ id }) => id === userId)),
      dispatch(removeSavedItems('topMates', ({ user }) => user.id === userId)),
    ]);
  };
}

/**
 * Keeps the social lists current. What the user may no longer see is removed at
 * once, because a reload can fail and does not reach a closed screen's saved
 * copy. Returns the function that removes the listeners.
 */
export function addFriendListeners(dispatch: AppDispatch): () => void {
  const removeListeners = [
    // The requests of a sync bypass RTK Query's tags.
    dispatch(
      addAppListener({
        actionCreator: syncSucceeded,
        effect: () => {
          dispatch(
            friendsApi.util.invalidateTags(['Feed', 'Friends', 'Mates']),
          );
        },
      }),
    ),
    dispatch(
      addAppListener({
        matcher: unfollowUser.matchFulfilled,
        effect: ({ meta }) =>
          dispatch(hideShowsOfUser(meta.arg.originalArgs.userId)),
      }),
    ),
    dispatch(
      addAppListener({
        matcher: blockUser.matchFulfilled,
        effect: ({ meta }) => dispatch(hideUser(meta.arg.originalArgs.userId)),
      }),
    ),
    dispatch(
      addAppListener({
        matcher: getProfile.matchRejected,
        effect: async ({ meta, payload }) => {
          if (isNotFound(payload)) {
            await dispatch(hideUser(meta.arg.originalArgs.userId));
          }
        },
      }),
    ),
    dispatch(
      addAppListener({
        matcher: getShow.matchRejected,
        effect: async ({ meta, payload }) => {
          const showId = meta.arg.originalArgs.id;
          if (isNotFound(payload)) {
            await dispatch(removeFeedItems(({ show }) => show.id === showId));
          }
        },
      }),
    ),
  ];
  return () => removeListeners.forEach(removeListener => removeListener());
}
