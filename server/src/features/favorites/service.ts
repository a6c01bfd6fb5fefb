import { sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import { incrementRevision } from '../shows/revision.ts';
import { FAVORITE_SLOT_COUNT, type Favorites } from './schemas.ts';

export function getFavorites(db: Database, userId: string): Promise<Favorites> {
  return queryRow<Favorites>(
    db,
    sql`select coalesce(favorites_updated_at, 'epoch') as "updatedAt", array(
          select show_id from generate_series(1, ${FAVORITE_SLOT_COUNT}::int) slots (slot)
          left join favorites on favorites.slot = slots.slot and user_id = users.id
          order by slots.slot) as "showIds"
        from users where id = ${userId}`,
  );
}

/**
 * Replaces all four slots unless they have a later edit, and returns the value
 * that won. The id of a deleted or foreign show leaves its slot empty.
 */
export async function replaceFavorites(
  db: Database,
  userId: string,
  showIds: (string | null)[],
  editTime: number,
): Promise<Favorites> {
  const revision = await incrementRevision(db, userId);
  const updatedAt = new Date(editTime).toISOString();
  const { isLatest } = await queryRow<{ isLatest: boolean }>(
    db,
    sql`update users
        set favorites_revision = ${revision}, favorites_updated_at = greatest(favorites_updated_at, ${updatedAt})
        where id = ${userId} returning favorites_updated_at = ${updatedAt} as "isLatest"`,
  );
  if (isLatest) {
    await queryRows(db, sql`delete from favorites where user_id = ${userId}`);
    await queryRows(
      db,
      sql`insert into favorites (user_id, slot, show_id)
          select user_id, slot, id from unnest(${sql.param(showIds)}::uuid[]) with ordinality slots (id, slot)
          join shows using (id) where user_id = ${userId}`,
    );
  }
  return getFavorites(db, userId);
}
