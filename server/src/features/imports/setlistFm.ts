import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type Database } from '../../db/database.ts';
import { importPages, imports } from '../../db/schema/imports.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { listAttendedSetlists } from '../setlists/provider/client.ts';
import { ProviderUnavailableError } from '../setlists/provider/errors.ts';
import type { Setlist, SetlistPage } from '../setlists/provider/responses.ts';
import type { DraftShow } from './draftShow.ts';
import { MAX_ROW_COUNT } from './limits.ts';
import { insertImport, type ImportRecord } from './records.ts';

interface PageRequest {
  importId: string;
  page: number;
}

const DEFAULT_RETRY_DELAY_SECONDS = 60;
const PROFILE_URL_PATTERN =
  /setlist\.fm\/(?:user|attended|concerts|stats\/user)\/([^/?#\s]+)/i;

export async function startSetlistFmImport(
  context: AppContext,
  db: Database,
  userId: string,
  userNameOrUrl: string,
): Promise<ImportRecord> {
  if (!context.config.SETLISTFM_API_KEY) {
    throw new ProviderUnavailableError('SETLISTFM_API_KEY is not set');
  }
  const name =
    PROFILE_URL_PATTERN.exec(userNameOrUrl)?.[1] ??
    userNameOrUrl.replace(/^@/, '');
  const { record } = await insertImport(db, {
    id: randomUUID(),
    userId,
    source: 'setlistfm',
    name,
    state: 'fetching',
  });
  await enqueueJob(context, db, fetchAttendedPageJob, {
    importId: record.id,
    page: 1,
  });
  return record;
}

/**
 * Fetches one page, then stores it and queues the next in one transaction. So
 * a restart repeats one request at most, and users' imports take turns.
 */
export const fetchAttendedPageJob: Job<PageRequest> = {
  name: 'fetch-attended-page',
  queueOptions: { retryLimit: 20, retryDelay: 5, expireInSeconds: 60 },
  async handle(context, request) {
    const [record] = await context.db
      .select()
      .from(imports)
      .where(isAwaitingPage(request));
    if (!record) {
      return;
    }
    try {
      const result = await listAttendedSetlists(
        { context, priority: 'background' },
        record.name,
        request.page,
      );
      await runInTransaction(context.pool, db =>
        storePage(context, db, record, result),
      );
    } catch (error) {
      if (!(error instanceof ProviderUnavailableError)) {
        throw error;
      }
      const delaySeconds =
        error.retryAfterSeconds ?? DEFAULT_RETRY_DELAY_SECONDS;
      await runInTransaction(context.pool, db =>
        postponePage(context, db, request, delaySeconds),
      );
    }
  },
};

async function storePage(
  context: AppContext,
  db: Database,
  record: ImportRecord,
  { setlists, total, hasMore }: SetlistPage,
): Promise<void> {
  const request = { importId: record.id, page: record.nextPage };
  const processedCount = record.processedCount + setlists.length;
  const failureCode = getFailureCode(processedCount, total);
  const [updatedRecord] = await db
    .update(imports)
    .set({
      state: failureCode ? 'failed' : hasMore ? 'fetching' : 'draft',
      failureCode,
      processedCount,
      totalCount: hasMore ? total : processedCount,
      nextPage: request.page + 1,
      resumesAt: null,
    })
    .where(isAwaitingPage(request))
    .returning();
  if (!updatedRecord || failureCode) {
    return;
  }
  await db
    .insert(importPages)
    .values({ ...request, shows: setlists.map(toDraftShow) });
  if (hasMore) {
    await enqueueJob(context, db, fetchAttendedPageJob, {
      ...request,
      page: request.page + 1,
    });
  }
}

async function postponePage(
  context: AppContext,
  db: Database,
  request: PageRequest,
  delaySeconds: number,
): Promise<void> {
  const resumesAt = new Date(Date.now() + delaySeconds * 1000);
  await db.update(imports).set({ resumesAt }).where(isAwaitingPage(request));
  await enqueueJob(context, db, fetchAttendedPageJob, request, {
    startAfter: resumesAt,
  });
}

/** The provider answers an unknown user and one without shows alike. */
function getFailureCode(
  processedCount: number,
  totalCount: number,
): string | null {
  if (processedCount === 0) {
    return 'no_attended_setlists';
  }
  return Math.max(processedCount, totalCount) > MAX_ROW_COUNT
    ? 'too_many_rows'
    : null;
}

function isAwaitingPage({ importId, page }: PageRequest): SQL | undefined {
  return and(
    eq(imports.id, importId),
    eq(imports.state, 'fetching'),
    eq(imports.nextPage, page),
  );
}

function toDraftShow(setlist: Setlist): DraftShow {
  const {
    artistName,
    artistMbid,
    venueName,
    city,
    date,
    setlistId,
    setlistUrl,
    songCount,
  } = setlist;
  return {
    lineNumber: null,
    artistName,
    artistMbid,
    venueName,
    city,
    date,
    datePrecision: 'day',
    supportingArtists: [],
    setlistId,
    setlistUrl,
    songCount,
    stars: null,
    review: null,
  };
}
