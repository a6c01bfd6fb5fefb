import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type Database } from '../../db/database.ts';
import { imports } from '../../db/schema/imports.ts';
import { ApiError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { deleteShows } from '../shows/deletion.ts';
import { incrementRevision } from '../shows/revision.ts';
import { listImportedShows } from './queries.ts';
import {
  assertState,
  getImport,
  isUnconfirmed,
  lockImport,
  updateImport,
  type ImportRecord,
} from './records.ts';
import { restorePhotosJob } from './restore/restorePhotosJob.ts';
import { saveImport } from './save.ts';
import type { ImportOptions, UndoResult } from './schemas.ts';
import { readSource } from './source.ts';
import { deleteUpload } from './upload.ts';

/** Repeating the request returns the import as it stands, so a lost response is harmless. */
export async function confirmImport(
  context: AppContext,
  userId: string,
  id: string,
  options: ImportOptions,
): Promise<ImportRecord> {
  const record = await getImport(context.db, userId, id);
  assertState(record, 'draft', 'saving', 'completed');
  if (record.state !== 'draft') {
    return record;
  }
  const source = await readSource(context, record, options);
  if (source.dateOrder && !source.dateOrder.order) {
    throw new ApiError(
      422,
      'date_order_required',
      `dateOrder is required, because "${source.dateOrder.example.text}" reads both ways`,
    );
  }
  if (!source.shows.some(show => show.restored?.photoFile)) {
    return saveImport(context, record, source, options);
  }
  // Storing hundreds of photos takes longer than a request may.
  return runInTransaction(context.pool, async db => {
    const lockedRecord = await lockImport(db, userId, id);
    if (lockedRecord.state !== 'draft') {
      return lockedRecord;
    }
    await enqueueJob(context, db, restorePhotosJob, {
      importId: id,
      visibility: options.visibility,
    });
    return updateImport(db, id, { state: 'saving' });
  });
}

/** Deletes the import's shows, except those that the user has edited, pinned or tagged since. */
export async function undoImport(
  db: Database,
  userId: string,
  id: string,
): Promise<UndoResult> {
  await incrementRevision(db, userId);
  const record = await lockImport(db, userId, id);
  assertState(record, 'completed', 'undone');
  const shows = await listImportedShows(db, id, record.pinnedShowIds);
  const keptShows = shows.flatMap(({ reason, ...show }) =>
    reason ? { ...show, reason } : [],
  );
  const deletedIds =
    record.state === 'completed'
      ? shows.filter(show => !show.reason).map(show => show.id)
      : [];
  await deleteShows(db, userId, deletedIds);
  await updateImport(db, id, {
    state: 'undone',
    keptCount: shows.length - deletedIds.length,
  });
  return { deletedCount: deletedIds.length, keptShows };
}

export async function discardImport(
  context: AppContext,
  userId: string,
  id: string,
): Promise<void> {
  const record = await getImport(context.db, userId, id);
  assertState(record, 'fetching', 'draft', 'failed');
  const discarded = await context.db
    .delete(imports)
    .where(and(eq(imports.id, id), isUnconfirmed))
    .returning({ id: imports.id });
  if (discarded.length > 0) {
    await deleteUpload(context.config, id);
  }
}
