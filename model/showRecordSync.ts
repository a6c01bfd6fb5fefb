import type { Show } from '../api/generated';
import { toDiaryShow, type DiaryShow } from './show';
import { hasEdit } from './showChanges';
import {
  editRecord,
  findMutation,
  getUpdates,
  UNSENT,
  type MutationStamp,
  type ShowMutation,
  type ShowRecord,
  type SyncProblem,
  type UpdateMutation,
} from './showRecord';

function isSameField(left: ShowMutation, right: ShowMutation): boolean {
  return (
    left.type === 'update' &&
    right.type === 'update' &&
    left.field === right.field
  );
}

function getLatest(instant: string | undefined, otherInstant: string): string {
  return instant !== undefined && instant > otherInstant
    ? instant
    : otherInstant;
}

export function replaceMutation(
  record: ShowRecord,
  mutation: ShowMutation,
  replacement: ShowMutation,
): ShowRecord {
  return {
    ...record,
    mutations: record.mutations.map(other =>
      other === mutation ? replacement : other,
    ),
  };
}

export function needsUpload(
  mutation: ShowMutation,
): mutation is UpdateMutation & { changes: { localPhotoName: string } } {
  return (
    mutation.type === 'update' &&
    typeof mutation.changes.localPhotoName === 'string' &&
    mutation.changes.photoKey === null
  );
}

export function setPhotoKey(
  mutation: ShowMutation,
  photoKey: string | null,
): ShowMutation {
  return mutation.type === 'update'
    ? { ...mutation, changes: { ...mutation.changes, photoKey } }
    : mutation;
}

/** Returns the mutations of record that may be sent now, in any order. */
export function getReadyMutations(record: ShowRecord): ShowMutation[] {
  if (record.isDeletedElsewhere) {
    return [];
  }
  const create = findMutation(record, 'create');
  if (create) {
    return create.problem ? [] : [create];
  }
  const isFirstOfField = (mutation: ShowMutation): boolean =>
    mutation.type !== 'update' ||
    mutation === record.mutations.find(other => isSameField(other, mutation));
  // Followers must not see a review or photo that a pending edit replaces.
  const publishesEarly = (mutation: ShowMutation): boolean =>
    mutation.type === 'update' &&
    mutation.changes.visibility === 'followers' &&
    !mutation.wasSent &&
    record.mutations.some(other => !isSameField(other, mutation));
  return record.mutations.filter(
    mutation =>
      !mutation.problem &&
      isFirstOfField(mutation) &&
      !publishesEarly(mutation),
  );
}

/** Makes the server's version the base. Pending edits stay on top of it. */
export function receiveShow(
  record: ShowRecord | undefined,
  show: Show,
): ShowRecord {
  if (record === undefined) {
    return { base: toDiaryShow(show), mutations: [] };
  }
  const isSamePhoto = show.photoKey === record.base.photoKey;
  const base = toDiaryShow(
    show,
    isSamePhoto ? record.base.localPhotoName : null,
  );
  if (!findMutation(record, 'create')) {
    return { base, mutations: record.mutations };
  }
  // The server has the show, so it applied the create, whose values the edits replace.
  const mutations = getUpdates(record).map(update => ({
    ...update,
    baseUpdatedAt: show.createdAt,
  }));
  return { base, mutations };
}

/** Returns null unless record holds unsynced work that the user may want to keep. */
export function receiveDeletion(record: ShowRecord): ShowRecord | null {
  if (record.mutations.length === 0 || findMutation(record, 'delete')) {
    return null;
  }
  return { ...record, isDeletedElsewhere: true };
}

/**
 * Removes update from the queue. record.base must already hold the server's
 * current version; outcome is the response, and baseAtSend the version before it.
 */
export function acknowledgeUpdate(
  record: ShowRecord,
  update: UpdateMutation,
  { outcome, baseAtSend }: { outcome: Show; baseAtSend: DiaryShow },
): ShowRecord | null {
  const { base } = record;
  const remaining = record.mutations.filter(mutation => mutation !== update);
  if (record.isDeletedElsewhere) {
    return receiveDeletion({ base, mutations: remaining });
  }
  if (!hasEdit(base, update)) {
    return { ...record, mutations: remaining };
  }
  // The phone's next edit of the field must not lose to this one, but must not
  // borrow the stamp of another phone's later edit either.
  const isOwnStamp =
    hasEdit(baseAtSend, update) || outcome.updatedAt > baseAtSend.updatedAt;
  return {
    ...record,
    base: {
      ...base,
      localPhotoName: update.changes.localPhotoName ?? base.localPhotoName,
    },
    mutations: remaining.map(mutation =>
      isOwnStamp &&
      mutation.type === 'update' &&
      mutation.field === update.field
        ? {
            ...mutation,
            baseUpdatedAt: getLatest(mutation.baseUpdatedAt, outcome.updatedAt),
          }
        : mutation,
    ),
  };
}

/**
 * Records a permanent refusal and keeps what the user wrote. The next attempt
 * is a new request, and takes its key from stamp.
 */
export function refuseMutation(
  record: ShowRecord,
  mutation: ShowMutation,
  problem: SyncProblem,
  stamp: MutationStamp,
): ShowRecord {
  const others = record.mutations.filter(other => other !== mutation);
  if (others.some(other => isSameField(other, mutation))) {
    return { ...record, mutations: others };
  }
  const { idempotencyKey } = stamp;
  const refused = { ...mutation, ...UNSENT, idempotencyKey, problem };
  if (mutation.type !== 'create') {
    return replaceMutation(record, mutation, refused);
  }
  // Edits made while the create was in flight may have removed the cause.
  const updates = getUpdates(record);
  const photoUpdates = updates.filter(update => update.field === 'photo');
  return editRecord(
    { ...record, mutations: [refused, ...photoUpdates] },
    updates.filter(update => update.field !== 'photo'),
    () => stamp,
  );
}
