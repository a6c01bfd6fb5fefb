import type { Show, UploadedPhoto } from '../../api/generated';
import { getUploadRequest } from '../../api/uploadRequest';
import { isRedundantCircle } from '../../model/festivals/redundantCircle';
import {
  type MutationStamp,
  type ShowMutation,
  type ShowRecord,
} from '../../model/showRecord';
import {
  acknowledgeUpdate,
  needsUpload,
  receiveShow,
  refuseMutation,
  replaceMutation,
  setPhotoKey,
} from '../../model/showRecordSync';
import { sendAsAccount, type Account } from '../account';
import type { DiaryState } from '../shows/diaryReducer';
import { selectFavoriteIds, selectShowById } from '../shows/selectors';
import { updateDiary } from '../shows/updateDiary';
import type { AppThunk, RootState } from '../types';
import { getMutationRequest } from './mutationRequests';
import { pullChanges } from './pullChanges';
import { applyRefusal, isRefusal } from './refusals';

export interface QueuedMutation {
  showId: string;
  mutation: ShowMutation;
}

type RecordUpdater = (
  record: ShowRecord,
  mutation: ShowMutation,
  stamp: MutationStamp,
) => ShowRecord | null;

/** Returns undefined when the user or a pull has removed the mutation since it was read. */
function findQueued(
  diary: DiaryState,
  { showId, mutation: { idempotencyKey } }: QueuedMutation,
): { record: ShowRecord; mutation: ShowMutation } | undefined {
  const record = diary.unsyncedRecords.get(showId);
  const mutation = record?.mutations.find(
    other => other.idempotencyKey === idempotencyKey,
  );
  return record && mutation && { record, mutation };
}

function updateRecord(
  account: Account,
  queued: QueuedMutation,
  getRecordUpdate: RecordUpdater,
): AppThunk {
  return updateDiary(account, (diary, createStamp) => {
    const found = findQueued(diary, queued);
    if (found === undefined) {
      return null;
    }
    const record = getRecordUpdate(found.record, found.mutation, createStamp());
    return { records: { [queued.showId]: record } };
  });
}

function uploadPhoto(
  account: Account,
  queued: QueuedMutation,
  name: string,
): AppThunk {
  return async (dispatch, _, { platform: { files } }) => {
    // A request with a missing file fails like a network error, and would be retried forever.
    const uri = await files.getStoredFileUri(name);
    if (uri === null) {
      return dispatch(
        updateRecord(account, queued, (record, mutation, stamp) =>
          refuseMutation(record, mutation, { type: 'photoMissing' }, stamp),
        ),
      );
    }
    const body = await files.createUploadBody({
      uri,
      name,
      mimeType: 'image/jpeg',
    });
    const { photoKey } = await dispatch(
      sendAsAccount<UploadedPhoto>(account, getUploadRequest('/media', body)),
    );
    await dispatch(
      updateRecord(account, queued, (record, mutation) =>
        replaceMutation(record, mutation, setPhotoKey(mutation, photoKey)),
      ),
    );
  };
}

function sendMutation(account: Account, queued: QueuedMutation): AppThunk {
  return async (dispatch, getState) => {
    const isRetry = queued.mutation.wasSent;
    if (!isRetry) {
      await dispatch(
        updateRecord(account, queued, (record, mutation) =>
          replaceMutation(record, mutation, { ...mutation, wasSent: true }),
        ),
      );
    }
    const sent = findQueued(getState().diary, queued);
    if (sent === undefined) {
      return;
    }

    const request = getMutationRequest(sent.record, sent.mutation);
    const outcome = await dispatch(sendAsAccount<Show>(account, request));
    if (isRetry) {
      // The response to a retry is the first outcome, which may be older than what was pulled since.
      await dispatch(pullChanges(account));
    }
    await dispatch(
      updateRecord(account, queued, (record, mutation) => {
        if (mutation.type === 'delete') {
          return null;
        }
        if (mutation.type === 'create') {
          return record.isDeletedElsewhere
            ? record
            : receiveShow(record, outcome);
        }
        const current = isRetry ? record : receiveShow(record, outcome);
        return acknowledgeUpdate(current, mutation, {
          outcome,
          baseAtSend: sent.record.base,
        });
      }),
    );
  };
}

/** Another phone circled the same set, and this phone's ticket has nothing to merge. */
function isCircledElsewhere(
  state: RootState,
  record: ShowRecord,
  existingShowId: unknown,
): boolean {
  return (
    typeof existingShowId === 'string' &&
    !selectFavoriteIds(state).includes(record.base.id) &&
    isRedundantCircle(record, selectShowById(state, existingShowId))
  );
}

/** Rejects when the mutation is worth retrying later. */
export function pushMutation(
  account: Account,
  queued: QueuedMutation,
): AppThunk<Promise<'sent' | 'refused'>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(
        needsUpload(queued.mutation)
          ? uploadPhoto(account, queued, queued.mutation.changes.localPhotoName)
          : sendMutation(account, queued),
      );
      return 'sent';
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await dispatch(
        updateRecord(account, queued, (record, mutation, stamp) =>
          isCircledElsewhere(getState(), record, error.details?.existingShowId)
            ? null
            : applyRefusal(record, mutation, error, stamp),
        ),
      );
      return 'refused';
    }
  };
}
