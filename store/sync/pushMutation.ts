import { isApiError, type ApiError } from '../../api/errors';
import type { Show, UploadedPhoto } from '../../api/generated';
import { getUploadRequest } from '../../api/uploadRequest';
import {
  UNSENT,
  type MutationStamp,
  type ShowMutation,
  type ShowRecord,
  type SyncProblem,
} from '../../model/showRecord';
import {
  acknowledgeUpdate,
  needsUpload,
  receiveDeletion,
  receiveShow,
  refuseMutation,
  replaceMutation,
} from '../../model/showRecordSync';
import { sendAsAccount, type Account } from '../account';
import { updateDiary } from '../shows/updateDiary';
import type { AppThunk } from '../types';
import { getMutationRequest } from './mutationRequests';
import { pullChanges } from './pullChanges';

export interface QueuedMutation {
  showId: string;
  mutation: ShowMutation;
}

type RecordUpdater = (
  record: ShowRecord,
  mutation: ShowMutation,
  stamp: MutationStamp,
) => ShowRecord | null;

/** Does nothing when the user or a pull has removed the mutation since it was read. */
function updateRecord(
  account: Account,
  queued: QueuedMutation,
  getRecordUpdate: RecordUpdater,
): AppThunk {
  return updateDiary(account, (diary, createStamp) => {
    const record = diary.unsyncedRecords.get(queued.showId);
    const mutation = record?.mutations.find(
      ({ idempotencyKey }) => idempotencyKey === queued.mutation.idempotencyKey,
    );
    if (record === undefined || mutation === undefined) {
      return null;
    }
    return {
      records: {
        [queued.showId]: getRecordUpdate(record, mutation, createStamp()),
      },
    };
  });
}

function setPhotoKey(
  mutation: ShowMutation,
  photoKey: string | null,
): ShowMutation {
  return mutation.type === 'update'
    ? { ...mutation, changes: { ...mutation.changes, photoKey } }
    : mutation;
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
    const sentRecord = getState().diary.unsyncedRecords.get(queued.showId);
    const isStillQueued = sentRecord?.mutations.some(
      ({ idempotencyKey }) => idempotencyKey === queued.mutation.idempotencyKey,
    );
    if (sentRecord === undefined || !isStillQueued) {
      return;
    }

    const show = await dispatch(
      sendAsAccount<Show>(
        account,
        getMutationRequest(sentRecord, queued.mutation),
      ),
    );
    if (isRetry) {
      // The response to a retry is the first outcome, which may be older than what was pulled since.
      await dispatch(pullChanges(account));
    }
    await dispatch(
      updateRecord(account, queued, (record, mutation) => {
        if (mutation.type === 'delete') {
          return null;
        }
        if (mutation.type !== 'update') {
          return record.isDeletedElsewhere ? record : receiveShow(record, show);
        }
        return acknowledgeUpdate(
          isRetry ? record : receiveShow(record, show),
          mutation,
        );
      }),
    );
  };
}

/** A response without a code comes from a proxy, and says nothing about the mutation. */
function isPermanentRefusal(
  error: unknown,
): error is ApiError & { code: string } {
  return (
    isApiError(error) &&
    error.kind === 'refused' &&
    error.status !== 401 &&
    error.code !== undefined
  );
}

function getProblem({
  code,
  details,
}: ApiError & { code: string }): SyncProblem {
  return typeof details?.existingShowId === 'string'
    ? { type: 'duplicate', existingShowId: details.existingShowId }
    : { type: 'refused', code };
}

/** Rejects when the mutation is worth retrying later. */
export function pushMutation(
  account: Account,
  queued: QueuedMutation,
): AppThunk<Promise<'sent' | 'refused'>> {
  return async dispatch => {
    try {
      await dispatch(
        needsUpload(queued.mutation)
          ? uploadPhoto(account, queued, queued.mutation.changes.localPhotoName)
          : sendMutation(account, queued),
      );
      return 'sent';
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      await dispatch(
        updateRecord(account, queued, (record, mutation, stamp) => {
          if (error.code === 'photo_not_found') {
            // The server removed the upload as an orphan before it was attached.
            return replaceMutation(record, mutation, {
              ...setPhotoKey(mutation, null),
              ...UNSENT,
              idempotencyKey: stamp.idempotencyKey,
            });
          }
          if (
            error.code === 'show_deleted' ||
            (error.status === 404 && mutation.type !== 'create')
          ) {
            return receiveDeletion(record);
          }
          if (mutation.type === 'delete') {
            throw error;
          }
          return refuseMutation(record, mutation, getProblem(error), stamp);
        }),
      );
      return 'refused';
    }
  };
}
