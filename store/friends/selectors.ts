import type { ShowPreview } from '../../api/generated';
import { selectDuplicate, selectShowById } from '../shows/selectors';
import type { RootState } from '../types';

interface ShowLinks {
  /** The id of the friend's ticket. */
  friendShowId?: string;
  /** The user's ticket according to the server, which also knows those saved from a suggestion. */
  ownShowId?: string | null;
}

/** A partial date matches no duplicate, so until the sync only the queued create links the two tickets. */
function selectUnsyncedCopyId(
  state: RootState,
  friendShowId: string,
): string | undefined {
  return [...state.diary.unsyncedRecords.values()].find(({ mutations }) =>
    mutations.some(
      mutation =>
        mutation.type === 'create' &&
        mutation.options?.suggestedShowId === friendShowId,
    ),
  )?.base.id;
}

/** Returns the id of the user's ticket to a friend's show. The diary decides, so that an unsynced save or deletion counts. */
export function selectOwnShowId(
  state: RootState,
  friendShow: ShowPreview,
  { friendShowId, ownShowId }: ShowLinks = {},
): string | undefined {
  const ownShow =
    selectDuplicate(state, friendShow) ??
    (ownShowId ? selectShowById(state, ownShowId) : undefined);
  return (
    ownShow?.id ??
    (friendShowId ? selectUnsyncedCopyId(state, friendShowId) : undefined)
  );
}
