import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  createPage,
  decodeTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../../http/paging.ts';
import { isTagInEffect } from '../access/rules.ts';
import { selectPreviewColumns } from '../shows/columns.ts';
import type { ShowPreview } from '../shows/schemas.ts';
import { selectUserSummary } from '../users/summary.ts';
import { selectCounterpartId } from './matching.ts';
import type { Suggestion } from './schemas.ts';

/** Every tag of the viewer's, on a show that they have not logged. */
export async function listSuggestions(
  db: Database,
  viewerId: string,
  cursor?: string,
): Promise<Page<Suggestion>> {
  const [time, id] = decodeTimeCursor(cursor);
  const rows = await queryRows<ShowPreview & Omit<Suggestion, 'show'>>(
    db,
    sql`select shows.id as "showId", ${selectUserSummary(viewerId, 'users')} as sender,
          tag.state, tag.created_at as "createdAt", ${selectPreviewColumns('shows')}
        from show_mates tag join shows on shows.id = tag.show_id join users on users.id = shows.user_id
        where tag.mate_user_id = ${viewerId} and (tag.created_at, tag.show_id) < (${time}, ${id})
          and ${isTagInEffect('tag', 'shows')} and ${selectCounterpartId('shows', viewerId)} is null
        order by tag.created_at desc, tag.show_id desc limit ${PAGE_SIZE + 1}`,
  );
  const items = rows.map(({ showId, sender, state, createdAt, ...show }) => ({
    showId,
    sender,
    state,
    createdAt,
    show,
  }));
  return createPage(items, ({ createdAt, showId }) => [createdAt, showId]);
}

/** Silent and final: the sender's show does not change, and tagging again has no effect. */
export async function dismissSuggestion(
  db: Database,
  viewerId: string,
  showId: string,
): Promise<void> {
  const dismissedRows = await queryRows(
    db,
    sql`update show_mates tag set state = 'dismissed' from shows
        where shows.id = tag.show_id and tag.show_id = ${showId} and tag.mate_user_id = ${viewerId}
          and (tag.state = 'dismissed' or ${isTagInEffect('tag', 'shows')})
        returning tag.show_id`,
  );
  if (dismissedRows.length === 0) {
    throw new NotFoundError('Suggestion');
  }
}
