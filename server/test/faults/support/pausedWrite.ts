import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { reports } from '../../../src/db/schema/social.ts';
import { openTransaction, waitForBlockedQueries } from '../../locks.ts';
import type { TestServer } from '../../testServer.ts';
import type { ServerProcess } from './serverProcess.ts';

/** "immediate" pauses before the commit. "deferred" pauses inside it, so the write commits without a response. */
export type PauseTiming = 'immediate' | 'deferred';

export interface PausedWrite {
  /** Undefined when the connection broke. */
  status: Promise<number | undefined>;
  resume(): Promise<void>;
  /** Repeats the request with the same Idempotency-Key. */
  retry(instance: ServerProcess): Promise<number | undefined>;
  countRows(): Promise<number>;
}

/** Sends a report, because only its Idempotency-Key keeps a retry from adding a second row. */
export async function startPausedWrite(
  server: TestServer,
  instance: ServerProcess,
  timing: PauseTiming,
): Promise<PausedWrite> {
  const { db, pool } = server.context;
  const reporter = await server.createUser();
  const reported = await server.createUser();
  const key = randomUUID();
  const sendReport = (target: ServerProcess): Promise<number | undefined> =>
    target
      .connectUser(reporter)
      .api.post('/reports')
      .set('Idempotency-Key', key)
      .send({ userId: reported.id, reason: 'spam' })
      .then(
        response => response.status,
        () => undefined,
      );

  await pool.query(`
    create function wait_for_lock() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(1); return null; end';
    create constraint trigger wait_for_lock after insert on reports
      deferrable initially ${timing} for each row execute function wait_for_lock()`);
  onTestFinished(async () => {
    await pool.query('drop function wait_for_lock cascade');
  });
  const lockHolder = await openTransaction(pool);
  await lockHolder.db.execute(sql`select pg_advisory_xact_lock(1)`);

  const status = sendReport(instance);
  await waitForBlockedQueries(pool);
  return {
    status,
    resume: lockHolder.commit,
    retry: sendReport,
    countRows: async () =>
      db.$count(reports, eq(reports.reporterId, reporter.id)),
  };
}
