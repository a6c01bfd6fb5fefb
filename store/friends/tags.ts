import { generatedApi, type ShowMate } from '../../api/generated';
import { selectIsOnline } from '../network';
import { selectShowById } from '../shows/selectors';
import { requireShow, updateShow } from '../shows/thunks';
import type { AppThunk } from '../types';

/** Suggesting a show is tagging it, so it works offline. */
export function addTags(showId: string, userIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    const { show } = requireShow(getState().diary, showId);
    const taggedUserIds = [...new Set([...show.taggedUserIds, ...userIds])];
    await dispatch(updateShow({ id: showId, changes: { taggedUserIds } }));
  };
}

/** Removes the tag between the user and mateId on the server, whichever of them set it. */
export function removeTagBetween(showId: string, mateId: string): AppThunk {
  return async dispatch => {
    await dispatch(
      generatedApi.endpoints.removeShowMate.initiate(
        { id: showId, userId: mateId },
        { track: false },
      ),
    ).unwrap();
  };
}

/** The user's own tag is removed on the phone. One that the mate has set needs the server. */
export function removeTag(showId: string, { user, state }: ShowMate): AppThunk {
  return async (dispatch, getState) => {
    const ownTags = selectShowById(getState(), showId)?.taggedUserIds ?? [];
    const isOwnTag = ownTags.includes(user.id);
    // An accepted tag can exist in both directions.
    if (!isOwnTag || (state === 'accepted' && selectIsOnline(getState()))) {
      await dispatch(removeTagBetween(showId, user.id));
    }
    if (isOwnTag) {
      const taggedUserIds = ownTags.filter(id => id !== user.id);
      await dispatch(updateShow({ id: showId, changes: { taggedUserIds } }));
    }
  };
}
