import { normalizeName } from '../names';
import type { UnlistedSet } from './circledSets';
import { parseClockTime } from './festivalClock';
import { getNameError } from './festivalDraft';

export type SetDraft = Record<
  'artistName' | 'date' | 'stage' | 'startTime',
  string
>;
export type SetDraftErrors = Partial<SetDraft>;

/** Returns the set, with a known stage in the schedule's spelling, or null and the reasons. */
export function readSetDraft(
  draft: SetDraft,
  stages: string[],
): { set: Omit<UnlistedSet, 'id'> | null; errors: SetDraftErrors } {
  const artistName = draft.artistName.trim();
  const startTime = parseClockTime(draft.startTime);
  const errors = {
    artistName: artistName ? getNameError(artistName) : 'Enter the artist.',
    stage: getNameError(draft.stage),
    startTime: getTimeError(draft.startTime.trim()),
  };
  const knownStage = stages.find(
    stage => normalizeName(stage) === normalizeName(draft.stage),
  );
  const set = {
    artistName,
    date: draft.date,
    stage: knownStage ?? (draft.stage.trim() || null),
    startTime,
  };
  return { set: Object.values(errors).some(Boolean) ? null : set, errors };
}

/** "9:30" is refused, because it would be read as the morning and most likely means the evening. */
function getTimeError(text: string): string | undefined {
  const isAmbiguous = /^[1-9]([:.]?\d\d)?$/.test(text);
  return text && (isAmbiguous || !parseClockTime(text))
    ? 'Enter a time such as 21:30 or 9:30 pm.'
    : undefined;
}
