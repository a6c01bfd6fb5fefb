import { type SQL, sql } from 'drizzle-orm';

/** Formatting here is faster than parsing and formatting each row's instants in JavaScript. */
function formatInstant(expression: string): string {
  return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The columns of a `ShowPreview`. */
export function selectPreviewColumns(showAlias: string): SQL {
  const show = showAlias;
  return sql.raw(`
    ${show}.artist_name as "artistName", ${show}.artist_mbid as "artistMbid",
    ${show}.venue_name as "venueName", ${show}.city, ${show}.date, ${show}.date_precision as "datePrecision",
    ${show}.setlist_id as "setlistId", ${show}.setlist_url as "setlistUrl",
    ${show}.festival_edition_id as "festivalEditionId", ${show}.festival_set_id as "festivalSetId",
    ${show}.design_seed::float8 as "designSeed",
    case when ${show}.festival_edition_id is not null then (
      select json_build_object(
        'name', edition.name, 'year', edition.year, 'city', edition.city,
        'startDate', edition.start_date, 'endDate', edition.end_date, 'stage', festival_set.stage,
        'upcomingUntil', ${formatInstant(`coalesce(festival_set.starts_at, festival_set.day_ends_at, ${show}.created_at)`)})
      from festival_editions edition
      left join festival_sets festival_set on festival_set.id = ${show}.festival_set_id
      where edition.id = ${show}.festival_edition_id) end as festival`);
}

/** The columns of a `Show`, as `viewerId` may see them. The caller applies `canViewShow`. */
export function selectShowColumns(viewerId: string, showAlias: string): SQL {
  const show = showAlias;
  const detailColumns = sql.raw(`
    ${show}.id, ${show}.user_id as "userId", to_json(${show}.supporting_artists) as "supportingArtists",
    ${show}.stars, ${show}.review, ${show}.kind, ${show}.photo_key as "photoKey", ${show}.visibility,
    case when ${show}.setlist_id is null then 'unmatched' else 'matched' end as "matchState",
    ${formatInstant(`${show}.published_at`)} as "publishedAt",
    ${formatInstant(`${show}.created_at`)} as "createdAt",
    ${formatInstant(`${show}.updated_at`)} as "updatedAt"`);
  return sql`${detailColumns}, ${selectPreviewColumns(showAlias)},
    case when ${sql.raw(show)}.user_id = ${viewerId} then to_json(array(
      select mate_user_id from show_mates where show_id = ${sql.raw(show)}.id and not is_removed
    )) else '[]' end as "taggedUserIds"`;
}
