import type { FestivalEdition } from '../../api/generated';
import type { EditionCalendar } from '../../model/festivals/circledSets';
import type { LineUpSource } from '../../model/festivals/festivalDraft';

export type FestivalRouteParams = {
  FestivalSchedule: { editionId: string };
  FestivalTickets: { editionId: string };
  /** With edition, adds a line-up to it. */
  AddFestival:
    | { name?: string; edition?: FestivalEdition; source?: LineUpSource }
    | undefined;
  EditFestival: { edition: FestivalEdition };
  RemoveSets: { editionId: string };
  AddSet: {
    calendar: EditionCalendar;
    stages: string[];
    date: string;
    artistName: string;
  };
};
