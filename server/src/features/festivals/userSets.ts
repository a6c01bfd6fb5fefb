import type { Database } from '../../db/database.ts';
import { ApiError, ValidationError } from '../../http/errors.ts';
import { normalizeName } from '../shows/names.ts';
import { getEdition, listSets } from './queries.ts';
import { buildSetRow, lockEdition, updateSetCount, writeSets } from './rows.ts';
import { getSetKey, MAX_SET_COUNT } from './schedule/buildSchedule.ts';
import type { ScheduledSet } from './schedule/types.ts';
import type { Edition, FestivalSet, SetDraft } from './schemas.ts';
import { toScheduledSet } from './setDrafts.ts';

/** Adds the drafts that the schedule lacks, and returns their number. */
export async function addSets(
  db: Database,
  userId: string,
  editionId: string,
  drafts: SetDraft[],
): Promise<number> {
  const edition = await getEdition(db, userId, editionId);
  await lockEdition(db, editionId);
  const storedSets = await listSets(db, userId, edition);
  const isKnown = createKnownSetCheck(
    storedSets.filter(set => !set.isCancelled),
  );
  const sets = drafts.map(draft => toScheduledSet(draft, edition.timeZone));
  const newSets = [
    ...new Map(sets.map(set => [getSetKey(set), set])).values(),
  ].filter(set => !isKnown(set));
  await insertUserSets(db, userId, edition, newSets, {
    isListed: edition.isOwn,
  });
  await updateSetCount(db, editionId);
  return newSets.length;
}

export async function insertUserSets(
  db: Database,
  userId: string,
  edition: Edition,
  sets: (ScheduledSet & { id?: string })[],
  { isListed }: { isListed: boolean },
): Promise<void> {
  const outsideSet = sets.find(
    ({ date }) => date < edition.startDate || date > edition.endDate,
  );
  if (outsideSet) {
    throw new ValidationError(
      'date',
      `must be from ${edition.startDate} to ${edition.endDate}, received ${outsideSet.date}`,
    );
  }
  // Other people's unlisted sets are invisible to this user, so they do not count.
  if (edition.setCount + sets.length > MAX_SET_COUNT) {
    throw new ApiError(
      422,
      'schedule_too_large',
      `an edition has at most ${MAX_SET_COUNT} sets`,
    );
  }
  await writeSets(
    db,
    sets.map((set, index) => ({
      ...buildSetRow(edition, set, edition.setCount + index),
      authorId: userId,
      isListed,
    })),
  );
}

/** A draft without a time or stage, as setlist.fm gives, is known when its artist plays that day. */
function createKnownSetCheck(
  storedSets: FestivalSet[],
): (set: ScheduledSet) => boolean {
  const getDayKey = (set: ScheduledSet | FestivalSet): string =>
    `${set.date} ${normalizeName(set.artistName)}`;
  const dayKeys = new Set(storedSets.map(getDayKey));
  const setKeys = new Set(
    storedSets.map(set =>
      getSetKey({
        ...set,
        startsAt: set.startsAt ? new Date(set.startsAt) : null,
      }),
    ),
  );
  return set =>
    set.startsAt || set.stage
      ? setKeys.has(getSetKey(set))
      : dayKeys.has(getDayKey(set));
}
