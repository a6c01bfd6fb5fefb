import { sql } from 'drizzle-orm';
import { anyOf, type Database, queryRows } from '../../db/database.ts';
import { isConnected, isTagInEffect } from '../access/rules.ts';
import { selectCounterpartId } from './matching.ts';

/**
 * Makes `mateUserIds` the show's tags, and returns the resulting ids. A user
 * who may not be tagged is left out, because the follow can have ended while
 * the phone was offline. An invite that was claimed after `editTime` stays,
 * because the phone could not know of it.
 */
export async function replaceTags(
  db: Database,
  {
    userId,
    showId,
    editTime,
  }: { userId: string; showId: string; editTime: number },
  mateUserIds: string[],
): Promise<string[]> {
  const ids = sql.param(mateUserIds);
  await queryRows(
    db,
    sql`with removed as (
          update show_mates set is_removed = true
          where show_id = ${showId} and mate_user_id <> all(${ids})
            and not (state = 'accepted' and created_at > ${new Date(editTime).toISOString()})
        )
        insert into show_mates (show_id, mate_user_id)
        select ${showId}, mate.id from users mate
        where mate.id = any(${ids}) and ${isConnected(userId, sql`mate.id`)}
        on conflict (show_id, mate_user_id) do update set is_removed = false`,
  );
  const tags = await queryRows<{ id: string }>(
    db,
    sql`select mate_user_id as id from show_mates where show_id = ${showId} and not is_removed`,
  );
  return tags.map(({ id }) => id);
}

/** Sends the suggestions of those `showIds` that are published, once, to mates who lack the show. */
export async function notifyTaggedUsers(
  db: Database,
  showIds: string[],
): Promise<void> {
  await queryRows(
    db,
    sql`insert into notifications (type, user_id, actor_id, ref_id, show_id, group_id)
        select 'suggestion', tag.mate_user_id, shows.user_id, shows.id, shows.id, shows.festival_edition_id
        from show_mates tag join shows on shows.id = tag.show_id
        where tag.show_id = ${anyOf(showIds)} and tag.state = 'suggested'
          and ${isTagInEffect('tag', 'shows')}
          and ${selectCounterpartId('shows', sql`tag.mate_user_id`)} is null
        on conflict do nothing`,
  );
}
