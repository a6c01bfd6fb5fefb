import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { type Database, queryRows } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { canViewEdition } from '../access/rules.ts';
import { findDuplicateId } from './queries.ts';
import type { ShowEvent } from './schemas.ts';

/** Today in the time zone that is furthest ahead. */
export function getLatestToday(): string {
  return DateTime.now().setZone('UTC+14').toFormat('yyyy-MM-dd');
}

/** Checks the event of a new or edited show, and returns the show as it is to be stored. */
export async function resolveEvent<
  Show extends ShowEvent & { id: string; userId: string },
>(db: Database, show: Show): Promise<Show> {
  const resolved = {
    ...show,
    date: truncateDate(show),
    setlistUrl: show.setlistId && show.setlistUrl,
    ...(await getFestivalFields(db, show.userId, show)),
  };
  if (!resolved.festivalSetId && resolved.date > getLatestToday()) {
    throw new ApiError(
      422,
      'future_date',
      `date must not be in the future, received ${show.date}`,
      { field: 'date' },
    );
  }
  const existingShowId = await findDuplicateId(
    db,
    show.userId,
    show.id,
    resolved,
  );
  if (existingShowId) {
    throw new ApiError(
      409,
      'duplicate_show',
      `The event is already logged as show ${existingShowId}`,
      { existingShowId },
    );
  }
  return resolved;
}

export function truncateDate({ date, datePrecision }: ShowEvent): string {
  return {
    day: date,
    month: `${date.slice(0, 7)}-01`,
    year: `${date.slice(0, 4)}-01-01`,
  }[datePrecision];
}

/**
 * The schedule decides a set's edition and date, because it may have moved
 * while the phone was offline. The lock waits for a re-import that is moving it.
 */
async function getFestivalFields(
  db: Database,
  userId: string,
  event: ShowEvent,
): Promise<Partial<ShowEvent>> {
  if (!event.festivalSetId && !event.festivalEditionId) {
    return {};
  }
  const [fields] = await queryRows<Partial<ShowEvent>>(
    db,
    event.festivalSetId
      ? sql`select edition.id as "festivalEditionId", festival_sets.date, 'day' as "datePrecision"
            from festival_sets join festival_editions edition on edition.id = edition_id
            where festival_sets.id = ${event.festivalSetId} and ${canViewEdition(userId, 'edition')}
            for share of festival_sets`
      : sql`select id as "festivalEditionId" from festival_editions edition
            where id = ${event.festivalEditionId} and ${canViewEdition(userId, 'edition')}`,
  );
  if (!fields) {
    throw new ApiError(
      422,
      'festival_not_found',
      'festivalSetId or festivalEditionId not found',
    );
  }
  return fields;
}
