import { runInTransaction } from '../../db/database.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteOrphanRows } from './queries.ts';
import { deletePhotoFiles } from './storage.ts';

const BATCH_SIZE = 500;

export const deleteOrphanPhotosJob: Job = {
  name: 'delete-orphan-photos',
  cron: '37 * * * *',
  async handle({ pool, config }) {
    let deletedCount: number;
    do {
      // A row outlives its files, so a failed deletion is tried again.
      deletedCount = await runInTransaction(pool, async db => {
        const photos = await deleteOrphanRows(db, BATCH_SIZE);
        await Promise.all(photos.map(photo => deletePhotoFiles(config, photo)));
        return photos.length;
      });
    } while (deletedCount === BATCH_SIZE);
  },
};
