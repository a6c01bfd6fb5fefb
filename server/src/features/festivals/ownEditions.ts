import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { festivalEditions, festivalSets } from '../../db/schema/festivals.ts';
import { shows } from '../../db/schema/shows.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { deleteShows } from '../shows/deletion.ts';
import { addDays, countDaysBetween } from './festivalDay.ts';
import { getEdition } from './queries.ts';
import {
  buildEditionRow,
  buildSetRow,
  type EditionRow,
  lockEdition,
  updateSetCount,
  writeSets,
} from './rows.ts';
import type { Edition, EditionInput } from './schemas.ts';
import { toScheduledSet, toSetDraft } from './setDrafts.ts';
import { listTickets, updateTickets } from './tickets.ts';

/** Creates the user's edition, or corrects it. */
export async function saveEdition(
  db: Database,
  userId: string,
  editionId: string,
  input: EditionInput,
): Promise<Edition> {
  const row = buildEditionRow(input);
  const insertedRows = await db
    .insert(festivalEditions)
    .values({ ...row, id: editionId, authorId: userId })
    .onConflictDoNothing()
    .returning({ id: festivalEditions.id });
  if (insertedRows.length > 0) {
    return getEdition(db, userId, editionId);
  }
  const previous = await lockOwnEdition(db, userId, editionId);
  const edition = { ...previous, ...row };
  await db
    .update(festivalEditions)
    .set(row)
    .where(eq(festivalEditions.id, editionId));
  await moveSets(db, userId, previous, edition);
  await updateTickets(db, previous, edition);
  return getEdition(db, userId, editionId);
}

export async function shareEdition(
  db: Database,
  userId: string,
  editionId: string,
  isShared: boolean,
): Promise<Edition> {
  await lockOwnEdition(db, userId, editionId);
  await db
    .update(festivalEditions)
    .set({ isShared })
    .where(eq(festivalEditions.id, editionId));
  return getEdition(db, userId, editionId);
}

/** Deletes the author's tickets too. An edition with other people's tickets stays for them, without an author. */
export async function removeEdition(
  db: Database,
  userId: string,
  editionId: string,
): Promise<void> {
  await lockOwnEdition(db, userId, editionId);
  const tickets = await listTickets(db, editionId);
  const deletedIds = await deleteShows(
    db,
    userId,
    tickets.map(ticket => ticket.id),
  );
  const hasId = eq(festivalEditions.id, editionId);
  if (deletedIds.length < tickets.length) {
    await db.update(festivalEditions).set({ authorId: null }).where(hasId);
  } else {
    await db.delete(festivalEditions).where(hasId);
  }
}

/** A set with tickets is marked as cancelled instead, and the tickets stay. */
export async function removeSet(
  db: Database,
  userId: string,
  editionId: string,
  setId: string,
): Promise<void> {
  await lockOwnEdition(db, userId, editionId);
  const isOwnSet = and(
    eq(festivalSets.id, setId),
    eq(festivalSets.editionId, editionId),
    eq(festivalSets.authorId, userId),
  );
  if ((await db.$count(shows, eq(shows.festivalSetId, setId))) > 0) {
    await db.update(festivalSets).set({ isCancelled: true }).where(isOwnSet);
  } else {
    await db.delete(festivalSets).where(isOwnSet);
  }
  await updateSetCount(db, editionId);
}

/** Sets keep their clock times. They change days only when both of the edition's dates move equally. */
async function moveSets(
  db: Database,
  userId: string,
  previous: EditionRow,
  edition: EditionRow,
): Promise<void> {
  const startOffset = countDaysBetween(previous.startDate, edition.startDate);
  const endOffset = countDaysBetween(previous.endDate, edition.endDate);
  const dayOffset = startOffset === endOffset ? startOffset : 0;
  const sets = await db
    .select()
    .from(festivalSets)
    .where(eq(festivalSets.editionId, edition.id));

  const isOutside = (date: string): boolean =>
    date < edition.startDate || date > edition.endDate;
  if (
    startOffset !== endOffset &&
    sets.some(set => set.isListed && !set.isCancelled && isOutside(set.date))
  ) {
    throw new ApiError(
      422,
      'sets_outside_dates',
      `the edition has sets outside ${edition.startDate} to ${edition.endDate}`,
    );
  }
  if (dayOffset === 0 && previous.timeZone === edition.timeZone) {
    return;
  }
  // Moving a set into the past would publish where the owners of its tickets plan to be.
  const tickets = await listTickets(db, edition.id);
  if (tickets.some(ticket => ticket.userId !== userId)) {
    throw new ApiError(
      409,
      'festival_has_other_tickets',
      'the sets cannot move, because other users have tickets for them',
    );
  }
  await writeSets(
    db,
    sets.map(set => {
      const draft = toSetDraft(set, previous.timeZone);
      const date = addDays(set.date, dayOffset);
      const moved = toScheduledSet({ ...draft, date }, edition.timeZone);
      return { ...set, ...buildSetRow(edition, moved, set.position) };
    }),
  );
}

async function lockOwnEdition(
  db: Database,
  userId: string,
  editionId: string,
): Promise<EditionRow> {
  const edition = await lockEdition(db, editionId);
  if (edition?.authorId !== userId) {
    throw new NotFoundError('festival');
  }
  return edition;
}
