import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../../context.ts';
import { imports } from '../../../db/schema/imports.ts';
import { CorruptZipError } from '../../../files/zip.ts';
import { ApiError } from '../../../http/errors.ts';
import type { Job } from '../../../jobs/job.ts';
import { storePhoto } from '../../media/storage.ts';
import { createPlan } from '../preview.ts';
import { updateImport, type ImportRecord } from '../records.ts';
import { saveImport } from '../save.ts';
import type { ImportOptions } from '../schemas.ts';
import { readSource } from '../source.ts';
import { getUploadPath } from '../upload.ts';
import { openUploadedZip } from './exportZip.ts';

/**
 * Stores an export's photos, and then saves its shows in one transaction. The
 * photos of an interrupted run are orphans, which the media cleanup removes.
 */
export const restorePhotosJob: Job<{
  importId: string;
  visibility: ImportOptions['visibility'];
}> = {
  name: 'restore-export-photos',
  queueOptions: {
    // About an hour in all, which outlasts a restart of the database or the volume.
    retryLimit: 16,
    retryDelay: 5,
    retryBackoff: true,
    retryDelayMax: 300,
    expireInSeconds: 3600,
    heartbeatSeconds: 30,
  },
  concurrency: 2,
  async handle(context, { importId, visibility }) {
    const [record] = await context.db
      .select()
      .from(imports)
      .where(and(eq(imports.id, importId), eq(imports.state, 'saving')));
    if (!record) {
      return;
    }
    try {
      const source = await readSource(context, record, {});
      const plan = await createPlan(context.db, record, source.shows);
      const photoFiles = new Set(
        plan.shows.flatMap(show => show.draft.restored?.photoFile ?? []),
      );
      const photoKeysByFile = await storePhotos(context, record, [
        ...photoFiles,
      ]);
      await saveImport(
        context,
        record,
        source,
        { visibility },
        photoKeysByFile,
      );
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      await context.db
        .update(imports)
        .set({ state: 'failed', failureCode: error.code })
        .where(eq(imports.id, importId));
    }
  },
};

/** An unreadable photo is left out, so processedCount ends below totalCount. */
async function storePhotos(
  context: AppContext,
  record: ImportRecord,
  photoFiles: string[],
): Promise<Map<string, string>> {
  using archive = await openUploadedZip(
    getUploadPath(context.config, record.id),
  );
  const photoKeysByFile = new Map<string, string>();
  for (const photoFile of photoFiles) {
    const entry = archive.entries.get(photoFile);
    try {
      if (entry) {
        photoKeysByFile.set(
          photoFile,
          await storePhoto(
            context,
            context.db,
            record.userId,
            await archive.readEntry(entry),
          ),
        );
      }
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof CorruptZipError)) {
        throw error;
      }
    }
    await updateImport(context.db, record.id, {
      processedCount: photoKeysByFile.size,
      totalCount: photoFiles.length,
    });
  }
  return photoKeysByFile;
}
