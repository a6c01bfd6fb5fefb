/**
 * Who may see what, as SQL conditions that every query composes. A parameter
 * named `…Alias` is a table alias in the caller's query, never user input.
 *
 * Blocking ends the follows, tags and notifications between two users, so the
 * rules that rest on one of those need no block check of their own.
 */
import { type SQL, sql } from 'drizzle-orm';

/** A user id, or an SQL expression that yields one. */
export type UserReference = string | SQL;

/** For everyone but its owner, an unpublished show does not exist. */
export function isPublished(showAlias: string): SQL {
  return sql.raw(
    `(${showAlias}.visibility = 'followers' and ${showAlias}.published_at is not null)`,
  );
}

export function isNotSuspended(userId: UserReference): SQL {
  return sql`${userId} not in (select id from users where status = 'suspended')`;
}

/** Whether a row of `follows` lets its follower see the followee's published shows. */
export function grantsAccess(followAlias: string): SQL {
  const follow = sql.raw(followAlias);
  return sql`(${follow}.state = 'accepted' and ${isNotSuspended(sql`${follow}.followee_id`)})`;
}

export function isFollowing(
  followerId: UserReference,
  followeeId: UserReference,
): SQL {
  return sql`exists (
    select from follows access_follow
    where access_follow.follower_id = ${followerId} and access_follow.followee_id = ${followeeId}
      and ${grantsAccess('access_follow')})`;
}

/** Whether either user follows the other. */
export function isConnected(
  userId: UserReference,
  otherUserId: UserReference,
): SQL {
  return sql`((${isFollowing(userId, otherUserId)} or ${isFollowing(otherUserId, userId)})
    and ${isNotSuspended(otherUserId)})`;
}

/** A subquery of the ids of all users for whom `isConnected` holds. */
export function selectFriendIds(userId: UserReference): SQL {
  return sql`(
    select followee_id as id from follows where follower_id = ${userId} and ${grantsAccess('follows')}
    union
    select follower_id from follows
    where followee_id = ${userId} and ${grantsAccess('follows')} and ${isNotSuspended(sql`follower_id`)})`;
}

export function isBlocked(
  userId: UserReference,
  otherUserId: UserReference,
): SQL {
  return sql`(exists (select from blocks where blocker_id = ${userId} and blocked_id = ${otherUserId})
    or exists (select from blocks where blocker_id = ${otherUserId} and blocked_id = ${userId}))`;
}

/** Covers the handle and the avatar. */
export function canViewUser(viewerId: UserReference, userAlias: string): SQL {
  const user = sql.raw(userAlias);
  return sql`(${user}.status = 'active' and not ${isBlocked(viewerId, sql`${user}.id`)})`;
}

/** Covers the show's photo, and every count and list that includes the show. */
export function canViewShow(viewerId: UserReference, showAlias: string): SQL {
  const ownerId = sql.raw(`${showAlias}.user_id`);
  return sql`(${ownerId} = ${viewerId} or (${isPublished(showAlias)} and ${isFollowing(viewerId, ownerId)}))`;
}

/** Whether a row of `show_mates` lets the mate see the event, though not the rest, of its show. */
export function isTagInEffect(tagAlias: string, showAlias: string): SQL {
  return sql`(${sql.raw(`not ${tagAlias}.is_removed and ${tagAlias}.state <> 'dismissed'`)}
    and ${isPublished(showAlias)} and ${isNotSuspended(sql.raw(`${showAlias}.user_id`))})`;
}

export function canViewEdition(
  viewerId: UserReference,
  editionAlias: string,
): SQL {
  const edition = sql.raw(editionAlias);
  return sql`(${edition}.is_official
    or ${edition}.author_id is not distinct from ${viewerId}
    or ((${edition}.is_shared or ${edition}.ends_at <= now()) and ${isFollowing(viewerId, sql`${edition}.author_id`)})
    or exists (
      select from shows access_ticket
      where access_ticket.festival_edition_id = ${edition}.id
        and (${canViewShow(viewerId, 'access_ticket')} or exists (
          select from show_mates access_tag
          where access_tag.show_id = access_ticket.id and access_tag.mate_user_id = ${viewerId}
            and ${isTagInEffect('access_tag', 'access_ticket')}))))`;
}

/**
 * A subquery whose ids include every edition for which `canViewEdition` holds,
 * so that a list need not test the editions of all users.
 */
export function selectReachableEditionIds(viewerId: UserReference): SQL {
  return sql`(
    with people as (select ${viewerId}::uuid as id union all select followee_id from follows where follower_id = ${viewerId})
    select id from festival_editions where is_official
    union select id from festival_editions where author_id = any(array(select id from people))
    union select festival_edition_id from shows
      where user_id = any(array(select id from people)) and festival_edition_id is not null
    union select festival_edition_id from show_mates join shows on shows.id = show_id where mate_user_id = ${viewerId})`;
}

/** A notification is suspended while either of its shows is unpublished, and ends with its tag. */
export function canViewNotification(
  viewerId: UserReference,
  notificationAlias: string,
): SQL {
  const notification = sql.raw(notificationAlias);
  const isShowPublished = (showId: SQL): SQL =>
    sql`(${showId} is null or (select ${isPublished('access_show')} from shows access_show where access_show.id = ${showId}))`;
  return sql`(${notification}.user_id = ${viewerId} and ${isNotSuspended(sql`${notification}.actor_id`)}
    and ${isShowPublished(sql`${notification}.show_id`)} and ${isShowPublished(sql`${notification}.actor_show_id`)}
    and (${notification}.type <> 'suggestion' or (
      select ${isTagInEffect('access_tag', 'access_show')}
      from show_mates access_tag join shows access_show on access_show.id = access_tag.show_id
      where access_tag.show_id = ${notification}.show_id and access_tag.mate_user_id = ${notification}.user_id)))`;
}
