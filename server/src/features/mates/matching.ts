import { type SQL, sql } from 'drizzle-orm';
import type { UserReference } from '../access/rules.ts';

const MATCH_COLUMNS =
  'twin.id, twin.user_id, twin.visibility, twin.published_at';

/**
 * A subquery of everyone's tickets, published or not, to the same event as
 * `showAlias`. A ticket can appear more than once. Each branch has its own
 * index, which one condition with `or` would not reliably use.
 */
export function selectMatchingShows(showAlias: string): SQL {
  const show = showAlias;
  return sql.raw(`(
    select ${MATCH_COLUMNS} from shows twin where twin.setlist_id = ${show}.setlist_id
    union all
    select ${MATCH_COLUMNS} from shows twin where twin.festival_set_id = ${show}.festival_set_id
    union all
    select ${MATCH_COLUMNS} from shows twin
    where twin.name_key = ${show}.name_key and twin.date = ${show}.date
      and twin.date_precision = 'day' and ${show}.date_precision = 'day')`);
}

/** A subquery of the tickets with which `userId` has logged `showAlias`: matching it, or saved from its suggestion. */
export function selectCounterparts(
  showAlias: string,
  userId: UserReference,
): SQL {
  return sql`(
    select * from (
      ${selectMatchingShows(showAlias)}
      union all
      ${sql.raw(`select ${MATCH_COLUMNS} from shows twin where twin.suggested_show_id = ${showAlias}.id`)}
    ) counterpart where counterpart.user_id = ${userId})`;
}

/** The id of the ticket with which `userId` has logged `showAlias`, or null. */
export function selectCounterpartId(
  showAlias: string,
  userId: UserReference,
): SQL {
  return sql`(select id from ${selectCounterparts(showAlias, userId)} own_ticket limit 1)`;
}
