import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { importPages } from '../../db/schema/imports.ts';
import { workerPool } from '../../workers/WorkerPool.ts';
import type { DraftShow } from './draftShow.ts';
import { NO_TABLE_DETAILS, type ParsedSource } from './readFile.ts';
import type { ImportRecord } from './records.ts';
import { resolveFestivalLinks } from './restore/festivalLinks.ts';
import type { ImportOptions } from './schemas.ts';
import { getUploadPath } from './upload.ts';

/** Reads an import's upload or its fetched pages. Preview and confirmation both start here. */
export async function readSource(
  { config, db }: AppContext,
  { id, userId, source }: Pick<ImportRecord, 'id' | 'userId' | 'source'>,
  options: ImportOptions,
): Promise<ParsedSource> {
  if (source === 'setlistfm') {
    const pages = await db
      .select()
      .from(importPages)
      .where(eq(importPages.importId, id))
      .orderBy(importPages.page);
    const shows = pages.flatMap(page => page.shows as DraftShow[]);
    return {
      ...NO_TABLE_DETAILS,
      format: 'setlistfm',
      shows,
      skippedRows: [],
      warnings: [],
    };
  }
  const file = await workerPool.runTask(
    'readImportFile',
    getUploadPath(config, id),
    options,
    new Date().getFullYear(),
  );
  await resolveFestivalLinks(db, userId, file);
  return file;
}

/** Notes were written for their author alone. An export has each show's own visibility. */
export function getDefaultVisibility({
  format,
  shows,
}: ParsedSource): ImportOptions['visibility'] {
  if (format === 'houselights') {
    return undefined;
  }
  return shows.some(show => show.review) ? 'private' : 'followers';
}
