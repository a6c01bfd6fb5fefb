import type { DiaryShow } from './show';
import { applyChanges, type FieldEdit } from './showChanges';

export type SyncProblem =
  | { type: 'duplicate'; existingShowId: string }
  | { type: 'deletedElsewhere' }
  | { type: 'refused'; code: string }
  | { type: 'photoMissing' };

export interface MutationStamp {
  idempotencyKey: string;
  /** Orders mutations across shows. */
  sequenceNumber: number;
  /** When the user made the change, by the phone's clock. */
  updatedAt: string;
}

export type StampFactory = () => MutationStamp;

interface MutationState extends MutationStamp {
  /** True from before the first request: the server may have applied it. */
  wasSent: boolean;
  problem: SyncProblem | null;
}

export interface UpdateMutation extends MutationState, FieldEdit {
  type: 'update';
  /**
   * The server's stamp on the value that the user replaced. The edit is never
   * stamped earlier, so no clock error makes it lose to that value.
   */
  baseUpdatedAt?: string;
}

/** Values that only the create request carries. */
export interface CreateOptions {
  /** The friend's show, when the editor was opened from a suggestion. */
  suggestedShowId?: string;
  /** A festival set that the server adds to the schedule first. */
  unlistedSet?: { stage: string | null; startTime: string | null };
}

export type ShowMutation =
  | (MutationState & { type: 'create'; options?: CreateOptions })
  | UpdateMutation
  | (MutationState & { type: 'delete' });

/** One show with its unsent work: the unit that storage writes atomically. */
export interface ShowRecord {
  /** The server's latest version, or what the pending create will send. */
  base: DiaryShow;
  mutations: ShowMutation[];
  isDeletedElsewhere?: true;
}

export const UNSENT = { wasSent: false, problem: null } as const;

// One instance, so that selectors return a stable value.
const DELETED_ELSEWHERE: SyncProblem = { type: 'deletedElsewhere' };

export function findMutation(
  record: ShowRecord,
  type: ShowMutation['type'],
): ShowMutation | undefined {
  return record.mutations.find(mutation => mutation.type === type);
}

export function getUpdates(record: ShowRecord): UpdateMutation[] {
  return record.mutations.filter(mutation => mutation.type === 'update');
}

/** Returns base with the pending edits on top, or null when a delete is pending. */
export function getVisibleShow(record: ShowRecord): DiaryShow | null {
  if (record.mutations.length === 0) {
    return record.base;
  }
  if (findMutation(record, 'delete')) {
    return null;
  }
  return getUpdates(record).reduce(
    (show, update) => applyChanges(show, update.changes),
    record.base,
  );
}

export function getSyncProblem(record: ShowRecord): SyncProblem | null {
  if (record.isDeletedElsewhere) {
    return DELETED_ELSEWHERE;
  }
  return record.mutations.find(mutation => mutation.problem)?.problem ?? null;
}

/** Returns the stored photo files that record refers to. */
export function getLocalPhotoNames(record: ShowRecord): string[] {
  return [
    record.base.localPhotoName,
    ...getUpdates(record).map(update => update.changes.localPhotoName),
  ].filter(name => typeof name === 'string');
}

function addEdit(
  record: ShowRecord,
  edit: FieldEdit,
  stamp: MutationStamp,
): ShowRecord {
  const create = findMutation(record, 'create');
  if (create && !create.wasSent && edit.field !== 'photo') {
    return {
      ...record,
      base: applyChanges(record.base, edit.changes),
      mutations: record.mutations.map(mutation =>
        mutation === create ? { ...create, ...stamp, ...UNSENT } : mutation,
      ),
    };
  }
  const isReplaced = (mutation: ShowMutation): boolean =>
    mutation.type === 'update' &&
    mutation.field === edit.field &&
    !mutation.wasSent;
  const update: UpdateMutation = {
    type: 'update',
    ...edit,
    ...stamp,
    ...UNSENT,
    baseUpdatedAt: create ? undefined : record.base.updatedAt,
  };
  return {
    ...record,
    mutations: [
      ...record.mutations.filter(mutation => !isReplaced(mutation)),
      update,
    ],
  };
}

/**
 * Queues one mutation per edit. An edit is folded into a create that was never
 * sent, and replaces an unsent edit of the same field.
 */
export function editRecord(
  record: ShowRecord,
  edits: FieldEdit[],
  createStamp: StampFactory,
): ShowRecord {
  return edits.reduce(
    (editedRecord, edit) => addEdit(editedRecord, edit, createStamp()),
    record,
  );
}

/** Returns null when the server has nothing to delete. */
export function deleteRecord(
  record: ShowRecord,
  createStamp: StampFactory,
): ShowRecord | null {
  if (
    record.isDeletedElsewhere ||
    findMutation(record, 'create')?.wasSent === false
  ) {
    return null;
  }
  return {
    base: { ...record.base, localPhotoName: null },
    mutations: [{ type: 'delete', ...createStamp(), ...UNSENT }],
  };
}

/** Queues the refused mutations again, behind all other work. */
export function retryRefusedMutations(
  record: ShowRecord,
  { sequenceNumber }: MutationStamp,
): ShowRecord {
  return {
    ...record,
    mutations: record.mutations.map(mutation =>
      mutation.problem ? { ...mutation, sequenceNumber, ...UNSENT } : mutation,
    ),
  };
}

/** Returns null when the server has no version to go back to. */
export function discardRefusedMutations(record: ShowRecord): ShowRecord | null {
  if (record.isDeletedElsewhere || findMutation(record, 'create')?.problem) {
    return null;
  }
  return {
    ...record,
    mutations: record.mutations.filter(mutation => !mutation.problem),
  };
}
