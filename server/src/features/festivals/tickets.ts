import { sql } from 'drizzle-orm';
import { anyOf, type Database, queryRows } from '../../db/database.ts';
import { notifySharedShows } from '../mates/sharedShows.ts';
import { getNameKey } from '../shows/names.ts';
import { incrementRevision } from '../shows/revision.ts';
import type { EditionRow } from './rows.ts';

interface Ticket {
  id: string;
  userId: string;
  setId: string | null;
  artistName: string;
  venueName: string;
  city: string;
}

/** The columns of an edition that its tickets print. */
const TICKET_COLUMNS = [
  'name',
  'city',
  'venueName',
  'startDate',
  'endDate',
  'timeZone',
] as const;

export function listTickets(
  db: Database,
  editionId: string,
): Promise<Ticket[]> {
  return queryRows<Ticket>(
    db,
    sql`select id, user_id as "userId", festival_set_id as "setId", artist_name as "artistName",
        venue_name as "venueName", city
      from shows where festival_edition_id = ${editionId} order by user_id`,
  );
}

/**
 * Brings tickets in line with a corrected edition and with the sets of
 * `changedSetIds`, and makes their owners' phones pull them. Returns their number.
 */
export async function updateTickets(
  db: Database,
  previous: EditionRow,
  edition: EditionRow,
  changedSetIds: Set<string> = new Set(),
): Promise<number> {
  const hasEditionChanged = TICKET_COLUMNS.some(
    column => previous[column] !== edition[column],
  );
  const tickets = (await listTickets(db, edition.id)).filter(
    ticket => hasEditionChanged || changedSetIds.has(ticket.setId ?? ''),
  );
  const ticketsByOwner = Map.groupBy(tickets, ticket => ticket.userId);
  for (const [userId, ownTickets] of ticketsByOwner) {
    const revision = await incrementRevision(db, userId);
    const showIds = ownTickets.map(ticket => ticket.id);
    // A set that moves into the future says again where its owner will be.
    await queryRows(
      db,
      sql`update shows set date = s.date, revision = ${revision},
          published_at = case when s.day_ends_at <= now() then published_at end,
          city = case when city = ${previous.city} then ${edition.city} else city end
        from festival_sets s
        where s.id = shows.festival_set_id and shows.id = ${anyOf(showIds)}`,
    );
    await renameVenue(db, ownTickets, previous, edition);
  }
  // After every owner's update, because detection holds its locks until the commit.
  for (const [userId, ownTickets] of ticketsByOwner) {
    await notifySharedShows(
      db,
      userId,
      ownTickets.map(ticket => ticket.id),
    );
  }
  return tickets.length;
}

/** A venue that a ticket's owner has edited stays. */
async function renameVenue(
  db: Database,
  tickets: Ticket[],
  previous: EditionRow,
  edition: EditionRow,
): Promise<void> {
  const previousName = previous.venueName || previous.name;
  const venueName = edition.venueName || edition.name;
  if (previousName === venueName) {
    return;
  }
  for (const { id, artistName } of tickets) {
    await queryRows(
      db,
      sql`update shows set venue_name = ${venueName}, name_key = ${getNameKey(artistName, venueName)}
        where id = ${id} and venue_name = ${previousName} and festival_set_id is not null`,
    );
  }
}
