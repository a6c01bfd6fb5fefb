import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { touchShows } from '../shows/revision.ts';
import { lockUsers } from '../users/locks.ts';
import { selectCounterparts } from './matching.ts';

/** Removes the tags between two users on one event, whichever of the two tickets `showId` is. */
export async function removeShowTags(
  db: Database,
  userId: string,
  mateId: string,
  showId: string,
): Promise<void> {
  await removeTags(
    db,
    userId,
    mateId,
    sql`(shows.id = ${showId} or exists (select from ${selectCounterparts('shows', userId)} own where own.id = ${showId}))`,
  );
}

export async function removeAllTags(
  db: Database,
  userId: string,
  mateId: string,
): Promise<void> {
  await removeTags(db, userId, mateId, sql`true`);
}

/** A tag that its recipient removes also counts as dismissed. */
async function removeTags(
  db: Database,
  userId: string,
  mateId: string,
  isAffectedShow: SQL,
): Promise<void> {
  await lockUsers(db, userId, mateId);
  const removedTags = await queryRows<{ showId: string }>(
    db,
    sql`update show_mates tag
        set is_removed = true, state = case when mate_user_id = ${userId} then 'dismissed' else state end
        from shows
        where shows.id = tag.show_id and not is_removed and ${isAffectedShow}
          and mate_user_id in (${userId}, ${mateId}) and shows.user_id in (${userId}, ${mateId})
        returning show_id as "showId"`,
  );
  if (removedTags.length > 0) {
    await touchShows(
      db,
      removedTags.map(({ showId }) => showId),
    );
  }
}
