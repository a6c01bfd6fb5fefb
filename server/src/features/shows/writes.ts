import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { selectShowColumns } from './columns.ts';
import { getNameKey } from './names.ts';
import { isHeldBack } from './publication.ts';
import type { StoredShow } from './queries.ts';
import type { Show } from './schemas.ts';

type WritableShow = Omit<
  StoredShow,
  'matchState' | 'festival' | 'taggedUserIds' | 'publishedAt'
> & {
  revision: number;
  suggestedShowId?: string | null;
};

const EDITABLE_COLUMNS = sql.raw(`
  revision, artist_name, artist_mbid, venue_name, name_key, city, date, date_precision,
  setlist_id, setlist_url, festival_edition_id, festival_set_id, supporting_artists,
  stars, review, kind, photo_key, visibility, field_edit_times, updated_at`);

function listEditableValues(show: WritableShow): unknown[] {
  return [
    show.revision,
    show.artistName,
    show.artistMbid,
    show.venueName,
    getNameKey(show.artistName, show.venueName),
    show.city,
    show.date,
    show.datePrecision,
    show.setlistId,
    show.setlistUrl,
    show.festivalEditionId,
    show.festivalSetId,
    sql.param(show.supportingArtists),
    show.stars,
    show.review,
    show.kind,
    show.photoKey,
    show.visibility,
    JSON.stringify(show.fieldEditTimes),
    show.updatedAt,
  ];
}

/** A show keeps the time of its first publication, unless it moves to a set that is held back. */
function selectPublishedAt(show: WritableShow, previous: SQL): SQL {
  return sql`case when not ${isHeldBack(sql`${show.festivalSetId}`)}
    then coalesce(${previous}, case when ${show.visibility === 'followers'} then now() end) end`;
}

export async function insertShow(
  db: Database,
  show: WritableShow,
): Promise<Show> {
  const values = [
    show.id,
    show.userId,
    show.designSeed,
    show.suggestedShowId ?? null,
    show.createdAt,
    selectPublishedAt(show, sql`null`),
    ...listEditableValues(show),
  ];
  const [inserted] = await queryRows<Show>(
    db,
    sql`insert into shows (id, user_id, design_seed, suggested_show_id, created_at, published_at, ${EDITABLE_COLUMNS})
        values ${values} on conflict (id) do nothing
        returning ${selectShowColumns(show.userId, 'shows')}`,
  );
  if (!inserted) {
    throw new NotFoundError('Show');
  }
  return inserted;
}

export function updateShow(db: Database, show: WritableShow): Promise<Show> {
  return queryRow<Show>(
    db,
    sql`update shows set (${EDITABLE_COLUMNS}) = ${listEditableValues(show)},
          published_at = ${selectPublishedAt(show, sql`published_at`)}
        where id = ${show.id} returning ${selectShowColumns(show.userId, 'shows')}`,
  );
}
