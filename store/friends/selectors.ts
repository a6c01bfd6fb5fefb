import type { ShowPreview } from '../../api/generated';
import { selectDuplicate, selectShowById } from '../shows/selectors';
import type { RootState } from '../types';

/**
 * Returns the id of the user's ticket to a friend's show. The diary decides, so
 * that an unsynced save or deletion counts. serverShowId is the server's answer,
 * which also knows the tickets saved from a suggestion.
 */
export function selectOwnShowId(
  state: RootState,
  friendShow: ShowPreview,
  serverShowId?: string | null,
): string | undefined {
  const ownShow =
    selectDuplicate(state, friendShow) ??
    (serverShowId ? selectShowById(state, serverShowId) : undefined);
  return ownShow?.id;
}
