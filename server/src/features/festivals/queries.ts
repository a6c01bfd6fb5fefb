import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  canViewEdition,
  canViewShow,
  isFollowing,
  selectReachableEditionIds,
} from '../access/rules.ts';
import { normalizeName } from '../shows/names.ts';
import { formatClockTime, getDayEnd, listDates } from './festivalDay.ts';
import type {
  Edition,
  FestivalDay,
  FestivalFriend,
  FestivalSet,
} from './schemas.ts';

/** The list without a query holds the editions nearest to today; search finds the rest. */
const MAX_LISTED_EDITION_COUNT = 300;

/**
 * For the set `s` of a visible edition. A set that a visitor added says where
 * they were, so it is seen through its tickets, and leaves with the last one. One
 * that they found on setlist.fm says nothing about them, and their followers see it.
 */
function canViewSet(viewerId: string): SQL {
  return sql`(s.is_listed
    or (s.setlist_id is not null and (s.author_id = ${viewerId} or ${isFollowing(viewerId, sql`s.author_id`)}))
    or exists (select from shows ticket
      where ticket.festival_set_id = s.id and ${canViewShow(viewerId, 'ticket')}))`;
}

function selectEditionColumns(viewerId: string): SQL {
  return sql`e.id, e.name, e.year, e.city, e.venue_name as "venueName", e.time_zone as "timeZone",
    e.start_date as "startDate", e.end_date as "endDate", e.starts_at as "startsAt", e.ends_at as "endsAt",
    e.author_id is not distinct from ${viewerId} as "isOwn", e.is_shared as "isShared",
    e.listed_set_count + (select count(*)::int from festival_sets s
      where s.edition_id = e.id and not s.is_listed and ${canViewSet(viewerId)}) as "setCount"`;
}

export async function findEdition(
  db: Database,
  viewerId: string,
  editionId: string,
): Promise<Edition | undefined> {
  const [row] = await queryRows<Edition>(
    db,
    sql`select ${selectEditionColumns(viewerId)} from festival_editions e
      where e.id = ${editionId} and ${canViewEdition(viewerId, 'e')}`,
  );
  return row;
}

/** Throws 404 for an edition that is missing or that the viewer cannot see. */
export async function getEdition(
  db: Database,
  viewerId: string,
  editionId: string,
): Promise<Edition> {
  const edition = await findEdition(db, viewerId, editionId);
  if (!edition) {
    throw new NotFoundError('festival');
  }
  return edition;
}

/** For the set `s`. The trigram index serves LIKE, and the subquery lets PostgreSQL keep one plan for all texts. */
function containsArtistText(text: string): SQL {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return text === ''
    ? sql`false`
    : sql`s.normalized_artist_name like (select ${pattern}::text)`;
}

/** Lists the visible editions whose name, year, city or artists contain `query`. */
export async function listEditions(
  db: Database,
  viewerId: string,
  query: string,
): Promise<(Edition & { matchedArtists: string[] })[]> {
  const text = normalizeName(query);
  return queryRows<Edition & { matchedArtists: string[] }>(
    db,
    sql`with matches as materialized (
        select s.edition_id, (array_agg(distinct s.artist_name))[1:3] as artists from festival_sets s
        where ${containsArtistText(text)} and not s.is_cancelled and ${canViewSet(viewerId)}
        group by s.edition_id
      )
      select ${selectEditionColumns(viewerId)}, coalesce(matches.artists, '{}') as "matchedArtists"
      from festival_editions e left join matches on matches.edition_id = e.id
      where e.id = any(array${selectReachableEditionIds(viewerId)})
        and (strpos(e.search_text, ${text}) > 0 or matches.edition_id is not null)
        and ${canViewEdition(viewerId, 'e')}
      order by e.author_id is distinct from ${viewerId},
        not exists (select from shows own where own.festival_edition_id = e.id and own.user_id = ${viewerId}),
        abs(e.start_date - current_date), e.id
      limit ${MAX_LISTED_EDITION_COUNT}`,
  );
}

export async function listSets(
  db: Database,
  viewerId: string,
  edition: Edition,
): Promise<FestivalSet[]> {
  const rows = await queryRows<Omit<FestivalSet, 'startTime' | 'endTime'>>(
    db,
    sql`select s.id, s.edition_id as "editionId", s.artist_name as "artistName", s.artist_mbid as "artistMbid",
        s.stage, s.date, s.date - ${edition.startDate}::date + 1 as day,
        s.starts_at as "startsAt", s.ends_at as "endsAt",
        s.setlist_id as "setlistId", s.setlist_url as "setlistUrl", s.is_cancelled as "isCancelled"
      from festival_sets s where s.edition_id = ${edition.id} and ${canViewSet(viewerId)}
      order by s.is_cancelled, s.position, s.id`,
  );
  // Zone conversion dominates the cost of a large schedule, and most sets share their instants.
  const instants = new Set(rows.flatMap(row => [row.startsAt, row.endsAt]));
  const clockTimes = new Map(
    [...instants].map(instant => [
      instant,
      instant && formatClockTime(new Date(instant), edition.timeZone),
    ]),
  );
  return rows.map(row => ({
    ...row,
    startTime: clockTimes.get(row.startsAt) ?? null,
    endTime: clockTimes.get(row.endsAt) ?? null,
  }));
}

export function listDays(edition: Edition, sets: FestivalSet[]): FestivalDay[] {
  const editionDates = listDates(edition.startDate, edition.endDate);
  // A cancelled set keeps its day when a corrected schedule drops that day.
  return [...new Set([...editionDates, ...sets.map(set => set.date)])]
    .sort()
    .map(date => ({
      date,
      endsAt: getDayEnd(date, edition.timeZone).toISOString(),
    }));
}

/** The people whom the viewer follows, with the sets for which they have a published ticket. */
export async function listFriends(
  db: Database,
  viewerId: string,
  editionId: string,
): Promise<FestivalFriend[]> {
  return queryRows<FestivalFriend>(
    db,
    sql`select u.id, u.handle, u.avatar_key as "avatarKey", array_agg(ticket.festival_set_id) as "setIds"
      from shows ticket join users u on u.id = ticket.user_id
      where ticket.festival_edition_id = ${editionId} and ticket.festival_set_id is not null
        and ${isFollowing(viewerId, sql`ticket.user_id`)} and ${canViewShow(viewerId, 'ticket')}
      group by u.id order by u.handle`,
  );
}
