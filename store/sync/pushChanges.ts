import { isApiError } from '../../api/errors';
import { findDuplicate } from '../../model/duplicates';
import {
  findMutation,
  getSyncProblem,
  retryRefusedMutations,
  type ShowMutation,
  type ShowRecord,
} from '../../model/showRecord';
import { getReadyMutations, needsUpload } from '../../model/showRecordSync';
import { sendAsAccount, type Account } from '../account';
import type { DiaryState } from '../shows/diaryReducer';
import { updateDiary } from '../shows/updateDiary';
import type { AppThunk } from '../types';
import { getFavoritesRequest } from './mutationRequests';
import { pullChanges } from './pullChanges';
import { pushMutation, type QueuedMutation } from './pushMutation';

export interface PushResult {
  sentCount: number;
  refusedCount: number;
  /** Shows whose work failed in a way that a later attempt may not. */
  postponedIds: Set<string>;
}

// A refusal can queue a photo again, so a faulty server could otherwise keep one push going forever.
const MAX_REFUSALS_PER_SHOW = 10;

/** "Only me" goes first, and slow uploads go last. */
function getPriority(mutation: ShowMutation): number {
  if (mutation.type === 'update' && mutation.changes.visibility === 'private') {
    return 0;
  }
  return needsUpload(mutation) ? 2 : 1;
}

function findNextMutation(
  diary: DiaryState,
  postponedIds: Set<string>,
): QueuedMutation | undefined {
  return Array.from(diary.unsyncedRecords)
    .filter(([showId]) => !postponedIds.has(showId))
    .flatMap(([showId, record]) =>
      getReadyMutations(record).map(mutation => ({ showId, mutation })),
    )
    .sort(
      ({ mutation: left }, { mutation: right }) =>
        getPriority(left) - getPriority(right) ||
        left.sequenceNumber - right.sequenceNumber,
    )[0];
}

function isResolvedDuplicate(diary: DiaryState, record: ShowRecord): boolean {
  const problem = getSyncProblem(record);
  const show = diary.showsById.get(record.base.id);
  if (problem?.type !== 'duplicate' || show === undefined) {
    return false;
  }
  const existingShow = diary.showsById.get(problem.existingShowId);
  return !existingShow || !findDuplicate([existingShow], show);
}

/** Queues a refused duplicate again once the other show is deleted or changed. */
function retryResolvedDuplicates(account: Account): AppThunk {
  return updateDiary(account, (diary, createStamp) => {
    const entries = Array.from(diary.unsyncedRecords)
      .filter(([, record]) => isResolvedDuplicate(diary, record))
      .map(([id, record]) => [
        id,
        retryRefusedMutations(record, createStamp()),
      ]);
    return entries.length > 0 ? { records: Object.fromEntries(entries) } : null;
  });
}

/** No response, a 401 and a 429 concern all shows, except that an upload can fail for its size alone. */
function affectsOneShow(error: unknown, { mutation }: QueuedMutation): boolean {
  const status = isApiError(error) ? error.status : undefined;
  return status === undefined
    ? needsUpload(mutation)
    : status !== 401 && status !== 429;
}

/** Sends mutations one at a time until none is ready. */
export function pushShows(account: Account): AppThunk<Promise<PushResult>> {
  return async (dispatch, getState) => {
    await dispatch(retryResolvedDuplicates(account));
    const postponedIds = new Set<string>();
    const refusedIds: string[] = [];
    let sentCount = 0;
    let queued: QueuedMutation | undefined;
    while ((queued = findNextMutation(getState().diary, postponedIds))) {
      const { showId } = queued;
      try {
        if ((await dispatch(pushMutation(account, queued))) === 'sent') {
          sentCount += 1;
        } else {
          refusedIds.push(showId);
        }
      } catch (error) {
        if (!affectsOneShow(error, queued)) {
          throw error;
        }
        postponedIds.add(showId);
      }
      if (
        refusedIds.filter(id => id === showId).length >= MAX_REFUSALS_PER_SHOW
      ) {
        postponedIds.add(showId);
      }
    }
    return { sentCount, refusedCount: refusedIds.length, postponedIds };
  };
}

export function pushFavorites(account: Account): AppThunk {
  return async (dispatch, getState) => {
    const { favorites, unsyncedRecords } = getState().diary;
    const { mutation } = favorites;
    // The server would empty the slot of a show that it does not have yet.
    const isUnknownToServer = (id: string | null): boolean => {
      const record = unsyncedRecords.get(id ?? '');
      return (
        record !== undefined && findMutation(record, 'create') !== undefined
      );
    };
    if (mutation === null || mutation.showIds.some(isUnknownToServer)) {
      return;
    }
    await dispatch(sendAsAccount(account, getFavoritesRequest(mutation)));
    // The response may be a replayed outcome, so the pull supplies the winning value.
    await dispatch(pullChanges(account));
    await dispatch(
      updateDiary(account, ({ favorites: { base, mutation: latest } }) => {
        const newerMutation =
          latest !== null && latest !== mutation
            ? { ...latest, baseUpdatedAt: base?.updatedAt }
            : null;
        return { favorites: { base, mutation: newerMutation } };
      }),
    );
  };
}
