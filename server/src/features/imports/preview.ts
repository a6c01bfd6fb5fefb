import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { getLatestToday } from '../shows/events.ts';
import { MAX_SHOW_COUNT } from '../shows/schemas.ts';
import type { DraftShow } from './draftShow.ts';
import { groupByNight } from './groupByNight.ts';
import { planImport, type ImportPlan } from './plan.ts';
import { listExistingShows } from './queries.ts';
import { insertImport, type ImportRecord } from './records.ts';
import type { ImportOptions, ImportPreview } from './schemas.ts';
import { getDefaultVisibility, readSource } from './source.ts';
import { deleteUpload, receiveUpload } from './upload.ts';

/** Keeps the upload as a draft, but only when it can be read. */
export async function previewUpload(
  context: AppContext,
  userId: string,
  request: Request,
  response: Response,
): Promise<ImportPreview> {
  const id = randomUUID();
  const name = await receiveUpload(context.config, id, request, response);
  try {
    const draft = { id, userId, name, source: 'file', state: 'draft' } as const;
    const preview = await previewImport(context, draft, {});
    const { replacedIds } = await insertImport(context.db, draft);
    await Promise.all(
      replacedIds.map(replacedId => deleteUpload(context.config, replacedId)),
    );
    return preview;
  } catch (error) {
    await deleteUpload(context.config, id);
    throw error;
  }
}

export async function previewImport(
  context: AppContext,
  record: Pick<ImportRecord, 'id' | 'userId' | 'name' | 'source'>,
  options: ImportOptions,
): Promise<ImportPreview> {
  const source = await readSource(context, record, options);
  const groupedDrafts = groupByNight(source.shows);
  const plan = await createPlan(
    context.db,
    record,
    options.groupsByNight ? groupedDrafts : source.shows,
  );
  const skippedLineNumbers = new Set(
    plan.skippedRows.flatMap(row => row.lineNumber ?? []),
  );
  return {
    importId: record.id,
    name: record.name,
    format: source.format,
    shows: plan.shows.map(({ draft, setlistId, kind, designSeed }) => ({
      lineNumber: draft.lineNumber,
      artistName: draft.artistName,
      supportingArtists: draft.supportingArtists,
      venueName: draft.venueName,
      city: draft.city,
      date: draft.date,
      datePrecision: draft.datePrecision,
      setlistId,
      stars: draft.stars,
      review: draft.review,
      kind,
      designSeed,
    })),
    skippedRows: [...source.skippedRows, ...plan.skippedRows].sort(
      (a, b) => (a.lineNumber ?? 0) - (b.lineNumber ?? 0),
    ),
    warnings: source.warnings.filter(
      warning => !skippedLineNumbers.has(warning.lineNumber ?? 0),
    ),
    sheets: source.sheets,
    columns: source.columns,
    dateOrder: source.dateOrder,
    rating: source.rating,
    groupableActCount: source.shows.length - groupedDrafts.length,
    photoCount: plan.shows.filter(show => show.draft.restored?.photoFile)
      .length,
    defaultVisibility: getDefaultVisibility(source) ?? null,
  };
}

/** Plans drafts against the account as db sees it, and refuses a plan that would overfill it. */
export async function createPlan(
  db: Database,
  { id, userId }: Pick<ImportRecord, 'id' | 'userId'>,
  drafts: DraftShow[],
): Promise<ImportPlan> {
  const existingShows = await listExistingShows(db, userId);
  const plan = planImport(id, drafts, existingShows, getLatestToday());
  const showCount = existingShows.length + plan.shows.length;
  if (showCount > MAX_SHOW_COUNT) {
    throw new ApiError(
      422,
      'show_limit_reached',
      `an account holds at most ${MAX_SHOW_COUNT} shows, and the import would make ${showCount}`,
      {
        maxShowCount: MAX_SHOW_COUNT,
      },
    );
  }
  return plan;
}
