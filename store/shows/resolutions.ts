import uuid from 'react-native-uuid';
import {
  editFavorites,
  getFavoriteIds,
  type FavoritesRecord,
} from '../../model/favorites';
import { mergeShows, type MergeChoices } from '../../model/mergeShows';
import { createNewRecord } from '../../model/newShow';
import type { DiaryShow } from '../../model/show';
import { createPhotoEdit, getFieldEdits } from '../../model/showChanges';
import {
  deleteRecord,
  discardRefusedMutations,
  editRecord,
  getSyncProblem,
  retryRefusedMutations,
  type StampFactory,
} from '../../model/showRecord';
import { getRemotePhoto, storePhoto } from '../../services/photoFiles';
import { requireAccount, type Account } from '../account';
import type { AppThunk } from '../types';
import type { DiaryState } from './diaryReducer';
import { requireShow } from './thunks';
import { editDiary, type DiaryUpdater } from './updateDiary';

/** Resolves the name of a new stored copy of the show's photo, or null when it has none. */
function copyPhoto(
  account: Account,
  show: DiaryShow,
): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { platform: { files }, config }) => {
    let uri =
      show.localPhotoName &&
      (await files.getStoredFileUri(show.localPhotoName));
    if (!uri && show.photoKey !== null) {
      uri = await files.getCachedFileUri(
        getRemotePhoto(config.apiUrl, account.token, show.photoKey, 'full'),
      );
    }
    return uri ? storePhoto(files, uri) : null;
  };
}

/** Returns undefined when the replaced show is not a favorite. */
function moveFavorite(
  { favorites }: DiaryState,
  fromId: string,
  toId: string,
  createStamp: StampFactory,
): FavoritesRecord | undefined {
  const showIds = getFavoriteIds(favorites);
  if (!showIds.includes(fromId)) {
    return undefined;
  }
  return editFavorites(
    favorites,
    showIds.map(id => (id === fromId ? toId : id)),
    createStamp(),
  );
}

/** Merges a show that the server refused as a duplicate, and resolves the id of the ticket that remains. */
export function mergeDuplicate({
  id,
  choices,
}: {
  id: string;
  choices: MergeChoices;
}): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const account = requireAccount(getState());
    const { show, record } = requireShow(getState().diary, id);
    const problem = getSyncProblem(record);
    if (problem?.type !== 'duplicate') {
      throw new Error(
        `show ${id} must have a duplicate problem, received ${problem?.type}`,
      );
    }
    const { existingShowId } = problem;
    const { photoSource } = mergeShows(
      requireShow(getState().diary, existingShowId).show,
      show,
      choices,
    );
    const photoName =
      photoSource === 'duplicate'
        ? await dispatch(copyPhoto(account, show))
        : null;

    const getUpdate: DiaryUpdater = (diary, createStamp) => {
      const existing = requireShow(diary, existingShowId);
      const duplicate = requireShow(diary, id);
      const { fields } = mergeShows(existing.show, duplicate.show, choices);
      const edits = [
        ...getFieldEdits(existing.show, fields),
        ...(photoName ? [createPhotoEdit(photoName)] : []),
      ];
      return {
        records: {
          [existingShowId]: editRecord(existing.record, edits, createStamp),
          [id]: deleteRecord(duplicate.record, createStamp),
        },
        favorites: moveFavorite(diary, id, existingShowId, createStamp),
      };
    };
    await dispatch(editDiary(account, getUpdate, photoName));
    return existingShowId;
  };
}

/** Saves a show that was deleted elsewhere under a new id, with the same look, and resolves that id. */
export function saveAsNewShow(id: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const account = requireAccount(getState());
    const newId = uuid.v4();
    const deletedShow = requireShow(getState().diary, id).show;
    // The server deletes a photo with its show, so only a copy on this phone can be kept.
    const localPhotoName = await dispatch(
      copyPhoto(account, deletedShow),
    ).catch(error => {
      if (deletedShow.localPhotoName !== null) {
        throw error;
      }
      return null;
    });

    const getUpdate: DiaryUpdater = (diary, createStamp) => {
      const { show, record } = requireShow(diary, id);
      return {
        records: {
          [id]: deleteRecord(record, createStamp),
          [newId]: createNewRecord(
            show,
            { id: newId, userId: account.userId, localPhotoName },
            createStamp,
          ),
        },
        favorites: moveFavorite(diary, id, newId, createStamp),
      };
    };
    await dispatch(editDiary(account, getUpdate, localPhotoName));
    return newId;
  };
}

/** Drops what the server refused. A show that the server does not have is removed. */
export function discardUnsyncedChanges(id: string): AppThunk {
  return async (dispatch, getState) =>
    dispatch(
      editDiary(requireAccount(getState()), diary => ({
        records: {
          [id]: discardRefusedMutations(requireShow(diary, id).record),
        },
      })),
    );
}

export function retryUnsyncedChanges(id: string): AppThunk {
  return async (dispatch, getState) =>
    dispatch(
      editDiary(requireAccount(getState()), (diary, createStamp) => ({
        records: {
          [id]: retryRefusedMutations(
            requireShow(diary, id).record,
            createStamp(),
          ),
        },
      })),
    );
}
