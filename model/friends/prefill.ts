import type { ShowPreview } from '../../api/generated';
import { getShowEvent, type FestivalFields, type ShowEvent } from '../show';

/** Returns what the editor takes from another user's ticket: the event, and nothing personal. */
export function getFriendPrefill(
  show: ShowPreview,
): ShowEvent & FestivalFields {
  return {
    ...getShowEvent(show),
    festivalEditionId: show.festivalEditionId,
    festivalSetId: show.festivalSetId,
    festival: show.festival,
  };
}
