import { normalizeName } from '../model/names';
import {
  getShowEvent,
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
  /** The event that carries the match, so that undoing an edit restores it. */
  matchedEvent: ShowEvent;
  /** undefined while the photo is unchanged; null when it is removed. */
  photoUri?: string | null;
}

export type EditableFields = Omit<
  ShowFields,
  'artistMbid' | 'setlistId' | 'setlistUrl'
>;

export type ShowDraftAction =
  | { type: 'edit'; changes: Partial<EditableFields> }
  | { type: 'match'; event: ShowEvent }
  | { type: 'setPhoto'; photoUri: string | null };

export function createShowDraft(fields: ShowFields): ShowDraft {
  const original = getShowFields(fields);
  return { original, fields: original, matchedEvent: getShowEvent(fields) };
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
        ? { ...draft, fields: applyMatch(fields, draft.matchedEvent) }
        : draft;
    }
    case 'match': {
      const matchedEvent = getShowEvent(action.event);
      return {
        ...draft,
        matchedEvent,
        fields: { ...draft.fields, ...matchedEvent },
      };
    }
    case 'setPhoto':
      return { ...draft, photoUri: action.photoUri };
  }
}

function trimFields(fields: ShowFields): ShowFields {
  return {
    ...fields,
    artistName: fields.artistName.trim(),
    venueName: fields.venueName.trim(),
    city: fields.city.trim(),
    supportingArtists: fields.supportingArtists
      .map(name => name.trim())
      .filter(name => name !== ''),
    review: fields.review?.trim() || null,
  };
}

/** Returns the values to save: trimmed, and with a blank review as null. */
export function getDraftFields(draft: ShowDraft): ShowFields {
  return trimFields(draft.fields);
}

/** Returns only what the user changed. A change to any part of the event includes all of it. */
export function getDraftChanges(draft: ShowDraft): Partial<ShowFields> {
  const edits = getFieldEdits(
    trimFields(draft.original),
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
