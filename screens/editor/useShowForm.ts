import { useReducer, useState } from 'react';
import { formatCalendarDate } from '../../formatters/dates';
import {
  createDesignSeed,
  type DiaryShow,
  type ShowFields,
} from '../../model/show';
import { findShowProblems, type ShowProblem } from '../../model/showValidation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  createShowDraft,
  getDraftChanges,
  getDraftFields,
  hasDraftChanges,
  showDraftReducer,
  type EditableFields,
} from '../../store/showDraft';
import { ShowNotFoundError } from '../../store/shows/errors';
import { selectDefaultKind } from '../../store/shows/selectors';
import { createShow, updateShow } from '../../store/shows/thunks';
import { loadPhotoUri, usePhotoUri } from '../../store/usePhotoUri';
import type { NewShowParams } from '../routeParams';

const EMPTY_FIELDS: ShowFields = {
  artistName: '',
  artistMbid: null,
  venueName: '',
  city: '',
  date: '',
  datePrecision: 'day',
  setlistId: null,
  setlistUrl: null,
  supportingArtists: [],
  stars: null,
  review: null,
  kind: 'first',
  visibility: 'followers',
  taggedUserIds: [],
};

interface ShowFormOptions extends Partial<NewShowParams> {
  existingShow?: DiaryShow;
}

export interface ShowForm {
  fields: ShowFields;
  designSeed: number;
  photo: { hasPhoto: boolean; uri: string | null };
  problems: ShowProblem[];
  hasChanges: boolean;
  editFields: (changes: Partial<EditableFields>) => void;
  changePhoto: (uri: string | null) => void;
  /** Resolves the show's id once the phone has stored it. */
  saveShow: () => Promise<string>;
}

/** The editor's state, for existingShow or else for a new show that starts from prefill. */
export function useShowForm({
  existingShow,
  prefill,
  suggestedShowId,
}: ShowFormOptions): ShowForm {
  const dispatch = useAppDispatch();
  const [designSeed] = useState(existingShow?.designSeed ?? createDesignSeed);
  const [draft, dispatchDraft] = useReducer(
    showDraftReducer,
    existingShow ?? { ...EMPTY_FIELDS, ...prefill },
    createShowDraft,
  );
  const [isKindChosen, setIsKindChosen] = useState(Boolean(existingShow));
  const kind = useAppSelector(state =>
    isKindChosen
      ? draft.fields.kind
      : selectDefaultKind(state, draft.fields.artistName),
  );
  const savedPhoto = usePhotoUri(
    existingShow ?? { photoKey: null },
    'thumbnail',
  );
  const { photoUri } = draft;
  const fields = { ...draft.fields, kind };
  const today = formatCalendarDate(new Date());

  function editFields(changes: Partial<EditableFields>): void {
    setIsKindChosen(isKindChosen || changes.kind !== undefined);
    dispatchDraft({ type: 'edit', changes });
  }

  function createFromDraft(newPhotoUri = photoUri): Promise<string> {
    const newShow = { ...prefill, ...existingShow, ...getDraftFields(draft) };
    return dispatch(
      createShow({
        ...newShow,
        kind,
        designSeed,
        photoUri: newPhotoUri,
        suggestedShowId,
      }),
    );
  }

  async function saveShow(): Promise<string> {
    if (!existingShow) {
      return createFromDraft();
    }
    const { id } = existingShow;
    try {
      await dispatch(
        updateShow({ id, changes: getDraftChanges(draft), photoUri }),
      );
      return id;
    } catch (error) {
      // Another phone deleted the show while it was being edited here.
      if (error instanceof ShowNotFoundError) {
        // The server deletes a photo with its show, so this phone's copy is uploaded again.
        return createFromDraft(
          photoUri === undefined
            ? await dispatch(loadPhotoUri(existingShow, 'full'))
            : photoUri,
        );
      }
      throw error;
    }
  }

  return {
    fields,
    designSeed,
    photo:
      photoUri === undefined
        ? { hasPhoto: savedPhoto.status !== 'none', uri: savedPhoto.uri }
        : { hasPhoto: photoUri !== null, uri: photoUri },
    // A saved date stays valid: it is a festival set's, or was logged in an eastern time zone.
    problems: findShowProblems(
      fields,
      fields.date === existingShow?.date ? null : today,
    ),
    hasChanges: hasDraftChanges(draft),
    editFields,
    changePhoto: uri => dispatchDraft({ type: 'setPhoto', photoUri: uri }),
    saveShow,
  };
}
