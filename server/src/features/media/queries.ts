import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { canViewShow, canViewUser } from '../access/rules.ts';

export interface Photo {
  key: string;
  userId: string;
}

/** Also locks the row, so that the orphan job cannot delete it before the commit. */
export async function assertOwnsPhoto(
  db: Database,
  userId: string,
  key: string,
): Promise<void> {
  const rows = await queryRows(
    db,
    sql`select from media where key = ${key} and user_id = ${userId} for key share`,
  );
  if (rows.length === 0) {
    throw new ApiError(
      422,
      'photo_not_found',
      `photoKey ${key} is not an upload of the caller's; upload the file again`,
    );
  }
}

export async function findVisiblePhoto(
  db: Database,
  viewerId: string,
  key: string,
): Promise<Photo | undefined> {
  const [photo] = await queryRows<Photo>(
    db,
    sql`select key, user_id as "userId" from media
        where key = ${key} and (
          user_id = ${viewerId}
          or exists (select from shows where photo_key = media.key and ${canViewShow(viewerId, 'shows')})
          or exists (select from users where avatar_key = media.key and ${canViewUser(viewerId, 'users')}))`,
  );
  return photo;
}

/** Deletes the rows of photos that nothing uses. A new upload gets a day to be attached. */
export function deleteOrphanRows(
  db: Database,
  limit: number,
): Promise<Photo[]> {
  return queryRows<Photo>(
    db,
    sql`delete from media where key in (
          select key from media
          where created_at < now() - interval '1 day'
            and not exists (select from shows where photo_key = media.key)
            and not exists (select from users where avatar_key = media.key)
          limit ${limit} for update skip locked)
        returning key, user_id as "userId"`,
  );
}
