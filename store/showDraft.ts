import { normalizeName } from '../model/names';
import {
  getShowFields,
  MAX_STARS,
  type ShowEvent,
  type ShowFields,
} from '../model/show';
import { getFieldEdits } from '../model/showChanges';

export interface ShowDraft {
  original: ShowFields;
  /** The current values, as typed. */
  fields: ShowFields;
  /** undefined while the photo is unchanged; null when it is removed. */
  photoUri?: string | null;
}

export type EditableFields = Omit<
  ShowFields,
  'artistMbid' | 'setlistId' | 'setlistUrl'
>;

export type ShowDraftAction =
  | { type: 'edit'; changes: Partial<EditableFields> }
  | { type: 'setPhoto'; photoUri: string | null };

export function createShowDraft(fields: ShowFields): ShowDraft {
  const original = getShowFields(fields);
  return { original, fields: original };
}

function isValidStars(stars: number | null): boolean {
  return (
    stars === null ||
    (Number.isInteger(stars) && stars >= 1 && stars <= MAX_STARS)
  );
}

/** The setlist stays only while artist, venue and date are the ones it was matched with. */
function applyMatch(fields: ShowFields, event: ShowEvent): ShowFields {
  const isSameArtist =
    normalizeName(fields.artistName) === normalizeName(event.artistName);
  const isSameEvent =
    isSameArtist &&
    normalizeName(fields.venueName) === normalizeName(event.venueName) &&
    fields.date === event.date &&
    fields.datePrecision === event.datePrecision;
  return {
    ...fields,
    artistMbid: isSameArtist ? event.artistMbid : null,
    setlistId: isSameEvent ? event.setlistId : null,
    setlistUrl: isSameEvent ? event.setlistUrl : null,
  };
}

export function showDraftReducer(
  draft: ShowDraft,
  action: ShowDraftAction,
): ShowDraft {
  switch (action.type) {
    case 'edit': {
      const fields = { ...draft.fields, ...action.changes };
      return isValidStars(fields.stars)
        ? { ...draft, fields: applyMatch(fields, draft.original) }
        : draft;
    }
    case 'setPhoto':
      return { ...draft, photoUri: action.photoUri };
  }
}

/** Pasted text can hold NUL or an unpaired surrogate, which the server refuses. */
function cleanText(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '').trim();
}

function cleanFields(fields: ShowFields): ShowFields {
  return {
    ...fields,
    artistName: cleanText(fields.artistName),
    venueName: cleanText(fields.venueName),
    city: cleanText(fields.city),
    supportingArtists: fields.supportingArtists
      .map(cleanText)
      .filter(name => name !== ''),
    review: cleanText(fields.review ?? '') || null,
  };
}

/** Returns the values to save: trimmed, and with a blank review as null. */
export function getDraftFields(draft: ShowDraft): ShowFields {
  return cleanFields(draft.fields);
}

/** Returns only what the user changed. A change to any part of the event includes all of it. */
export function getDraftChanges(draft: ShowDraft): Partial<ShowFields> {
  const edits = getFieldEdits(
    cleanFields(draft.original),
    getDraftFields(draft),
  );
  return Object.assign({}, ...edits.map(edit => edit.changes));
}

export function hasDraftChanges(draft: ShowDraft): boolean {
  return (
    draft.photoUri !== undefined ||
    Object.keys(getDraftChanges(draft)).length > 0
  );
}
