import { isApiError, type ApiError } from '../../api/errors';
import {
  UNSENT,
  type MutationStamp,
  type ShowMutation,
  type ShowRecord,
  type SyncProblem,
} from '../../model/showRecord';
import {
  needsUpload,
  receiveDeletion,
  refuseMutation,
  replaceMutation,
  setPhotoKey,
} from '../../model/showRecordSync';

type Refusal = ApiError & { code: string };

/** A 4xx without a code comes from a proxy, and says nothing about the mutation. */
export function isRefusal(error: unknown): error is Refusal {
  return (
    isApiError(error) &&
    error.kind === 'refused' &&
    error.status !== 401 &&
    error.code !== undefined
  );
}

function isShowMissing({ code }: Refusal, mutation: ShowMutation): boolean {
  const needsStoredShow = mutation.type !== 'create' && !needsUpload(mutation);
  return code === 'show_deleted' || (code === 'not_found' && needsStoredShow);
}

function getProblem({ code, details }: Refusal): SyncProblem {
  return typeof details?.existingShowId === 'string'
    ? { type: 'duplicate', existingShowId: details.existingShowId }
    : { type: 'refused', code };
}

/** Throws refusal for a delete, which has no ticket to show a problem on and is retried instead. */
export function applyRefusal(
  record: ShowRecord,
  mutation: ShowMutation,
  refusal: Refusal,
  stamp: MutationStamp,
): ShowRecord | null {
  if (isShowMissing(refusal, mutation)) {
    return receiveDeletion(record);
  }
  if (mutation.type === 'delete') {
    throw refusal;
  }
  if (refusal.code === 'photo_not_found') {
    // The server removed the upload as an orphan before it was attached.
    return replaceMutation(record, mutation, {
      ...setPhotoKey(mutation, null),
      ...UNSENT,
      idempotencyKey: stamp.idempotencyKey,
    });
  }
  return refuseMutation(record, mutation, getProblem(refusal), stamp);
}
