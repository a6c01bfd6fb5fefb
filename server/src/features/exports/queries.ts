import { sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import type { ExportedShow } from './format.ts';

export interface ExportedAccount {
  handle: string;
  email: string;
  avatarKey: string | null;
  requiresFollowApproval: boolean;
  createdAt: string;
  following: string[];
  followers: string[];
  blocked: string[];
}

export type ShowWithPhotoKey = Omit<ExportedShow, 'photoFile'> & {
  photoKey: string | null;
};

export function findAccount(
  db: Database,
  userId: string,
): Promise<ExportedAccount> {
  return queryRow(
    db,
    sql`select handle, email, avatar_key as "avatarKey",
          requires_follow_approval as "requiresFollowApproval", created_at as "createdAt",
          array(select other.handle from follows join users other on other.id = followee_id
                where follower_id = users.id and state = 'accepted' order by 1) as following,
          array(select other.handle from follows join users other on other.id = follower_id
                where followee_id = users.id and state = 'accepted' order by 1) as followers,
          array(select other.handle from blocks join users other on other.id = blocked_id
                where blocker_id = users.id order by 1) as blocked
        from users where id = ${userId}`,
  );
}

/** Gives a key to each user-added edition of the user's tickets that has none yet. */
export async function createFestivalKeys(
  db: Database,
  userId: string,
): Promise<void> {
  await queryRows(
    db,
    sql`insert into festival_restore_keys (edition_id)
        select id from festival_editions
        where not is_official and id in (select festival_edition_id from shows where user_id = ${userId})
        order by id
        on conflict do nothing`,
  );
}

/** One statement, so that the CSV, the JSON and the photos describe the same moment. */
export function listShows(
  db: Database,
  userId: string,
): Promise<ShowWithPhotoKey[]> {
  return queryRows(
    db,
    sql`select s.artist_name as "artistName", s.artist_mbid as "artistMbid",
          s.supporting_artists as "supportingArtists", s.venue_name as "venueName", s.city,
          s.date, s.date_precision as "datePrecision", s.stars, s.review, s.kind, s.visibility,
          s.setlist_id as "setlistId", s.setlist_url as "setlistUrl",
          edition.name as "festivalName", festival_set.stage,
          s.festival_edition_id as "festivalEditionId", s.festival_set_id as "festivalSetId",
          restore_key.key as "festivalKey",
          array(select handle from show_mates join users on users.id = mate_user_id
                where show_id = s.id and not is_removed order by 1) as "showMates",
          favorite.slot as "favoriteSlot", s.design_seed::float8 as "designSeed",
          s.photo_key as "photoKey", s.created_at as "createdAt", s.updated_at as "updatedAt"
        from shows s
        left join festival_editions edition on edition.id = s.festival_edition_id
        left join festival_sets festival_set on festival_set.id = s.festival_set_id
        left join festival_restore_keys restore_key on restore_key.edition_id = edition.id
        left join favorites favorite on favorite.show_id = s.id
        where s.user_id = ${userId}
        order by s.date desc, s.created_at desc, s.id`,
  );
}
