import uuid from 'react-native-uuid';
import { getLocalPhotoNames, type StampFactory } from '../../model/showRecord';
import {
  writeDiaryUpdate,
  type DiaryUpdate,
} from '../../services/diaryStorage';
import { deletePhotos } from '../../services/photoFiles';
import { writeAsAccount, type Account } from '../account';
import { diaryEdited, diaryUpdated } from '../actions';
import type { AppThunk } from '../types';
import { getRecord, type DiaryState } from './diaryReducer';

/** Returns null when there is nothing to change. */
export type DiaryUpdater = (
  diary: DiaryState,
  createStamp: StampFactory,
) => DiaryUpdate | null;

function createStampFactory(diary: DiaryState, now: number): StampFactory {
  let sequenceNumber = Array.from(diary.unsyncedRecords.values())
    .flatMap(record => record.mutations)
    .reduce(
      (highest, mutation) => Math.max(highest, mutation.sequenceNumber),
      0,
    );
  return () => {
    sequenceNumber += 1;
    return {
      idempotencyKey: uuid.v4(),
      sequenceNumber,
      updatedAt: new Date(now).toISOString(),
    };
  };
}

function getReleasedPhotoNames(
  diary: DiaryState,
  { records = {} }: DiaryUpdate,
): string[] {
  const keptNames = Object.values(records).flatMap(record =>
    record ? getLocalPhotoNames(record) : [],
  );
  return Object.keys(records)
    .flatMap(id => getRecord(diary, id) ?? [])
    .flatMap(getLocalPhotoNames)
    .filter(name => !keptNames.includes(name));
}

/**
 * The one way to change the diary. Storage is written before the state, so the
 * app never shows a change that a restart would lose.
 */
export function updateDiary(
  account: Account,
  getUpdate: DiaryUpdater,
): AppThunk {
  return (dispatch, getState, { platform, getCurrentTime }) =>
    dispatch(
      writeAsAccount(account, async () => {
        const { diary } = getState();
        const update = getUpdate(
          diary,
          createStampFactory(diary, getCurrentTime()),
        );
        if (update !== null) {
          await writeDiaryUpdate(platform.storage, account.userId, update);
          dispatch(diaryUpdated(update));
          await deletePhotos(
            platform.files,
            getReleasedPhotoNames(diary, update),
          );
        }
      }),
    );
}

/**
 * Saves a change by the user and requests a sync. newPhotoName is a file stored
 * for this change, which is deleted if the change fails.
 */
export function editDiary(
  account: Account,
  getUpdate: DiaryUpdater,
  newPhotoName?: string | null,
): AppThunk {
  return async (dispatch, _, { platform }) => {
    try {
      await dispatch(updateDiary(account, getUpdate));
    } catch (error) {
      await deletePhotos(platform.files, newPhotoName ? [newPhotoName] : []);
      throw error;
    }
    dispatch(diaryEdited());
  };
}
