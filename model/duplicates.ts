import { normalizeName } from './names';
import type { DiaryShow, ShowEvent } from './show';

export type DuplicateCandidate = Pick<
  ShowEvent,
  'artistName' | 'venueName' | 'date' | 'setlistId'
> &
  Partial<Pick<DiaryShow, 'datePrecision' | 'festivalSetId'>>;

function isManual(show: DuplicateCandidate): boolean {
  return !show.setlistId && !show.festivalSetId;
}

/** Returns the show that event would duplicate. The server applies the same rule. */
export function findDuplicate(
  shows: readonly DiaryShow[],
  event: DuplicateCandidate,
  excludedId?: string,
): DiaryShow | undefined {
  const { date, datePrecision = 'day', setlistId, festivalSetId } = event;
  const hasSameNames = (show: DiaryShow): boolean =>
    datePrecision === 'day' &&
    show.datePrecision === 'day' &&
    (isManual(show) || isManual(event)) &&
    show.artistKey === normalizeName(event.artistName) &&
    show.venueKey === normalizeName(event.venueName);

  return shows.find(
    show =>
      ((setlistId && show.setlistId === setlistId) ||
        (festivalSetId && show.festivalSetId === festivalSetId) ||
        (show.date === date && hasSameNames(show))) &&
      show.id !== excludedId,
  );
}

/** Shows by each value that two duplicates can have in common. */
export type DuplicateIndex = Map<string, DiaryShow[]>;

function getIndexKeys(event: DuplicateCandidate): string[] {
  return [event.setlistId, event.festivalSetId, event.date].filter(
    key => typeof key === 'string',
  );
}

export function createDuplicateIndex(
  shows: readonly DiaryShow[],
): DuplicateIndex {
  const index: DuplicateIndex = new Map();
  for (const show of shows) {
    for (const key of getIndexKeys(show)) {
      const bucket = index.get(key) ?? [];
      bucket.push(show);
      index.set(key, bucket);
    }
  }
  return index;
}

export function findIndexedDuplicate(
  index: DuplicateIndex,
  event: DuplicateCandidate,
  excludedId?: string,
): DiaryShow | undefined {
  const shows = getIndexKeys(event).flatMap(key => index.get(key) ?? []);
  return findDuplicate(shows, event, excludedId);
}
