import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../http/paging.ts';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import { idSchema } from '../../http/schemas.ts';
import { getFavorites } from '../favorites/service.ts';
import { selectShowColumns } from './columns.ts';
import type { Show, ShowPull } from './schemas.ts';

export const PULL_PAGE_SIZE = 2000;
const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** A revision and a show id, because one import gives many shows the same revision. */
const positionSchema = z.tuple([z.int(), idSchema]);
type Position = z.output<typeof positionSchema>;
const START: Position = [-1, MAX_ID];

/** Returns what changed after `cursor`. Without changes, that is one query. */
export async function pullChanges(
  db: Database,
  userId: string,
  cursor?: string,
): Promise<ShowPull> {
  // A change that commits during this pull has a higher revision, and is left to the next one.
  const counters = await queryRow<{
    revision: number;
    favoritesRevision: number;
  }>(
    db,
    sql`select revision::float8, favorites_revision::float8 as "favoritesRevision" from users where id = ${userId}`,
  );
  const head: Position = [counters.revision, MAX_ID];
  const requested = cursor ? decodeCursor(positionSchema, cursor) : START;
  if (encodeCursor(requested) === encodeCursor(head)) {
    return {
      shows: [],
      deletedIds: [],
      cursor: encodeCursor(head),
      hasMore: false,
      favorites: null,
    };
  }
  // A cursor can be ahead after the database was restored from a backup.
  const [afterRevision, afterId] =
    requested[0] > counters.revision ? START : requested;

  const rows = await queryRows<Show & { revision: number }>(
    db,
    sql`select ${selectShowColumns(userId, 'shows')}, revision::float8 as revision from shows
        where user_id = ${userId} and (revision, id) > (${afterRevision}, ${afterId})
          and revision <= ${counters.revision}
        order by shows.revision, id limit ${PULL_PAGE_SIZE}`,
  );
  const lastRow = rows[PULL_PAGE_SIZE - 1];
  const end: Position = lastRow ? [lastRow.revision, lastRow.id] : head;
  const tombstones = await queryRows<{ id: string }>(
    db,
    sql`select show_id as id from show_tombstones
        where user_id = ${userId} and revision > ${afterRevision} and revision <= ${end[0]}`,
  );
  const hasNewFavorites =
    counters.favoritesRevision > Math.max(afterRevision, 0);

  return {
    shows: rows.map(({ revision, ...show }) => show),
    deletedIds: tombstones.map(({ id }) => id),
    cursor: encodeCursor(end),
    hasMore: end !== head,
    favorites: hasNewFavorites ? await getFavorites(db, userId) : null,
  };
}
