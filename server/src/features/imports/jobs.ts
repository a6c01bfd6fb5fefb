import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { imports } from '../../db/schema/imports.ts';
import type { Job } from '../../jobs/job.ts';
import { isUnconfirmed } from './records.ts';
import { restorePhotosJob } from './restore/restorePhotosJob.ts';
import { fetchAttendedPageJob } from './setlistFm.ts';
import { deleteUpload, listUploadsBefore } from './upload.ts';

/** An upload that is still arriving has no import yet, but was written to recently. */
const UPLOAD_IDLE_TIMEOUT_MS = 3_600_000;

export const deleteAbandonedImportsJob: Job = {
  name: 'delete-abandoned-imports',
  cron: '41 * * * *',
  async handle({ config, db }) {
    const isDayOld = lt(imports.createdAt, sql`now() - interval '1 day'`);
    // A long history can wait days for the provider's quota.
    const isWeekOld = lt(imports.createdAt, sql`now() - interval '7 days'`);
    await db
      .delete(imports)
      .where(
        and(
          isUnconfirmed,
          or(and(eq(imports.source, 'file'), isDayOld), isWeekOld),
        ),
      );
    await db
      .update(imports)
      .set({ state: 'failed', failureCode: 'internal_error' })
      .where(and(eq(imports.state, 'saving'), isDayOld));

    const uploadIds = await listUploadsBefore(
      config,
      new Date(Date.now() - UPLOAD_IDLE_TIMEOUT_MS),
    );
    const pendingImports = await db
      .select({ id: imports.id })
      .from(imports)
      .where(inArray(imports.state, ['draft', 'saving']));
    const pendingIds = new Set(pendingImports.map(record => record.id));
    for (const id of uploadIds.filter(uploadId => !pendingIds.has(uploadId))) {
      await deleteUpload(config, id);
    }
  },
};

export const importJobs: Job[] = [
  fetchAttendedPageJob,
  restorePhotosJob,
  deleteAbandonedImportsJob,
];
