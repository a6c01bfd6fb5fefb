import { normalizeName } from './names';
import { getShowFields, type DiaryShow, type ShowFields } from './show';

const MERGE_FIELDS = ['stars', 'review', 'kind', 'photo'] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeSource = 'existing' | 'duplicate';
export type MergeChoices = Partial<Record<MergeField, MergeSource>>;

export interface MergeResult {
  fields: ShowFields;
  photoSource: MergeSource;
}

function getValue(show: DiaryShow, field: MergeField): unknown {
  return field === 'photo'
    ? (show.photoKey ?? show.localPhotoName)
    : show[field];
}

/** Returns the fields in which both shows have a value and the values differ. */
export function getMergeConflicts(
  existing: DiaryShow,
  duplicate: DiaryShow,
): MergeField[] {
  return MERGE_FIELDS.filter(field => {
    const existingValue = getValue(existing, field);
    const duplicateValue = getValue(duplicate, field);
    return (
      existingValue !== null &&
      duplicateValue !== null &&
      existingValue !== duplicateValue
    );
  });
}

/** A conflict without a choice keeps the existing value. */
export function mergeShows(
  existing: DiaryShow,
  duplicate: DiaryShow,
  choices: MergeChoices,
): MergeResult {
  const getSource = (field: MergeField): MergeSource => {
    if (getValue(duplicate, field) === null) {
      return 'existing';
    }
    if (getValue(existing, field) === null) {
      return 'duplicate';
    }
    return choices[field] ?? 'existing';
  };
  const shows = { existing, duplicate };
  const addedArtists = duplicate.supportingArtists.filter(
    name => !existing.supportingArtistKeys.includes(normalizeName(name)),
  );
  return {
    photoSource: getSource('photo'),
    fields: {
      ...getShowFields(existing),
      stars: shows[getSource('stars')].stars,
      review: shows[getSource('review')].review,
      kind: shows[getSource('kind')].kind,
      supportingArtists: [...existing.supportingArtists, ...addedArtists],
      taggedUserIds: [
        ...new Set([...existing.taggedUserIds, ...duplicate.taggedUserIds]),
      ],
      visibility:
        duplicate.visibility === 'private' ? 'private' : existing.visibility,
    },
  };
}
