import { sql } from 'drizzle-orm';
import { queryRows, type Database } from '../../../db/database.ts';
import { canViewEdition } from '../../access/rules.ts';
import { createShowReport, type ParsedRows } from '../draftShow.ts';

interface FestivalLink {
  /** The position of the ticket in the query's input. */
  index: number;
  festivalEditionId: string;
  /** Null for a ticket without a set. */
  setDate: string | null;
}

/**
 * Gives each restored festival ticket its set's present date. A ticket gives
 * read access to its edition, so it is unlinked unless userId can view the
 * edition already, or the ticket has the key that only a holder's export has.
 */
export async function resolveFestivalLinks(
  db: Database,
  userId: string,
  rows: ParsedRows,
): Promise<void> {
  const tickets = rows.shows.flatMap(show =>
    show.restored?.festivalEditionId || show.restored?.festivalSetId
      ? { show, restored: show.restored }
      : [],
  );
  if (tickets.length === 0) {
    return;
  }
  const claims = tickets.map(({ restored }, index) => ({
    index,
    edition_id: restored.festivalEditionId,
    set_id: restored.festivalSetId,
    key: restored.festivalKey,
  }));
  const links = await queryRows<FestivalLink>(
    db,
    sql`select claim.index, edition.id as "festivalEditionId", festival_set.date as "setDate"
        from json_to_recordset(${JSON.stringify(claims)})
          as claim (index integer, edition_id uuid, set_id uuid, key uuid)
        left join festival_sets festival_set on festival_set.id = claim.set_id
        join festival_editions edition on edition.id =
          case when claim.set_id is null then claim.edition_id else festival_set.edition_id end
        left join festival_restore_keys restore_key on restore_key.edition_id = edition.id
        where restore_key.key = claim.key or ${canViewEdition(userId, 'edition')}`,
  );
  const linksByIndex = new Map(links.map(link => [link.index, link]));

  tickets.forEach(({ show, restored }, index) => {
    const link = linksByIndex.get(index);
    restored.festivalEditionId = link?.festivalEditionId ?? null;
    if (!link) {
      restored.festivalSetId = null;
      rows.warnings.push(createShowReport(show, 'festival_missing'));
    } else if (link.setDate) {
      show.date = link.setDate;
      show.datePrecision = 'day';
    }
  });
}
