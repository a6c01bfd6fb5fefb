import { inArray } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import {
  festivalEditions,
  festivalSets,
} from '../../../db/schema/festivals.ts';
import { createShowReport, type ParsedRows } from '../draftShow.ts';

/**
 * Gives each restored festival ticket its set's present date, and unlinks those
 * whose festival is not on this server. Holding the export stands for holding
 * the ticket, and a ticket's holder can read its festival.
 */
export async function resolveFestivalLinks(
  db: Database,
  rows: ParsedRows,
): Promise<void> {
  const editionIds = [
    ...new Set(
      rows.shows.flatMap(show => show.restored?.festivalEditionId ?? []),
    ),
  ];
  const setIds = rows.shows.flatMap(show => show.restored?.festivalSetId ?? []);
  if (editionIds.length === 0 && setIds.length === 0) {
    return;
  }
  const editions = await db
    .select({ id: festivalEditions.id })
    .from(festivalEditions)
    .where(inArray(festivalEditions.id, editionIds));
  const sets = await db
    .select({
      id: festivalSets.id,
      editionId: festivalSets.editionId,
      date: festivalSets.date,
    })
    .from(festivalSets)
    .where(inArray(festivalSets.id, setIds));
  const knownEditionIds = new Set(editions.map(edition => edition.id));
  const setsById = new Map(sets.map(set => [set.id, set]));

  for (const show of rows.shows) {
    const { restored } = show;
    if (!restored?.festivalEditionId && !restored?.festivalSetId) {
      continue;
    }
    const set = setsById.get(restored.festivalSetId ?? '');
    if (set) {
      show.date = set.date;
      show.datePrecision = 'day';
      restored.festivalEditionId = set.editionId;
    } else if (
      restored.festivalSetId ||
      !knownEditionIds.has(restored.festivalEditionId ?? '')
    ) {
      restored.festivalSetId = null;
      restored.festivalEditionId = null;
      rows.warnings.push(createShowReport(show, 'festival_missing'));
    }
  }
}
