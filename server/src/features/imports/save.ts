import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type Database } from '../../db/database.ts';
import { importPages } from '../../db/schema/imports.ts';
import { announceShows, publishShows } from '../shows/publication.ts';
import { incrementRevision } from '../shows/revision.ts';
import { groupByNight } from './groupByNight.ts';
import type { PlannedShow } from './plan.ts';
import { createPlan } from './preview.ts';
import { insertShows, pinFavorites, type NewShowRow } from './queries.ts';
import type { ParsedSource } from './readFile.ts';
import { lockImport, updateImport, type ImportRecord } from './records.ts';
import type { ImportOptions } from './schemas.ts';
import { getDefaultVisibility } from './source.ts';
import { deleteUpload } from './upload.ts';

/**
 * Saves all shows of source or none. Returns the import unchanged when another
 * request has moved it out of record.state in the meantime.
 */
export async function saveImport(
  context: AppContext,
  record: ImportRecord,
  source: ParsedSource,
  options: ImportOptions,
  photoKeysByFile = new Map<string, string>(),
): Promise<ImportRecord> {
  const { id: importId, userId } = record;
  const drafts = options.groupsByNight
    ? groupByNight(source.shows)
    : source.shows;
  const visibility = options.visibility ?? getDefaultVisibility(source);

  const savedRecord = await runInTransaction(context.pool, async db => {
    const revision = await incrementRevision(db, userId);
    const lockedRecord = await lockImport(db, userId, importId);
    if (lockedRecord.state !== record.state) {
      return lockedRecord;
    }
    const plan = await createPlan(db, record, drafts);
    const rows = plan.shows.map(show =>
      toShowRow(show, visibility, photoKeysByFile),
    );
    await insertShows(db, { userId, importId, revision }, rows);
    await publishRows(db, userId, rows);

    const pins = rows.flatMap((row, index) => {
      const slot = plan.shows[index]?.draft.restored?.favoriteSlot;
      return slot ? { slot, showId: row.id } : [];
    });
    await db.delete(importPages).where(eq(importPages.importId, importId));
    return updateImport(db, importId, {
      state: 'completed',
      importedCount: rows.length,
      skippedCount: source.skippedRows.length + plan.skippedRows.length,
      pinnedShowIds: await pinFavorites(db, userId, revision, pins),
    });
  });
  if (savedRecord.state === 'completed') {
    await deleteUpload(context.config, importId);
  }
  return savedRecord;
}

/** An undefined column is left out of the JSON, which is shorter than a null. */
function toShowRow(
  show: PlannedShow,
  visibility: ImportOptions['visibility'],
  photoKeysByFile: Map<string, string>,
): NewShowRow {
  const { draft } = show;
  const { restored } = draft;
  return {
    id: randomUUID(),
    importFingerprint: show.importFingerprint,
    artistName: draft.artistName,
    artistMbid: draft.artistMbid ?? undefined,
    venueName: draft.venueName,
    nameKey: show.nameKey,
    city: draft.city,
    date: draft.date,
    datePrecision: draft.datePrecision,
    supportingArtists: draft.supportingArtists,
    setlistId: show.setlistId ?? undefined,
    setlistUrl: show.setlistId ? draft.setlistUrl : undefined,
    festivalEditionId: restored?.festivalEditionId,
    festivalSetId: restored?.festivalSetId,
    stars: draft.stars,
    review: draft.review,
    kind: show.kind,
    photoKey: photoKeysByFile.get(restored?.photoFile ?? ''),
    designSeed: show.designSeed,
    // No option publishes a show that was "Only me" in an export.
    visibility:
      restored?.visibility === 'private'
        ? 'private'
        : (visibility ?? restored?.visibility),
    createdAt: restored?.createdAt,
    updatedAt: restored?.updatedAt,
  };
}

async function publishRows(
  db: Database,
  userId: string,
  rows: NewShowRow[],
): Promise<void> {
  const { festivalRows = [], publishedRows = [] } = Object.groupBy(
    rows.filter(row => row.visibility === 'followers'),
    row => (row.festivalEditionId ? 'festivalRows' : 'publishedRows'),
  );
  await announceShows(
    db,
    userId,
    publishedRows.map(row => row.id),
  );
  await publishShows(
    db,
    userId,
    festivalRows.map(row => row.id),
  );
}
