import {
  getMatchState,
  getShowEvent,
  toDiaryShow,
  type DiaryShow,
  type ShowFields,
} from './show';

/** The units in which edits are compared and sent. For each, the latest edit wins. */
const EDITOR_FIELDS = [
  'event',
  'supportingArtists',
  'stars',
  'review',
  'kind',
  'taggedUserIds',
  'visibility',
] as const;

type EditorField = (typeof EDITOR_FIELDS)[number];
export type SyncField = EditorField | 'photo';

export type ShowChanges = Partial<
  ShowFields & Pick<DiaryShow, 'photoKey' | 'localPhotoName'>
>;

export interface FieldEdit {
  field: SyncField;
  changes: ShowChanges;
}

/** Compares JSON values whose properties are in the same order. */
export function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function pickField(show: ShowFields, field: EditorField): ShowChanges {
  return field === 'event' ? getShowEvent(show) : { [field]: show[field] };
}

/** Returns one edit for each field that differs. */
export function getFieldEdits(
  before: ShowFields,
  after: ShowFields,
): FieldEdit[] {
  return EDITOR_FIELDS.map(field => ({
    field,
    changes: pickField(after, field),
  })).filter(
    ({ field, changes }) => !isSameJson(changes, pickField(before, field)),
  );
}

/** localPhotoName is null to remove the photo. The upload supplies photoKey. */
export function createPhotoEdit(localPhotoName: string | null): FieldEdit {
  return { field: 'photo', changes: { localPhotoName, photoKey: null } };
}

export function applyChanges(show: DiaryShow, changes: ShowChanges): DiaryShow {
  const changedShow = { ...show, ...changes };
  return toDiaryShow(
    { ...changedShow, matchState: getMatchState(changedShow) },
    changedShow.localPhotoName,
  );
}

/** Returns whether show has the values that edit sets. */
export function hasEdit(
  show: DiaryShow,
  { field, changes }: FieldEdit,
): boolean {
  return field === 'photo'
    ? show.photoKey === changes.photoKey
    : isSameJson(pickField(show, field), changes);
}
