import { and, eq, notExists } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { festivalEditions } from '../../db/schema/festivals.ts';
import { shows } from '../../db/schema/shows.ts';
import { ApiError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { normalizeName } from '../shows/names.ts';
import { getDayEnd, listDates } from './festivalDay.ts';
import { getEdition, listSets } from './queries.ts';
import {
  buildEditionRow,
  buildSetRow,
  updateSetCount,
  writeSets,
} from './rows.ts';
import { getSetKey, MAX_SET_COUNT } from './schedule/buildSchedule.ts';
import type { ScheduledSet } from './schedule/types.ts';
import type {
  Edition,
  EditionInput,
  FestivalDay,
  FestivalSet,
  SetDraft,
} from './schemas.ts';
import { toScheduledSet } from './setDrafts.ts';

/** Repeating the request with the same id returns the edition that the first one created. */
export async function createEdition(
  db: Database,
  userId: string,
  editionId: string,
  input: EditionInput,
): Promise<Edition> {
  await db
    .insert(festivalEditions)
    .values({ ...buildEditionRow(input), id: editionId, authorId: userId })
    .onConflictDoNothing();
  return getOwnEdition(db, userId, editionId);
}

export async function shareEdition(
  db: Database,
  userId: string,
  editionId: string,
  isShared: boolean,
): Promise<Edition> {
  const edition = await getOwnEdition(db, userId, editionId);
  await db
    .update(festivalEditions)
    .set({ isShared })
    .where(eq(festivalEditions.id, editionId));
  return { ...edition, isShared };
}

/** An edition with tickets stays, without an author, for those who can see them. */
export async function removeEdition(
  db: Database,
  userId: string,
  editionId: string,
): Promise<void> {
  await getOwnEdition(db, userId, editionId);
  const hasId = eq(festivalEditions.id, editionId);
  await lockEdition(db, editionId);
  await db.update(festivalEditions).set({ authorId: null }).where(hasId);
  await db
    .delete(festivalEditions)
    .where(
      and(
        hasId,
        notExists(
          db.select().from(shows).where(eq(shows.festivalEditionId, editionId)),
        ),
      ),
    );
}

/** Adds the drafts that the schedule lacks, and returns their number. */
export async function addSets(
  db: Database,
  userId: string,
  editionId: string,
  drafts: SetDraft[],
): Promise<number> {
  const edition = await getEdition(db, userId, editionId);
  await lockEdition(db, editionId);
  const isKnown = createKnownSetCheck(await listSets(db, userId, edition));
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

export function listDays(edition: Edition, sets: FestivalSet[]): FestivalDay[] {
  const editionDates = listDates(edition.startDate, edition.endDate);
  // A cancelled set keeps its day when a corrected schedule drops that day.
  return [...new Set([...editionDates, ...sets.map(set => set.date)])]
    .sort()
    .map(date => ({
      date,
      endsAt: getDayEnd(date, edition.timeZone).toISOString(),
    }));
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

async function getOwnEdition(
  db: Database,
  userId: string,
  editionId: string,
): Promise<Edition> {
  const edition = await getEdition(db, userId, editionId);
  if (!edition.isOwn) {
    throw new NotFoundError('festival');
  }
  return edition;
}

async function lockEdition(db: Database, editionId: string): Promise<void> {
  await db
    .select()
    .from(festivalEditions)
    .where(eq(festivalEditions.id, editionId))
    .for('update');
}
