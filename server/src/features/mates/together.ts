import { type SQL, sql } from 'drizzle-orm';
import {
  isPublished,
  isTagInEffect,
  selectFriendIds,
  type UserReference,
} from '../access/rules.ts';
import { selectCounterparts, selectMatchingShows } from './matching.ts';

/** The id of the published ticket with which `userId` has logged `showAlias`, or null. */
function selectPublishedCounterpartId(
  showAlias: string,
  userId: UserReference,
): SQL {
  return sql`(select id from ${selectCounterparts(showAlias, userId)} ticket where ${isPublished('ticket')} limit 1)`;
}

/** Computed on reading, so that a mate's private or deleted ticket never shows through a tag. */
export function isTagAccepted(tagAlias: string, showAlias: string): SQL {
  const tag = sql.raw(tagAlias);
  return sql`(${isTagInEffect(tagAlias, showAlias)} and (${tag}.state = 'accepted'
    or ${selectPublishedCounterpartId(showAlias, sql`${tag}.mate_user_id`)} is not null))`;
}

/**
 * A subquery of `mate_id`, `show_id` and `is_tagged`: once each, the shared and
 * accepted shows of the viewer with every mate, or with `mateId` alone.
 * `show_id` is the viewer's own ticket whenever they have published one.
 */
export function selectShowsTogether(viewerId: string, mateId?: string): SQL {
  const isRequestedMate = (userId: SQL): SQL =>
    mateId ? sql`${userId} = ${mateId}` : sql`true`;
  return sql`(
    with accepted as (
      select tag.mate_user_id as mate_id, own.id as show_id
      from shows own join show_mates tag on tag.show_id = own.id
      where own.user_id = ${viewerId} and ${isRequestedMate(sql`tag.mate_user_id`)}
        and ${isTagAccepted('tag', 'own')}
      union all
      select other.user_id, coalesce(${selectPublishedCounterpartId('other', viewerId)}, other.id)
      from show_mates tag join shows other on other.id = tag.show_id
      where tag.mate_user_id = ${viewerId} and ${isRequestedMate(sql`other.user_id`)}
        and ${isTagAccepted('tag', 'other')}
    ), shared as (
      select other.user_id as mate_id, own.id as show_id
      from shows own cross join lateral ${selectMatchingShows('own')} other
      where own.user_id = ${viewerId} and ${isPublished('own')} and ${isPublished('other')}
        and ${isRequestedMate(sql`other.user_id`)}
        and (other.user_id in ${selectFriendIds(viewerId)} or other.user_id in (select mate_id from accepted))
    )
    select mate_id, show_id, bool_or(is_tagged) as is_tagged
    from (select *, true as is_tagged from accepted union all select *, false from shared) pairs
    group by mate_id, show_id)`;
}
