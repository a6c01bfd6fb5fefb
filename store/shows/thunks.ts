import uuid from 'react-native-uuid';
import { findDuplicate, type DuplicateCandidate } from '../../model/duplicates';
import { editFavorites, type FavoriteIds } from '../../model/favorites';
import { createNewRecord, type NewShow } from '../../model/newShow';
import type { DiaryShow, ShowFields } from '../../model/show';
import { createPhotoEdit, getFieldEdits } from '../../model/showChanges';
import {
  deleteRecord,
  editRecord,
  type ShowRecord,
} from '../../model/showRecord';
import { storePhoto } from '../../services/photoFiles';
import { requireAccount } from '../account';
import type { AppThunk } from '../types';
import { getRecord, type DiaryState } from './diaryReducer';
import { DuplicateShowError, ShowNotFoundError } from './errors';
import { editDiary, type DiaryUpdater } from './updateDiary';

export interface CreateShowInput extends NewShow {
  /** A resized, temporary JPEG. */
  photoUri?: string | null;
}

export interface UpdateShowInput {
  id: string;
  changes: Partial<ShowFields>;
  /** A resized, temporary JPEG; null removes the photo. */
  photoUri?: string | null;
}

export function requireShow(
  diary: DiaryState,
  id: string,
): { show: DiaryShow; record: ShowRecord } {
  const show = diary.showsById.get(id);
  const record = getRecord(diary, id);
  if (show === undefined || record === undefined) {
    throw new ShowNotFoundError(id);
  }
  return { show, record };
}

function assertNoDuplicate(
  diary: DiaryState,
  event: DuplicateCandidate,
  excludedId?: string,
): void {
  const duplicate = findDuplicate(diary.shows, event, excludedId);
  if (duplicate !== undefined) {
    throw new DuplicateShowError(duplicate.id);
  }
}

/** Resolves the new show's id once storage has it. */
export function createShow({
  photoUri,
  ...newShow
}: CreateShowInput): AppThunk<Promise<string>> {
  return async (dispatch, getState, { platform }) => {
    const account = requireAccount(getState());
    const id = uuid.v4();
    const localPhotoName = photoUri
      ? await storePhoto(platform.files, photoUri)
      : null;
    const getUpdate: DiaryUpdater = (diary, createStamp) => {
      assertNoDuplicate(diary, newShow);
      const record = createNewRecord(
        newShow,
        { id, userId: account.userId, localPhotoName },
        createStamp,
      );
      return { records: { [id]: record } };
    };
    await dispatch(editDiary(account, getUpdate, localPhotoName));
    return id;
  };
}

export function updateShow({
  id,
  changes,
  photoUri,
}: UpdateShowInput): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const account = requireAccount(getState());
    const localPhotoName = photoUri
      ? await storePhoto(platform.files, photoUri)
      : null;
    const getUpdate: DiaryUpdater = (diary, createStamp) => {
      const { show, record } = requireShow(diary, id);
      const changedShow = { ...show, ...changes };
      const edits = getFieldEdits(show, changedShow);
      if (edits.some(edit => edit.field === 'event')) {
        assertNoDuplicate(diary, changedShow, id);
      }
      if (photoUri !== undefined) {
        edits.push(createPhotoEdit(localPhotoName));
      }
      return edits.length > 0
        ? { records: { [id]: editRecord(record, edits, createStamp) } }
        : null;
    };
    await dispatch(editDiary(account, getUpdate, localPhotoName));
  };
}

/** Does nothing when the show is already deleted. */
export function deleteShow(id: string): AppThunk {
  return async (dispatch, getState) =>
    dispatch(
      editDiary(requireAccount(getState()), (diary, createStamp) => {
        const record = getRecord(diary, id);
        return record
          ? { records: { [id]: deleteRecord(record, createStamp) } }
          : null;
      }),
    );
}

export function setFavorites(showIds: FavoriteIds): AppThunk {
  return async (dispatch, getState) =>
    dispatch(
      editDiary(requireAccount(getState()), (diary, createStamp) => ({
        favorites: editFavorites(diary.favorites, showIds, createStamp()),
      })),
    );
}
