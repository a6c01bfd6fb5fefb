import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { festivalSets } from '../../db/schema/festivals.ts';
import type { NewShow } from '../shows/schemas.ts';
import { findEdition } from './queries.ts';
import { insertUserSets } from './userSets.ts';
import { toScheduledSet } from './setDrafts.ts';

/**
 * Creates the set of a new ticket when the schedule lacks it. The set travels
 * with its ticket so that it can be added offline, through the same queue.
 */
export async function addUnlistedSet(
  db: Database,
  userId: string,
  show: NewShow,
): Promise<void> {
  const { unlistedSet, festivalEditionId, festivalSetId, artistName, date } =
    show;
  if (!unlistedSet || !festivalEditionId || !festivalSetId) {
    return;
  }
  if ((await db.$count(festivalSets, eq(festivalSets.id, festivalSetId))) > 0) {
    return;
  }
  const edition = await findEdition(db, userId, festivalEditionId);
  if (!edition) {
    // The ticket is then refused like any other whose set is missing.
    return;
  }
  const set = toScheduledSet(
    {
      ...unlistedSet,
      artistName,
      date,
      artistMbid: null,
      endTime: null,
      setlistId: null,
      setlistUrl: null,
    },
    edition.timeZone,
  );
  await insertUserSets(db, userId, edition, [{ ...set, id: festivalSetId }], {
    isListed: false,
  });
}
