import type { ShowPull } from '../../api/generated';
import type { ShowRecord } from '../../model/showRecord';
import { receiveDeletion, receiveShow } from '../../model/showRecordSync';
import type { DiaryUpdate } from '../../services/diaryStorage';
import { sendAsAccount, type Account } from '../account';
import { getRecord, type DiaryState } from '../shows/diaryReducer';
import { updateDiary } from '../shows/updateDiary';
import type { AppThunk } from '../types';

function getPageUpdate(diary: DiaryState, page: ShowPull): DiaryUpdate | null {
  const { cursor, hasCompletedPull } = diary.position;
  if (hasCompletedPull && page.cursor === cursor) {
    return null;
  }
  const records: Record<string, ShowRecord | null> = {};
  for (const show of page.shows) {
    records[show.id] = receiveShow(getRecord(diary, show.id), show);
  }
  for (const id of page.deletedIds) {
    const record = getRecord(diary, id);
    if (record !== undefined) {
      records[id] = receiveDeletion(record);
    }
  }
  return {
    records,
    favorites: page.favorites
      ? { base: page.favorites, mutation: diary.favorites.mutation }
      : undefined,
    position: {
      cursor: page.cursor,
      hasCompletedPull: hasCompletedPull || !page.hasMore,
    },
  };
}

/** Fetches everything after the cursor. Each page is stored together with its cursor. */
export function pullChanges(account: Account): AppThunk {
  return async (dispatch, getState) => {
    let hasMore = true;
    while (hasMore) {
      const cursor = getState().diary.position.cursor ?? undefined;
      const page = await dispatch(
        sendAsAccount<ShowPull>(account, { url: '/shows', params: { cursor } }),
      );
      await dispatch(updateDiary(account, diary => getPageUpdate(diary, page)));
      hasMore = page.hasMore;
    }
  };
}
